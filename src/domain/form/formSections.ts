import type {Field} from '../../types/api';
import {getInputName} from './formErrors';

/** One card of the form. */
export type FormSection =
  | {kind: 'kilometerPoint'; key: string}
  | {kind: 'details'; key: string; fields: Field[]}
  | {kind: 'coordinates'; key: string; field: Field; hasKilometerPoint: boolean}
  | {kind: 'photo' | 'signature'; key: string; field: Field};

/**
 * Groups `fields` into cards without changing their order. The kilometer point follows the
 * coordinates that fill it in, and comes first when those are absent or can be hidden.
 */
export function buildFormSections(fields: readonly Field[]): FormSection[] {
  const positionField = fields.find(field => field.type === 'coordinates');
  const kilometerHost = positionField?.condition ? undefined : positionField;
  const sections: FormSection[] = kilometerHost ? [] : [{kind: 'kilometerPoint', key: 'km'}];

  for (const field of fields) {
    const key = getInputName(field.key);
    const previous = sections.at(-1);
    if (field.type === 'coordinates') {
      sections.push({kind: 'coordinates', key, field, hasKilometerPoint: field === kilometerHost});
    } else if (field.type === 'photo' || field.type === 'signature') {
      sections.push({kind: field.type, key, field});
    } else if (previous?.kind === 'details') {
      previous.fields.push(field);
    } else {
      sections.push({kind: 'details', key, fields: [field]});
    }
  }
  return sections;
}

/** Returns the input names from the top of the form to its bottom. */
export function listInputNames(fields: readonly Field[]): string[] {
  return buildFormSections(fields).flatMap(section => {
    if (section.kind === 'kilometerPoint') {
      return ['km', 'kmEnd'];
    }
    if (section.kind === 'details') {
      return section.fields.map(field => getInputName(field.key));
    }
    const hasKilometerPoint = section.kind === 'coordinates' && section.hasKilometerPoint;
    return hasKilometerPoint ? [section.key, 'km', 'kmEnd'] : [section.key];
  });
}
