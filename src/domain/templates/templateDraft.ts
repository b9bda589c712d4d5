import type {Field, Template, TemplateInput, TemplateVersion} from '../../types/api';
import {listFieldChanges} from './fieldChanges';

/** Fields that differ from the current version of their template. */
export interface TemplateDraft {
  fields: Field[];
  /** The version that the edit started from. Absent when it started before the first one. */
  baseVersionId?: string;
}

/** Returns `draft`, unless publishing it would change nothing. */
export function keepIfChanged(
  draft: TemplateDraft | undefined,
  currentVersion: TemplateVersion | undefined,
): TemplateDraft | undefined {
  const hasChanges =
    draft && listFieldChanges(currentVersion?.fields ?? [], draft.fields).length > 0;
  return hasChanges ? draft : undefined;
}

export function getStoredDraft(
  {draftFields, draftBaseVersionId}: Template,
  currentVersion: TemplateVersion | undefined,
): TemplateDraft | undefined {
  const draft = draftFields && {fields: draftFields, baseVersionId: draftBaseVersionId};
  return keepIfChanged(draft, currentVersion);
}

export function toDraftProperties(draft: TemplateDraft | undefined): Partial<TemplateInput> {
  return {draftFields: draft?.fields, draftBaseVersionId: draft?.baseVersionId};
}

/** The templates, other than archived ones, whose current version or draft uses the catalog. */
export function listTemplatesUsingCatalog(
  catalogId: string,
  templates: readonly Template[],
  versions: readonly TemplateVersion[],
): Template[] {
  return templates.filter(({archived, currentVersionId, draftFields = []}) => {
    const publishedFields = versions.find(({id}) => id === currentVersionId)?.fields ?? [];
    return (
      !archived && [...publishedFields, ...draftFields].some(field => field.catalogId === catalogId)
    );
  });
}
