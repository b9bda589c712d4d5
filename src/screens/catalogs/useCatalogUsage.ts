import {listTemplatesUsingCatalog} from '../../domain/templates/templateDraft';
import {selectTemplates, selectTemplateVersions, useAppSelector} from '../../redux';
import type {Catalog, Template} from '../../types/api';

/** The templates that offer the catalog to agents, or will once their draft is published. */
export function useCatalogUsage({id, projectId}: Catalog): Template[] {
  const templates = useAppSelector(state => selectTemplates(state, projectId));
  const versions = useAppSelector(state => selectTemplateVersions(state, projectId));
  return listTemplatesUsingCatalog(id, templates, versions);
}
