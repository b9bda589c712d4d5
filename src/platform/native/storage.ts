import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {KeyValueStorage} from '../services';
import {throwPlatformError} from './nativeErrors';

export function createStorage(): KeyValueStorage {
  // A named database is SQLite on both systems. The default export uses plain files on iOS, where
  // setMany is not a transaction.
  const database = createAsyncStorage('tramo');
  return {
    getItem: key => database.getItem(key).catch(throwPlatformError),
    setItem: (key, value) => database.setItem(key, value).catch(throwPlatformError),
    removeItem: key => database.removeItem(key).catch(throwPlatformError),
    getMany: keys => database.getMany(keys).catch(throwPlatformError),
    setMany: entries => database.setMany(entries).catch(throwPlatformError),
    removeMany: keys => database.removeMany(keys).catch(throwPlatformError),
    getAllKeys: () => database.getAllKeys().catch(throwPlatformError),
  };
}
