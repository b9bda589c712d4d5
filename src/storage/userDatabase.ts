import type {KeyValueStorage} from '../platform/services';
import {isChunked, isChunkKey, listChunkKeys, splitValue, type Entries} from './chunks';
import {migrations as currentMigrations, type Migration} from './migrations';
import {applyChanges, emptyTables, isTableName, MEMORY_TABLES} from './tables';
import type {RowChange, Tables} from './tables';

const READ_BATCH_SIZE = 500;
/** Marks a removed row, because setMany is the only atomic call and cannot delete. */
const REMOVED_VALUE = '';

interface LoadResult {
  tables: Tables;
  /** Some rows are not valid JSON. They stay in storage and are absent from `tables`. */
  hasCorruptRows: boolean;
}

/** The tables of one user. The caller runs one method at a time. */
export interface UserDatabase {
  /** Rejects, without a write, when a read fails or a newer app version wrote the data. */
  load(): Promise<LoadResult>;
  /** Stores all changes or none. */
  write(changes: RowChange[]): Promise<void>;
  clear(): Promise<void>;
}

export function createUserDatabase(
  storage: KeyValueStorage,
  userId: string,
  migrations: readonly Migration[] = currentMigrations,
): UserDatabase {
  const prefix = `tramo/users/${userId}/`;
  const versionKey = `${prefix}schemaVersion`;
  const schemaVersion = migrations.length + 1;
  const chunkKeysByRowKey = new Map<string, string[]>();
  let storedVersion: number | undefined;

  async function listKeys(): Promise<string[]> {
    return (await storage.getAllKeys()).filter(key => key.startsWith(prefix));
  }

  async function readValues(keys: string[]): Promise<Map<string, string | null | undefined>> {
    const values = new Map<string, string | null | undefined>();
    for (let start = 0; start < keys.length; start += READ_BATCH_SIZE) {
      const batchKeys = keys.slice(start, start + READ_BATCH_SIZE);
      const batch = await storage.getMany(batchKeys);
      batchKeys.forEach(key => values.set(key, batch[key]));
    }
    return values;
  }

  /** A failure leaves only keys that no row refers to, which the next load removes. */
  async function removeUnusedKeys(keys: string[]): Promise<void> {
    if (keys.length > 0) {
      await storage.removeMany(keys).catch(() => undefined);
    }
  }

  async function write(changes: RowChange[]): Promise<void> {
    const entries: Entries = {};
    const rowKeys: string[] = [];
    for (const {table, id, row} of changes) {
      if (!MEMORY_TABLES.includes(table)) {
        const key = `${prefix}${table}/${id}`;
        rowKeys.push(key);
        const json = row === undefined ? REMOVED_VALUE : JSON.stringify(row);
        Object.assign(entries, splitValue(key, json));
      }
    }
    if (rowKeys.length === 0) {
      return;
    }
    if (storedVersion !== schemaVersion) {
      entries[versionKey] = String(schemaVersion);
    }
    await storage.setMany(entries);
    storedVersion = schemaVersion;

    const unusedKeys = rowKeys.filter(key => entries[key] === REMOVED_VALUE);
    for (const key of rowKeys) {
      unusedKeys.push(...(chunkKeysByRowKey.get(key) ?? []).filter(chunk => !(chunk in entries)));
      trackChunks(key, entries[key] ?? REMOVED_VALUE);
    }
    await removeUnusedKeys(unusedKeys);
  }

  function trackChunks(key: string, value: string): string[] {
    const chunkKeys = listChunkKeys(key, value);
    if (chunkKeys.length > 0) {
      chunkKeysByRowKey.set(key, chunkKeys);
    } else {
      chunkKeysByRowKey.delete(key);
    }
    return chunkKeys;
  }

  async function migrate(loadedTables: Tables, version: number): Promise<Tables> {
    let tables = loadedTables;
    let allChanges: RowChange[] = [];
    for (const migration of migrations.slice(version - 1)) {
      const changes = migration(tables);
      tables = applyChanges(tables, changes);
      allChanges = allChanges.concat(changes);
    }
    await write(allChanges);
    return tables;
  }

  async function load(): Promise<LoadResult> {
    const keys = await listKeys();
    const values = await readValues(keys);
    const storedText = values.get(versionKey);
    storedVersion = storedText ? Number(storedText) : undefined;
    const version = storedVersion ?? schemaVersion;
    if (!(version <= schemaVersion)) {
      throw new Error(`Stored schema version ${version} is newer than ${schemaVersion}`);
    }

    const rows: RowChange[] = [];
    const unusedKeys = new Set(keys.filter(isChunkKey));
    let hasCorruptRows = false;
    for (const key of keys) {
      const [table = '', id = ''] = key.slice(prefix.length).split('/');
      if (!isTableName(table) || isChunkKey(key)) {
        continue;
      }
      const value = values.get(key);
      if (value === REMOVED_VALUE) {
        unusedKeys.add(key);
        continue;
      }
      if (!value) {
        throw new Error(`Storage lists ${key} but returned no value`);
      }
      let json = value;
      if (isChunked(value)) {
        const chunkKeys = trackChunks(key, value);
        chunkKeys.forEach(chunkKey => unusedKeys.delete(chunkKey));
        json = chunkKeys.map(chunkKey => values.get(chunkKey)).join('');
      }
      try {
        rows.push({table, id, row: JSON.parse(json)});
      } catch {
        hasCorruptRows = true;
      }
    }
    await removeUnusedKeys([...unusedKeys]);
    return {tables: await migrate(applyChanges(emptyTables, rows), version), hasCorruptRows};
  }

  return {load, write, clear: async () => storage.removeMany(await listKeys())};
}
