import Maximize2 from 'lucide-react-native/icons/maximize-2';
import {useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useAppConfig, usePlatform, type MapViewProps} from '../platform';
import {createStylesHook} from '../theme';
import {MapButton} from './MapButton';
import {MapLoadNotice} from './MapLoadNotice';
import {Footer, Overlay, Screen, TopBar} from './ui';

interface ExpandableMapProps extends Omit<MapViewProps, 'ref' | 'style' | 'isInteractive'> {
  height: number;
  /** The title of the expanded map. */
  title: string;
  /** The footer of the expanded map. */
  children: ReactNode;
}

/** A fixed map inside a card. Its button opens one that pans and zooms. */
export function ExpandableMap({
  height,
  title,
  children,
  ...mapProps
}: ExpandableMapProps): ReactElement {
  const styles = useStyles();
  const {t} = useTranslation();
  const {MapView} = usePlatform();
  const {hasMapsKey} = useAppConfig();
  const [isExpanded, setIsExpanded] = useState(false);
  const collapse = () => setIsExpanded(false);
  // A map reads `initialRegion` once, so a new region needs a new map.
  const regionKey = Object.values(mapProps.initialRegion).join();

  return (
    <View style={[styles.frame, {height}]}>
      <MapView
        key={regionKey}
        isInteractive={false}
        loadTimeoutContent={<MapLoadNotice />}
        style={styles.map}
        {...mapProps}
      />
      {hasMapsKey && (
        <MapButton
          icon={Maximize2}
          label={t('review.location.expand')}
          onPress={() => setIsExpanded(true)}
        />
      )}
      <Overlay visible={isExpanded} placement="fullScreen" label={title} onClose={collapse}>
        <Screen footer={<Footer>{children}</Footer>}>
          <TopBar title={title} onClose={collapse} />
          <MapView loadTimeoutContent={<MapLoadNotice />} style={styles.map} {...mapProps} />
        </Screen>
      </Overlay>
    </View>
  );
}

const useStyles = createStylesHook(({colors, radii}) => ({
  frame: {overflow: 'hidden', borderRadius: radii.input, backgroundColor: colors.skeleton},
  map: {flex: 1},
}));
