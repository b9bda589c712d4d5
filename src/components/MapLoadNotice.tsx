import MapIcon from 'lucide-react-native/icons/map';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {createStylesHook} from '../theme';
import {Banner} from './ui';

/** Explains a map without tiles. Its pins and lines stay usable, so it does not replace the map. */
export function MapLoadNotice(): ReactElement {
  const styles = useStyles();
  const {t} = useTranslation();
  return (
    <View style={styles.notice}>
      <Banner tone="warning" icon={MapIcon} message={t('records.map.noTiles')} />
    </View>
  );
}

const useStyles = createStylesHook(({sizes, spacing}) => ({
  notice: {
    position: 'absolute',
    top: spacing.sm,
    left: spacing.sm,
    // Leaves room for a `MapButton`.
    right: sizes.touchTarget + spacing.lg,
    pointerEvents: 'none',
  },
}));
