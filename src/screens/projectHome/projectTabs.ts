import ChartColumn from 'lucide-react-native/icons/chart-column';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import FileText from 'lucide-react-native/icons/file-text';
import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Users from 'lucide-react-native/icons/users';
import type {ComponentType} from 'react';
import type {IconComponent} from '../../components/ui';
import {canManageProject, canSupervise} from '../../domain/permissions';
import type {Role} from '../../types/api';
import type {ProjectTabKey, ProjectTabProps} from '../../types/navigation';
import {CatalogsTab} from '../catalogs/CatalogsTab';
import {DeliverablesTab} from '../deliverables/DeliverablesTab';
import {MembersTab} from '../members/MembersTab';
import {QueriesTab} from '../queries/QueriesTab';
import {RecordsTab} from '../records/RecordsTab';
import {TemplatesTab} from '../templates/TemplatesTab';

interface ProjectTab {
  key: ProjectTabKey;
  icon: IconComponent;
  isAllowed: (role: Role) => boolean;
}

export const PROJECT_TABS: ProjectTab[] = [
  {key: 'records', icon: ClipboardList, isAllowed: () => true},
  {key: 'templates', icon: LayoutTemplate, isAllowed: canManageProject},
  {key: 'catalogs', icon: ListChecks, isAllowed: canManageProject},
  {key: 'queries', icon: ChartColumn, isAllowed: canSupervise},
  {key: 'deliverables', icon: FileText, isAllowed: canSupervise},
  {key: 'members', icon: Users, isAllowed: canManageProject},
];

export const TAB_COMPONENTS: Record<ProjectTabKey, ComponentType<ProjectTabProps>> = {
  records: RecordsTab,
  templates: TemplatesTab,
  catalogs: CatalogsTab,
  queries: QueriesTab,
  deliverables: DeliverablesTab,
  members: MembersTab,
};
