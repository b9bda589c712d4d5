import type {ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {Path, Rect} from 'react-native-svg';
import {createStylesHook, useTheme} from '../../theme';
import {Gradient} from './Gradient';

/** The Tramo mark: a kilometre post beside a dashed road line. */
export function BrandMark({size = 72}: {size?: number}): ReactElement {
  const styles = useStyles();
  const {gradients} = useTheme();
  const borderRadius = size * 0.28;
  return (
    <View aria-hidden style={[styles.tile, {width: size, height: size, borderRadius}]}>
      <Gradient stops={gradients.summary} direction="diagonal" borderRadius={borderRadius} />
      <View>
        <BrandGlyph size={size} />
      </View>
    </View>
  );
}

/** The mark without its tile, for a blue background. */
export function BrandGlyph({size}: {size: number}): ReactElement {
  const {colors} = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 72 72">
      <Path d="M22 26a14 14 0 0 1 28 0z" fill={colors.brandHighlight} />
      <Path d="M22 28.5h28V53H22z" fill={colors.onPrimary} />
      <Path d="M28.5 34h15v4.2h-5.3v10h-4.4v-10h-5.3z" fill={colors.primary} />
      <Rect x="13" y="55.5" width="10" height="3.5" rx="1.75" fill={colors.onPrimary} />
      <Rect x="27" y="55.5" width="18" height="3.5" rx="1.75" fill={colors.onPrimary} />
      <Rect x="49" y="55.5" width="10" height="3.5" rx="1.75" fill={colors.onPrimary} />
    </Svg>
  );
}

const useStyles = createStylesHook(({colors, shadows}) => ({
  tile: {backgroundColor: colors.primary, boxShadow: shadows.primary},
}));
