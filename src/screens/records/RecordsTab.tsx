import {useNavigation} from '@react-navigation/native';
import {useCallback, useDeferredValue, useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useOpenRecord} from '../../components/records/useOpenRecord';
import {FloatingButton} from '../../components/ui';
import {canSupervise} from '../../domain/permissions';
import {selectProject, selectTemplates, useAppSelector} from '../../redux';
import type {QueryFilters, QuerySort} from '../../types/api';
import type {ProjectTabProps} from '../../types/navigation';
import {BatchApproval} from './batch/BatchApproval';
import {BatchResultSheet} from './batch/BatchResultSheet';
import type {BatchResult} from './batch/useBatchApproval';
import {RecordCountLine} from './components/RecordCountLine';
import {RecordListPlaceholder} from './components/RecordListPlaceholder';
import {RecordListView} from './components/RecordListView';
import {RecordToolbar} from './components/RecordToolbar';
import {TemplatePicker} from './components/TemplatePicker';
import {RecordMapView} from './map/RecordMapView';
import {useRecordList} from './useRecordList';

export function RecordsTab({
  projectId,
  header,
  onSelectTab,
  statusFilter,
  onStatusFilterChange,
}: ProjectTabProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const project = useAppSelector(state => selectProject(state, projectId));
  const templates = useAppSelector(state => selectTemplates(state, projectId)).filter(
    template => template.currentVersion > 0 && !template.archived,
  );
  const [isMapShown, setIsMapShown] = useState(false);
  const [isBatchOpen, setIsBatchOpen] = useState(false);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [batchResults, setBatchResults] = useState<BatchResult[]>();
  const [sort, setSort] = useState<QuerySort>('newest');
  // Project home owns the status filter, which its summary card also sets.
  const [otherFilters, setOtherFilters] = useState<QueryFilters>({});

  const filters = useMemo(
    () => ({...otherFilters, statuses: statusFilter.length > 0 ? statusFilter : undefined}),
    [otherFilters, statusFilter],
  );
  // Deferred, so that typing stays responsive while thousands of records are filtered.
  const scope = useDeferredValue(useMemo(() => ({filters, sort}), [filters, sort]));
  const list = useRecordList(projectId, scope);
  const openRecord = useOpenRecord(scope);
  const showList = useCallback(() => setIsMapShown(false), []);

  const isMember = project !== undefined && !project.isRemoved;
  const isSupervisor = isMember && canSupervise(project.role);
  const canCreate = isMember && templates.length > 0;
  const submittedRecords = list.matches.filter(record => record.status === 'submitted');

  function changeFilters({statuses = [], ...others}: QueryFilters) {
    setOtherFilters(others);
    onStatusFilterChange(statuses);
  }

  const renderToolbar = (onSearchFocus?: () => void) => (
    <RecordToolbar
      projectId={projectId}
      filters={filters}
      onChange={changeFilters}
      sort={sort}
      onSortChange={setSort}
      onSearchFocus={onSearchFocus}
      isMapShown={isMapShown}
      onToggleMap={() => setIsMapShown(!isMapShown)}
    />
  );

  if (isMapShown) {
    return (
      <RecordMapView
        projectId={projectId}
        toolbar={renderToolbar()}
        list={list}
        filters={scope.filters}
        onOpenRecord={openRecord}
        onClose={showList}
      />
    );
  }

  return (
    <>
      <RecordListView
        projectId={projectId}
        list={list}
        header={header}
        renderControls={scrollToControls => (
          <>
            {renderToolbar(scrollToControls)}
            <RecordCountLine
              list={list}
              onStartBatch={
                isSupervisor && submittedRecords.length > 1 ? () => setIsBatchOpen(true) : undefined
              }
            />
          </>
        )}
        placeholder={
          <RecordListPlaceholder
            projectId={projectId}
            hasTemplates={templates.length > 0}
            onSelectTab={onSelectTab}
            onCreateRecord={() => setIsPickerOpen(true)}
            onClearFilters={() => changeFilters({})}
          />
        }
        onOpenRecord={openRecord}
      />
      {canCreate && (
        <FloatingButton label={t('records.new')} onPress={() => setIsPickerOpen(true)} />
      )}
      <TemplatePicker
        visible={isPickerOpen}
        templates={templates}
        onSelect={templateId => navigation.navigate('RecordForm', {projectId, templateId})}
        onClose={() => setIsPickerOpen(false)}
      />
      {isBatchOpen && (
        <BatchApproval
          projectId={projectId}
          records={submittedRecords}
          onApproved={results => {
            setIsBatchOpen(false);
            setBatchResults(results);
          }}
          onClose={() => setIsBatchOpen(false)}
        />
      )}
      {batchResults && (
        <BatchResultSheet results={batchResults} onClose={() => setBatchResults(undefined)} />
      )}
    </>
  );
}
