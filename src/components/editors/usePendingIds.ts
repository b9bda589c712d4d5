import {useMemo} from 'react';
import {selectSyncItems, useAppSelector} from '../../redux';

/** The ids of the project's entities that have changes the server has not accepted yet. */
export function usePendingIds(projectId: string): Set<string> {
  const items = useAppSelector(state => selectSyncItems(state, projectId));
  return useMemo(() => new Set(items.map(item => item.id)), [items]);
}
