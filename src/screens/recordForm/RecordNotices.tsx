import Undo2 from 'lucide-react-native/icons/undo-2';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/ui';
import {translateError} from '../../i18n';
import type {ProjectRecord} from '../../types/entities';

/** Why a record came back to its author: a supervisor's comment or the server's rejection. */
export function RecordNotices({record}: {record: ProjectRecord}): ReactElement {
  const {t} = useTranslation();
  const {status, returnComment, reviewerName: name, syncError} = record;
  return (
    <>
      {syncError && (
        <Banner
          tone="danger"
          title={t('form.rejected.title')}
          message={
            syncError.fieldErrors?.length
              ? t('form.rejected.message')
              : translateError(t, syncError)
          }
        />
      )}
      {status === 'returned' && returnComment !== undefined && (
        <Banner
          tone="danger"
          icon={Undo2}
          title={name ? t('form.returned.titleBy', {name}) : t('form.returned.title')}
          message={returnComment}
        />
      )}
    </>
  );
}
