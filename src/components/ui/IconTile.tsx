import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme, type Tone} from '../../theme';
import {Icon, type IconComponent} from './Icon';

interface IconTileProps {
  icon: IconComponent;
  tone?: Tone;
  size?: number;
}

/** Tiles this large sit directly on the page, where the tint alone has no visible edge. */
const MIN_OUTLINED_SIZE = 64;

export function IconTile({icon, tone = 'info', size = 44}: IconTileProps): ReactElement {
  const {background: backgroundColor, border: borderColor} = useTheme().tones[tone];
  const shape = {width: size, height: size, borderRadius: size * 0.3};
  return (
    <View
      style={[
        styles.tile,
        size >= MIN_OUTLINED_SIZE && styles.outlined,
        shape,
        {backgroundColor, borderColor},
      ]}
    >
      <Icon icon={icon} tone={tone} size={Math.round(size / 2)} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {alignItems: 'center', justifyContent: 'center'},
  outlined: {borderWidth: 1},
});
