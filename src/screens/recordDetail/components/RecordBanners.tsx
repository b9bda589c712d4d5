import {useNavigation} from '@react-navigation/native';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Lock from 'lucide-react-native/icons/lock';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ReturnCommentBanner} from '../../../components/records/ReturnCommentBanner';
import {Banner, useErrorToast} from '../../../components/ui';
import {countMissingPhotos, listPhotos} from '../../../domain/recordPhotos';
import {translateError, useFormatters} from '../../../i18n';
import {discardSyncItem, selectSyncItems, useAppDispatch, useAppSelector} from '../../../redux';
import type {ProjectRecord} from '../../../types/entities';
import type {SectionProps} from '../sectionProps';

/** What the reader must know before the values, most urgent first. */
export function RecordBanners({record, fields, timeZone}: SectionProps): ReactElement {
  const {t} = useTranslation();
  const {formatDateTime} = useFormatters();
  const {status, reviewerName: name, reviewedAt, exclusionReason} = record;
  const clockErrors = [
    record.hasClockError && t('review.notice.clockErrorMessage'),
    record.photos.some(photo => photo.hasClockError) && t('review.notice.photoClockError'),
  ].filter(Boolean);

  return (
    <>
      <SyncErrorBanner record={record} />
      {fields.length === 0 && (
        <Banner tone="warning" message={t('review.missing.missingTemplate')} />
      )}
      <ReturnCommentBanner record={record} />
      {exclusionReason !== undefined && (
        <Banner
          tone="neutral"
          icon={EyeOff}
          title={t('review.notice.excludedTitle')}
          message={exclusionReason}
        />
      )}
      {status === 'approved' && reviewedAt !== undefined && (
        <Banner
          tone="success"
          icon={Lock}
          title={name ? t('review.notice.approvedBy', {name}) : undefined}
          message={t('review.notice.approvedMessage', {time: formatDateTime(reviewedAt, timeZone)})}
        />
      )}
      <MissingPhotosBanner record={record} fields={fields} />
      {clockErrors.length > 0 && (
        <Banner
          tone="warning"
          icon={ClockAlert}
          title={t('review.notice.clockErrorTitle')}
          message={clockErrors.join(' ')}
        />
      )}
    </>
  );
}

function MissingPhotosBanner({
  record,
  fields,
}: Pick<SectionProps, 'record' | 'fields'>): ReactElement | null {
  const {t} = useTranslation();
  const photos = listPhotos(fields, record.photos);
  const receivedCount = photos.length - countMissingPhotos(photos);
  const isQueued = record.syncState === 'pending' || record.syncState === 'synced';
  if (!isQueued || receivedCount === photos.length) {
    return null;
  }
  const isOnThisDevice = photos.some(photo => photo.localUri && !photo.remoteKey);
  return isOnThisDevice ? (
    <Banner
      icon={CloudUpload}
      title={t('sync.photoProgress', {sentCount: receivedCount, totalCount: photos.length})}
      message={t('review.notice.photosOnThisDevice')}
    />
  ) : (
    <Banner
      tone="warning"
      icon={CloudUpload}
      title={t('review.notice.photosReceived', {receivedCount, count: photos.length})}
      message={t('review.notice.photosOnOtherDevice')}
    />
  );
}

function SyncErrorBanner({record}: {record: ProjectRecord}): ReactElement | null {
  const {id, projectId, syncError, syncState} = record;
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const showError = useErrorToast();
  const kind = useAppSelector(
    state => selectSyncItems(state, projectId).find(item => item.id === id)?.kind,
  );

  if (syncState === 'conflict') {
    return (
      <Banner
        tone="danger"
        title={t('review.conflict.title')}
        message={t('review.conflict.message')}
      />
    );
  }
  if (!syncError) {
    return null;
  }
  if (kind === 'record') {
    const isPhotoError = record.photos.some(photo => photo.uploadState === 'failed');
    return (
      <Banner
        tone="danger"
        title={t(isPhotoError ? 'review.notice.rejectedPhotoTitle' : 'form.rejected.title')}
        message={translateError(t, syncError)}
        action={{
          label: t('review.notice.openSync'),
          onPress: () => navigation.navigate('SyncQueue', {projectId}),
        }}
      />
    );
  }

  const isReview = kind === 'review';
  const isStale = syncError.code === 'conflict' || syncError.code === 'invalid_transition';
  return (
    <Banner
      tone="danger"
      title={t(`review.notice.${isReview ? 'rejectedReviewTitle' : 'rejectedChangeTitle'}`)}
      message={isReview && isStale ? t('review.notice.staleReview') : translateError(t, syncError)}
      action={{
        label: t('review.notice.dismiss'),
        onPress: () => dispatch(discardSyncItem(id)).catch(showError),
      }}
    />
  );
}
