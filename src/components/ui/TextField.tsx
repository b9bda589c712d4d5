import Diff from 'lucide-react-native/icons/diff';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Lock from 'lucide-react-native/icons/lock';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform} from 'react-native';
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
  const {t} = useTranslation();
  return (
    <Field label={label} required={required} hint={hint} warning={warning} error={error}>
      <TextBox
        aria-label={label}
        invalid={Boolean(error)}
        // An iOS keypad has no return key. Without a label, the button above it is absent or in English.
        inputAccessoryViewButtonLabel={t('common.done')}
        {...boxProps}
      />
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

/**
 * The iPhone keypad has only its region's decimal separator. A comma from it becomes a point,
 * since "1,250" would be rejected as ambiguous and could not be typed in another way.
 */
function replaceKeypadComma(text: string, previousText: string): string {
  const isIPhone = Platform.OS === 'ios' && !Platform.isPad;
  return isIPhone && text.replace(',', '') === previousText ? text.replace(',', '.') : text;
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
      onChangeText={text => props.onChangeText(replaceKeypadComma(text, props.value))}
    />
  );
}
