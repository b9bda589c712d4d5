import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useTheme, type ColorName, type Tone} from '../../theme';

export type IconComponent = LucideIcon;

interface IconProps {
  icon: IconComponent;
  size?: number;
  color?: ColorName;
  /** Takes precedence over `color`. */
  tone?: Tone;
  strokeWidth?: number;
}

/** A decorative icon. The control around it carries the accessible label. */
export function Icon({
  icon: Glyph,
  size = 20,
  color = 'text',
  tone,
  strokeWidth = size < 18 ? 2.25 : 1.75,
}: IconProps): ReactElement {
  const {colors, tones} = useTheme();
  const stroke = tone ? tones[tone].foreground : colors[color];
  return (
    <View aria-hidden>
      <Glyph size={size} color={stroke} strokeWidth={strokeWidth} />
    </View>
  );
}
