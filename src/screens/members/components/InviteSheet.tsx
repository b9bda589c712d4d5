import WifiOff from 'lucide-react-native/icons/wifi-off';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {EmailField} from '../../../components/EmailField';
import {Banner, Button, Field, RadioRow, Sheet, useToast} from '../../../components/ui';
import {useGuardedClose} from '../../../components/useDiscardGuard';
import {useTextField, useValidatedForm} from '../../../components/useValidatedForm';
import {validateEmail} from '../../../domain/accountValidation';
import {inviteMember, selectIsOnline, useAppDispatch, useAppSelector} from '../../../redux';
import type {Role} from '../../../types/api';
import {getRoleOptions} from '../roleOptions';

interface InviteSheetProps {
  projectId: string;
  onClose: () => void;
}

export function InviteSheet({projectId, onClose}: InviteSheetProps): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const isOnline = useAppSelector(selectIsOnline);
  const [role, setRole] = useState<Role>('agent');
  const form = useValidatedForm({
    defaultValues: {email: ''},
    validate: ({email}) => validateEmail(email),
    messages: {
      'email.invalid': t('auth.emailInvalid'),
      'email.already_member': t('errors.already_member'),
    },
    onSubmit: async values => {
      const email = values.email.trim();
      await dispatch(inviteMember(projectId, {email, role}));
      showToast({title: t('members.invite.sent'), message: email});
      onClose();
    },
  });
  const emailField = useTextField(form.control, 'email');
  const requestClose = useGuardedClose(form.isDirty, onClose);

  return (
    <Sheet
      visible
      title={t('members.invite.title')}
      onClose={requestClose}
      footer={
        <>
          {!isOnline && (
            <Banner tone="warning" icon={WifiOff} message={t('members.invite.offline')} />
          )}
          {isOnline && form.formError !== undefined && (
            <Banner tone="danger" message={form.formError} />
          )}
          <Button
            size="large"
            label={t('members.invite.send')}
            disabled={!isOnline}
            loading={form.isSubmitting}
            onPress={form.submit}
          />
        </>
      }
    >
      <EmailField {...emailField} autoComplete="off" enterKeyHint="done" />
      <Field label={t('members.role')}>
        <View role="radiogroup" aria-label={t('members.role')}>
          {getRoleOptions(t).map(option => (
            <RadioRow
              key={option.value}
              title={option.label}
              subtitle={option.description}
              icon={option.icon}
              checked={option.value === role}
              onChange={() => setRole(option.value)}
            />
          ))}
        </View>
      </Field>
    </Sheet>
  );
}
