import Diff from 'lucide-react-native/icons/diff';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Lock from 'lucide-react-native/icons/lock';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Field, type FieldProps} from './Field';
import {IconButton} from './IconButton';
import {TextBox, type TextBoxProps} from './TextBox';

export type TextFieldProps = FieldProps & TextBoxProps;

export function TextField({
  label,
  required,
  hint,
  warning,
  error,
  ...boxProps
}: TextFieldProps): ReactElement {
  return (
    <Field label={label} required={required} hint={hint} warning={warning} error={error}>
      <TextBox aria-label={label} invalid={Boolean(error)} {...boxProps} />
    </Field>
  );
}

export function PasswordField(props: TextFieldProps): ReactElement {
  const {t} = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <TextField
      icon={Lock}
      secureTextEntry={!isRevealed}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          variant="plain"
          icon={isRevealed ? EyeOff : Eye}
          label={t(isRevealed ? 'common.hidePassword' : 'common.showPassword')}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...props}
    />
  );
}

interface NumberFieldProps extends TextFieldProps {
  /** Adds a sign button, because the iOS decimal keypad has no minus key. */
  allowNegative?: boolean;
}

function toggleSign(text: string): string {
  return /^\s*[-−]/.test(text) ? text.trim().slice(1) : `-${text.trim()}`;
}

/** A text field with the decimal keypad. `value` is the text as typed; the caller parses it. */
export function NumberField({allowNegative, ...props}: NumberFieldProps): ReactElement {
  const {t} = useTranslation();
  return (
    <TextField
      inputMode="decimal"
      autoCorrect={false}
      trailing={
        allowNegative && (
          <IconButton
            variant="plain"
            icon={Diff}
            label={t('common.changeSign', {label: props.label})}
            onPress={() => props.onChangeText(toggleSign(props.value))}
          />
        )
      }
      {...props}
    />
  );
}
