import type {KeyValueStorage} from '../platform/services';

type PersistStorage = Pick<KeyValueStorage, 'getItem' | 'setItem' | 'removeItem'>;

/** redux-persist answers a failed read by storing the initial state. This storage drops that write. */
export function createPersistStorage(storage: KeyValueStorage): PersistStorage {
  let hasRead = false;
  return {
    async getItem(key) {
      const value = await storage.getItem(key);
      hasRead = true;
      return value;
    },
    async setItem(key, value) {
      if (hasRead) {
        // Every write holds the whole state, so the next one makes up for a failure.
        await storage.setItem(key, value).catch(() => undefined);
      }
    },
    removeItem: key => storage.removeItem(key),
  };
}
