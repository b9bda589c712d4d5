import {createFakeStorage} from '../../dev/fakes/memory/storage';
import {createServerRecord} from '../../dev/testing/fixtures';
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

test('a row that shrinks leaves no chunks behind', async () => {
  const {storage, database} = setUp();
  await database.write([putRecord('a', 'x'.repeat(1_000_000))]);
  await database.write([putRecord('a')]);
  expect([...storage.entries.keys()].filter(key => key.includes('#'))).toEqual([]);
});

test('a removal persists when the process ends before the key is deleted', async () => {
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

describe('a corrupt row', () => {
  const corruptKey = 'tramo/users/ana/operations/b';

  async function loadWithCorruptRow() {
    const {storage, database, reload} = setUp();
    await database.write([putRecord('a')]);
    storage.entries.set(corruptKey, '[{"id":');
    return {storage, ...(await reload())};
  }

  test('is reported', async () => {
    expect((await loadWithCorruptRow()).hasCorruptRows).toBe(true);
  });

  test('does not stop the others from loading', async () => {
    expect((await loadWithCorruptRow()).tables.records.keys()).toEqual(['a']);
  });

  test('stays in storage', async () => {
    expect((await loadWithCorruptRow()).storage.entries.has(corruptKey)).toBe(true);
  });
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
    await expect(reload([appendToTitles])).rejects.toMatchObject({code: 'storageFull'});
    expect((await reload()).tables.records.get('a')?.title).toBe('a');
  });

  test('data from a newer app version is not loaded', async () => {
    const {database, reload} = setUp();
    await database.write([putRecord('a')]);
    await reload([appendToTitles]);
    await expect(reload()).rejects.toThrow('newer');
  });
});
