import {expect} from '@playwright/test';
import {type Account, getData} from '../../dev/seed/account';
import type {Team} from '../../dev/seed/team';
import type {ChangePage, Project, ServerRecord} from '../../src/types/api';

export async function fetchProjects({api}: Account): Promise<Project[]> {
  return (await getData(api.GET('/projects'))).projects.map(({project}) => project);
}

export async function fetchProject({admin}: Team): Promise<Project> {
  return (await fetchProjects(admin))[0]!;
}

/** Returns the first page of the project's change feed, as its administrator receives it. */
export function fetchSnapshot({admin, project}: Team): Promise<ChangePage> {
  return getData(admin.api.GET('/projects/{id}/changes', {params: {path: {id: project.id}}}));
}

/** Waits until the server has the project's only record, with all of its files. */
export async function waitForServerRecord(team: Team): Promise<ServerRecord> {
  const findRecord = async () =>
    (await fetchSnapshot(team)).records.find(({photos}) => photos.every(photo => photo.remoteKey));
  await expect.poll(findRecord).toBeDefined();
  return (await findRecord())!;
}
