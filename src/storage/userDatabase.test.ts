import fc from 'fast-check';
import {createFakeStorage} from '../../dev/fakes/memory/storage';
import {createServerRecord} from '../../dev/testing/fixtures';
import {splitValue} from './chunks';
import type {Migration} from './migrations';
import type {RowChange} from './tables';
import {createUserDatabase} from './userDatabase';

const putRecord = (id: string, title = id): RowChange => ({
  table: 'records',
  id,
  row: createServerRecord({id, title}),
});
const removeRecord = (id: string): RowChange => ({table: 'records', id, row: undefined});

function setUp() {
  const storage = createFakeStorage();
  const database = createUserDatabase(storage, 'ana');
  const reload = (migrations?: Migration[]) =>
    createUserDatabase(storage, 'ana', migrations).load();
  return {storage, database, reload};
}

test('a row larger than the read limit is loaded whole', async () => {
  const {database, reload} = setUp();
  const title = 'ሰ🚧'.repeat(1_000_000);
  await database.write([putRecord('large', title)]);
  expect((await reload()).tables.records.get('large')?.title === title).toBe(true);
});

test('every chunk is valid UTF-8 of at most 1 MB', () => {
  fc.assert(
    fc.property(fc.nat(3), fc.constantFrom('🚧', 'ሰ'), (offset, character) => {
      for (const chunk of Object.values(
        splitValue('key', 'a'.repeat(offset) + character.repeat(400_000)),
      )) {
        const bytes = Buffer.from(chunk);
        expect(bytes.length).toBeLessThan(1_000_000);
        expect(bytes.toString() === chunk).toBe(true);
      }
    }),
    {seed: 1, numRuns: 10},
  );
});

test('a row that shrinks leaves no chunks behind', async () => {
  const {storage, database} = setUp();
  await database.write([putRecord('a', 'x'.repeat(1_000_000))]);
  await database.write([putRecord('a')]);
  expect([...storage.entries.keys()].filter(key => key.includes('#'))).toEqual([]);
});

test('a removal holds when the process ends before the key is deleted', async () => {
  const {storage, database, reload} = setUp();
  await database.write([putRecord('a')]);
  let writeCount = 0;
  storage.failWrite = () => ++writeCount > 1;
  await database.write([removeRecord('a'), putRecord('b')]);
  expect((await reload()).tables.records.keys()).toEqual(['b']);
});

test("one user's rows are not loaded for another", async () => {
  const {storage, database} = setUp();
  await database.write([putRecord('a')]);
  expect((await createUserDatabase(storage, 'an').load()).tables.records.size).toBe(0);
});

test('a corrupt row stays in storage and does not stop the others from loading', async () => {
  const {storage, database, reload} = setUp();
  await database.write([putRecord('a')]);
  storage.entries.set('tramo/users/ana/operations/b', '[{"id":');
  const {hasCorruptRows, tables} = await reload();
  expect({hasCorruptRows, ids: tables.records.keys()}).toEqual({hasCorruptRows: true, ids: ['a']});
  expect(storage.entries.has('tramo/users/ana/operations/b')).toBe(true);
});

describe('schema version', () => {
  const appendToTitles: Migration = ({records}) =>
    records.values().map(({id, title}) => putRecord(id, `${title}!`));

  test('a migration runs once', async () => {
    const {database, reload} = setUp();
    await database.write([putRecord('a')]);
    await reload([appendToTitles]);
    expect((await reload([appendToTitles])).tables.records.get('a')?.title).toBe('a!');
  });

  test('a migration whose write fails changes nothing', async () => {
    const {storage, database, reload} = setUp();
    await database.write([putRecord('a')]);
    storage.failWrite = () => true;
    await expect(reload([appendToTitles])).rejects.toThrow();
    expect((await reload()).tables.records.get('a')?.title).toBe('a');
  });

  test('data from a newer app version is not loaded', async () => {
    const {database, reload} = setUp();
    await database.write([putRecord('a')]);
    await reload([appendToTitles]);
    await expect(reload()).rejects.toThrow('newer');
  });
});
