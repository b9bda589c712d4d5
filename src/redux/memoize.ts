import {shallowEqual} from 'react-redux';
import type {RootState} from './rootReducer';

export interface Selection<Dependencies, Result> {
  dependencies: Dependencies;
  result: Result;
}

function areListsEqual(left: unknown[], right: unknown[]): boolean {
  return left.length === right.length && left.every((value, index) => value === right[index]);
}

function isShallowEqual(left: unknown, right: unknown): boolean {
  return Array.isArray(left) && Array.isArray(right)
    ? areListsEqual(left, right)
    : shallowEqual(left, right);
}

/**
 * Memoizes `select` per key, such as a project id, until one of its dependencies changes. Unlike
 * `createSelector`, it then keeps the previous result of that key when the new one is equal, so
 * that a list keeps its reference when a row of another project changes. `select` also receives the
 * previous selection, from which it can derive the next.
 */
export function createKeyedSelector<
  Key extends string | void,
  Result,
  Dependencies extends unknown[] = unknown[],
>(
  selectDependencies: (state: RootState, key: Key) => Dependencies,
  select: (state: RootState, key: Key, previous?: Selection<Dependencies, Result>) => Result,
  isEqual: (previous: Result, next: Result) => boolean = isShallowEqual,
): (state: RootState, key: Key) => Result {
  // Keyed by the auth state, so that no result outlives its sign-in or is shared between stores.
  const caches = new WeakMap<object, Map<Key, Selection<Dependencies, Result>>>();
  return (state, key) => {
    let cache = caches.get(state.auth);
    if (!cache) {
      cache = new Map();
      caches.set(state.auth, cache);
    }
    const dependencies = selectDependencies(state, key);
    const cached = cache.get(key);
    if (cached && areListsEqual(dependencies, cached.dependencies)) {
      return cached.result;
    }
    const selected = select(state, key, cached);
    const result = cached && isEqual(cached.result, selected) ? cached.result : selected;
    cache.set(key, {dependencies, result});
    return result;
  };
}
