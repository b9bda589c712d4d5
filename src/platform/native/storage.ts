import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {KeyValueStorage} from '../services';
import {throwPlatformError} from './nativeErrors';

/** SQLite before Android 11 accepts at most 999 parameters in a statement. */
const MAX_KEYS_PER_STATEMENT = 900;

export function createStorage(): KeyValueStorage {
  // A named database is SQLite on both systems. The default export uses plain files on iOS, where
  // setMany is not a transaction.
  const database = createAsyncStorage('tramo');
  return {
    getItem: key => database.getItem(key).catch(throwPlatformError),
    setItem: (key, value) => database.setItem(key, value).catch(throwPlatformError),
    removeItem: key => database.removeItem(key).catch(throwPlatformError),
    getMany: async keys => Object.assign({}, ...(await runInBatches(keys, database.getMany))),
    setMany: entries => database.setMany(entries).catch(throwPlatformError),
    async removeMany(keys) {
      await runInBatches(keys, database.removeMany);
    },
    getAllKeys: () => database.getAllKeys().catch(throwPlatformError),
  };
}

function runInBatches<Result>(
  keys: string[],
  runStatement: (batch: string[]) => Promise<Result>,
): Promise<Result[]> {
  const results: Promise<Result>[] = [];
  for (let index = 0; index < keys.length; index += MAX_KEYS_PER_STATEMENT) {
    results.push(runStatement(keys.slice(index, index + MAX_KEYS_PER_STATEMENT)));
  }
  return Promise.all(results).catch(throwPlatformError);
}
