import {randomUUID} from 'node:crypto';
import type {ServerRecord} from '../../src/types/api';
import type {BackendUrls} from '../backend/startBackend';
import {createOperationParams, getData, uploadFile} from './account';
import {createContractRecords} from './contractRecords';
import {type ContractTemplates, publishContractTemplates} from './contractTemplates';
import {createRoadGeoJson} from './road';
import {createTeam, type Team} from './team';
import type {TeamLogins} from './testLogins';

export interface Contract extends Team {
  templates: ContractTemplates;
  records: ServerRecord[];
}

/** Creates a month of work on a sample contract, through the public API alone. */
export async function seedContract(backend: BackendUrls, logins: TeamLogins): Promise<Contract> {
  const team = await createTeam(backend, logins);
  const {project, admin, supervisor, agent, secondAgent} = team;

  await uploadFile(admin, 'PUT', `/projects/${project.id}/alignment`, createRoadGeoJson());
  await getData(
    admin.api.PUT('/projects/{id}/report-settings', {
      params: createOperationParams(project.id),
      body: {
        language: 'en',
        paperSize: 'letter',
        contractorName: 'Conservación Vial del Nevado',
        clientName: 'Western Highways Authority',
        signOffs: [
          {role: 'prepared', name: supervisor.displayName, title: 'Site supervisor'},
          {role: 'reviewed', name: admin.displayName, title: 'Contract manager'},
          {role: 'approved', name: '', title: 'Resident engineer'},
        ],
      },
    }),
  );

  const templates = await publishContractTemplates(admin, project.id);
  const records = await createContractRecords(templates, [agent, secondAgent], supervisor);

  await getData(
    supervisor.api.PUT('/saved-queries/{id}', {
      params: createOperationParams(randomUUID()),
      body: {
        projectId: project.id,
        name: 'Severe potholes, last 30 days',
        filters: {
          templateIds: [templates.pothole.template.id],
          date: {basis: 'created', preset: 'last30Days'},
          catalogValues: [{fieldKey: 'severity', codes: ['H']}],
        },
      },
    }),
  );
  return {...team, templates, records};
}
