import {useTimeZone} from '../useTimeZone';
import {useFormEnvironment} from './FormContext';

/** Returns the time zone of the form's project. */
export function useProjectTimeZone(): string {
  return useTimeZone(useFormEnvironment().projectId);
}
