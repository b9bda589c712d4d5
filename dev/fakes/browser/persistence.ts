import {openDB} from 'idb';
import type {Persistence} from '../memory/storage';

const STORE_NAME = 'entries';

/** Opens an IndexedDB database, so that a fake's entries survive a reload. */
export async function openPersistence<Value>(databaseName: string): Promise<Persistence<Value>> {
  const database = await openDB<{[STORE_NAME]: {key: string; value: [string, Value]}}>(
    databaseName,
    1,
    {upgrade: newDatabase => newDatabase.createObjectStore(STORE_NAME)},
  );
  return {
    initialEntries: await database.getAll(STORE_NAME),
    async saveChanges(changes) {
      const {store, done} = database.transaction(STORE_NAME, 'readwrite');
      const requests = changes.map(([key, value]) =>
        value === null ? store.delete(key) : store.put([key, value], key),
      );
      await Promise.all([...requests, done]);
    },
  };
}
