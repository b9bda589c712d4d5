import type {ReactElement} from 'react';
import {createStylesHook} from '../../theme';
import {AppText, Icon, Stack, Touchable, type IconComponent} from '../ui';

interface CaptureZoneProps {
  icon: IconComponent;
  label: string;
  hint?: string;
  isInvalid: boolean;
  onPress: () => void;
}

/** The large dashed target of an empty photo or signature field. */
export function CaptureZone({
  icon,
  label,
  hint,
  isInvalid,
  onPress,
}: CaptureZoneProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.zone, isInvalid && styles.invalid]}
    >
      <Stack align="center" justify="center" style={styles.tile}>
        <Icon icon={icon} size={24} color="onPrimary" strokeWidth={2} />
      </Stack>
      <AppText variant="cardTitle" color="accent" align="center">
        {label}
      </AppText>
      {hint !== undefined && (
        <AppText color="textSecondary" align="center">
          {hint}
        </AppText>
      )}
    </Touchable>
  );
}

const useStyles = createStylesHook(({colors, radii, sizes, spacing, tones}) => ({
  zone: {
    alignItems: 'center',
    gap: spacing.xxs,
    padding: spacing.lg,
    borderRadius: radii.button,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.accentBorder,
    backgroundColor: colors.accentTint,
  },
  invalid: {borderColor: tones.danger.foreground, backgroundColor: tones.danger.background},
  tile: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    marginBottom: spacing.sm,
    borderRadius: radii.button,
    backgroundColor: colors.primary,
  },
}));
