import {FlashList} from '@shopify/flash-list';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import {useCallback, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {RecordCard} from '../../../components/records/RecordCard';
import {
  Button,
  ButtonRow,
  EmptyState,
  Footer,
  Overlay,
  Screen,
  TopBar,
  useListContentStyle,
} from '../../../components/ui';
import {useTimeZone} from '../../../components/useTimeZone';
import {createStylesHook} from '../../../theme';
import type {ProjectRecord} from '../../../types/entities';
import {useBatchApproval, type BatchResult} from './useBatchApproval';

interface BatchApprovalProps {
  projectId: string;
  /** The submitted records that match the list's filters. */
  records: ProjectRecord[];
  onApproved: (results: BatchResult[]) => void;
  onClose: () => void;
}

/** Selects several submitted records and approves them. It covers the screen while it is mounted. */
export function BatchApproval(props: BatchApprovalProps): ReactElement {
  const {t} = useTranslation();
  const {approve, isApproving} = useBatchApproval(props.onApproved);
  return (
    <Overlay
      visible
      placement="fullScreen"
      label={t('records.batch.start')}
      onClose={props.onClose}
    >
      <RecordSelection {...props} isApproving={isApproving} onApprove={approve} />
    </Overlay>
  );
}

interface RecordSelectionProps extends BatchApprovalProps {
  isApproving: boolean;
  onApprove: (records: ProjectRecord[]) => void;
}

function RecordSelection({
  projectId,
  records,
  isApproving,
  onApprove,
  onClose,
}: RecordSelectionProps): ReactElement {
  const styles = useStyles();
  const {t} = useTranslation();
  const timeZone = useTimeZone(projectId);
  const listStyle = useListContentStyle();
  // By record id. A record that is resubmitted after its selection is no longer selected.
  const [selectedRevisions, setSelectedRevisions] = useState<Record<string, string | undefined>>(
    {},
  );
  const isSelected = (record: ProjectRecord) => selectedRevisions[record.id] === record.updatedAt;
  const selectedRecords = records.filter(isSelected);
  const hasRecords = records.length > 0;
  const count = selectedRecords.length;
  const isAllSelected = count > 0 && count === records.length;

  const toggleRecord = useCallback(({id, updatedAt}: ProjectRecord) => {
    setSelectedRevisions(current => ({
      ...current,
      [id]: current[id] === updatedAt ? undefined : updatedAt,
    }));
  }, []);

  function toggleAll() {
    const entries = isAllSelected ? [] : records.map(({id, updatedAt}) => [id, updatedAt]);
    setSelectedRevisions(Object.fromEntries(entries));
  }

  const footer = hasRecords && (
    <Footer>
      <ButtonRow>
        <Button
          variant="secondary"
          size="large"
          label={t(isAllSelected ? 'records.batch.selectNone' : 'records.batch.selectAll')}
          onPress={toggleAll}
        />
        <Button
          size="large"
          label={t('records.batch.approve', {count})}
          disabled={count === 0}
          loading={isApproving}
          onPress={() => onApprove(selectedRecords)}
        />
      </ButtonRow>
    </Footer>
  );

  return (
    <Screen footer={footer}>
      <TopBar
        title={t('records.batch.start')}
        subtitle={
          hasRecords &&
          t('records.batch.selected', {selectedCount: count, totalCount: records.length})
        }
        onClose={onClose}
      />
      <FlashList
        data={records}
        keyExtractor={record => record.id}
        renderItem={({item}) => (
          <View style={styles.row}>
            <RecordCard
              record={item}
              timeZone={timeZone}
              isSelected={isSelected(item)}
              onPress={toggleRecord}
            />
          </View>
        )}
        ListEmptyComponent={
          <EmptyState
            icon={ClipboardCheck}
            tone="success"
            title={t('records.batch.emptyTitle')}
            message={t('records.batch.emptyMessage')}
            action={{label: t('common.done'), onPress: onClose}}
          />
        }
        contentContainerStyle={listStyle}
      />
    </Screen>
  );
}

const useStyles = createStylesHook(({spacing}) => ({
  row: {paddingBottom: spacing.sm},
}));
