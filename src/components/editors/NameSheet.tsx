import type {ReactElement} from 'react';
import {validateName} from '../../domain/names';
import {FormSheet} from '../FormSheet';
import {TextField} from '../ui';
import {useTextField, useValidatedForm} from '../useValidatedForm';

interface NameSheetProps {
  title: string;
  label: string;
  submitLabel: string;
  initialName?: string;
  otherNames: readonly string[];
  /** The error for a name that is among `otherNames`. */
  duplicateMessage: string;
  onSubmit: (name: string) => Promise<unknown>;
  onClose: () => void;
}

/** Names or renames a template, catalog or query. Mount it to show it. */
export function NameSheet({
  title,
  label,
  submitLabel,
  initialName = '',
  otherNames,
  duplicateMessage,
  onSubmit,
  onClose,
}: NameSheetProps): ReactElement {
  const form = useValidatedForm({
    defaultValues: {name: initialName},
    validate: ({name}) => validateName(name, otherNames),
    messages: {'name.duplicate': duplicateMessage},
    onSubmit: async ({name}) => {
      await onSubmit(name.trim());
      onClose();
    },
  });
  const nameField = useTextField(form.control, 'name');
  return (
    <FormSheet title={title} form={form} submitLabel={submitLabel} onClose={onClose}>
      <TextField
        {...nameField}
        label={label}
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}
