import {
  buildCatalogItem,
  parseLabelLines,
  validateCatalogItem,
  validateLabelLines,
} from './catalogItemForm';

const items = [
  {code: '01', label: 'Patch', active: false},
  {code: 'Low', label: 'Low', active: true},
];

test('an item without a code uses the start of its label', () => {
  expect(buildCatalogItem({code: ' ', label: ` ${'🚧'.repeat(70)} `}).code).toBe('🚧'.repeat(64));
});

test.each([
  [{code: '1', label: 'Patch'}, []],
  [{code: ' 01 ', label: 'Seal'}, [{field: 'code', code: 'duplicate'}]],
  [{code: '', label: 'Low'}, [{field: 'label', code: 'duplicate'}]],
  [{code: '02', label: ' '}, [{field: 'label', code: 'required'}]],
  [{code: 'x'.repeat(65), label: 'Seal'}, [{field: 'code', code: 'too_long', limit: 64}]],
])('validates the item %j', (form, expected) => {
  expect(validateCatalogItem(form, items)).toEqual(expected);
});

test.each([
  ['keeps the commas of a label', 'Low\r\n Crack, wide ', ['Low', 'Crack, wide']],
  ['skips blank lines', 'Low\r\n\nHigh\n', ['Low', 'High']],
  ['skips a repeated line', 'Low\nHigh\nLow', ['Low', 'High']],
  ['removes bullets', '•\tLow\n• High', ['Low', 'High']],
])('parseLabelLines %s', (_name, text, expectedLabels) => {
  expect(parseLabelLines(text).map(item => item.label)).toEqual(expectedLabels);
});

test.each([
  ['spreadsheet columns', 'L\tLow', 'invalid'],
  ['a long line', 'x'.repeat(201), 'too_long'],
  ['lines with one code', `${'x'.repeat(64)}a\n${'x'.repeat(64)}b`, 'duplicate'],
])('rejects %s', (_, text, code) => {
  expect(validateLabelLines(text)).toMatchObject([{field: 'labels', code}]);
});
