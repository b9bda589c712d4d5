import {useNavigation} from '@react-navigation/native';
import {useCallback, useDeferredValue, useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useOpenRecord} from '../../components/records/useOpenRecord';
import {FloatingButton} from '../../components/ui';
import {canManageProject, canSupervise} from '../../domain/permissions';
import {selectProject, selectRecords, selectTemplates, useAppSelector} from '../../redux';
import type {ProjectTabProps} from '../../types/navigation';
import {BatchApproval} from './batch/BatchApproval';
import {BatchResultSheet} from './batch/BatchResultSheet';
import type {BatchResult} from './batch/useBatchApproval';
import {RecordCountLine} from './components/RecordCountLine';
import {RecordListPlaceholder} from './components/RecordListPlaceholder';
import {RecordListView} from './components/RecordListView';
import {RecordToolbar} from './components/RecordToolbar';
import {NextSetupStep} from './components/SetupSteps';
import {TemplatePicker} from './components/TemplatePicker';
import {RecordMapView} from './map/RecordMapView';
import {useRecordList} from './useRecordList';

/** A project with more records is in use, even if it has no deliverable. */
const MAX_SETUP_RECORD_COUNT = 10;

export function RecordsTab({
  projectId,
  header,
  onSelectTab,
  recordsView: {filters, sort, isMapShown},
  onRecordsViewChange,
}: ProjectTabProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const project = useAppSelector(state => selectProject(state, projectId));
  const templates = useAppSelector(state => selectTemplates(state, projectId)).filter(
    template => template.currentVersion > 0 && !template.archived,
  );
  const hasFewRecords = useAppSelector(state => {
    const recordCount = selectRecords(state, projectId).length;
    return recordCount > 0 && recordCount <= MAX_SETUP_RECORD_COUNT;
  });
  const [isBatchOpen, setIsBatchOpen] = useState(false);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [batchResults, setBatchResults] = useState<BatchResult[]>();

  // Deferred, so that typing stays responsive while thousands of records are filtered.
  const scope = useDeferredValue(useMemo(() => ({filters, sort}), [filters, sort]));
  const list = useRecordList(projectId, scope);
  const openRecord = useOpenRecord(scope);
  const showList = useCallback(
    () => onRecordsViewChange({isMapShown: false}),
    [onRecordsViewChange],
  );

  const isMember = project !== undefined && !project.isRemoved;
  const isSupervisor = isMember && canSupervise(project.role);
  const isBeingSetUp = isMember && canManageProject(project.role) && hasFewRecords;
  const canCreate = isMember && templates.length > 0;
  const submittedRecords = list.matches.filter(record => record.status === 'submitted');

  const openForm = (templateId: string) =>
    navigation.navigate('RecordForm', {projectId, templateId});

  function startRecord() {
    const [template] = templates;
    if (template && templates.length === 1) {
      openForm(template.id);
    } else {
      setIsPickerOpen(true);
    }
  }

  const setupActions = {
    projectId,
    hasTemplates: templates.length > 0,
    onSelectTab,
    onCreateRecord: startRecord,
  };
  const renderToolbar = (onSearchFocus?: () => void) => (
    <RecordToolbar
      projectId={projectId}
      filters={filters}
      onChange={nextFilters => onRecordsViewChange({filters: nextFilters})}
      sort={sort}
      onSortChange={nextSort => onRecordsViewChange({sort: nextSort})}
      onSearchFocus={onSearchFocus}
      isMapShown={isMapShown}
      onToggleMap={() => onRecordsViewChange({isMapShown: !isMapShown})}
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
        header={
          <>
            {header}
            {isBeingSetUp && <NextSetupStep {...setupActions} />}
          </>
        }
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
            {...setupActions}
            onClearFilters={() => onRecordsViewChange({filters: {}})}
          />
        }
        onOpenRecord={openRecord}
      />
      {canCreate && <FloatingButton label={t('records.new')} onPress={startRecord} />}
      <TemplatePicker
        visible={isPickerOpen}
        templates={templates}
        onSelect={openForm}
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
