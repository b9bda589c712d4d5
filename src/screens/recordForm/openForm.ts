import {applyDefaultValues} from '../../domain/form/formState';
import {canEditRecord} from '../../domain/permissions';
import {
  openRecordForm,
  selectProject,
  selectRecord,
  selectTemplate,
  selectTemplateVersion,
  selectUser,
  type AppThunk,
} from '../../redux';
import type {TemplateVersion} from '../../types/api';
import type {ProjectRecord, RecordForm} from '../../types/entities';
import type {RootStackParamList} from '../../types/navigation';

export interface OpenedForm {
  form: RecordForm;
  version: TemplateVersion;
  /** The record as it was when the form opened. Absent for a new one. */
  record?: ProjectRecord;
}

export type OpenResult =
  | ({status: 'opened'} & OpenedForm)
  | {status: 'missingTemplate' | 'locked'}
  | {status: 'failed'; error: unknown};

function openNewRecord(projectId: string, templateId: string): AppThunk<Promise<OpenResult>> {
  return async (dispatch, getState) => {
    const project = selectProject(getState(), projectId);
    const template = selectTemplate(getState(), templateId);
    const version = selectTemplateVersion(getState(), template?.currentVersionId ?? '');
    if (!project || !version || template?.archived) {
      return {status: 'missingTemplate'};
    }
    const emptyForm = await dispatch(openRecordForm({projectId, templateVersionId: version.id}));
    const form = applyDefaultValues(emptyForm, version.fields, project.timeZone);
    return {status: 'opened', form, version};
  };
}

function openExistingRecord(recordId: string): AppThunk<Promise<OpenResult>> {
  return async (dispatch, getState) => {
    const record = selectRecord(getState(), recordId);
    if (record && !canEditRecord(selectUser(getState())?.id ?? '', record)) {
      return {status: 'locked'};
    }
    const form = await dispatch(openRecordForm({recordId}));
    const version = selectTemplateVersion(getState(), form.templateVersionId);
    return version ? {status: 'opened', form, version, record} : {status: 'missingTemplate'};
  };
}

/** Loads what the form needs. A new record takes the template's current version. */
export function openForm(params: RootStackParamList['RecordForm']): AppThunk<Promise<OpenResult>> {
  return dispatch =>
    dispatch(
      'recordId' in params
        ? openExistingRecord(params.recordId)
        : openNewRecord(params.projectId, params.templateId),
    ).catch(error => ({status: 'failed', error}));
}
