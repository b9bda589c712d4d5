import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {createStylesHook} from '../../theme';
import {AppText} from './AppText';
import {Field, useInputBoxStyles, type FieldProps} from './Field';
import {Icon, type IconComponent} from './Icon';
import {Touchable} from './Touchable';

interface SelectFieldProps extends FieldProps {
  /** Display text of the current selection. */
  value?: string;
  placeholder?: string;
  icon?: IconComponent;
  disabled?: boolean;
  /** Opens the `OptionSheet` or picker. */
  onPress: () => void;
}

/** A button that looks like an input. Its accessible name is "label: value". */
export function SelectField({
  value,
  placeholder,
  icon,
  disabled,
  onPress,
  ...fieldProps
}: SelectFieldProps): ReactElement {
  const styles = useStyles();
  const boxStyles = useInputBoxStyles();
  const {t} = useTranslation();
  const text = value || (placeholder ?? t('common.select'));
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}: ${text}`}
        disabled={disabled}
        onPress={onPress}
        style={[boxStyles.box, Boolean(fieldProps.error) && boxStyles.invalid]}
      >
        {icon && <Icon icon={icon} color="textSecondary" />}
        <AppText
          variant="bodyLarge"
          color={value ? 'text' : 'placeholder'}
          numberOfLines={3}
          style={styles.text}
        >
          {text}
        </AppText>
        <Icon icon={ChevronDown} color="textSecondary" />
      </Touchable>
    </Field>
  );
}

const useStyles = createStylesHook(({spacing}) => ({
  text: {flex: 1, marginVertical: spacing.sm},
}));
