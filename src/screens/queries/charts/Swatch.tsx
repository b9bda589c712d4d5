import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme, type Tone} from '../../../theme';

/** The legend mark of a bar or column. */
export function Swatch({tone}: {tone: Tone}): ReactElement {
  const backgroundColor = useTheme().tones[tone].solid;
  return <View aria-hidden style={[styles.swatch, {backgroundColor}]} />;
}

const styles = StyleSheet.create({
  swatch: {width: 10, height: 10, borderRadius: 3},
});
