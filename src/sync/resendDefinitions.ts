// After a database restore, an administrator's device queues the project, catalogs, templates and
// versions that the backup lacks, because the records that devices resend refer to them.
import {listEditedIds, listProjectRows} from '../redux/entities/projectRows';
import {enqueue} from '../redux/queue/operations';
import {clearRejections} from '../redux/queue/rejections';
import type {Tables} from '../storage/tables';
import type {Transaction} from '../storage/transaction';
import type {CatalogItem, Project, TemplateVersion} from '../types/api';
import type {SyncError} from '../types/entities';

export function getCatalogItemId({catalogId, code}: CatalogItem): string {
  return `${catalogId}/${code}`;
}

function listVersions(tables: Tables, projectId: string): TemplateVersion[] {
  return tables.templateVersions
    .values()
    .filter(version => tables.templates.get(version.templateId)?.projectId === projectId)
    .sort((left, right) => left.version - right.version);
}

/** The ids of the stored template versions and catalog items of the project. */
export function listDefinitionPartIds(tables: Tables, projectId: string): string[] {
  const items = listProjectRows(tables.catalogs, projectId).flatMap(
    ({id}) => tables.catalogItems.get(id) ?? [],
  );
  return listVersions(tables, projectId)
    .map(({id}) => id)
    .concat(items.map(getCatalogItemId));
}

function resendCatalogs(
  transaction: Transaction,
  projectId: string,
  isLost: (id: string) => boolean,
  now: number,
): void {
  for (const {id, name} of listProjectRows(transaction.tables.catalogs, projectId)) {
    const storedItems = transaction.get('catalogItems', id) ?? [];
    const items = storedItems
      .filter(item => isLost(getCatalogItemId(item)))
      .map(({code, label, active}) => ({code, label, active}));
    if (isLost(id) || items.length > 0) {
      enqueue(
        transaction,
        {type: 'saveCatalog', projectId, entityId: id, input: {projectId, name, items}},
        now,
      );
      transaction.put(
        'catalogItems',
        id,
        storedItems.filter(item => !isLost(getCatalogItemId(item))),
      );
    }
    if (isLost(id)) {
      transaction.remove('catalogs', id);
    }
  }
}

function resendTemplates(
  transaction: Transaction,
  projectId: string,
  isLost: (id: string) => boolean,
  now: number,
): void {
  const {tables} = transaction;
  for (const {id, name, pdfLayout, photosPerPage, archived} of listProjectRows(
    tables.templates,
    projectId,
  )) {
    if (isLost(id)) {
      const input = {projectId, name, pdfLayout, photosPerPage, archived};
      enqueue(transaction, {type: 'saveTemplate', projectId, entityId: id, input}, now);
      transaction.remove('templates', id);
    }
  }
  const previousVersionIds = new Map<string, string>();
  for (const {id, templateId, fields} of listVersions(tables, projectId)) {
    if (isLost(id)) {
      const input = {templateId, fields, baseVersionId: previousVersionIds.get(templateId)};
      enqueue(
        transaction,
        {type: 'publishTemplate', projectId, entityId: templateId, versionId: id, input},
        now,
      );
      transaction.remove('templateVersions', id);
    }
    previousVersionIds.set(templateId, id);
  }
}

/** Each lost row stops being a server copy, so that the records which need it wait for it. */
export function resendDefinitions(
  transaction: Transaction,
  projectId: string,
  isLost: (id: string) => boolean,
  now: number,
): void {
  resendCatalogs(transaction, projectId, isLost, now);
  resendTemplates(transaction, projectId, isLost, now);
}

export function resendProject(transaction: Transaction, project: Project, now: number): void {
  const {id, name, contractNumber, roadName, kmStart, kmEnd, timeZone, reportSettings} = project;
  const target = {projectId: id, entityId: id};
  const input = {name, contractNumber, roadName, kmStart, kmEnd, timeZone};
  enqueue(transaction, {...target, type: 'saveProject', input}, now);
  enqueue(transaction, {...target, type: 'saveReportSettings', input: reportSettings}, now);
  transaction.remove('projects', id);
  resendDefinitions(transaction, id, () => true, now);
}

function isMissingDefinition({fieldErrors = []}: SyncError): boolean {
  return fieldErrors.some(
    ({field, code}) => field === 'templateVersionId' || code === 'unknown_catalog_item',
  );
}

/** Called when definitions arrive: a record may have been resent before the one that it needs. */
export function retryRecordsWithoutDefinition(transaction: Transaction, projectId: string): void {
  for (const id of listEditedIds(transaction.tables, projectId)) {
    clearRejections(transaction, id, isMissingDefinition);
  }
}
