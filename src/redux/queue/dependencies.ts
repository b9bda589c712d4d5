import type {Operation} from '../../storage/operations';
import type {Tables} from '../../storage/tables';
import type {Field} from '../../types/api';
import {listMissingPhotoIds} from '../photos/pendingPhotos';
import {selectTemplateVersion} from '../templates/selectors';
import type {RootState} from '../rootReducer';
import {listActiveOperations} from './operations';

/** The catalog id, when a queued operation has yet to create the catalog or one of `codes`. */
function listCatalogBlockers(
  tables: Tables,
  catalogId: string | undefined,
  codes: string[],
): string[] {
  if (!catalogId || !tables.operations.has(catalogId)) {
    return [];
  }
  const items = tables.catalogItems.get(catalogId) ?? [];
  const isStored =
    tables.catalogs.has(catalogId) && codes.every(code => items.some(item => item.code === code));
  return isStored ? [] : [catalogId];
}

function listFieldBlockers(tables: Tables, fields: Field[]): string[] {
  return fields.flatMap(({key, catalogId}) => {
    const conditionCodes = fields.flatMap(({condition}) =>
      condition?.fieldKey === key && condition.code ? [condition.code] : [],
    );
    return listCatalogBlockers(tables, catalogId, conditionCodes);
  });
}

/** The entities of the project with work that can still be sent, other than `exceptId`. */
function listSendableIds(tables: Tables, projectId: string, exceptId: string): string[] {
  const queuedIds = tables.operations.keys().filter(id => {
    const [head] = listActiveOperations(tables.operations.get(id));
    return id !== exceptId && head?.projectId === projectId && !head.error;
  });
  const uploadingIds = tables.localPhotos
    .entries()
    .filter(
      ([id, row]) =>
        row.projectId === projectId &&
        listMissingPhotoIds(tables, id).some(photoId => !row.errors?.[photoId]),
    )
    .map(([id]) => id);
  return [...queuedIds, ...uploadingIds];
}

/** The entities whose pending work must reach the server before `operation` does. */
export function listBlockingIds(state: RootState, operation: Operation): string[] {
  const tables = state.entities;
  const {projectId, entityId} = operation;
  if (
    entityId !== projectId &&
    !tables.projects.has(projectId) &&
    tables.operations.has(projectId)
  ) {
    return [projectId];
  }
  switch (operation.type) {
    case 'saveTemplate':
      return listFieldBlockers(tables, operation.input.draftFields ?? []);
    case 'publishTemplate':
      return listFieldBlockers(tables, operation.input.fields);
    case 'saveRecord': {
      const {templateVersionId, values} = operation.input;
      const version = selectTemplateVersion(state, templateVersionId);
      if (version && !tables.templateVersions.has(templateVersionId)) {
        return [version.templateId];
      }
      return (version?.fields ?? []).flatMap(({key, catalogId}) => {
        const codes = values[key]?.choices?.map(choice => choice.code) ?? [];
        return codes.length > 0 ? listCatalogBlockers(tables, catalogId, codes) : [];
      });
    }
    case 'changeRole':
    case 'removeMember':
      // Leaving or stepping down ends the access that the user's other work needs.
      return entityId === tables.projects.get(projectId)?.membershipId
        ? listSendableIds(tables, projectId, entityId)
        : [];
    default:
      return [];
  }
}
