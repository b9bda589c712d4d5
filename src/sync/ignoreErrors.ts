import {toAppError} from '../api/errors';
import {isAccessError} from '../redux/queue/operations';

export function ignoreNotFound(error: unknown): undefined {
  if (toAppError(error).code !== 'not_found') {
    throw error;
  }
  return undefined;
}

export function ignoreAccessError(error: unknown): undefined {
  if (!isAccessError(toAppError(error))) {
    throw error;
  }
  return undefined;
}
