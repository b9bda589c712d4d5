import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FormSheet} from '../../../components/FormSheet';
import {PasswordField, TextField, useToast} from '../../../components/ui';
import {useTextField, useValidatedForm} from '../../../components/useValidatedForm';
import {
  MIN_PASSWORD_LENGTH,
  validateDisplayName,
  validateExistingPassword,
  validateNewPassword,
} from '../../../domain/accountValidation';
import {changePassword, updateProfile, useAppDispatch} from '../../../redux';

interface DisplayNameSheetProps {
  currentName: string;
  onClose: () => void;
}

export function DisplayNameSheet({currentName, onClose}: DisplayNameSheetProps): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const form = useValidatedForm({
    defaultValues: {displayName: currentName},
    validate: ({displayName}) => validateDisplayName(displayName),
    onSubmit: async ({displayName}) => {
      await dispatch(updateProfile(displayName.trim()));
      showToast({title: t('settings.nameSaved')});
      onClose();
    },
  });
  const nameField = useTextField(form.control, 'displayName');
  return (
    <FormSheet
      title={t('settings.changeName')}
      form={form}
      submitLabel={t('common.save')}
      onClose={onClose}
    >
      <TextField
        {...nameField}
        label={t('auth.name')}
        hint={t('auth.nameHint')}
        autoCapitalize="words"
        autoComplete="name"
        enterKeyHint="done"
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}

export function PasswordSheet({onClose}: {onClose: () => void}): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const form = useValidatedForm({
    defaultValues: {currentPassword: '', newPassword: ''},
    validate: ({currentPassword, newPassword}) => [
      ...validateExistingPassword('currentPassword', currentPassword),
      ...validateNewPassword('newPassword', newPassword),
    ],
    messages: {
      'currentPassword.invalid': t('settings.currentPasswordWrong'),
      'currentPassword.invalid_credentials': t('settings.currentPasswordWrong'),
      'newPassword.too_long': t('auth.passwordTooLong'),
    },
    onSubmit: async values => {
      await dispatch(changePassword(values));
      showToast({title: t('settings.passwordSaved')});
      onClose();
    },
  });
  const currentPasswordField = useTextField(form.control, 'currentPassword');
  const newPasswordField = useTextField(form.control, 'newPassword');
  return (
    <FormSheet
      title={t('settings.changePassword')}
      subtitle={t('settings.passwordNotice')}
      form={form}
      submitLabel={t('common.save')}
      onClose={onClose}
    >
      <PasswordField
        {...currentPasswordField}
        {...form.getNextKeyProps('newPassword')}
        label={t('settings.currentPassword')}
        autoComplete="current-password"
      />
      <PasswordField
        {...newPasswordField}
        label={t('auth.newPassword')}
        hint={t('auth.passwordHint', {count: MIN_PASSWORD_LENGTH})}
        autoComplete="new-password"
        enterKeyHint="done"
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}
