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

test('reads one label per line, with its commas, and skips blank and repeated lines', () => {
  const labels = parseLabelLines('Low\r\n\n Crack, wide \nLow\n').map(item => item.label);

  expect(labels).toEqual(['Low', 'Crack, wide']);
});

test('reads the lines of a bulleted list without their bullets', () => {
  expect(parseLabelLines('•\tLow\n• High').map(item => item.label)).toEqual(['Low', 'High']);
});

test.each([
  ['spreadsheet columns', 'L\tLow', 'invalid'],
  ['a long line', 'x'.repeat(201), 'too_long'],
  ['lines with one code', `${'x'.repeat(64)}a\n${'x'.repeat(64)}b`, 'duplicate'],
])('rejects %s', (_, text, code) => {
  expect(validateLabelLines(text)).toMatchObject([{field: 'labels', code}]);
});
