import {useMemo, useState, type ReactElement} from 'react';
import {applyDefaultValues} from '../../domain/form/formState';
import {usePlatform} from '../../platform';
import type {Field} from '../../types/api';
import {FormProvider, useNewFormStore, type FormEnvironment} from './FormContext';
import {FormFields} from './FormFields';

interface FormPreviewProps {
  projectId: string;
  /** May be unpublished or incomplete. */
  fields: readonly Field[];
}

/** The record form as an agent will see it. What is entered here is never saved. */
export function FormPreview({projectId, fields}: FormPreviewProps): ReactElement {
  const {clock, locale} = usePlatform();
  const [initialForm] = useState(() =>
    applyDefaultValues(
      {
        recordId: '',
        projectId,
        templateVersionId: '',
        createdAt: new Date(clock.now()).toISOString(),
        values: {},
        photos: [],
        rawText: {},
      },
      fields,
      locale.getTimeZone(),
    ),
  );
  const store = useNewFormStore(fields, initialForm);
  const environment = useMemo<FormEnvironment>(
    () => ({store, projectId, inputViews: new Map(), flushAutosave: () => Promise.resolve()}),
    [store, projectId],
  );
  return (
    <FormProvider environment={environment}>
      <FormFields />
    </FormProvider>
  );
}
