import KeyRound from 'lucide-react-native/icons/key-round';
import Link from 'lucide-react-native/icons/link';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmailField} from '../../components/EmailField';
import {Banner, Button, Card} from '../../components/ui';
import {useTextField, useValidatedForm} from '../../components/useValidatedForm';
import {validateEmail} from '../../domain/accountValidation';
import {requestCode, useAppDispatch} from '../../redux';
import type {ScreenProps} from '../../types/navigation';
import {AuthStep} from './components/AuthStep';

const ICONS = {register: UserPlus, signIn: Link, resetPassword: KeyRound};

export function RequestCodeScreen({navigation, route}: ScreenProps<'RequestCode'>): ReactElement {
  const {purpose} = route.params;
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const form = useValidatedForm({
    defaultValues: {email: route.params.email},
    validate: ({email}) => validateEmail(email),
    messages: {'email.invalid': t('auth.emailInvalid')},
    onSubmit: async values => {
      const email = values.email.trim();
      await dispatch(requestCode(email, purpose));
      navigation.navigate('EnterCode', {purpose, email});
    },
  });
  const emailField = useTextField(form.control, 'email');

  return (
    <AuthStep
      icon={ICONS[purpose]}
      title={t(`auth.request.${purpose}.title`)}
      message={t(`auth.request.${purpose}.message`)}
    >
      <Card>
        <EmailField {...emailField} enterKeyHint="send" onSubmitEditing={form.submit} />
      </Card>
      {form.formError !== undefined && <Banner tone="danger" message={form.formError} />}
      <Button
        size="large"
        label={t('auth.sendCode')}
        loading={form.isSubmitting}
        onPress={form.submit}
      />
    </AuthStep>
  );
}
