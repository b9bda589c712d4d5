import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormatters} from '../../i18n';
import type {Membership} from '../../types/api';
import {AppText, Badge, Row} from '../ui';
import {useNow} from '../useNow';

/** When a member's device last synced, and how much pending work it reported then. */
export function MemberSyncStatus({membership}: {membership: Membership}): ReactElement {
  const {t} = useTranslation();
  const {formatRelativeTime} = useFormatters();
  const now = useNow();
  const {lastSyncAt, pendingCount = 0} = membership;
  return (
    <Row wrap>
      <AppText variant="caption" color="textSecondary">
        {lastSyncAt
          ? t('members.lastSync', {time: formatRelativeTime(lastSyncAt, now)})
          : t('members.neverSynced')}
      </AppText>
      {pendingCount > 0 && (
        <Badge
          tone="warning"
          icon={CloudUpload}
          label={t('members.pending', {count: pendingCount})}
        />
      )}
    </Row>
  );
}
