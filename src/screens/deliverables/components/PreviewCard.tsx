import CloudOff from 'lucide-react-native/icons/cloud-off';
import Images from 'lucide-react-native/icons/images';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {FilterChipProps} from '../../../components/filters/FilterChips';
import {RecordCount} from '../../../components/records/RecordCount';
import type {LiveSummary} from '../../../components/records/useLiveSummary';
import {Badge, Banner, Card, Row, Skeleton} from '../../../components/ui';
import {allowsUnapprovedRecords, getRecordCountProblem} from '../../../domain/deliverables';
import {MAX_DELIVERABLE_RECORD_COUNT} from '../../../domain/limits';
import {translateError, useFormatters} from '../../../i18n';
import {selectIsOnline, useAppSelector} from '../../../redux';
import type {DeliverableFormat, DeliverablePreview} from '../../../types/api';
import {Omissions} from './Omissions';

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
  const isAwaitingReview = recordCount === 0 && result.omittedSubmittedCount > 0;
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
      {isAwaitingReview && (
        <Banner
          title={t('deliverables.preview.awaitingReview.title')}
          message={t('deliverables.preview.awaitingReview.message')}
          action={{
            label: t('deliverables.preview.awaitingReview.action'),
            onPress: () => onChange({...filters, statuses: ['submitted', 'approved']}),
          }}
        />
      )}
      {problem && !isAwaitingReview && (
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
