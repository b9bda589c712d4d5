import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner, Button, ButtonRow, Sheet} from './ui';
import {useGuardedClose} from './useDiscardGuard';
import type {FormSubmission} from './useValidatedForm';

interface FormSheetProps {
  title: string;
  subtitle?: string;
  form: FormSubmission;
  submitLabel: string;
  isDestructive?: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** The sheet of a `useValidatedForm`. It asks before it closes with edits. Mount it to show it. */
export function FormSheet({
  form,
  submitLabel,
  isDestructive = false,
  onClose,
  ...sheetProps
}: FormSheetProps): ReactElement {
  const {t} = useTranslation();
  const requestClose = useGuardedClose(form.isDirty, onClose);
  const footer = (
    <>
      {form.formError !== undefined && <Banner tone="danger" message={form.formError} />}
      <ButtonRow>
        <Button variant="secondary" label={t('common.cancel')} onPress={requestClose} />
        <Button
          variant={isDestructive ? 'destructive' : 'primary'}
          label={submitLabel}
          loading={form.isSubmitting}
          onPress={form.submit}
        />
      </ButtonRow>
    </>
  );
  return <Sheet visible footer={footer} onClose={requestClose} {...sheetProps} />;
}
