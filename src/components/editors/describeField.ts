import type {TFunction} from 'i18next';
import {formatQuantity} from '../../domain/decimal';
import {describeFormula} from '../../domain/formulaText';
import {getPhotoCountRange} from '../../domain/recordValidation';
import type {FieldProperty} from '../../domain/templates/fieldChanges';
import type {Condition, Field} from '../../types/api';
import type {CatalogWithItems} from '../../types/entities';

export interface FieldContext {
  t: TFunction;
  /** The fields of the same template version. */
  fields: readonly Field[];
  catalogsById: Record<string, CatalogWithItems>;
}

function getCatalog(field: Field | undefined, context: FieldContext): CatalogWithItems | undefined {
  return context.catalogsById[field?.catalogId ?? ''];
}

function describeRange({min, max}: Pick<Field, 'min' | 'max'>, t: TFunction): string | undefined {
  if (max === undefined) {
    return min ? t('templates.field.rangeMin', {min: formatQuantity(min)}) : undefined;
  }
  return min
    ? t('templates.field.range', {min: formatQuantity(min), max: formatQuantity(max)})
    : t('templates.field.rangeMax', {max: formatQuantity(max)});
}

/** Returns the type and its main settings: "Number · m · Up to 100". */
export function describeField(field: Field, context: FieldContext): string {
  const {t} = context;
  return [
    t(`templates.types.${field.type}.name`),
    getCatalog(field, context)?.name,
    field.unit,
    describeRange(field.type === 'photo' ? getPhotoCountRange(field) : field, t),
  ]
    .filter(Boolean)
    .join(' · ');
}

/** Returns a sentence such as "When Severity is High". */
export function describeCondition(condition: Condition, context: FieldContext): string {
  const {t, fields} = context;
  const source = fields.find(field => field.key === condition.fieldKey);
  const item = getCatalog(source, context)?.items.find(({code}) => code === condition.code);
  const value =
    condition.number === undefined
      ? (item?.label ?? condition.code)
      : `${formatQuantity(condition.number)}\u00a0${source?.unit ?? ''}`.trim();
  const operator = t(`templates.condition.operators.${condition.operator}`);
  return t('templates.condition.summary', {source: source?.label, operator, value});
}

/** Returns the value of one property, for the list of changes between versions. */
export function describeProperty(
  field: Field,
  property: FieldProperty,
  context: FieldContext,
): string {
  const {t, fields} = context;
  const none = t('templates.changes.none');
  switch (property) {
    case 'label':
    case 'unit':
      return field[property] ?? none;
    case 'type':
      return t(`templates.types.${field.type}.name`);
    case 'required':
      return t(field.required ? 'common.yes' : 'common.no');
    case 'catalogId':
      return getCatalog(field, context)?.name ?? none;
    case 'min':
    case 'max': {
      const bound = field[property];
      return bound === undefined ? none : formatQuantity(bound);
    }
    case 'condition':
      return field.condition
        ? describeCondition(field.condition, context)
        : t('templates.condition.always');
    case 'formula':
      return field.formula
        ? t('templates.changes.formula', {
            formula: describeFormula(field.formula, fields),
            count: field.formula.decimals,
          })
        : none;
  }
}
