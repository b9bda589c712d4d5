import {useId, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, RadialGradient, Rect, Stop} from 'react-native-svg';
import {useTheme, type GradientStop} from '../../theme';

interface GradientProps {
  stops: GradientStop[];
  direction?: 'vertical' | 'diagonal';
  /** Color of a soft highlight at the right edge. */
  glowColor?: string;
  borderRadius?: number;
}

/** Fills its parent with a gradient. Render it as the parent's first child. */
export function Gradient({
  stops,
  direction = 'vertical',
  glowColor,
  borderRadius,
}: GradientProps): ReactElement {
  const id = useId();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.container, {borderRadius}]}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={id} x1="0" y1="0" x2={direction === 'diagonal' ? '1' : '0'} y2="1">
            {stops.map(stop => (
              <Stop key={stop.offset} offset={stop.offset} stopColor={stop.color} />
            ))}
          </LinearGradient>
          {glowColor && (
            <RadialGradient id={`${id}glow`} cx="110" cy="38" r="55" gradientUnits="userSpaceOnUse">
              <Stop offset={0} stopColor={glowColor} stopOpacity={0.7} />
              <Stop offset={1} stopColor={glowColor} stopOpacity={0} />
            </RadialGradient>
          )}
        </Defs>
        <Rect width="100" height="100" fill={`url(#${id})`} />
        {glowColor && <Rect width="100" height="100" fill={`url(#${id}glow)`} />}
      </Svg>
    </View>
  );
}

/**
 * react-native-svg draws on the CPU into a bitmap of the view's size, about 10 MB for a screen, and
 * Android redraws it whenever the screen reappears. So this draws a tenth of each side, which the
 * GPU enlarges.
 */
export function PageBackground(): ReactElement {
  const {colors, gradients} = useTheme();
  return (
    <View style={[StyleSheet.absoluteFill, styles.container, styles.centered]}>
      <View style={styles.enlarged}>
        <Gradient stops={gradients.background} glowColor={colors.backgroundGlow} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {overflow: 'hidden', pointerEvents: 'none'},
  centered: {alignItems: 'center', justifyContent: 'center'},
  // The scale exceeds 10, because it also multiplies the rounding of the size to whole pixels.
  enlarged: {width: '10%', height: '10%', transform: [{scale: 10.4}]},
});
