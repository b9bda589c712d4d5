import {usePlatform} from '../../platform';
import {selectProject, useAppSelector} from '../../redux';
import {useFormEnvironment} from './FormContext';

/** Dates, times and watermarks use the project's time zone, as its deliverables do. */
export function useProjectTimeZone(): string {
  const {locale} = usePlatform();
  const {projectId} = useFormEnvironment();
  const timeZone = useAppSelector(state => selectProject(state, projectId)?.timeZone);
  return timeZone ?? locale.getTimeZone();
}
