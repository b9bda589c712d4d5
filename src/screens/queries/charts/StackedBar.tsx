import type {ReactElement} from 'react';
import {View} from 'react-native';
import {createStylesHook, useTheme, type Tone} from '../../../theme';

interface StackedBarProps {
  parts: readonly {tone: Tone; value: number}[];
  /** The value that fills the track. Defaults to the sum of the parts. */
  maxValue?: number;
  height?: number;
}

/** A decorative horizontal bar. The text beside it carries the figures. */
export function StackedBar({parts, maxValue = 0, height = 10}: StackedBarProps): ReactElement {
  const styles = useStyles();
  const {tones} = useTheme();
  const visibleParts = parts.filter(({value}) => value > 0);
  const sum = visibleParts.reduce((total, {value}) => total + value, 0);
  // Factors that add up to less than 1 would not fill the track, so they are percentages.
  const scale = 100 / (Math.max(maxValue, sum) || 1);
  return (
    <View aria-hidden style={[styles.track, {height}]}>
      {visibleParts.map(({tone, value}) => (
        <View
          key={tone}
          style={[styles.part, {flexGrow: value * scale, backgroundColor: tones[tone].solid}]}
        />
      ))}
      {maxValue > sum && <View style={{flexGrow: (maxValue - sum) * scale}} />}
    </View>
  );
}

const useStyles = createStylesHook(({colors, spacing}) => ({
  track: {flexDirection: 'row', gap: spacing.xxs, borderRadius: 4, backgroundColor: colors.divider},
  part: {minWidth: 3, borderRadius: 4},
}));
