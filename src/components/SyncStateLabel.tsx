import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Smartphone from 'lucide-react-native/icons/smartphone';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, Icon, Row} from './ui';

const APPEARANCE = {
  local: {tone: 'neutral', icon: Smartphone},
  pending: {tone: 'warning', icon: CloudUpload},
  synced: {tone: 'neutral', icon: CloudCheck},
  conflict: {tone: 'danger', icon: TriangleAlert},
} as const;

export function SyncStateLabel({syncState}: {syncState: keyof typeof APPEARANCE}): ReactElement {
  const {t} = useTranslation();
  const {tone, icon} = APPEARANCE[syncState];
  return (
    <Row gap="xs">
      <Icon icon={icon} size={14} tone={tone} />
      <AppText variant="captionStrong" tone={tone}>
        {t(`common.syncState.${syncState}`)}
      </AppText>
    </Row>
  );
}
