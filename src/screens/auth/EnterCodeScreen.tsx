import MailCheck from 'lucide-react-native/icons/mail-check';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, useErrorToast, useToast} from '../../components/ui';
import {requestCode, useAppDispatch} from '../../redux';
import type {ScreenProps} from '../../types/navigation';
import {AuthStep} from './components/AuthStep';
import {VerificationForm} from './components/VerificationForm';

export function EnterCodeScreen({route}: ScreenProps<'EnterCode'>): ReactElement {
  const {email} = route.params;
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const showError = useErrorToast();
  const [purpose, setPurpose] = useState(route.params.purpose);
  const [isResending, setIsResending] = useState(false);

  async function resendCode(): Promise<void> {
    setIsResending(true);
    try {
      await dispatch(requestCode(email, purpose));
      showToast({title: t('auth.codeResent')});
    } catch (error) {
      showError(error);
    }
    setIsResending(false);
  }

  return (
    <AuthStep icon={MailCheck} title={t('auth.checkEmail')} message={t('auth.codeSent', {email})}>
      <VerificationForm source={{email}} purpose={purpose} onPurposeChange={setPurpose} />
      <Button
        variant="text"
        label={t('auth.resendCode')}
        loading={isResending}
        onPress={resendCode}
      />
    </AuthStep>
  );
}
