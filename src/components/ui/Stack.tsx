import type {ReactElement} from 'react';
import {StyleSheet, View, type FlexAlignType, type ViewProps, type ViewStyle} from 'react-native';
import {useTheme, type Theme} from '../../theme';

interface StackProps extends ViewProps {
  gap?: keyof Theme['spacing'];
  align?: FlexAlignType;
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of the parent. */
  fill?: boolean;
}

/** Lays out its children vertically, separated by a spacing token. */
export function Stack({gap, align, justify, fill, style, ...viewProps}: StackProps): ReactElement {
  const {spacing} = useTheme();
  const layout = {gap: gap && spacing[gap], alignItems: align, justifyContent: justify};
  return <View style={[layout, fill && styles.fill, style]} {...viewProps} />;
}

/** Lays out its children horizontally, centered on the cross axis. */
export function Row({wrap, style, ...stackProps}: StackProps & {wrap?: boolean}): ReactElement {
  return (
    <Stack
      gap="sm"
      align="center"
      style={[styles.row, wrap && styles.wrap, style]}
      {...stackProps}
    />
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  row: {flexDirection: 'row'},
  wrap: {flexWrap: 'wrap'},
});
