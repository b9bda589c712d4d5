import type {Operation, OperationType} from '../../storage/operations';
import type {Table} from '../../storage/tables';
import {listActiveOperations} from './operations';

/** Applies the queue of an entity to its server copy. Undefined stands for no entity. */
export function applyQueue<Entity>(
  serverCopy: Entity | undefined,
  queue: Operation[] | undefined,
  applyOperation: (entity: Entity | undefined, operation: Operation) => Entity | undefined,
): Entity | undefined {
  return listActiveOperations(queue).reduce(applyOperation, serverCopy);
}

/** The ids of the server copies, and of the entities that only an operation of `type` creates. */
export function listEntityIds(
  serverCopies: Table<unknown>,
  queues: Table<Operation[]>,
  type: OperationType,
): string[] {
  const createdIds = Object.keys(queues).filter(
    id => !(id in serverCopies) && queues[id]?.some(operation => operation.type === type),
  );
  return Object.keys(serverCopies).concat(createdIds);
}

export function isDefined<Value>(value: Value | undefined): value is Value {
  return value !== undefined;
}

export function compareNames(left: {name: string}, right: {name: string}): number {
  return left.name.localeCompare(right.name);
}

/** Compares parsed instants, because the server omits trailing zeros of the seconds. */
export function sortNewestFirst<Entity extends {id: string; createdAt: string}>(
  entities: Entity[],
): Entity[] {
  return entities
    .map(entity => ({entity, time: Date.parse(entity.createdAt)}))
    .sort((left, right) => right.time - left.time || (left.entity.id < right.entity.id ? 1 : -1))
    .map(({entity}) => entity);
}
