import {useTranslation} from 'react-i18next';
import {useConfirm} from '../ui';

/** Returns a function that explains why the last administrator cannot give up the role. */
export function useLastAdministratorAlert(): () => Promise<unknown> {
  const {t} = useTranslation();
  const confirm = useConfirm();
  return () =>
    confirm({
      title: t('members.lastAdministratorTitle'),
      message: t('errors.last_administrator'),
      confirmLabel: t('common.close'),
      cancelLabel: null,
    });
}
