import FolderX from 'lucide-react-native/icons/folder-x';
import {useReducer, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ConnectionStatus} from '../../components/ConnectionStatus';
import {EmptyState, Screen, ScrollContent, TabBar, TopBar} from '../../components/ui';
import {selectProject, useAppSelector} from '../../redux';
import type {QueryDraft} from '../../types/entities';
import type {ProjectTabKey, RecordsView, ScreenProps} from '../../types/navigation';
import {ProjectHeader} from './components/ProjectHeader';
import {ProjectMenu} from './components/ProjectMenu';
import {PROJECT_TABS, TAB_COMPONENTS} from './projectTabs';

function mergeRecordsView(view: RecordsView, changes: Partial<RecordsView>): RecordsView {
  return {...view, ...changes};
}

export function ProjectHomeScreen({navigation, route}: ScreenProps<'ProjectHome'>): ReactElement {
  const {projectId, tab: requestedTab} = route.params;
  const {t} = useTranslation();
  const project = useAppSelector(state => selectProject(state, projectId));
  const [recordsView, changeRecordsView] = useReducer(mergeRecordsView, {
    filters: {},
    sort: 'newest',
    isMapShown: false,
  });
  const [queryDraft, setQueryDraft] = useState<QueryDraft>({filters: {}});

  if (!project) {
    return (
      <Screen>
        <TopBar onBack={navigation.goBack} />
        <ScrollContent>
          <EmptyState
            icon={FolderX}
            tone="neutral"
            title={t('projects.missingTitle')}
            message={t('projects.missingMessage')}
            action={{label: t('projects.missingAction'), onPress: navigation.popToTop}}
          />
        </ScrollContent>
      </Screen>
    );
  }

  // A removed member keeps only the Records tab, where the pending work is.
  const role = project.isRemoved ? 'agent' : project.role;
  const tabs = PROJECT_TABS.filter(tab => tab.isAllowed(role)).map(tab => ({
    ...tab,
    label: t(`projects.tabs.${tab.key}`),
  }));
  const selectedKey = tabs.find(tab => tab.key === requestedTab)?.key ?? 'records';
  const selectTab = (tab: ProjectTabKey) => navigation.setParams({tab});
  const TabComponent = TAB_COMPONENTS[selectedKey];
  const header = (
    <ProjectHeader
      project={project}
      hasSummary={selectedKey === 'records'}
      statusFilter={recordsView.filters.statuses}
      onStatusFilterChange={statuses =>
        changeRecordsView({filters: {...recordsView.filters, statuses}})
      }
    />
  );

  return (
    <Screen
      footer={
        tabs.length > 1 && <TabBar tabs={tabs} selectedKey={selectedKey} onSelect={selectTab} />
      }
    >
      <TopBar
        title={project.name}
        subtitle={
          <ConnectionStatus
            detail={project.isRemoved ? t('projects.removed') : t(`common.role.${role}`)}
          />
        }
        onBack={navigation.goBack}
        actions={<ProjectMenu project={project} />}
      />
      <TabComponent
        projectId={projectId}
        header={header}
        onSelectTab={selectTab}
        recordsView={recordsView}
        onRecordsViewChange={changeRecordsView}
        queryDraft={queryDraft}
        onQueryDraftChange={setQueryDraft}
      />
    </Screen>
  );
}
