import type {ReactElement} from 'react';
import {View} from 'react-native';
import {createStylesHook} from '../theme';
import {IconButton, type IconComponent, type LabeledAction} from './ui';

/** An opaque button in the top right corner of a map. */
export function MapButton(props: LabeledAction & {icon: IconComponent}): ReactElement {
  return (
    <View style={useStyles().button}>
      <IconButton {...props} />
    </View>
  );
}

const useStyles = createStylesHook(({colors, radii, spacing}) => ({
  button: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    borderRadius: radii.button,
    backgroundColor: colors.surface,
  },
}));
