import type {AxiosRequestConfig, Method} from 'axios';
import type {
  Alignment,
  CatalogInput,
  CatalogResult,
  ChangePage,
  ExclusionInput,
  Membership,
  Project,
  ProjectAccess,
  ProjectInput,
  ProjectList,
  PublishResult,
  RecordInput,
  RecordResult,
  ReportSettings,
  ReviewInput,
  RoleInput,
  SavedQuery,
  SavedQueryInput,
  ServerRecord,
  Template,
  TemplateInput,
  TemplateVersionInput,
} from '../types/api';
import {TRANSFER_TIMEOUT_MS, type HttpClient} from './httpClient';

const PAGE_TIMEOUT_MS = 120_000;

interface OperationTarget {
  /** The operationId. */
  id: string;
  entityId: string;
  keptKeys?: string[];
}

function toWrite(
  method: Method,
  url: string,
  target: OperationTarget,
  data?: object,
): AxiosRequestConfig {
  const params = {keep: target.keptKeys?.join(',') || undefined};
  return {method, url, params, data, headers: {'Idempotency-Key': target.id}};
}

/** The reads of the change feed and the writes that go through the operation queue. */
export interface SyncApi {
  listProjects(): Promise<ProjectList>;
  listChanges(
    projectId: string,
    query: {since?: string; pendingCount: number},
  ): Promise<ChangePage>;
  getAlignment(projectId: string): Promise<Alignment>;
  saveProject(target: OperationTarget, input: ProjectInput): Promise<ProjectAccess>;
  saveReportSettings(target: OperationTarget, input: ReportSettings): Promise<Project>;
  changeRole(target: OperationTarget, input: RoleInput): Promise<Membership>;
  removeMember(target: OperationTarget): Promise<Membership>;
  saveCatalog(target: OperationTarget, input: CatalogInput): Promise<CatalogResult>;
  saveTemplate(target: OperationTarget, input: TemplateInput): Promise<Template>;
  publishTemplateVersion(
    target: OperationTarget,
    input: TemplateVersionInput,
  ): Promise<PublishResult>;
  saveRecord(target: OperationTarget, input: RecordInput): Promise<RecordResult>;
  deleteRecord(target: OperationTarget, updatedAt: string | undefined): Promise<void>;
  reviewRecord(target: OperationTarget, input: ReviewInput): Promise<ServerRecord>;
  setRecordExclusion(target: OperationTarget, input: ExclusionInput): Promise<ServerRecord>;
  saveQuery(target: OperationTarget, input: SavedQueryInput): Promise<SavedQuery>;
  deleteSavedQuery(target: OperationTarget): Promise<void>;
}

export function createSyncApi({requestJson, requestEmpty}: HttpClient): SyncApi {
  return {
    listProjects: () => requestJson({url: '/projects'}, 'projects'),
    listChanges: (projectId, params) =>
      requestJson(
        {url: `/projects/${projectId}/changes`, params, timeout: PAGE_TIMEOUT_MS},
        'cursor',
      ),
    getAlignment: projectId =>
      requestJson(
        {url: `/projects/${projectId}/alignment`, timeout: TRANSFER_TIMEOUT_MS},
        'vertices',
      ),
    saveProject: (target, input) =>
      requestJson(toWrite('PUT', `/projects/${target.entityId}`, target, input), 'project'),
    saveReportSettings: (target, input) =>
      requestJson(
        toWrite('PUT', `/projects/${target.entityId}/report-settings`, target, input),
        'id',
      ),
    changeRole: (target, input) =>
      requestJson(toWrite('PUT', `/memberships/${target.entityId}/role`, target, input), 'id'),
    removeMember: target =>
      requestJson(toWrite('DELETE', `/memberships/${target.entityId}`, target), 'id'),
    saveCatalog: (target, input) =>
      requestJson(
        {
          ...toWrite('PUT', `/catalogs/${target.entityId}`, target, input),
          timeout: PAGE_TIMEOUT_MS,
        },
        'catalog',
      ),
    saveTemplate: (target, input) =>
      requestJson(toWrite('PUT', `/templates/${target.entityId}`, target, input), 'id'),
    publishTemplateVersion: (target, input) =>
      requestJson(
        toWrite('PUT', `/template-versions/${target.entityId}`, target, input),
        'templateVersion',
      ),
    saveRecord: (target, input) =>
      requestJson(toWrite('PUT', `/records/${target.entityId}`, target, input), 'record'),
    deleteRecord: (target, updatedAt) =>
      requestEmpty(
        {...toWrite('DELETE', `/records/${target.entityId}`, target), params: {updatedAt}},
        204,
      ),
    reviewRecord: (target, input) =>
      requestJson(toWrite('POST', `/records/${target.entityId}/review`, target, input), 'id'),
    setRecordExclusion: (target, input) =>
      requestJson(toWrite('PUT', `/records/${target.entityId}/exclusion`, target, input), 'id'),
    saveQuery: (target, input) =>
      requestJson(toWrite('PUT', `/saved-queries/${target.entityId}`, target, input), 'id'),
    deleteSavedQuery: target =>
      requestEmpty(toWrite('DELETE', `/saved-queries/${target.entityId}`, target), 204),
  };
}
