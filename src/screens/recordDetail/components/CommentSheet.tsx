import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner, Button, ButtonRow, Sheet, TextField} from '../../../components/ui';
import {useConfirmDiscard} from '../../../components/useDiscardGuard';
import {useTextField, useValidatedForm} from '../../../components/useValidatedForm';
import {validateReview} from '../../../domain/recordValidation';

interface CommentSheetProps {
  /** Selects the wording. Both need a text that the history keeps, under the same rules. */
  purpose: 'return' | 'exclude';
  subtitle: string;
  onSubmit: (comment: string) => Promise<void>;
  onClose: () => void;
}

export function CommentSheet({
  purpose,
  subtitle,
  onSubmit,
  onClose,
}: CommentSheetProps): ReactElement {
  const {t} = useTranslation();
  const confirmDiscard = useConfirmDiscard();
  const form = useValidatedForm({
    defaultValues: {comment: ''},
    validate: ({comment}) => validateReview('return', comment),
    messages: {'comment.required': t(`review.${purpose}.required`)},
    onSubmit: ({comment}) => onSubmit(comment.trim()),
  });
  const commentField = useTextField(form.control, 'comment');

  async function requestClose() {
    if (!form.isDirty || (await confirmDiscard())) {
      onClose();
    }
  }

  const footer = (
    <>
      {form.formError !== undefined && <Banner tone="danger" message={form.formError} />}
      <ButtonRow>
        <Button variant="secondary" label={t('common.cancel')} onPress={requestClose} />
        <Button
          variant="destructive"
          label={t(`review.${purpose}.confirm`)}
          loading={form.isSubmitting}
          onPress={form.submit}
        />
      </ButtonRow>
    </>
  );

  return (
    <Sheet
      visible
      title={t(`review.${purpose}.title`)}
      subtitle={subtitle}
      footer={footer}
      onClose={requestClose}
    >
      <TextField
        {...commentField}
        required
        multiline
        autoFocus
        label={t(`review.${purpose}.label`)}
        placeholder={t(`review.${purpose}.placeholder`)}
        hint={t(`review.${purpose}.hint`)}
      />
    </Sheet>
  );
}
