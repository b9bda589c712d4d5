import {useNavigation} from '@react-navigation/native';
import {FlashList} from '@shopify/flash-list';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import FileSliders from 'lucide-react-native/icons/file-sliders';
import FileText from 'lucide-react-native/icons/file-text';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FirstSyncState} from '../../components/sync/FirstSyncState';
import {
  Banner,
  Button,
  CardSeparator,
  EmptyState,
  FloatingButton,
  SectionHeader,
  Stack,
  useListContentStyle,
} from '../../components/ui';
import {useCanManageProject} from '../../components/useCanManageProject';
import {useSyncRefresh} from '../../components/useSyncRefresh';
import {
  selectDeliverables,
  selectHasLoadedProject,
  selectIsOnline,
  selectRecords,
  useAppSelector,
} from '../../redux';
import {createStylesHook} from '../../theme';
import type {RecordStatus} from '../../types/api';
import type {ProjectRecord} from '../../types/entities';
import type {ProjectTabProps} from '../../types/navigation';
import {JobCard} from './components/JobCard';

type NextStep = 'file' | 'review' | 'generate';

/** Returns what a project needs next to get its first deliverable. */
function getNextStep(records: readonly ProjectRecord[]): NextStep {
  const hasStatus = (status: RecordStatus) =>
    records.some(record => record.status === status && record.exclusionReason === undefined);
  if (hasStatus('approved')) {
    return 'generate';
  }
  return hasStatus('submitted') ? 'review' : 'file';
}

export function DeliverablesTab({
  projectId,
  header,
  onSelectTab,
  onRecordsViewChange,
}: ProjectTabProps): ReactElement {
  const styles = useStyles();
  const {t} = useTranslation();
  const navigation = useNavigation();
  const jobs = useAppSelector(state => selectDeliverables(state, projectId));
  const hasLoaded = useAppSelector(state => selectHasLoadedProject(state, projectId));
  const isOnline = useAppSelector(selectIsOnline);
  const canManage = useCanManageProject(projectId);
  const nextStep = useAppSelector(state => getNextStep(selectRecords(state, projectId)));
  const openNewDeliverable = () => navigation.navigate('NewDeliverable', {projectId});

  const listHeader = (
    <>
      {header}
      <Stack gap="md" style={styles.heading}>
        <SectionHeader
          title={t('projects.tabs.deliverables')}
          caption={t('deliverables.caption')}
          action={
            canManage && (
              <Button
                variant="text"
                icon={FileSliders}
                label={t('settings.title')}
                aria-label={t('reportSettings.title')}
                onPress={() => navigation.navigate('ReportSettings', {projectId})}
              />
            )
          }
        />
        {!isOnline && hasLoaded && (
          <Banner tone="neutral" icon={CloudOff} message={t('deliverables.offline')} />
        )}
      </Stack>
    </>
  );
  const stepHandlers: Record<NextStep, () => void> = {
    file: () => onSelectTab('records'),
    review: () => {
      onRecordsViewChange({filters: {statuses: ['submitted']}, isMapShown: false});
      onSelectTab('records');
    },
    generate: openNewDeliverable,
  };
  const emptyState = (
    <EmptyState
      icon={FileText}
      title={t('deliverables.empty.title')}
      message={t(`deliverables.empty.${nextStep}.message`)}
      action={{label: t(`deliverables.empty.${nextStep}.action`), onPress: stepHandlers[nextStep]}}
    />
  );

  return (
    <>
      <FlashList
        {...useSyncRefresh()}
        data={jobs}
        keyExtractor={job => job.id}
        // The key keeps a recycled row from showing the download progress of another job.
        renderItem={({item}) => <JobCard key={item.id} job={item} />}
        ItemSeparatorComponent={CardSeparator}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={hasLoaded ? emptyState : <FirstSyncState projectId={projectId} />}
        // With it, a new job would be inserted above the visible area.
        maintainVisibleContentPosition={{disabled: true}}
        contentContainerStyle={useListContentStyle({hasFloatingButton: true})}
      />
      {(jobs.length > 0 || nextStep !== 'generate') && (
        <FloatingButton label={t('deliverables.new')} onPress={openNewDeliverable} />
      )}
    </>
  );
}

const useStyles = createStylesHook(({spacing}) => ({
  heading: {marginBottom: spacing.md},
}));
