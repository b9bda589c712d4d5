import {useNavigation} from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {canManageProject} from '../../domain/permissions';
import {selectProject, useAppSelector} from '../../redux';
import {EmptyState, Screen, TopBar} from '../ui';

/** Becomes false when the administrator is demoted or removed while an editor is open. */
export function useCanManageProject(projectId: string): boolean {
  const project = useAppSelector(state => selectProject(state, projectId));
  return project !== undefined && !project.isRemoved && canManageProject(project.role);
}

export function EditorUnavailable({message}: {message?: string}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen>
      <TopBar onBack={navigation.goBack} />
      <EmptyState
        icon={Lock}
        tone="neutral"
        title={t('templates.unavailable.title')}
        message={message ?? t('templates.unavailable.message')}
      />
    </Screen>
  );
}
