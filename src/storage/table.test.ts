import fc from 'fast-check';
import {Table, type TableChange} from './table';

const changesArbitrary = fc.array(
  fc.record({
    id: fc.constantFrom('a', 'b', 'c', 'constructor'),
    row: fc.option(fc.nat(2), {nil: undefined}),
  }),
  {maxLength: 4},
);
/** Each step changes any earlier version, so that versions branch. */
const stepsArbitrary = fc.array(fc.tuple(fc.nat(), changesArbitrary));

/** Builds every version as a table and as a Map. */
function buildVersions(steps: [number, TableChange<number>[]][]) {
  const versions = [{table: Table.empty as Table<number>, model: new Map<string, number>()}];
  for (const [parentSeed, changes] of steps) {
    const parent = versions[parentSeed % versions.length]!;
    const model = new Map(parent.model);
    changes.forEach(({id, row}) => (row === undefined ? model.delete(id) : model.set(id, row)));
    versions.push({table: parent.table.withChanges(changes), model});
  }
  return versions;
}

test('every version keeps its rows whatever is derived from it', () => {
  fc.assert(
    fc.property(stepsArbitrary, steps => {
      for (const {table, model} of buildVersions(steps)) {
        expect(new Map(table.entries())).toEqual(model);
        expect(table.size).toBe(model.size);
      }
    }),
  );
});

test('listChangedIds names the rows that differ between any two versions', () => {
  fc.assert(
    fc.property(stepsArbitrary, steps => {
      const versions = buildVersions(steps);
      const last = versions.at(-1)!;
      for (const {table, model} of versions) {
        const ids = new Set([...model.keys(), ...last.model.keys()]);
        expect(last.table.listChangedIds(table).sort()).toEqual(
          [...ids].filter(id => model.get(id) !== last.model.get(id)).sort(),
        );
      }
    }),
  );
});

function putRows(table: Table<string>, ids: string[]): Table<string> {
  return table.withChanges(ids.map(id => ({id, row: id})));
}

test('a changed row keeps its position', () => {
  expect(putRows(putRows(Table.empty, ['b', 'c']), ['a', 'b']).keys()).toEqual(['b', 'c', 'a']);
});

test('removed ids leave the index once they are half of it', () => {
  const table = putRows(Table.empty, ['a', 'b']).withChanges([{id: 'a', row: undefined}]);
  expect(putRows(table, ['a']).keys()).toEqual(['b', 'a']);
});
