import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ProjectRecord} from '../../types/entities';
import {KilometerBadge} from '../KilometerBadge';
import {StatusChip} from '../StatusChip';
import {SyncStateLabel} from '../SyncStateLabel';
import {AppText, Badge, Icon, Row} from '../ui';

/** The status, kilometer point and flags of a record. Place them in a wrapping `Row`. */
export function RecordBadges({record}: {record: ProjectRecord}): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      <StatusChip status={record.status} />
      {record.km !== undefined && <KilometerBadge km={record.km} kmEnd={record.kmEnd} />}
      {record.exclusionReason !== undefined && (
        <Badge icon={EyeOff} label={t('records.excluded')} />
      )}
      {record.hasClockError && (
        <Badge tone="warning" icon={ClockAlert} label={t('records.clockError')} />
      )}
    </>
  );
}

export function isRejected({syncError, syncState}: ProjectRecord): boolean {
  return syncError !== undefined && syncState !== 'conflict';
}

/** The sync state of a record. A rejection by the server takes precedence. */
export function RecordSyncLabel({record}: {record: ProjectRecord}): ReactElement {
  const {t} = useTranslation();
  if (!isRejected(record)) {
    return <SyncStateLabel syncState={record.syncState} />;
  }
  return (
    <Row gap="xs">
      <Icon icon={CircleAlert} size={14} tone="danger" />
      <AppText variant="captionStrong" tone="danger">
        {t('sync.state.rejected')}
      </AppText>
    </Row>
  );
}
