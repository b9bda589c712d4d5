import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {KilometerBadge} from '../../../components/KilometerBadge';
import {Icon} from '../../../components/ui';
import {createStylesHook} from '../../../theme';

/** A km badge on a pole, whose foot is at the bottom center. */
export function KilometerSign({km}: {km: number}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.sign}>
      <KilometerBadge km={km} />
      <View style={styles.pole} />
    </View>
  );
}

/** A warning on a pole, whose foot is at the bottom center. */
export function WarningSign(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.sign}>
      <View style={styles.warning}>
        <Icon icon={TriangleAlert} size={15} tone="warning" />
      </View>
      <View style={styles.pole} />
    </View>
  );
}

const useStyles = createStylesHook(({colors, radii, spacing, tones}) => ({
  sign: {alignItems: 'center'},
  pole: {width: 2, height: 9, backgroundColor: colors.heading},
  warning: {
    padding: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderColor: tones.warning.solid,
    backgroundColor: tones.warning.background,
  },
}));
