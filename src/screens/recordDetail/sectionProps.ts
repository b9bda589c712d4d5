import type {Field} from '../../types/api';
import type {ProjectRecord} from '../../types/entities';

export interface SectionProps {
  record: ProjectRecord;
  /** Fields of the record's own template version. */
  fields: Field[];
  timeZone: string;
}
