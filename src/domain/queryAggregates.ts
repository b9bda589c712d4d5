import Big from 'big.js';

import type {
  CatalogCount,
  Field,
  NumberSummary,
  QuantityTotal,
  QueryAggregates,
  TemplateVersion,
} from '../types/api';
import {formatDecimal} from './decimal';
import {DecimalSum} from './decimalSum';
import {holdsChoices} from './fieldReferences';
import {countByKm, countByWeek} from './histograms';
import {RECORD_STATUSES} from './recordList';
import type {QueryRecord} from './recordQuery';
import {compareText} from './text';

export type AggregatedRecord = Pick<
  QueryRecord,
  'templateVersionId' | 'status' | 'values' | 'km' | 'createdAt'
>;
export type AggregatedVersion = Pick<TemplateVersion, 'id' | 'templateId' | 'version' | 'fields'>;

/** A field across the versions of a template in which its key, type and unit are the same. */
interface Column {
  templateId: string;
  field: Field;
  /** The records of the versions that have the field. */
  records: AggregatedRecord[];
}

/** The records that hold one catalog value. */
interface ChoiceGroup {
  column: Column;
  code: string;
  /** As stored in the newest record. */
  label: string;
  labelTime: number;
  records: AggregatedRecord[];
}

// A separate constructor, so that its division precision affects no other module.
const Mean = Big();
Mean.DP = 6;

/** Returns what the server returns for the same records, to the last digit. */
export function aggregateRecords(
  records: readonly AggregatedRecord[],
  templateVersions: readonly AggregatedVersion[],
  timeZone: string,
): QueryAggregates {
  const columns = buildColumns(records, templateVersions);
  const numberColumns = columns.filter(column => column.field.type === 'number');
  const choiceGroups = columns.filter(column => holdsChoices(column.field)).flatMap(groupByChoice);
  return {
    statusCounts: RECORD_STATUSES.map(status => ({
      status,
      count: records.filter(record => record.status === status).length,
    })).filter(({count}) => count > 0),
    catalogCounts: choiceGroups.map(toCatalogCount),
    numberSummaries: numberColumns.flatMap(summarizeNumbers),
    quantityTotals: numberColumns.flatMap(column => computeQuantityTotals(column, choiceGroups)),
    weekCounts: countByWeek(
      records.map(record => Date.parse(record.createdAt)),
      timeZone,
    ),
    kmBins: countByKm(records.map(record => record.km).filter(km => km !== undefined)),
  };
}

/** Columns are ordered by template, then by field order with the newest version first. */
function buildColumns(
  records: readonly AggregatedRecord[],
  templateVersions: readonly AggregatedVersion[],
): Column[] {
  const versions = [...templateVersions].sort(
    (a, b) => compareText(a.templateId, b.templateId) || b.version - a.version,
  );
  const recordsByVersion = new Map(versions.map(({id}) => [id, [] as AggregatedRecord[]]));
  records.forEach(record => recordsByVersion.get(record.templateVersionId)?.push(record));

  const columns = new Map<string, Column>();
  for (const {id, templateId, fields} of versions) {
    for (const field of fields) {
      const columnId = [templateId, field.key, field.type, field.unit ?? ''].join('/');
      const column = columns.get(columnId) ?? {templateId, field, records: []};
      column.records = column.records.concat(recordsByVersion.get(id) ?? []);
      columns.set(columnId, column);
    }
  }
  return [...columns.values()];
}

function groupByChoice(column: Column): ChoiceGroup[] {
  const groups = new Map<string, ChoiceGroup>();
  for (const record of column.records) {
    const time = Date.parse(record.createdAt);
    for (const {code, label} of record.values[column.field.key]?.choices ?? []) {
      const group = groups.get(code) ?? {column, code, label, labelTime: time, records: []};
      if (time > group.labelTime || (time === group.labelTime && label > group.label)) {
        group.label = label;
        group.labelTime = time;
      }
      group.records.push(record);
      groups.set(code, group);
    }
  }
  return [...groups.values()].sort(
    (a, b) => b.records.length - a.records.length || compareText(a.code, b.code),
  );
}

function toCatalogCount({column, code, label, records}: ChoiceGroup): CatalogCount {
  const {templateId, field} = column;
  return {templateId, fieldKey: field.key, code, label, count: records.length};
}

function summarizeNumbers({templateId, field, records}: Column): NumberSummary[] {
  const numbers = records
    .map(record => record.values[field.key]?.number)
    .filter(number => number !== undefined);
  if (numbers.length === 0) {
    return [];
  }
  const sum = new DecimalSum();
  numbers.forEach(number => sum.add(number));
  return [
    {
      templateId,
      fieldKey: field.key,
      count: numbers.length,
      sum: sum.getTotal().toFixed(),
      mean: new Mean(sum.getTotal()).div(numbers.length).toFixed(),
      min: formatDecimal(numbers.reduce((min, number) => Math.min(min, number))),
      max: formatDecimal(numbers.reduce((max, number) => Math.max(max, number))),
    },
  ];
}

/** Multi-lists get no subtotals, which would count one quantity under several values. */
function computeQuantityTotals(column: Column, choiceGroups: ChoiceGroup[]): QuantityTotal[] {
  const {templateId, field} = column;
  if (!field.unit) {
    return [];
  }
  const quantity = {templateId, fieldKey: field.key, unit: field.unit};
  const versionIds = new Set(column.records.map(record => record.templateVersionId));
  const subtotals = choiceGroups
    .filter(group => group.column.templateId === templateId && group.column.field.type === 'list')
    .flatMap(({column: groupColumn, code, label, records}) =>
      sumByApproval(
        records.filter(record => versionIds.has(record.templateVersionId)),
        {...quantity, groupFieldKey: groupColumn.field.key, code, label},
      ),
    );
  return [...sumByApproval(column.records, quantity), ...subtotals];
}

/** Returns no total when no record has the quantity. */
function sumByApproval(
  records: AggregatedRecord[],
  quantity: Omit<QuantityTotal, 'approved' | 'unapproved'>,
): QuantityTotal[] {
  const approved = new DecimalSum();
  const unapproved = new DecimalSum();
  let hasValue = false;
  for (const record of records) {
    const number = record.values[quantity.fieldKey]?.number;
    if (number !== undefined) {
      (record.status === 'approved' ? approved : unapproved).add(number);
      hasValue = true;
    }
  }
  const totals = {
    approved: approved.getTotal().toFixed(),
    unapproved: unapproved.getTotal().toFixed(),
  };
  return hasValue ? [{...quantity, ...totals}] : [];
}
