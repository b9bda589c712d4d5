import type {Operation, OperationType} from '../../storage/operations';
import type {Table} from '../../storage/table';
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
  const createdIds = queues
    .keys()
    .filter(
      id => !serverCopies.has(id) && queues.get(id)?.some(operation => operation.type === type),
    );
  return serverCopies.keys().concat(createdIds);
}
