import Link from 'lucide-react-native/icons/link';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScreenProps} from '../../types/navigation';
import {AuthStep} from './components/AuthStep';
import {VerificationForm} from './components/VerificationForm';

export function SignInLinkScreen({navigation, route}: ScreenProps<'SignInLink'>): ReactElement {
  const {token, purpose} = route.params;
  const {t} = useTranslation();
  return (
    <AuthStep icon={Link} title={t(`auth.link.${purpose}`)} message={t('auth.link.message')}>
      <VerificationForm
        // A second link, opened after the first expired, starts over.
        key={token}
        source={{token}}
        purpose={purpose}
        onPurposeChange={nextPurpose => navigation.setParams({purpose: nextPurpose})}
      />
    </AuthStep>
  );
}
