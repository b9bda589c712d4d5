import {StackActions, useNavigation} from '@react-navigation/native';
import Hash from 'lucide-react-native/icons/hash';
import User from 'lucide-react-native/icons/user';
import {useEffect, useEffectEvent, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner, Button, Card, PasswordField, TextField} from '../../../components/ui';
import {useTextField, useValidatedForm} from '../../../components/useValidatedForm';
import {
  MIN_PASSWORD_LENGTH,
  normalizeSignInCode,
  validateDisplayName,
  validateNewPassword,
  validateSignInCode,
} from '../../../domain/accountValidation';
import {register, signInWithLink, toAppError, useAppDispatch} from '../../../redux';
import type {CodePurpose} from '../../../types/api';
import type {ErrorCode} from '../../../types/entities';

interface VerificationFormProps {
  /** With `email` the user types the code; a link's `token` replaces both. */
  source: {email: string} | {token: string};
  purpose: CodePurpose;
  onPurposeChange: (purpose: CodePurpose) => void;
}

/** The server reveals whether an account exists only after the code is verified. */
const PURPOSE_BY_ERROR: Partial<Record<ErrorCode, CodePurpose>> = {
  account_required: 'register',
  account_exists: 'signIn',
};

/** Completes a registration, a passwordless sign-in or a password reset. */
export function VerificationForm({
  source,
  purpose,
  onPurposeChange,
}: VerificationFormProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const hasCode = 'email' in source;
  const hasName = purpose === 'register';
  const hasPassword = purpose !== 'signIn';

  const form = useValidatedForm({
    defaultValues: {code: '', displayName: '', password: ''},
    validate: values => [
      ...(hasCode ? validateSignInCode(values.code) : []),
      ...(hasName ? validateDisplayName(values.displayName) : []),
      ...(hasPassword ? validateNewPassword('password', values.password) : []),
    ],
    messages: {
      'code.invalid': t('auth.codeInvalid'),
      'code.invalid_code': t(hasCode ? 'errors.invalid_code' : 'auth.link.invalid'),
      'code.forbidden': t('auth.accountClosed'),
      'password.too_long': t('auth.passwordTooLong'),
    },
    onSubmit: async ({code, displayName, password}) => {
      const credential = hasCode ? {...source, code: normalizeSignInCode(code)} : source;
      try {
        await dispatch(
          hasName
            ? register({...credential, displayName: displayName.trim(), password})
            : signInWithLink({...credential, newPassword: hasPassword ? password : undefined}),
        );
      } catch (error) {
        onPurposeChange(PURPOSE_BY_ERROR[toAppError(error).code] ?? purpose);
        throw error;
      }
    },
  });
  const codeField = useTextField(form.control, 'code');
  const nameField = useTextField(form.control, 'displayName');
  const passwordField = useTextField(form.control, 'password');

  const submitIfNothingToType = useEffectEvent(() => {
    if (!hasCode && !hasPassword) {
      form.submit();
    }
  });
  useEffect(() => submitIfNothingToType(), []);

  const linkError = hasCode ? undefined : codeField.error;
  const bannerError = form.formError ?? linkError;
  return (
    <>
      {(hasCode || hasPassword) && linkError === undefined && (
        <Card>
          {hasCode && (
            <TextField
              {...codeField}
              label={t('auth.code')}
              icon={Hash}
              inputMode="numeric"
              autoComplete="one-time-code"
              onSubmitEditing={form.submit}
            />
          )}
          {hasName && (
            <TextField
              {...nameField}
              label={t('auth.name')}
              hint={t('auth.nameHint')}
              icon={User}
              autoCapitalize="words"
              autoComplete="name"
              {...form.getNextKeyProps('password')}
            />
          )}
          {hasPassword && (
            <PasswordField
              {...passwordField}
              label={t(hasName ? 'auth.password' : 'auth.newPassword')}
              hint={t('auth.passwordHint', {count: MIN_PASSWORD_LENGTH})}
              autoComplete="new-password"
              enterKeyHint="done"
              onSubmitEditing={form.submit}
            />
          )}
        </Card>
      )}
      {bannerError !== undefined && <Banner tone="danger" message={bannerError} />}
      {linkError === undefined ? (
        <Button
          size="large"
          label={t(`auth.submit.${purpose}`)}
          loading={form.isSubmitting}
          onPress={form.submit}
        />
      ) : (
        <Button
          size="large"
          label={t('auth.link.requestNew')}
          onPress={() =>
            navigation.dispatch(StackActions.replace('RequestCode', {purpose, email: ''}))
          }
        />
      )}
    </>
  );
}
