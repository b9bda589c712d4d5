import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {shallowEqual} from 'react-redux';
import {AppText, Button, ListRow, ListSheet} from '../../../components/ui';
import {selectRecord, useAppSelector} from '../../../redux';
import type {BatchResult} from './useBatchApproval';

interface BatchResultSheetProps {
  results: BatchResult[];
  onClose: () => void;
}

/** The outcome of each approval. It follows the server's answers while it is open. */
export function BatchResultSheet({results, onClose}: BatchResultSheetProps): ReactElement {
  const {t} = useTranslation();
  const currentCopies = useAppSelector(
    state => results.map(({record}) => selectRecord(state, record.id)),
    shallowEqual,
  );
  const outcomes = results.map(({record, errorCode}, index) => ({
    record: currentCopies[index] ?? record,
    errorCode: errorCode ?? currentCopies[index]?.syncError?.code,
  }));
  const approved = outcomes.filter(outcome => !outcome.errorCode);
  const rows = [...outcomes.filter(outcome => outcome.errorCode), ...approved];

  return (
    <ListSheet
      visible
      title={t('records.batch.resultTitle', {
        approvedCount: approved.length,
        totalCount: rows.length,
      })}
      footer={<Button label={t('common.done')} onPress={onClose} />}
      items={rows}
      getKey={row => row.record.id}
      renderItem={row => <ResultRow {...row} />}
      onClose={onClose}
    />
  );
}

function ResultRow({record, errorCode}: BatchResult): ReactElement {
  const {t} = useTranslation();
  const {title, recordNumber, syncState} = record;
  const value =
    recordNumber === undefined ? undefined : t('records.number', {number: recordNumber});
  if (errorCode) {
    const message = t('records.batch.failed', {reason: t(`errors.${errorCode}`)});
    const subtitle = <AppText tone="danger">{message}</AppText>;
    return (
      <ListRow icon={CircleAlert} tone="danger" title={title} subtitle={subtitle} value={value} />
    );
  }
  const isSynced = syncState === 'synced';
  return (
    <ListRow
      icon={isSynced ? Check : CloudUpload}
      tone={isSynced ? 'success' : 'warning'}
      title={title}
      subtitle={t(isSynced ? 'common.recordStatus.approved' : 'records.batch.queued')}
      value={value}
    />
  );
}
