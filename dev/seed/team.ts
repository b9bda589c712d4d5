import type {Project} from '../../src/types/api';
import type {BackendUrls} from '../backend/startBackend';
import {type Account, registerAccount} from './account';
import {addMember, createProject} from './projects';
import {roadKmEnd, roadKmStart} from './road';
import type {TeamLogins} from './testLogins';

export interface Team extends Record<keyof TeamLogins, Account> {
  project: Project;
}

/** Registers the four accounts and makes them members of a new, empty project. */
export async function createTeam(backend: BackendUrls, logins: TeamLogins): Promise<Team> {
  const [admin, supervisor, agent, secondAgent] = await Promise.all([
    registerAccount(backend, logins.admin),
    registerAccount(backend, logins.supervisor),
    registerAccount(backend, logins.agent),
    registerAccount(backend, logins.secondAgent),
  ]);
  const project = await createProject(admin, {
    name: 'Route 15 upkeep',
    contractNumber: 'CM-15-0042',
    roadName: 'Toluca – Zitácuaro',
    kmStart: roadKmStart,
    kmEnd: roadKmEnd,
    timeZone: 'America/Mexico_City',
    language: 'en',
  });
  await addMember(admin, project.id, supervisor, 'supervisor');
  await addMember(admin, project.id, agent, 'agent');
  await addMember(admin, project.id, secondAgent, 'agent');
  return {project, admin, supervisor, agent, secondAgent};
}
