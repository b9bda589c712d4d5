import CheckCheck from 'lucide-react-native/icons/check-check';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useConfirm} from '../../../components/ui';
import {countMissingPhotos} from '../../../domain/recordPhotos';
import {approveRecords, useAppDispatch} from '../../../redux';
import type {ErrorCode, ProjectRecord} from '../../../types/entities';

export interface BatchResult {
  /** The copy that was selected. */
  record: ProjectRecord;
  /** Set when the approval could not be queued. */
  errorCode?: ErrorCode;
}

interface BatchApprovalAction {
  approve: (records: ProjectRecord[]) => Promise<void>;
  isApproving: boolean;
}

/** Approves records after a confirmation, and reports one result for each. */
export function useBatchApproval(
  onApproved: (results: BatchResult[]) => void,
): BatchApprovalAction {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const [isApproving, setIsApproving] = useState(false);

  async function approve(records: ProjectRecord[]) {
    const incompleteCount = records.filter(({photos}) => countMissingPhotos(photos) > 0).length;
    const warning =
      incompleteCount > 0 ? t('records.batch.missingPhotos', {count: incompleteCount}) : '';
    const isConfirmed = await confirm({
      icon: CheckCheck,
      title: t('records.batch.confirmTitle', {count: records.length}),
      message: `${warning} ${t('records.batch.confirmMessage')}`.trim(),
      confirmLabel: t('review.approve.action'),
    });
    if (isConfirmed) {
      setIsApproving(true);
      const results = await dispatch(approveRecords(records));
      setIsApproving(false);
      onApproved(records.map((record, index) => ({record, errorCode: results[index]?.errorCode})));
    }
  }

  return {approve, isApproving};
}
