import type {SavedQuery} from '../../types/api';
import {createKeyedSelector} from '../memoize';
import {applyQueue, listEntityIds} from '../queue/overlay';
import {compareNames, isDefined} from '../lists';

export const selectSavedQuery = createKeyedSelector(
  ({entities}, id: string) => [entities.savedQueries.get(id), entities.operations.get(id)],
  ({auth, entities}, id): SavedQuery | undefined =>
    applyQueue(entities.savedQueries.get(id), entities.operations.get(id), (query, operation) =>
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
