import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, Path} from 'react-native-svg';
import {useTheme} from '../../theme';
import type {RecordStatus} from '../../types/api';
import {STATUS_APPEARANCE} from '../StatusChip';
import {Icon} from '../ui';

/** The marker is a full touch target, and the tip of the pin is at its bottom center. */
const SIZE = 48;
const HEAD_CENTER_Y = 19;
const GLYPH_SIZE = 14;
const OUTLINE = 'M24 46.5C19 40 7 31 7 19a17 17 0 0 1 34 0c0 12-12 21-17 27.5Z';

/** A map pin in the color of a status, with that status's glyph. */
export function StatusPin({status}: {status: RecordStatus}): ReactElement {
  const {colors, tones} = useTheme();
  const {tone, icon} = STATUS_APPEARANCE[status];
  return (
    <View style={styles.pin}>
      <Svg width={SIZE} height={SIZE}>
        <Path d={OUTLINE} fill={tones[tone].solid} stroke={colors.surface} strokeWidth={2} />
        <Circle cx={SIZE / 2} cy={HEAD_CENTER_Y} r={11.5} fill={colors.surface} />
      </Svg>
      <View style={styles.glyph}>
        <Icon icon={icon} tone={tone} size={GLYPH_SIZE} strokeWidth={2.75} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pin: {width: SIZE, height: SIZE},
  glyph: {position: 'absolute', top: HEAD_CENTER_Y - GLYPH_SIZE / 2, left: (SIZE - GLYPH_SIZE) / 2},
});
