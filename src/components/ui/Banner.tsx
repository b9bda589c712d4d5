import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useEffect, type ReactElement} from 'react';
import {AccessibilityInfo} from 'react-native';
import {createStylesHook, useTheme, type Tone} from '../../theme';
import {AppText} from './AppText';
import {FirstLineIcon} from './FirstLineIcon';
import type {IconComponent} from './Icon';
import {Row, Stack} from './Stack';
import {Touchable} from './Touchable';

export const TONE_ICONS: Record<Tone, IconComponent> = {
  neutral: Info,
  info: Info,
  warning: TriangleAlert,
  danger: CircleAlert,
  success: CircleCheck,
};

export interface LabeledAction {
  label: string;
  onPress: () => void;
}

interface BannerProps {
  message: string;
  title?: string;
  /** A `danger` banner is an alert, which screen readers announce. */
  tone?: Tone;
  icon?: IconComponent;
  action?: LabeledAction;
}

export function Banner({message, title, tone = 'info', icon, action}: BannerProps): ReactElement {
  const styles = useStyles();
  const {background, border} = useTheme().tones[tone];
  const isAlert = tone === 'danger';

  useEffect(() => {
    if (isAlert) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [isAlert, message]);

  return (
    <Row
      role={isAlert ? 'alert' : undefined}
      gap="md"
      align="flex-start"
      style={[styles.banner, {backgroundColor: background, borderColor: border}]}
    >
      <FirstLineIcon icon={icon ?? TONE_ICONS[tone]} tone={tone} strokeWidth={2} />
      <Stack fill gap="xxs">
        {title !== undefined && (
          <AppText variant="label" tone={tone}>
            {title}
          </AppText>
        )}
        <AppText>{message}</AppText>
        {action && (
          <Touchable onPress={action.onPress} style={styles.action}>
            <AppText variant="label" tone={tone} style={styles.actionLabel}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </Stack>
    </Row>
  );
}

const useStyles = createStylesHook(({radii, sizes, spacing}) => ({
  banner: {padding: spacing.md, borderRadius: radii.button, borderWidth: 1},
  action: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    marginTop: -spacing.sm,
    marginBottom: -spacing.md,
  },
  actionLabel: {textDecorationLine: 'underline'},
}));
