import {randomUUID} from 'node:crypto';
import type {
  Field,
  Membership,
  Project,
  ProjectInput,
  PublishResult,
  Role,
  TemplateInput,
} from '../../src/types/api';
import {type Account, createOperationParams, getData} from './account';

export async function createProject(admin: Account, input: ProjectInput): Promise<Project> {
  const params = createOperationParams(randomUUID());
  return (await getData(admin.api.PUT('/projects/{id}', {params, body: input}))).project;
}

/** Invites `member`, and accepts the invitation by listing their projects. */
export async function addMember(
  admin: Account,
  projectId: string,
  member: Account,
  role: Role,
): Promise<Membership> {
  const membership = await getData(
    admin.api.POST('/projects/{id}/invitations', {
      params: {path: {id: projectId}},
      body: {email: member.email, role},
    }),
  );
  await getData(member.api.GET('/projects'));
  return membership;
}

/** Creates a catalog from labels by code, and returns its id. */
export async function createCatalog(
  admin: Account,
  projectId: string,
  name: string,
  labelsByCode: Record<string, string>,
): Promise<string> {
  const id = randomUUID();
  const items = Object.entries(labelsByCode).map(([code, label]) => ({code, label, active: true}));
  await getData(
    admin.api.PUT('/catalogs/{id}', {
      params: createOperationParams(id),
      body: {projectId, name, items},
    }),
  );
  return id;
}

/** A field whose order is its index, and which is optional by default. */
export type FieldDefinition = Omit<Field, 'order' | 'required'> & {required?: boolean};

interface TemplateDefinition extends Partial<Pick<TemplateInput, 'pdfLayout' | 'photosPerPage'>> {
  name: string;
  fields: FieldDefinition[];
}

export async function publishTemplate(
  admin: Account,
  projectId: string,
  {name, fields, pdfLayout = 'card', photosPerPage = 4}: TemplateDefinition,
): Promise<PublishResult> {
  const templateId = randomUUID();
  await getData(
    admin.api.PUT('/templates/{id}', {
      params: createOperationParams(templateId),
      body: {projectId, name, pdfLayout, photosPerPage, archived: false},
    }),
  );
  return getData(
    admin.api.PUT('/template-versions/{id}', {
      params: createOperationParams(randomUUID()),
      body: {
        templateId,
        fields: fields.map((field, order) => ({required: false, ...field, order})),
      },
    }),
  );
}
