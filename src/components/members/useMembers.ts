import {useEffect, useMemo} from 'react';
import {getMemberName} from '../../domain/memberships';
import {
  refreshMembers,
  selectIsOnline,
  selectMembers,
  useAppDispatch,
  useAppSelector,
} from '../../redux';
import type {Membership} from '../../types/api';

/** Returns a project's members by name, and fetches their sync status whenever it can. */
export function useMembers(projectId: string): Membership[] {
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const memberships = useAppSelector(state => selectMembers(state, projectId));

  useEffect(() => {
    if (isOnline) {
      // On failure the stored status remains, and it shows its own age.
      dispatch(refreshMembers(projectId)).catch(() => undefined);
    }
  }, [dispatch, isOnline, projectId]);

  return useMemo(
    () => [...memberships].sort((a, b) => getMemberName(a).localeCompare(getMemberName(b))),
    [memberships],
  );
}
