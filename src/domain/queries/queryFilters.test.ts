import {
  hasFilters,
  parseKilometerFilter,
  toggleCatalogCode,
  validateKilometerFilter,
} from './queryFilters';

const severity = {key: 'severity', type: 'list'} as const;
const work = {key: 'work', type: 'multiList'} as const;

test('a cleared property is no filter', () => {
  expect(hasFilters({statuses: undefined})).toBe(false);
});

test('km 0 is a filter', () => {
  expect(hasFilters({kmFrom: 0})).toBe(true);
});

test('narrowing a list replaces its earlier codes, and keeps other fields', () => {
  const workFilter = {fieldKey: 'work', codes: ['CUT']};
  const filters = {catalogValues: [{fieldKey: 'severity', codes: ['H', 'M']}, workFilter]};
  expect(toggleCatalogCode(filters, severity, 'H').catalogValues).toEqual([
    workFilter,
    {fieldKey: 'severity', codes: ['H']},
  ]);
});

test('narrowing a multi-list requires both codes', () => {
  const filters = toggleCatalogCode(toggleCatalogCode({}, work, 'CUT'), work, 'SEAL');
  expect(filters.catalogValues).toEqual([
    {fieldKey: 'work', codes: ['CUT']},
    {fieldKey: 'work', codes: ['SEAL']},
  ]);
});

test('toggling a code twice leaves no filter', () => {
  const filters = toggleCatalogCode(toggleCatalogCode({}, severity, 'H'), severity, 'H');
  expect(hasFilters(filters)).toBe(false);
});

test('a blank end of a km range is open', () => {
  expect(parseKilometerFilter({kmFrom: 'km 12+345', kmTo: ' '})).toEqual({kmFrom: 12.345});
});

test.each([
  [{kmFrom: '12,5', kmTo: '12+500'}, []],
  [{kmFrom: 'twelve', kmTo: ''}, [{field: 'kmFrom', code: 'invalid'}]],
  [{kmFrom: '30', kmTo: '2'}, [{field: 'kmTo', code: 'min_above_max'}]],
])('the km range %j has the errors %j', (text, expected) => {
  expect(validateKilometerFilter(text)).toEqual(expected);
});
