import type {Field, NumberSummary, QuantityTotal, QueryAggregates} from '../../types/api';
import {formatQuantity} from '../decimal';
import type {QueryField} from './queryFields';

/** The subtotals of a quantity for the values of one list field. */
export interface SubtotalGroup {
  field: QueryField;
  subtotals: QuantityTotal[];
}

export interface FieldTotals {
  field: QueryField;
  summary: NumberSummary;
  /** Absent for a field without a unit, which is not a quantity. */
  total?: QuantityTotal;
  groups: SubtotalGroup[];
}

const MIN_MEAN_DECIMALS = 2;

/** The figures of each number field of a template that has a value, in field order. */
export function listFieldTotals(
  {numberSummaries, quantityTotals}: Pick<QueryAggregates, 'numberSummaries' | 'quantityTotals'>,
  templateFields: readonly QueryField[],
): FieldTotals[] {
  return templateFields.flatMap(field => {
    const isOfField = ({templateId, fieldKey}: NumberSummary | QuantityTotal) =>
      templateId === field.templateId && fieldKey === field.key;
    const summary = numberSummaries.find(isOfField);
    const totals = quantityTotals.filter(total => isOfField(total) && total.unit === field.unit);
    const groups = templateFields
      .map(groupField => ({
        field: groupField,
        subtotals: totals.filter(total => total.groupFieldKey === groupField.key),
      }))
      .filter(group => group.subtotals.length > 0);
    const total = totals.find(({groupFieldKey}) => groupFieldKey === undefined);
    return summary ? [{field, summary, total, groups}] : [];
  });
}

/** Pads to the decimals of the field's formula and never rounds, as the PDF and XLSX do. */
export function formatTotal(field: Pick<Field, 'formula'>, total: string): string {
  return formatQuantity(total, Math.max(countDecimals(total), field.formula?.decimals ?? 0));
}

/** Rounds the mean to the precision of the values that it comes from. */
export function formatMean({mean, sum, min, max}: NumberSummary): string {
  const decimals = Math.max(MIN_MEAN_DECIMALS, ...[sum, min, max].map(countDecimals));
  return formatQuantity(mean, Math.min(decimals, countDecimals(mean)));
}

function countDecimals(decimal: string): number {
  return decimal.split('.')[1]?.length ?? 0;
}
