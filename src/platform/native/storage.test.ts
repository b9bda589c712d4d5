import '../../../dev/jest/nativeModules';
import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {createStorage} from './storage';

const database = createAsyncStorage('tramo');

afterEach(() => jest.restoreAllMocks());

test("getMany reads more keys than SQLite's parameter limit in smaller statements", async () => {
  const entries = Object.fromEntries(Array.from({length: 2500}, (_, index) => [`k${index}`, 'v']));
  await database.setMany(entries);
  const getMany = jest.spyOn(database, 'getMany');

  expect(await createStorage().getMany(Object.keys(entries))).toEqual(entries);
  expect(Math.max(...getMany.mock.calls.map(([keys]) => keys.length))).toBeLessThan(1000);
});

test('a full database rejects with storageFull', async () => {
  jest
    .spyOn(database, 'setMany')
    .mockRejectedValue(new Error('database or disk is full (code 13 SQLITE_FULL)'));

  await expect(createStorage().setMany({key: 'value'})).rejects.toMatchObject({
    code: 'storageFull',
  });
});
