import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {useEffect, type ReactElement, type ReactNode} from 'react';
import {AccessibilityInfo, StyleSheet} from 'react-native';
import {createStylesHook} from '../../theme';
import {AppText} from './AppText';
import {FirstLineIcon} from './FirstLineIcon';
import {Row, Stack} from './Stack';

export interface FieldProps {
  label: string;
  required?: boolean;
  /** Guidance below the control. An error or warning replaces it. */
  hint?: string;
  warning?: string;
  error?: string;
}

/** Wraps a control with its label and its inline hint, warning or error. */
export function Field({
  label,
  required,
  hint,
  warning,
  error,
  children,
}: FieldProps & {children: ReactNode}): ReactElement {
  const problem = error || warning;
  return (
    <Stack gap="sm">
      <AppText variant="label" color="heading">
        {label}
        {required && (
          <AppText variant="label" tone="danger">
            {' *'}
          </AppText>
        )}
      </AppText>
      {children}
      {problem ? (
        <FieldMessage message={problem} tone={error ? 'danger' : 'warning'} />
      ) : (
        Boolean(hint) && <AppText color="textSecondary">{hint}</AppText>
      )}
    </Stack>
  );
}

interface FieldMessageProps {
  message: string;
  tone?: 'danger' | 'warning';
}

export function FieldMessage({message, tone = 'danger'}: FieldMessageProps): ReactElement {
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);
  return (
    <Row role="alert" gap="xs" align="flex-start">
      <FirstLineIcon icon={CircleAlert} size={16} tone={tone} />
      <AppText variant="bodyStrong" tone={tone} style={styles.message}>
        {message}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  message: {flex: 1},
});

/** Styles of the bordered box that text inputs and select fields share. */
export const useInputBoxStyles = createStylesHook(({colors, radii, sizes, spacing, tones}) => ({
  box: {
    minHeight: sizes.touchTarget + 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.inputFill,
  },
  focused: {borderColor: colors.accent, boxShadow: `0px 0px 0px 3px ${colors.accentBorder}`},
  invalid: {borderColor: tones.danger.foreground, backgroundColor: tones.danger.background},
  focusedInvalid: {boxShadow: `0px 0px 0px 3px ${tones.danger.border}`},
  readOnly: {borderColor: colors.divider},
}));
