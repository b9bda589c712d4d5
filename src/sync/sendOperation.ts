import {mergeCatalogItems} from '../redux/catalogs/catalogItems';
import {storeMembership, storeProject} from '../redux/entities/projectRows';
import {removeServerCopy} from '../redux/records/serverCopies';
import type {UserSession} from '../redux/thunk';
import type {Operation} from '../storage/operations';
import type {Rows, TableName} from '../storage/tables';
import type {Transaction} from '../storage/transaction';
import type {Template} from '../types/api';
import {ignoreNotFound} from './ignoreErrors';
import {sendRecordOperation, type StoreOutcome} from './sendRecordOperation';

/** The response can name a version from another device, whose fields only a pull delivers. */
function keepKnownVersion(transaction: Transaction, template: Template): Template {
  const stored = transaction.get('templates', template.id);
  const isUnknown =
    template.currentVersionId && !transaction.get('templateVersions', template.currentVersionId);
  return isUnknown
    ? {
        ...template,
        currentVersion: stored?.currentVersion ?? 0,
        currentVersionId: stored?.currentVersionId,
      }
    : template;
}

/**
 * Sends one operation. When a pull has delivered its entity since an earlier attempt, the response
 * may be a replay that is older than the stored copy. It then only adds what the device lacks; if
 * it was no replay, the next pull delivers the change.
 */
export async function sendOperation(
  session: UserSession,
  operation: Operation,
): Promise<StoreOutcome> {
  const {api, getState} = session;
  const {entityId, projectId} = operation;
  const feed = getState().entities.feeds.get(projectId);
  const mayBeStale = feed?.overtakenOperationIds?.includes(operation.id) === true;

  function putRow<Name extends TableName>(transaction: Transaction, table: Name, row: Rows[Name]) {
    if (!mayBeStale || !transaction.get(table, entityId)) {
      transaction.put(table, entityId, row);
    }
  }
  const storeUnlessStale = (store: StoreOutcome): StoreOutcome =>
    mayBeStale ? () => undefined : store;

  switch (operation.type) {
    case 'saveProject': {
      const access = await api.saveProject(operation, operation.input);
      return transaction => {
        // The device that created a project already has all of its content.
        if (!transaction.get('projects', projectId)) {
          transaction.put('feeds', projectId, {isLoaded: true});
        }
        putRow(transaction, 'projects', access);
      };
    }
    case 'saveReportSettings': {
      const project = await api.saveReportSettings(operation, operation.input);
      return storeUnlessStale(transaction => storeProject(transaction, project));
    }
    case 'changeRole': {
      const membership = await api.changeRole(operation, operation.input);
      return storeUnlessStale(transaction => storeMembership(transaction, membership));
    }
    case 'removeMember': {
      const membership = await api.removeMember(operation).catch(ignoreNotFound);
      return storeUnlessStale(transaction =>
        membership?.userId
          ? storeMembership(transaction, membership)
          : transaction.remove('memberships', entityId),
      );
    }
    case 'saveCatalog': {
      const {catalog, items} = await api.saveCatalog(operation, operation.input);
      return transaction => {
        const storedItems = transaction.get('catalogItems', entityId) ?? [];
        const [older, newer] = mayBeStale ? [items, storedItems] : [storedItems, items];
        putRow(transaction, 'catalogs', catalog);
        transaction.put('catalogItems', entityId, mergeCatalogItems(entityId, older, newer));
      };
    }
    case 'saveTemplate': {
      const template = await api.saveTemplate(operation, operation.input);
      return transaction =>
        putRow(transaction, 'templates', keepKnownVersion(transaction, template));
    }
    case 'publishTemplate': {
      const target = {id: operation.id, entityId: operation.versionId};
      const {template, templateVersion, supersededVersion} = await api.publishTemplateVersion(
        target,
        operation.input,
      );
      return transaction => {
        putRow(transaction, 'templates', template);
        transaction.put('templateVersions', templateVersion.id, templateVersion);
        if (supersededVersion !== undefined) {
          const {version} = templateVersion;
          transaction.put('publishNotices', entityId, {
            templateId: entityId,
            projectId,
            version,
            supersededVersion,
          });
        }
      };
    }
    case 'saveRecord':
    case 'reviewRecord':
    case 'setExclusion':
      return sendRecordOperation(session, operation, mayBeStale);
    case 'deleteRecord':
      await api.deleteRecord(operation, operation.baseUpdatedAt).catch(ignoreNotFound);
      return transaction => removeServerCopy(transaction, entityId);
    case 'saveQuery': {
      const query = await api.saveQuery(operation, operation.input);
      return storeUnlessStale(transaction => transaction.put('savedQueries', entityId, query));
    }
    case 'deleteQuery':
      await api.deleteSavedQuery(operation).catch(ignoreNotFound);
      return transaction => transaction.remove('savedQueries', entityId);
  }
}
