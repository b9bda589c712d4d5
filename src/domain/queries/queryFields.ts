import type {Field, Template, TemplateVersion} from '../../types/api';

export interface QueryField extends Field {
  templateId: string;
  templateName: string;
}

/** Lists every field that a template ever had, once, as its newest version defines it. */
export function listQueryFields(
  templates: readonly Pick<Template, 'id' | 'name'>[],
  versions: readonly Pick<TemplateVersion, 'templateId' | 'version' | 'fields'>[],
): QueryField[] {
  const newestFirst = [...versions].sort((a, b) => b.version - a.version);
  return templates.flatMap(({id: templateId, name: templateName}) =>
    removeRepeatedKeys(
      newestFirst
        .filter(version => version.templateId === templateId)
        .flatMap(version => version.fields),
    ).map(field => ({...field, templateId, templateName})),
  );
}

/** Keeps the first field of each key. */
export function removeRepeatedKeys<T extends Field>(fields: readonly T[]): T[] {
  const fieldsByKey = new Map<string, T>();
  fields.forEach(field => fieldsByKey.set(field.key, fieldsByKey.get(field.key) ?? field));
  return [...fieldsByKey.values()];
}
