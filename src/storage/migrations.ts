import type {RowChange, Tables} from './tables';

/** Returns the changes that convert tables of the previous schema version. */
export type Migration = (tables: Tables) => RowChange[];

/** The migration at index N converts version N + 1 to N + 2. Append only. */
export const migrations: readonly Migration[] = [];
