import type {Field} from '../../types/api';
import {formatMean, formatTotal, listFieldTotals} from './fieldTotals';
import {listQueryFields} from './queryFields';

const severity: Field = {
  key: 'severity',
  label: 'Severity',
  type: 'list',
  required: false,
  order: 0,
};
const area: Field = {...severity, key: 'area', label: 'Area', type: 'number', unit: 'm²', order: 1};
const summary = {
  templateId: 'patch',
  fieldKey: 'area',
  count: 3,
  sum: '10',
  mean: '3.333333',
  min: '1',
  max: '6',
};
const total = {templateId: 'patch', fieldKey: 'area', unit: 'm²', approved: '7', unapproved: '3'};

function listPatchFields(...fieldsByVersion: Field[][]) {
  const versions = fieldsByVersion.map((fields, version) => ({
    templateId: 'patch',
    version,
    fields,
  }));
  return listQueryFields([{id: 'patch', name: 'Patch'}], versions);
}

test('a field has its total, and its subtotals by list field', () => {
  const subtotal = {...total, groupFieldKey: 'severity', code: 'H', label: 'High'};
  const otherTotal = {...total, templateId: 'inspection', approved: '99'};
  const aggregates = {numberSummaries: [summary], quantityTotals: [otherTotal, total, subtotal]};
  expect(listFieldTotals(aggregates, listPatchFields([severity, area]))).toMatchObject([
    {field: area, total, groups: [{field: severity, subtotals: [subtotal]}]},
  ]);
});

test('a field that a later version drops keeps its totals, under its last label', () => {
  const fields = listPatchFields([area], [{...area, label: 'Surface'}], [severity]);
  const aggregates = {numberSummaries: [summary], quantityTotals: [total]};
  expect(listFieldTotals(aggregates, fields)).toMatchObject([{field: {label: 'Surface'}, total}]);
});

test.each([
  ['1234.5', '1,234.50'],
  ['0.125', '0.125'],
])('a total of %s in a field with 2 decimals shows as %s', (value, expected) => {
  const formula = {operator: 'sum' as const, fieldKeys: [], decimals: 2};
  expect(formatTotal({formula}, value)).toBe(expected);
});

test.each([
  [summary, '3.33'],
  [{...summary, mean: '5'}, '5'],
  [{...summary, sum: '0.01', mean: '0.003333', min: '0.001', max: '0.006'}, '0.003'],
])('the mean of %j shows as %s', (numberSummary, expected) => {
  expect(formatMean(numberSummary)).toBe(expected);
});
