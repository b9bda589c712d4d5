import {PlatformError} from '../../../src/platform/errors';
import type {KeyValueStorage} from '../../../src/platform/services';

/** Android's SQLite cursor cannot read a larger value, although it can be written. */
const MAX_READABLE_LENGTH = 2 * 1024 * 1024;

/** Entries that outlive the process, for the preview. A change with a null value is a removal. */
export interface Persistence<Value> {
  initialEntries: [string, Value][];
  saveChanges(changes: [string, Value | null][]): Promise<void>;
}

export interface FakeStorage extends KeyValueStorage {
  readonly entries: Map<string, string>;
  /** Called before each write or removal; true rejects it with `storageFull`, changing nothing. */
  failWrite: (keys: string[]) => boolean;
  /** Called before each read; true rejects it. */
  failRead: (keys: string[]) => boolean;
}

export function createFakeStorage(persistence?: Persistence<string>): FakeStorage {
  const entries = new Map(persistence?.initialEntries);

  async function applyChanges(changes: [string, string | null][]): Promise<void> {
    if (storage.failWrite(changes.map(([key]) => key))) {
      throw new PlatformError('storageFull', 'Injected storage write failure');
    }
    await persistence?.saveChanges(changes);
    for (const [key, value] of changes) {
      if (value === null) {
        entries.delete(key);
      } else {
        entries.set(key, value);
      }
    }
  }

  async function getMany(keys: string[]): Promise<Record<string, string | null>> {
    // Yields once, so that a read sees the writes that were started before it.
    await Promise.resolve();
    if (storage.failRead(keys)) {
      throw new PlatformError('unknown', 'Injected storage read failure');
    }
    const oversizedKey = keys.find(key => (entries.get(key)?.length ?? 0) > MAX_READABLE_LENGTH);
    if (oversizedKey) {
      throw new PlatformError('unknown', `Value of ${oversizedKey} exceeds the 2 MB read limit`);
    }
    return Object.fromEntries(keys.map(key => [key, entries.get(key) ?? null]));
  }

  const storage: FakeStorage = {
    entries,
    failWrite: () => false,
    failRead: () => false,
    getMany,
    getItem: async key => (await getMany([key]))[key] ?? null,
    getAllKeys: () => Promise.resolve().then(() => [...entries.keys()]),
    setItem: (key, value) => applyChanges([[key, value]]),
    setMany: values => applyChanges(Object.entries(values)),
    removeItem: key => applyChanges([[key, null]]),
    removeMany: keys => applyChanges(keys.map(key => [key, null])),
  };
  return storage;
}
