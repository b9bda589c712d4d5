import type {ReactElement} from 'react';
import {validateName} from '../../domain/names';
import {Banner, Button, Sheet, TextField} from '../ui';
import {useGuardedClose} from '../useDiscardGuard';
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
  const requestClose = useGuardedClose(form.isDirty, onClose);
  return (
    <Sheet
      visible
      title={title}
      onClose={requestClose}
      footer={
        <Button
          size="large"
          label={submitLabel}
          loading={form.isSubmitting}
          onPress={form.submit}
        />
      }
    >
      <TextField
        {...nameField}
        label={label}
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={form.submit}
      />
      {form.formError !== undefined && <Banner tone="danger" message={form.formError} />}
    </Sheet>
  );
}
