import Check from 'lucide-react-native/icons/check';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import FileText from 'lucide-react-native/icons/file-text';
import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {selectCatalogs, selectTemplates, useAppSelector} from '../redux';
import type {ProjectTabProps} from '../types/navigation';
import {Badge, ListGroup, ListRow} from './ui';

interface SetupStepsProps extends Pick<ProjectTabProps, 'projectId' | 'onSelectTab'> {
  onCreateRecord: () => void;
}

/** Leads the administrator of a project without records to a first PDF. */
export function SetupSteps({
  projectId,
  onSelectTab,
  onCreateRecord,
}: SetupStepsProps): ReactElement {
  const {t} = useTranslation();
  const hasCatalog = useAppSelector(state => selectCatalogs(state, projectId).length > 0);
  const hasTemplate = useAppSelector(state =>
    selectTemplates(state, projectId).some(({currentVersion}) => currentVersion > 0),
  );
  const openTemplates = () => onSelectTab('templates');
  const steps = [
    {key: 'catalog', icon: ListChecks, isDone: hasCatalog, onPress: () => onSelectTab('catalogs')},
    {key: 'template', icon: LayoutTemplate, isDone: hasTemplate, onPress: openTemplates},
    {
      key: 'record',
      icon: ClipboardList,
      isDone: false,
      onPress: hasTemplate ? onCreateRecord : openTemplates,
    },
    {key: 'deliverable', icon: FileText, isDone: false, onPress: () => onSelectTab('deliverables')},
  ] as const;

  return (
    <ListGroup title={t('projects.setup.title')}>
      {steps.map(({key, icon, isDone, onPress}) => (
        <ListRow
          key={key}
          title={t(`projects.setup.${key}.title`)}
          subtitle={t(`projects.setup.${key}.message`)}
          icon={isDone ? Check : icon}
          tone={isDone ? 'success' : 'info'}
          trailing={isDone ? <Badge tone="success" label={t('projects.setup.done')} /> : undefined}
          onPress={onPress}
        />
      ))}
    </ListGroup>
  );
}
