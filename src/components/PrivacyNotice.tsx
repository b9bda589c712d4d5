import MapPin from 'lucide-react-native/icons/map-pin';
import Share2 from 'lucide-react-native/icons/share-2';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash2 from 'lucide-react-native/icons/trash-2';
import {useCallback, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {selectSettings, updateSettings, useAppDispatch, useAppSelector} from '../redux';
import {AppText, Icon, Row, Stack, useConfirm} from './ui';

const STATEMENTS = [
  {key: 'collected', icon: MapPin},
  {key: 'shared', icon: Share2},
  {key: 'deletion', icon: Trash2},
] as const;

export function PrivacyNotice(): ReactElement {
  const {t} = useTranslation();
  return (
    <Stack gap="md">
      {STATEMENTS.map(({key, icon}) => (
        <Row key={key} gap="md" align="flex-start">
          <Icon icon={icon} color="accent" />
          <Stack fill>
            <AppText>{t(`settings.privacy.${key}`)}</AppText>
          </Stack>
        </Row>
      ))}
    </Stack>
  );
}

/**
 * Returns a function to await before capturing a photo or location. It shows the notice until the
 * user has accepted it once, and resolves to whether the capture may proceed.
 */
export function usePrivacyNotice(): () => Promise<boolean> {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const hasSeenNotice = useAppSelector(state => selectSettings(state).hasSeenPrivacyNotice);
  return useCallback(async () => {
    if (hasSeenNotice) {
      return true;
    }
    const isAccepted = await confirm({
      icon: ShieldCheck,
      title: t('settings.privacy.title'),
      children: <PrivacyNotice />,
      confirmLabel: t('settings.privacy.accept'),
      cancelLabel: t('settings.privacy.decline'),
    });
    if (isAccepted) {
      dispatch(updateSettings({hasSeenPrivacyNotice: true}));
    }
    return isAccepted;
  }, [confirm, dispatch, hasSeenNotice, t]);
}
