import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import SearchX from 'lucide-react-native/icons/search-x';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FirstSyncState} from '../../../components/sync/FirstSyncState';
import {EmptyState, SectionHeader, Stack} from '../../../components/ui';
import {canManageProject} from '../../../domain/permissions';
import {selectHasLoadedProject, selectProject, selectRecords, useAppSelector} from '../../../redux';
import type {SetupActions} from '../useSetupSteps';
import {SetupSteps} from './SetupSteps';

interface RecordListPlaceholderProps extends SetupActions {
  onClearFilters: () => void;
}

/** Says why the list has no rows, and what to do next. */
export function RecordListPlaceholder({
  onClearFilters,
  ...setupProps
}: RecordListPlaceholderProps): ReactElement {
  const {projectId, hasTemplates, onCreateRecord} = setupProps;
  const {t} = useTranslation();
  const project = useAppSelector(state => selectProject(state, projectId));
  const hasLoaded = useAppSelector(state => selectHasLoadedProject(state, projectId));
  const hasRecords = useAppSelector(state => selectRecords(state, projectId).length > 0);

  if (hasRecords) {
    return (
      <EmptyState
        icon={SearchX}
        title={t('records.empty.noMatchTitle')}
        message={t('records.empty.noMatchMessage')}
        action={{label: t('filters.clear'), onPress: onClearFilters}}
      />
    );
  }
  if (!project || project.isRemoved) {
    return <EmptyState icon={ClipboardList} tone="neutral" title={t('records.empty.title')} />;
  }
  if (!hasLoaded) {
    return <FirstSyncState projectId={projectId} />;
  }
  if (canManageProject(project.role)) {
    return (
      <Stack gap="md">
        <SectionHeader title={t('records.empty.title')} caption={t('records.empty.setupMessage')} />
        <SetupSteps {...setupProps} />
      </Stack>
    );
  }
  return hasTemplates ? (
    <EmptyState
      icon={ClipboardList}
      title={t('records.empty.title')}
      message={t('records.empty.message')}
      action={{label: t('records.empty.action'), onPress: onCreateRecord}}
    />
  ) : (
    <EmptyState
      icon={LayoutTemplate}
      title={t('records.empty.title')}
      message={t('records.empty.noTemplates')}
    />
  );
}
