import {useNavigation} from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileSliders from 'lucide-react-native/icons/file-sliders';
import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import Route from 'lucide-react-native/icons/route';
import Settings from 'lucide-react-native/icons/settings';
import Trash2 from 'lucide-react-native/icons/trash-2';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useLeaveProject} from '../../../components/members/useLeaveProject';
import {ActionSheet, IconButton} from '../../../components/ui';
import {useCanManageProject} from '../../../components/useCanManageProject';
import type {UserProject} from '../../../types/entities';
import {DeleteProjectDialog} from './DeleteProjectDialog';

export function ProjectMenu({project}: {project: UserProject}): ReactElement {
  const {id: projectId} = project;
  const {t} = useTranslation();
  const navigation = useNavigation();
  const leaveProject = useLeaveProject(projectId);
  const [isOpen, setIsOpen] = useState(false);
  const [isDeleting, setIsDeleting] = useState(false);
  const canManage = useCanManageProject(projectId);

  return (
    <>
      <IconButton icon={Ellipsis} label={t('projects.menu.open')} onPress={() => setIsOpen(true)} />
      <ActionSheet
        visible={isOpen}
        title={project.name}
        onClose={() => setIsOpen(false)}
        actions={[
          canManage && {
            label: t('projects.menu.edit'),
            icon: Pencil,
            onPress: () => navigation.navigate('ProjectForm', {projectId}),
          },
          canManage && {
            label: t('alignment.title'),
            icon: Route,
            onPress: () => navigation.navigate('Alignment', {projectId}),
          },
          canManage && {
            label: t('reportSettings.title'),
            icon: FileSliders,
            onPress: () => navigation.navigate('ReportSettings', {projectId}),
          },
          {
            label: t('settings.title'),
            icon: Settings,
            onPress: () => navigation.navigate('Settings'),
          },
          !project.isRemoved && {
            label: t('projects.menu.leave'),
            icon: LogOut,
            destructive: true,
            onPress: leaveProject,
          },
          canManage && {
            label: t('projects.menu.delete'),
            icon: Trash2,
            destructive: true,
            onPress: () => setIsDeleting(true),
          },
        ]}
      />
      {isDeleting && <DeleteProjectDialog project={project} onClose={() => setIsDeleting(false)} />}
    </>
  );
}
