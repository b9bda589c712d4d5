import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import ImageOff from 'lucide-react-native/icons/image-off';
import Images from 'lucide-react-native/icons/images';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {FilterChipProps} from '../../../components/filters/FilterChips';
import {RecordCount} from '../../../components/records/RecordCount';
import type {LiveSummary} from '../../../components/records/useLiveSummary';
import {STATUS_APPEARANCE} from '../../../components/StatusChip';
import {Badge, Banner, Card, Row, Skeleton, Stack} from '../../../components/ui';
import {allowsUnapprovedRecords, getRecordCountProblem} from '../../../domain/deliverables';
import {MAX_DELIVERABLE_RECORD_COUNT} from '../../../domain/limits';
import {translateError, useFormatters} from '../../../i18n';
import {
  selectIsOnline,
  selectMembers,
  selectSyncSummary,
  selectUser,
  useAppSelector,
} from '../../../redux';
import type {DeliverableFormat, DeliverablePreview} from '../../../types/api';
import {Note} from './Note';

interface PreviewCardProps extends FilterChipProps {
  format: DeliverableFormat;
  preview: LiveSummary<DeliverablePreview>;
}

/** What the file will hold, and what it will lack. */
export function PreviewCard({
  projectId,
  filters,
  onChange,
  format,
  preview: {result, error, isLoading, reload},
}: PreviewCardProps): ReactElement {
  const {t} = useTranslation();
  const {formatNumber} = useFormatters();
  const isOnline = useAppSelector(selectIsOnline);

  if (!isOnline) {
    return <Banner tone="neutral" icon={CloudOff} message={t('deliverables.form.offline')} />;
  }
  if (error) {
    return (
      <Banner
        tone="danger"
        title={t('deliverables.preview.failed')}
        message={translateError(t, error)}
        action={{label: t('common.retry'), onPress: reload}}
      />
    );
  }
  if (!result) {
    return (
      <Card accessible role="progressbar" aria-label={t('common.loading')}>
        <Skeleton width="45%" height={36} />
        <Skeleton width="80%" />
        <Skeleton width="65%" />
      </Card>
    );
  }

  const {recordCount, photoCount} = result;
  const problem = getRecordCountProblem(result);
  return (
    <Card>
      <Row wrap justify="space-between">
        <RecordCount count={recordCount} isStale={isLoading} />
        {photoCount > 0 && (
          <Badge
            tone="info"
            icon={Images}
            label={t('deliverables.preview.photos', {
              count: photoCount,
              value: formatNumber(photoCount),
            })}
          />
        )}
      </Row>
      {problem && (
        <Banner
          tone="danger"
          message={t(`deliverables.preview.${problem}`, {
            value: formatNumber(recordCount),
            limit: formatNumber(MAX_DELIVERABLE_RECORD_COUNT),
          })}
        />
      )}
      <Omissions projectId={projectId} format={format} preview={result} />
      {!problem && allowsUnapprovedRecords(filters) && (
        <Banner
          tone="warning"
          message={t('deliverables.preview.unapproved')}
          action={{
            label: t('deliverables.preview.approvedOnly'),
            onPress: () => onChange({...filters, statuses: ['approved']}),
          }}
        />
      )}
    </Card>
  );
}

interface OmissionsProps {
  projectId: string;
  format: DeliverableFormat;
  preview: DeliverablePreview;
}

function Omissions({projectId, format, preview}: OmissionsProps): ReactElement | null {
  const {t} = useTranslation();
  const userId = useAppSelector(state => selectUser(state)?.id);
  const {pendingItemCount} = useAppSelector(state => selectSyncSummary(state, projectId));
  const teamPendingCount = useAppSelector(state => selectMembers(state, projectId))
    .filter(member => member.status === 'active' && member.userId !== userId)
    .reduce((total, {pendingCount = 0}) => total + pendingCount, 0);
  const {submitted, returned} = STATUS_APPEARANCE;
  const skippedCount = format === 'kml' ? preview.withoutCoordinatesCount : 0;

  const omissions = (
    [
      {key: 'submitted', icon: submitted.icon, count: preview.omittedSubmittedCount},
      {key: 'returned', icon: returned.icon, count: preview.omittedReturnedCount},
      {key: 'missingPhotos', icon: ImageOff, count: preview.missingPhotoCount},
      {key: 'withoutCoordinates', icon: MapPinOff, count: skippedCount},
      {key: 'teamPending', icon: CloudUpload, count: teamPendingCount},
      {key: 'ownPending', icon: CloudUpload, count: pendingItemCount},
    ] as const
  ).filter(({count}) => count > 0);

  return omissions.length === 0 ? null : (
    <Stack gap="sm">
      {omissions.map(({key, icon, count}) => (
        <Note key={key} icon={icon} text={t(`deliverables.preview.${key}`, {count})} />
      ))}
    </Stack>
  );
}
