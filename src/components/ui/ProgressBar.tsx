import type {ReactElement} from 'react';
import {View} from 'react-native';
import {createStylesHook, useTheme, type Tone} from '../../theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  /** The accessible name. */
  label: string;
  tone?: Tone;
}

export function ProgressBar({progress, label, tone = 'info'}: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const backgroundColor = useTheme().tones[tone].solid;
  const percent = Math.round(Math.min(Math.max(progress, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, {width: `${percent}%`, backgroundColor}]} />
    </View>
  );
}

const useStyles = createStylesHook(({colors, radii}) => ({
  track: {height: 6, borderRadius: radii.pill, backgroundColor: colors.skeleton},
  fill: {height: 6, borderRadius: radii.pill},
}));
