import {useMemo} from 'react';
import type {QueryContext} from '../../domain/recordQuery';
import {getStartOfDay, toWallClock} from '../../domain/timeZone';
import {useNow} from '../useNow';
import {useTimeZone} from '../useTimeZone';

/** Date presets depend only on the day, so the context changes once a day. */
export function useQueryContext(projectId: string): QueryContext {
  const timeZone = useTimeZone(projectId);
  const today = toWallClock(useNow(), timeZone).date;
  return useMemo(() => ({now: getStartOfDay(today, timeZone), timeZone}), [today, timeZone]);
}
