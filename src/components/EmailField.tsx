import Mail from 'lucide-react-native/icons/mail';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {TextField, type TextFieldProps} from './ui';

export function EmailField(props: Omit<TextFieldProps, 'label'>): ReactElement {
  const {t} = useTranslation();
  return (
    <TextField
      label={t('auth.email')}
      placeholder={t('auth.emailPlaceholder')}
      icon={Mail}
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="email"
      {...props}
    />
  );
}
