import type {
  ChangePage,
  Field,
  FieldValues,
  Project,
  ServerRecord,
  Template,
  TemplateVersion,
  User,
} from '../../src/types/api';

const CREATED_AT = '2026-03-01T15:00:00Z';

export function createUser(name: string): User {
  return {
    id: `${name}-id`,
    email: `${name}@example.com`,
    displayName: name,
    language: 'en',
    createdAt: CREATED_AT,
  };
}

export const project: Project = {
  id: 'project-id',
  name: 'Route 15 upkeep',
  contractNumber: 'CM-15',
  timeZone: 'America/Mexico_City',
  ownerId: 'owner-id',
  createdAt: CREATED_AT,
  reportSettings: {
    language: 'en',
    paperSize: 'letter',
    contractorName: '',
    clientName: '',
    signOffs: [],
  },
};

export const fields: Field[] = [
  {key: 'note', label: 'Note', type: 'text', required: false, order: 0},
  {key: 'depth', label: 'Depth', type: 'number', required: false, order: 1},
  {key: 'photos', label: 'Photos', type: 'photo', required: false, order: 2},
];

export const templateVersion: TemplateVersion = {
  id: 'version-id',
  templateId: 'template-id',
  version: 1,
  fields,
  publishedAt: CREATED_AT,
};

export const template: Template = {
  id: templateVersion.templateId,
  projectId: project.id,
  name: 'Pothole',
  pdfLayout: 'card',
  photosPerPage: 4,
  archived: false,
  currentVersion: 1,
  currentVersionId: templateVersion.id,
};

/** The argument of `openRecordForm` for a new record. */
export const newRecord = {projectId: project.id, templateVersionId: templateVersion.id};

export function withNote(text: string): {values: FieldValues} {
  return {values: {note: {text}}};
}

export function createServerRecord(properties: Partial<ServerRecord> & {id: string}): ServerRecord {
  return {
    ...newRecord,
    templateId: template.id,
    templateVersion: 1,
    title: template.name,
    authorId: createUser('ana').id,
    authorName: 'ana',
    status: 'submitted',
    values: {},
    photos: [],
    createdAt: CREATED_AT,
    receivedAt: CREATED_AT,
    updatedAt: CREATED_AT,
    sequence: 1,
    ...properties,
  };
}

export function createChangePage(properties: Partial<ChangePage> & {cursor: string}): ChangePage {
  return {
    hasMore: false,
    epoch: 'first',
    records: [],
    templates: [],
    templateVersions: [],
    deliverableJobs: [],
    memberships: [],
    catalogs: [],
    catalogItems: [],
    savedQueries: [],
    tombstones: [],
    ...properties,
  };
}
