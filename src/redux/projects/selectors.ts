import type {Operation} from '../../storage/operations';
import type {Alignment, ReportSettings} from '../../types/api';
import type {UserProject} from '../../types/entities';
import {selectMember} from '../members/selectors';
import {createKeyedSelector} from '../memoize';
import {applyQueue, listEntityIds} from '../queue/overlay';
import {compareNames, isDefined} from '../lists';
import type {RootState} from '../rootReducer';

const DEFAULT_REPORT_SETTINGS: ReportSettings = {
  language: 'en',
  paperSize: 'letter',
  contractorName: '',
  clientName: '',
  signOffs: [],
};

function applyOperation(
  userId: string,
  project: UserProject | undefined,
  operation: Operation,
): UserProject | undefined {
  if (operation.type === 'saveReportSettings') {
    return project && {...project, reportSettings: operation.input};
  }
  if (operation.type !== 'saveProject') {
    return project;
  }
  const {
    name,
    contractNumber,
    roadName,
    kmStart,
    kmEnd,
    timeZone,
    language = 'en',
  } = operation.input;
  const base = project ?? {
    id: operation.entityId,
    ownerId: userId,
    createdAt: operation.queuedAt,
    reportSettings: {...DEFAULT_REPORT_SETTINGS, language},
    role: 'admin',
    isRemoved: false,
  };
  return {...base, name, contractNumber, roadName, kmStart, kmEnd, timeZone};
}

export const selectProject = createKeyedSelector(
  ({entities: {projects, operations}}, id: string) => [
    projects.get(id),
    operations.get(id),
    operations.get(projects.get(id)?.membershipId ?? ''),
  ],
  (state, id): UserProject | undefined => {
    const {projects, operations} = state.entities;
    const stored = projects.get(id);
    // A queued change of the user's own membership applies at once.
    const membership =
      stored && operations.has(stored.membershipId)
        ? selectMember(state, stored.membershipId)
        : undefined;
    const serverCopy: UserProject | undefined = stored && {
      ...stored.project,
      membershipId: stored.membershipId,
      role: membership?.role ?? stored.role,
      isRemoved: stored.isRemoved === true || membership?.status === 'removed',
    };
    return applyQueue(serverCopy, operations.get(id), (project, operation) =>
      applyOperation(state.auth.user?.id ?? '', project, operation),
    );
  },
);

export const selectProjects = createKeyedSelector<void, UserProject[]>(
  ({entities}) => [entities.projects, entities.operations],
  state =>
    listEntityIds(state.entities.projects, state.entities.operations, 'saveProject')
      .map(id => selectProject(state, id))
      .filter(isDefined)
      .sort(compareNames),
);

/** False until the device knows whether the user has projects. */
export const selectHasLoadedProjects = (state: RootState): boolean =>
  state.queue.lastSyncAt !== null || selectProjects(state).length > 0;

/** False while the content of a project is still downloading for the first time. */
export function selectHasLoadedProject({entities}: RootState, id: string): boolean {
  const stored = entities.projects.get(id);
  return !stored || stored.isRemoved === true || entities.feeds.get(id)?.isLoaded === true;
}

/** Undefined while the alignment of the project is absent or not downloaded yet. */
export function selectAlignment({entities}: RootState, projectId: string): Alignment | undefined {
  const alignment = entities.alignments.get(projectId);
  return alignment?.id === entities.projects.get(projectId)?.project.alignmentId
    ? alignment
    : undefined;
}
