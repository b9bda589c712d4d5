import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {createStylesHook} from '../../../theme';

interface GroupedRowProps {
  index: number;
  rowCount: number;
  children: ReactNode;
}

/** One slice of a card that holds a virtualized list. */
export function GroupedRow({index, rowCount, children}: GroupedRowProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      style={[styles.slice, index === 0 && styles.first, index === rowCount - 1 && styles.last]}
    >
      <View style={index > 0 && styles.divided}>{children}</View>
    </View>
  );
}

const useStyles = createStylesHook(({colors, radii, spacing}) => ({
  slice: {paddingHorizontal: spacing.lg, backgroundColor: colors.card},
  first: {borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card},
  last: {borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card},
  divided: {borderTopWidth: 1, borderTopColor: colors.divider},
}));
