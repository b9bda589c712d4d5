import WifiOff from 'lucide-react-native/icons/wifi-off';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmailField} from '../../components/EmailField';
import {
  AppText,
  Banner,
  BrandMark,
  Button,
  Card,
  PasswordField,
  Row,
  Screen,
  ScrollContent,
  Stack,
} from '../../components/ui';
import {useIsWindowShort} from '../../components/useIsWindowShort';
import {useTextField, useValidatedForm} from '../../components/useValidatedForm';
import {validateEmail, validateExistingPassword} from '../../domain/accountValidation';
import {
  selectExpiredEmail,
  selectIsOnline,
  selectSignOutReason,
  signIn,
  useAppDispatch,
  useAppSelector,
} from '../../redux';
import {createStylesHook} from '../../theme';
import type {CodePurpose} from '../../types/api';
import type {ScreenProps} from '../../types/navigation';
import {LanguageButton} from './components/LanguageButton';

export function SignInScreen({navigation}: ScreenProps<'SignIn'>): ReactElement {
  const styles = useStyles();
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const signOutReason = useAppSelector(selectSignOutReason);
  const expiredEmail = useAppSelector(selectExpiredEmail);
  const isWindowShort = useIsWindowShort();

  const form = useValidatedForm({
    defaultValues: {email: expiredEmail ?? '', password: ''},
    validate: ({email, password}) => [
      ...validateEmail(email),
      ...validateExistingPassword('password', password),
    ],
    messages: {
      'email.invalid': t('auth.emailInvalid'),
      'email.forbidden': t('auth.accountClosed'),
      'password.invalid_credentials': t('errors.invalid_credentials'),
    },
    onSubmit: ({email, password}) => dispatch(signIn({email: email.trim(), password})),
  });
  const emailField = useTextField(form.control, 'email');
  const passwordField = useTextField(form.control, 'password');
  const startCodeRequest = (purpose: CodePurpose) =>
    navigation.navigate('RequestCode', {purpose, email: emailField.value});

  return (
    <Screen>
      <ScrollContent contentContainerStyle={styles.content}>
        <LanguageButton />
        <Stack gap="lg" justify="center" style={styles.body}>
          <Stack gap="sm" align="center" style={styles.heading}>
            {!isWindowShort && <BrandMark />}
            <AppText role="heading" variant="pageTitle" align="center" style={styles.title}>
              {t('auth.title')}
            </AppText>
            {!isWindowShort && (
              <AppText variant="bodyLarge" color="textSecondary" align="center">
                {t('auth.tagline')}
              </AppText>
            )}
          </Stack>
          {signOutReason && (
            <Banner
              tone={signOutReason === 'sessionExpired' ? 'danger' : 'success'}
              message={t(`auth.signOutReason.${signOutReason}`)}
            />
          )}
          {!isOnline && <Banner tone="warning" icon={WifiOff} message={t('auth.offline')} />}
          <Card>
            <EmailField {...emailField} {...form.getNextKeyProps('password')} />
            <PasswordField
              {...passwordField}
              label={t('auth.password')}
              autoComplete="current-password"
              enterKeyHint="go"
              onSubmitEditing={form.submit}
            />
            <Button
              variant="text"
              label={t('auth.forgotPassword')}
              onPress={() => startCodeRequest('resetPassword')}
              style={styles.forgotButton}
            />
          </Card>
          {form.formError !== undefined && <Banner tone="danger" message={form.formError} />}
          <Stack gap="xs">
            <Button
              size="large"
              label={t('auth.signIn')}
              loading={form.isSubmitting}
              onPress={form.submit}
            />
            <Button
              variant="text"
              label={t('auth.useLink')}
              onPress={() => startCodeRequest('signIn')}
            />
          </Stack>
        </Stack>
        <Row wrap gap="xxs" justify="center">
          <AppText color="textSecondary">{t('auth.newUser')}</AppText>
          <Button
            variant="text"
            label={t('auth.createAccount')}
            onPress={() => startCodeRequest('register')}
          />
        </Row>
      </ScrollContent>
    </Screen>
  );
}

const useStyles = createStylesHook(({spacing}) => ({
  content: {flexGrow: 1, gap: 0},
  body: {flexGrow: 1},
  heading: {paddingHorizontal: spacing.xxl, paddingBottom: spacing.xs},
  title: {marginTop: spacing.sm},
  forgotButton: {
    alignSelf: 'flex-end',
    marginTop: -spacing.md,
    marginBottom: -spacing.md,
    marginRight: -spacing.sm,
  },
}));
