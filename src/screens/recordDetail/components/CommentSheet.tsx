import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FormSheet} from '../../../components/FormSheet';
import {TextField} from '../../../components/ui';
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
  const form = useValidatedForm({
    defaultValues: {comment: ''},
    validate: ({comment}) => validateReview('return', comment),
    messages: {'comment.required': t(`review.${purpose}.required`)},
    onSubmit: ({comment}) => onSubmit(comment.trim()),
  });
  const commentField = useTextField(form.control, 'comment');

  return (
    <FormSheet
      isDestructive
      title={t(`review.${purpose}.title`)}
      subtitle={subtitle}
      form={form}
      submitLabel={t(`review.${purpose}.confirm`)}
      onClose={onClose}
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
    </FormSheet>
  );
}
