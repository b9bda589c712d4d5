import type {SavedQuery} from '../../types/api';
import {createKeyedSelector} from '../memoize';
import {applyQueue, compareNames, isDefined, listEntityIds} from '../queue/overlay';

export const selectSavedQuery = createKeyedSelector(
  ({entities}, id: string) => [entities.savedQueries[id], entities.operations[id]],
  ({auth, entities}, id): SavedQuery | undefined =>
    applyQueue(entities.savedQueries[id], entities.operations[id], (query, operation) =>
      operation.type === 'saveQuery'
        ? {...operation.input, id, createdBy: query?.createdBy ?? auth.user?.id ?? ''}
        : undefined,
    ),
);

export const selectSavedQueries = createKeyedSelector(
  ({entities}) => [entities.savedQueries, entities.operations],
  (state, projectId: string): SavedQuery[] =>
    listEntityIds(state.entities.savedQueries, state.entities.operations, 'saveQuery')
      .map(id => selectSavedQuery(state, id))
      .filter(isDefined)
      .filter(query => query.projectId === projectId)
      .sort(compareNames),
);
