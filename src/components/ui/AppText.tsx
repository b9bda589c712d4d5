import type {ComponentRef, ReactElement, Ref} from 'react';
import {Text, type TextProps} from 'react-native';
import {useTheme, type ColorName, type TextVariant, type Tone} from '../../theme';

export interface AppTextProps extends TextProps {
  ref?: Ref<ComponentRef<typeof Text>>;
  variant?: TextVariant;
  color?: ColorName;
  /** Takes precedence over `color`. */
  tone?: Tone;
  align?: 'left' | 'center' | 'right';
}

export const MAX_BODY_FONT_SCALE = 2;
const MAX_TITLE_FONT_SCALE = 1.6;

const TITLE_VARIANTS: TextVariant[] = [
  'display',
  'pageTitle',
  'barTitle',
  'sectionTitle',
  'cardTitle',
];

export function AppText({
  variant = 'body',
  color,
  tone,
  align,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const {colors, tones, typography} = useTheme();
  const isTitle = TITLE_VARIANTS.includes(variant);
  const textColor = tone ? tones[tone].foreground : colors[color ?? (isTitle ? 'heading' : 'text')];
  return (
    <Text
      // As in the system's own scaling, text that is already large grows less.
      maxFontSizeMultiplier={isTitle ? MAX_TITLE_FONT_SCALE : MAX_BODY_FONT_SCALE}
      style={[typography[variant], {color: textColor, textAlign: align}, style]}
      {...textProps}
    />
  );
}
