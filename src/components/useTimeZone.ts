import {usePlatform} from '../platform';
import {selectProject, useAppSelector} from '../redux';

/** Dates, times and watermarks use the project's time zone, as its deliverables do. */
export function useTimeZone(projectId: string): string {
  const {locale} = usePlatform();
  const timeZone = useAppSelector(state => selectProject(state, projectId)?.timeZone);
  return timeZone ?? locale.getTimeZone();
}
