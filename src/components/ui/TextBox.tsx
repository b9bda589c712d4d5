import {useLayoutEffect, useState, type ReactElement, type ReactNode, type Ref} from 'react';
import {TextInput, View, type StyleProp, type TextInputProps, type ViewStyle} from 'react-native';
import {createStylesHook, useTheme} from '../../theme';
import {AppText} from './AppText';
import {useInputBoxStyles} from './Field';
import {Icon, type IconComponent} from './Icon';

export interface TextBoxProps extends TextInputProps {
  ref?: Ref<TextInput>;
  value: string;
  onChangeText: (text: string) => void;
  icon?: IconComponent;
  /** Fixed text before the value, such as "km". */
  prefix?: string;
  /** Fixed text after the value, such as a unit. */
  suffix?: string;
  /** A plain `IconButton` at the trailing edge. */
  trailing?: ReactNode;
  invalid?: boolean;
  boxStyle?: StyleProp<ViewStyle>;
}

/** A bordered text input without a visible label. Forms use `TextField`. */
export function TextBox({
  value,
  onChangeText,
  onFocus,
  onBlur,
  icon,
  prefix,
  suffix,
  trailing,
  invalid,
  boxStyle,
  style,
  ...inputProps
}: TextBoxProps): ReactElement {
  const styles = useStyles();
  const boxStyles = useInputBoxStyles();
  const {colors} = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  // Inside an overlay, `value` arrives one render late. Rendering the typed text for that render
  // stops the native input from reverting it and moving the caret.
  const [typedText, setTypedText] = useState<string | null>(null);
  useLayoutEffect(() => setTypedText(null), [typedText]);

  return (
    <View
      style={[
        boxStyles.box,
        boxStyle,
        isFocused && boxStyles.focused,
        invalid && boxStyles.invalid,
        invalid && isFocused && boxStyles.focusedInvalid,
        inputProps.readOnly && boxStyles.readOnly,
      ]}
    >
      {icon && <Icon icon={icon} color="textSecondary" />}
      {Boolean(prefix) && <Affix text={prefix} />}
      <TextInput
        value={typedText ?? value}
        onChangeText={text => {
          setTypedText(text);
          onChangeText(text);
        }}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        placeholderTextColor={colors.placeholder}
        maxFontSizeMultiplier={2}
        style={[styles.input, inputProps.multiline && styles.multiline, style]}
        {...inputProps}
      />
      {Boolean(suffix) && <Affix text={suffix} />}
      {trailing && <View style={styles.trailing}>{trailing}</View>}
    </View>
  );
}

function Affix({text}: {text?: string}): ReactElement {
  return (
    <AppText variant="value" color="textSecondary">
      {text}
    </AppText>
  );
}

const useStyles = createStylesHook(({colors, sizes, spacing, typography}) => ({
  input: {
    ...typography.input,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 0,
    paddingVertical: spacing.sm,
    color: colors.text,
    // The box draws the focus ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {
    minHeight: 104,
    maxHeight: 220,
    paddingVertical: spacing.md,
    textAlignVertical: 'top',
  },
  trailing: {marginRight: -spacing.md},
}));
