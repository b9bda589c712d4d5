import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import FileText from 'lucide-react-native/icons/file-text';
import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import ListChecks from 'lucide-react-native/icons/list-checks';
import {useOpenRecord} from '../../components/records/useOpenRecord';
import type {IconComponent} from '../../components/ui';
import {selectCatalogs, selectDeliverables, selectRecords, useAppSelector} from '../../redux';
import type {ProjectTabProps} from '../../types/navigation';

export interface SetupActions extends Pick<ProjectTabProps, 'projectId' | 'onSelectTab'> {
  /** Whether a template accepts new records. */
  hasTemplates: boolean;
  onCreateRecord: () => void;
}

export interface SetupStep {
  name: 'catalog' | 'template' | 'record' | 'approval' | 'deliverable';
  icon: IconComponent;
  isDone: boolean;
  onPress: () => void;
}

/** Returns the steps from an empty project to its first deliverable, in order. */
export function useSetupSteps({
  projectId,
  hasTemplates,
  onSelectTab,
  onCreateRecord,
}: SetupActions): SetupStep[] {
  const openRecord = useOpenRecord();
  const hasCatalog = useAppSelector(state => selectCatalogs(state, projectId).length > 0);
  const hasDeliverable = useAppSelector(state => selectDeliverables(state, projectId).length > 0);
  const records = useAppSelector(state => selectRecords(state, projectId));
  const submittedRecord = records.find(({status}) => status === 'submitted');
  const hasApprovedRecord = records.some(({status}) => status === 'approved');

  const openTemplates = () => onSelectTab('templates');
  const createRecord = hasTemplates ? onCreateRecord : openTemplates;
  return [
    {name: 'catalog', icon: ListChecks, isDone: hasCatalog, onPress: () => onSelectTab('catalogs')},
    {name: 'template', icon: LayoutTemplate, isDone: hasTemplates, onPress: openTemplates},
    {
      name: 'record',
      icon: ClipboardList,
      isDone: hasApprovedRecord || submittedRecord !== undefined,
      onPress: createRecord,
    },
    {
      name: 'approval',
      icon: ClipboardCheck,
      isDone: hasApprovedRecord,
      onPress: submittedRecord ? () => openRecord(submittedRecord) : createRecord,
    },
    {
      name: 'deliverable',
      icon: FileText,
      isDone: hasDeliverable,
      onPress: () => onSelectTab('deliverables'),
    },
  ];
}
