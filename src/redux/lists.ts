import {compareText} from '../domain/text';

interface DatedEntity {
  id: string;
  createdAt: string;
}

interface SortEntry<Entity> {
  entity: Entity;
  time: number;
}

export function isDefined<Value>(value: Value | undefined): value is Value {
  return value !== undefined;
}

export function compareNames(left: {name: string}, right: {name: string}): number {
  return left.name.localeCompare(right.name);
}

/** Instants are compared parsed, because the server omits trailing zeros of the seconds. */
function toSortEntry<Entity extends DatedEntity>(entity: Entity): SortEntry<Entity> {
  return {entity, time: Date.parse(entity.createdAt)};
}

function compareNewestFirst(left: SortEntry<DatedEntity>, right: SortEntry<DatedEntity>): number {
  return right.time - left.time || compareText(right.entity.id, left.entity.id);
}

export function sortNewestFirst<Entity extends DatedEntity>(entities: Entity[]): Entity[] {
  return entities
    .map(toSortEntry)
    .sort(compareNewestFirst)
    .map(({entity}) => entity);
}

function findInsertionIndex(sorted: DatedEntity[], entity: DatedEntity): number {
  const entry = toSortEntry(entity);
  let start = 0;
  let end = sorted.length;
  while (start < end) {
    const middle = Math.floor((start + end) / 2);
    if (compareNewestFirst(toSortEntry(sorted[middle]!), entry) < 0) {
      start = middle + 1;
    } else {
      end = middle;
    }
  }
  return start;
}

/** Returns `sorted` with `additions`, without sorting a long list again for a few of them. */
export function insertNewestFirst<Entity extends DatedEntity>(
  sorted: Entity[],
  additions: Entity[],
): Entity[] {
  if (additions.length * 10 > sorted.length) {
    return sortNewestFirst(sorted.concat(additions));
  }
  const result = sorted.slice();
  additions.forEach(entity => result.splice(findInsertionIndex(result, entity), 0, entity));
  return result;
}
