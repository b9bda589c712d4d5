import type {AlignmentFile} from '../../api/fileApi';
import type {LogoParty} from '../../api/onlineApi';
import type {UserApi} from '../../api/userApi';
import type {FilePath} from '../../platform/services';
import type {AlignmentPreview, Project, ProjectInput, ReportSettings} from '../../types/api';
import {removeProject, storeProject} from '../entities/projectRows';
import {listUnchangedKeys, queueWrite} from '../queue/operations';
import {createOnlineThunk} from '../onlineThunk';
import {selectLanguage} from '../settings/selectors';
import type {ActiveSession, AsyncThunk} from '../thunk';
import {selectProject} from './selectors';

export function saveProject(id: string, project: ProjectInput): AsyncThunk {
  return (dispatch, getState) => {
    const input = {language: selectLanguage(getState()), ...project};
    const keptKeys = listUnchangedKeys(project, selectProject(getState(), id));
    return dispatch(
      queueWrite({type: 'saveProject', projectId: id, entityId: id, input, keptKeys}),
    );
  };
}

export function saveReportSettings(projectId: string, input: ReportSettings): AsyncThunk {
  return (dispatch, getState) => {
    const keptKeys = listUnchangedKeys(input, selectProject(getState(), projectId)?.reportSettings);
    return dispatch(
      queueWrite({type: 'saveReportSettings', projectId, entityId: projectId, input, keptKeys}),
    );
  };
}

/** Also discards the user's pending work in the project. */
export function deleteProject(id: string): AsyncThunk {
  return createOnlineThunk(id, async ({api, commit}) => {
    await api.deleteProject(id);
    await commit(transaction => removeProject(transaction, id));
  });
}

function updateProject(projectId: string, request: (api: UserApi) => Promise<Project>): AsyncThunk {
  return createOnlineThunk(projectId, async ({api, commit, sync}) => {
    const project = await request(api);
    await commit(transaction => storeProject(transaction, project));
    // Downloads a changed alignment.
    void sync.syncNow();
  });
}

export function uploadLogo(projectId: string, party: LogoParty, path: FilePath): AsyncThunk {
  return updateProject(projectId, api => api.uploadLogo(projectId, party, path));
}

export function deleteLogo(projectId: string, party: LogoParty): AsyncThunk {
  return updateProject(projectId, api => api.deleteLogo(projectId, party));
}

/** The server calibrates an alignment with the project's km range, which can still be queued. */
async function sendProjectEdits({getState, sync}: ActiveSession, projectId: string): Promise<void> {
  if (getState().entities.operations.has(projectId)) {
    await sync.syncNow();
  }
}

export function previewAlignment(
  projectId: string,
  file: AlignmentFile,
): AsyncThunk<AlignmentPreview> {
  return createOnlineThunk(projectId, async session => {
    await sendProjectEdits(session, projectId);
    return session.api.previewAlignment(projectId, file);
  });
}

export function saveAlignment(projectId: string, file: AlignmentFile): AsyncThunk {
  return updateProject(projectId, api => api.saveAlignment(projectId, file));
}

export function deleteAlignment(projectId: string): AsyncThunk {
  return updateProject(projectId, api => api.deleteAlignment(projectId));
}
