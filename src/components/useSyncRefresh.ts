import {useState} from 'react';
import {syncNow, useAppDispatch} from '../redux';

/** Returns the props that make a list sync on pull-to-refresh. */
export function useSyncRefresh(): {refreshing: boolean; onRefresh: () => void} {
  const dispatch = useAppDispatch();
  const [refreshing, setRefreshing] = useState(false);
  return {
    refreshing,
    onRefresh: async () => {
      setRefreshing(true);
      await dispatch(syncNow());
      setRefreshing(false);
    },
  };
}
