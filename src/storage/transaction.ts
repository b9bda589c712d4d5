import type {RowChange, Rows, TableName, Tables} from './tables';

/** Collects row changes, which are then stored together or not at all. */
export class Transaction {
  private readonly changes = new Map<string, RowChange>();

  /** `tables` is the state before the transaction; `get` also sees its changes. */
  constructor(readonly tables: Tables) {}

  get<Name extends TableName>(table: Name, id: string): Rows[Name] | undefined {
    const change = this.changes.get(`${table}/${id}`);
    return change ? (change.row as Rows[Name] | undefined) : this.tables[table].get(id);
  }

  put<Name extends TableName>(table: Name, id: string, row: Rows[Name]): void {
    this.changes.set(`${table}/${id}`, {table, id, row});
  }

  remove(table: TableName, id: string): void {
    if (this.get(table, id) !== undefined) {
      this.changes.set(`${table}/${id}`, {table, id, row: undefined});
    }
  }

  listChanges(): RowChange[] {
    return [...this.changes.values()];
  }
}
