/** Stores a row, or removes it when `row` is undefined. */
export interface TableChange<Row> {
  id: string;
  row: Row | undefined;
}

/**
 * An immutable map from id to row, in the order in which the ids were first stored.
 *
 * Each answered operation and each uploaded photo changes a table. Copying an object of all rows
 * every time would make a queue drain in quadratic time. So the versions of a table share one
 * append-only index of the ids, and a change copies only an array of references. Once half of the
 * indexed ids belong to removed rows, the next change starts a new index.
 */
export class Table<Row> {
  static readonly empty = new Table<never>(new Map(), [], [], 0);

  private constructor(
    private readonly indexById: Map<string, number>,
    private readonly ids: string[],
    /** By the index of the id. A row that this version lacks is undefined. */
    private readonly rows: readonly (Row | undefined)[],
    readonly size: number,
  ) {}

  get(id: string): Row | undefined {
    const index = this.indexById.get(id);
    return index === undefined ? undefined : this.rows[index];
  }

  has(id: string): boolean {
    return this.get(id) !== undefined;
  }

  keys(): string[] {
    return this.ids.filter((_id, index) => this.rows[index] !== undefined);
  }

  values(): Row[] {
    return this.rows.filter(row => row !== undefined);
  }

  entries(): [string, Row][] {
    const ids = this.keys();
    return this.values().map((row, index) => [ids[index]!, row]);
  }

  withChanges(changes: readonly TableChange<Row>[]): Table<Row> {
    // Otherwise the ids of removed rows would stay in memory, and slow down every change.
    const base = this.size * 2 > this.ids.length ? this : this.withNewIndex();
    const {indexById, ids} = base;
    const rows = base.rows.slice();
    let {size} = this;
    for (const {id, row} of changes) {
      let index = indexById.get(id);
      if (index === undefined) {
        index = ids.push(id) - 1;
        indexById.set(id, index);
      }
      size += Number(row !== undefined) - Number(rows[index] !== undefined);
      rows[index] = row;
    }
    return new Table(indexById, ids, rows, size);
  }

  /** The ids whose rows are not the same object in this table and in `other`. */
  listChangedIds(other: Table<Row>): string[] {
    if (other === this) {
      return [];
    }
    return other.ids === this.ids
      ? this.ids.filter((_id, index) => this.rows[index] !== other.rows[index])
      : [...new Set([...other.keys(), ...this.keys()])].filter(
          id => this.get(id) !== other.get(id),
        );
  }

  private withNewIndex(): Table<Row> {
    const ids = this.keys();
    return new Table(new Map(ids.map((id, index) => [id, index])), ids, this.values(), this.size);
  }
}
