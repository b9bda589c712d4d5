import fc from 'fast-check';
import {parseCatalogCsv} from '../catalogCsv';
import {listImportWrites, planCatalogImport} from './catalogImport';

const items = [
  {code: 'L', label: 'Low', active: true},
  {code: 'M', label: 'Medium', active: false},
];

test('sorts rows into added, updated and unchanged', () => {
  const plan = planCatalogImport(items, parseCatalogCsv('L,Low\nM,Moderate\nH,High'));

  expect(plan).toEqual({
    added: [{code: 'H', label: 'High', active: true}],
    updated: [{code: 'M', label: 'Moderate', active: false, previousLabel: 'Medium'}],
    unchanged: [items[0]],
    excessCount: 0,
  });
});

test('a single column of labels matches existing items by label', () => {
  const plan = planCatalogImport(items, parseCatalogCsv('Low\nMedium\nHigh'));

  expect(listImportWrites(plan)).toEqual([{code: 'High', label: 'High', active: true}]);
});

test('a single column of codes does not overwrite their labels', () => {
  expect(listImportWrites(planCatalogImport(items, parseCatalogCsv('L\nM')))).toEqual([]);
});

test('counts existing items toward the limit', () => {
  const text = Array.from({length: 9999}, (_, index) => `${index},Sign ${index}`).join('\n');

  expect(planCatalogImport(items, parseCatalogCsv(text)).excessCount).toBe(1);
});

test('importing the same rows again writes nothing', () => {
  const itemArbitrary = fc.record({
    code: fc.constantFrom('01', '1', 'a', 'A', '__proto__'),
    label: fc.constantFrom('Low', 'High', 'Señal'),
    active: fc.boolean(),
  });
  const itemsArbitrary = fc.uniqueArray(itemArbitrary, {selector: item => item.code});
  fc.assert(
    fc.property(itemsArbitrary, itemsArbitrary, (existingItems, rows) => {
      const parsed = {items: rows, columns: {codeIndex: 0, labelIndex: 1}};
      const writes = listImportWrites(planCatalogImport(existingItems, parsed));
      const merged = new Map([...existingItems, ...writes].map(item => [item.code, item]));

      expect(planCatalogImport([...merged.values()], parsed).unchanged).toHaveLength(rows.length);
    }),
    {seed: 1},
  );
});
