import {canManageProject} from '../domain/permissions';
import {selectProject, useAppSelector} from '../redux';

/** Becomes false when the administrator is demoted or removed while a screen is open. */
export function useCanManageProject(projectId: string): boolean {
  const project = useAppSelector(state => selectProject(state, projectId));
  return project !== undefined && !project.isRemoved && canManageProject(project.role);
}
