import type {ReactElement} from 'react';
import {View} from 'react-native';
import {createStylesHook, useTheme, type Tone} from '../../theme';
import {AppText} from './AppText';
import {Icon, type IconComponent} from './Icon';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconComponent;
}

/** A short read-only label on a tinted pill. Place it in a `Row`, so that it does not stretch. */
export function Badge({label, tone = 'neutral', icon}: BadgeProps): ReactElement {
  const styles = useStyles();
  const {background, border} = useTheme().tones[tone];
  return (
    <View style={[styles.badge, {backgroundColor: background, borderColor: border}]}>
      {icon && <Icon icon={icon} size={13} tone={tone} />}
      <AppText variant="captionStrong" tone={tone} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook(({radii, spacing}) => ({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 9,
    paddingVertical: 3,
    borderWidth: 1,
    borderRadius: radii.pill,
  },
  label: {flexShrink: 1},
}));
