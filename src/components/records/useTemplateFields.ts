import {selectTemplateVersion, useAppSelector} from '../../redux';
import type {Field, ServerRecord} from '../../types/api';

const NO_FIELDS: Field[] = [];

/** Returns the fields of the record's own template version, or none until that version is synced. */
export function useTemplateFields(record: Pick<ServerRecord, 'templateVersionId'>): Field[] {
  return useAppSelector(
    state => selectTemplateVersion(state, record.templateVersionId)?.fields ?? NO_FIELDS,
  );
}
