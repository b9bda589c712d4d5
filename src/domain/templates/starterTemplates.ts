import type {CatalogItemInput, Field, TemplateInput} from '../../types/api';
import {createUniqueName, isSameName} from '../names';
import {copyFields} from './fieldKeys';
import {
  STARTER_DEFINITIONS,
  type StarterCatalogId,
  type StarterId,
  type StarterTexts,
} from './starterDefinitions';

interface CatalogContent {
  id: string;
  name: string;
  items: CatalogItemInput[];
}

interface StarterOptions {
  texts: StarterTexts;
  /** The catalogs that the project already has. */
  catalogs: readonly CatalogContent[];
  createId: () => string;
  createKey: () => string;
}

export interface StarterTemplate extends Pick<
  TemplateInput,
  'name' | 'pdfLayout' | 'photosPerPage'
> {
  fields: Field[];
  newCatalogs: CatalogContent[];
}

/** Starters share a catalog such as "Lane", also after its name was numbered or items were added. */
function isReusable(catalog: CatalogContent, name: string, items: CatalogItemInput[]): boolean {
  return (
    isSameName(catalog.name.replace(/ \d+$/, ''), name) &&
    items.every(({code, label}) =>
      catalog.items.some(item => item.code === code && isSameName(item.label, label)),
    )
  );
}

/** Builds a starter template in the language of `texts`, with the catalogs that the project lacks. */
export function buildStarterTemplate(
  starterId: StarterId,
  {texts, catalogs, createId, createKey}: StarterOptions,
): StarterTemplate {
  const catalogNames = catalogs.map(catalog => catalog.name);
  const newCatalogs: CatalogContent[] = [];

  function resolveCatalogId(starterCatalogId: StarterCatalogId): string {
    const {name, labels} = texts.catalogs[starterCatalogId];
    const items = Object.entries(labels).map(([code, label]) => ({code, label, active: true}));
    const existing = catalogs.find(catalog => isReusable(catalog, name, items));
    if (existing) {
      return existing.id;
    }
    const id = createId();
    newCatalogs.push({id, name: createUniqueName(name, catalogNames), items});
    return id;
  }

  const definition = STARTER_DEFINITIONS[starterId];
  const fields = definition.fields.map(({catalog, required = false, ...field}, order) => ({
    ...field,
    label: texts.fields[field.key],
    required,
    order,
    ...(catalog && {catalogId: resolveCatalogId(catalog)}),
  }));
  const {name} = texts.templates[starterId];
  return {...definition, name, fields: copyFields(fields, createKey), newCatalogs};
}
