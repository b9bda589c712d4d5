import Check from 'lucide-react-native/icons/check';
import ImageOff from 'lucide-react-native/icons/image-off';
import Undo2 from 'lucide-react-native/icons/undo-2';
import {useEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, ButtonRow, useConfirm, useErrorToast} from '../../../components/ui';
import {countMissingPhotos, listPhotos} from '../../../domain/recordPhotos';
import {usePlatform} from '../../../platform';
import {reviewRecord, useAppDispatch} from '../../../redux';
import type {SectionProps} from '../sectionProps';
import {CommentSheet} from './CommentSheet';

interface ReviewButtonsProps extends Pick<SectionProps, 'record' | 'fields'> {
  /** Set when the record opened by itself, so that a double tap cannot approve it unseen. */
  isInitiallyLocked: boolean;
  onReviewed: (toastTitle: string) => void;
}

const LOCK_DURATION_MS = 700;

export function ReviewButtons({
  record,
  fields,
  isInitiallyLocked,
  onReviewed,
}: ReviewButtonsProps): ReactElement {
  const {t} = useTranslation();
  const {clock} = usePlatform();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const showError = useErrorToast();
  const [isLocked, setIsLocked] = useState(isInitiallyLocked);
  const [isApproving, setIsApproving] = useState(false);
  const [isReturning, setIsReturning] = useState(false);
  useEffect(() => clock.setTimer(() => setIsLocked(false), LOCK_DURATION_MS), [clock]);

  async function confirmMissingPhotos(): Promise<boolean> {
    const photos = listPhotos(fields, record.photos);
    const receivedCount = photos.length - countMissingPhotos(photos);
    const progress = t('review.notice.photosReceived', {receivedCount, count: photos.length});
    return (
      receivedCount === photos.length ||
      confirm({
        icon: ImageOff,
        title: t('review.approve.missingPhotosTitle'),
        message: `${progress}. ${t('review.notice.photosOnOtherDevice')}`,
        confirmLabel: t('review.approve.anyway'),
      })
    );
  }

  async function approveRecord() {
    setIsApproving(true);
    try {
      if (await confirmMissingPhotos()) {
        await dispatch(reviewRecord(record, {decision: 'approve'}));
        onReviewed(t('review.approve.done'));
      }
    } catch (error) {
      showError(error);
    } finally {
      setIsApproving(false);
    }
  }

  async function returnRecord(comment: string) {
    await dispatch(reviewRecord(record, {decision: 'return', comment}));
    onReviewed(t('review.return.done'));
  }

  return (
    <>
      <ButtonRow>
        <Button
          variant="dangerTinted"
          size="large"
          icon={Undo2}
          label={t('review.return.action')}
          disabled={isLocked}
          onPress={() => setIsReturning(true)}
        />
        <Button
          size="large"
          icon={Check}
          label={t('review.approve.action')}
          disabled={isLocked}
          loading={isApproving}
          onPress={approveRecord}
        />
      </ButtonRow>
      {isReturning && (
        <CommentSheet
          purpose="return"
          subtitle={record.title}
          onSubmit={returnRecord}
          onClose={() => setIsReturning(false)}
        />
      )}
    </>
  );
}
