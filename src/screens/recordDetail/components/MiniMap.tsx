import Maximize2 from 'lucide-react-native/icons/maximize-2';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {RecordBadges} from '../../../components/records/RecordBadges';
import {StatusPin} from '../../../components/records/StatusPin';
import {
  AppText,
  Banner,
  Footer,
  IconButton,
  Overlay,
  Row,
  Screen,
  TopBar,
} from '../../../components/ui';
import {useAlignmentPolylines} from '../../../components/useAlignmentPolylines';
import {formatPosition} from '../../../domain/coordinates';
import {computeRegion, useAppConfig, usePlatform, type Position} from '../../../platform';
import {createStylesHook, useTheme} from '../../../theme';
import type {ProjectRecord} from '../../../types/entities';

interface MiniMapProps {
  record: ProjectRecord;
  position: Position;
}

/** A fixed map of the record and the road line. Its button opens one that pans and zooms. */
export function MiniMap({record, position}: MiniMapProps): ReactElement {
  const styles = useStyles();
  const {t} = useTranslation();
  const {isDark} = useTheme();
  const {MapView} = usePlatform();
  const {hasMapsKey} = useAppConfig();
  const polylines = useAlignmentPolylines(record.projectId);
  const [isExpanded, setIsExpanded] = useState(false);
  const positionText = formatPosition(position);

  if (!hasMapsKey) {
    return <Banner tone="neutral" message={t('records.map.unavailableMessage')} />;
  }

  const marker = {
    id: `${record.status},${isDark}`,
    position,
    content: <StatusPin status={record.status} />,
    accessibilityLabel: positionText,
  };
  const mapProps = {
    accessibilityLabel: t('review.location.map'),
    initialRegion: computeRegion([position]),
    markers: [marker],
    polylines,
    unavailableContent: null,
    style: styles.map,
  };
  const collapse = () => setIsExpanded(false);
  const footer = (
    <Footer>
      <AppText variant="sectionTitle">{positionText}</AppText>
      <Row wrap>
        <RecordBadges record={record} />
      </Row>
    </Footer>
  );

  return (
    <View style={styles.frame}>
      {/* The key recenters the map when an edit moves the record. */}
      <MapView key={positionText} isInteractive={false} {...mapProps} />
      <View style={styles.expandButton}>
        <IconButton
          icon={Maximize2}
          label={t('review.location.expand')}
          onPress={() => setIsExpanded(true)}
        />
      </View>
      <Overlay visible={isExpanded} placement="fullScreen" label={record.title} onClose={collapse}>
        <Screen footer={footer}>
          <TopBar title={record.title} onClose={collapse} />
          <MapView {...mapProps} />
        </Screen>
      </Overlay>
    </View>
  );
}

const useStyles = createStylesHook(({colors, radii, spacing}) => ({
  frame: {
    height: 168,
    overflow: 'hidden',
    borderRadius: radii.input,
    backgroundColor: colors.skeleton,
  },
  map: {flex: 1},
  expandButton: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    borderRadius: radii.button,
    backgroundColor: colors.surface,
  },
}));
