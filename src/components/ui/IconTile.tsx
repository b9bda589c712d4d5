import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme, type Tone} from '../../theme';
import {Icon, type IconComponent} from './Icon';

interface IconTileProps {
  icon: IconComponent;
  tone?: Tone;
  size?: number;
}

export function IconTile({icon, tone = 'info', size = 44}: IconTileProps): ReactElement {
  const backgroundColor = useTheme().tones[tone].background;
  return (
    <View
      style={[styles.tile, {width: size, height: size, borderRadius: size * 0.3, backgroundColor}]}
    >
      <Icon icon={icon} tone={tone} size={Math.round(size / 2)} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {alignItems: 'center', justifyContent: 'center'},
});
