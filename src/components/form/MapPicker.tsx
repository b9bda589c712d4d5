import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import {useMemo, useRef, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {applyPosition} from '../../domain/automaticKilometerPoint';
import {formatPosition} from '../../domain/coordinates';
import type {AlignmentVertex} from '../../domain/linearReference';
import {computeRegion, useAppConfig, usePlatform, type MapViewHandle} from '../../platform';
import {selectRecords, useAppSelector} from '../../redux';
import {createStylesHook, useTheme} from '../../theme';
import type {Position, ServerRecord} from '../../types/api';
import {KilometerBadge} from '../KilometerBadge';
import {MapLoadNotice} from '../MapLoadNotice';
import {
  AppText,
  Button,
  EmptyState,
  FieldMessage,
  Footer,
  Overlay,
  Row,
  Screen,
  Stack,
  TopBar,
} from '../ui';
import {useAlignmentPolylines} from '../useAlignmentPolylines';
import {useFormEnvironment, useFormSelector} from './FormContext';
import {useCaptureAccess} from './useCaptureAccess';
import {useLocator, type Locator} from './useLocator';

interface MapPickerProps {
  title: string;
  initialPosition?: Position;
  onConfirm: (position: Position) => void;
  onClose: () => void;
}

/** An overlay renders outside the form's context, so the content takes these as props. */
interface PickerContentProps extends MapPickerProps {
  projectId: string;
  vertices: readonly AlignmentVertex[];
  /** Absent when the location permission is denied. */
  locator?: Locator;
}

const PIN_SIZE = 44;
/** About 2 km. In a wider view, the pin covers more than the tolerance of an automatic km. */
const MAX_PRECISE_SPAN_DEGREES = 0.02;

/** A map that moves under a fixed pin. It covers the screen while it is mounted. */
export function MapPicker(props: MapPickerProps): ReactElement {
  const {projectId} = useFormEnvironment();
  const vertices = useFormSelector(state => state.vertices);
  const {isDenied} = useCaptureAccess();
  const locator = useLocator();
  return (
    <Overlay visible placement="fullScreen" label={props.title} onClose={props.onClose}>
      <PickerContent
        {...props}
        projectId={projectId}
        vertices={vertices}
        locator={isDenied.location ? undefined : locator}
      />
    </Overlay>
  );
}

/** Returns the position of the newest record that has one, as a list of at most one. */
function listLatestPosition(records: readonly ServerRecord[]): Position[] {
  const {lat, lng} = records.find(record => record.lat !== undefined) ?? {};
  return lat === undefined || lng === undefined ? [] : [{lat, lng}];
}

function PickerContent({
  title,
  projectId,
  initialPosition,
  vertices,
  locator,
  onConfirm,
  onClose,
}: PickerContentProps): ReactElement {
  const styles = useStyles();
  const {colors} = useTheme();
  const {t} = useTranslation();
  const {MapView} = usePlatform();
  const {hasMapsKey} = useAppConfig();
  const polylines = useAlignmentPolylines(projectId);
  const records = useAppSelector(state => selectRecords(state, projectId));
  const mapRef = useRef<MapViewHandle>(null);
  const [initialRegion] = useState(() => {
    const isInRange =
      initialPosition &&
      Math.abs(initialPosition.lat) <= 90 &&
      Math.abs(initialPosition.lng) <= 180;
    return computeRegion(
      isInRange ? [initialPosition] : (polylines[0]?.positions ?? listLatestPosition(records)),
    );
  });
  const [region, setRegion] = useState(initialRegion);

  const {km} = useMemo(() => applyPosition({}, region, vertices), [region, vertices]);
  const isPrecise = Math.min(region.latDelta, region.lngDelta) <= MAX_PRECISE_SPAN_DEGREES;

  async function moveToCurrentPosition() {
    const fix = await locator?.requestFix();
    if (fix) {
      mapRef.current?.moveToRegion(computeRegion([fix]));
    }
  }

  const footer = (
    <Footer>
      <Row wrap justify="space-between">
        <Stack gap="xxs" style={styles.position}>
          <AppText variant="sectionTitle">{formatPosition(region)}</AppText>
          <AppText color="textSecondary">
            {t(isPrecise ? 'form.map.moveHint' : 'form.map.zoomHint')}
          </AppText>
        </Stack>
        {km !== undefined && <KilometerBadge km={km} size="large" />}
      </Row>
      {locator?.failure !== undefined && (
        <FieldMessage tone="warning" message={t(`form.location.${locator.failure}`)} />
      )}
      <Button
        size="large"
        label={t('form.map.confirm')}
        onPress={() => onConfirm({lat: region.lat, lng: region.lng})}
      />
    </Footer>
  );

  return (
    <Screen footer={hasMapsKey && footer}>
      <TopBar title={t('form.location.pickOnMap')} subtitle={title} onClose={onClose} />
      <View style={[styles.frame, hasMapsKey && styles.map]}>
        <MapView
          ref={mapRef}
          accessibilityLabel={t('form.map.label')}
          initialRegion={initialRegion}
          polylines={polylines}
          onRegionChange={setRegion}
          style={StyleSheet.absoluteFill}
          loadTimeoutContent={<MapLoadNotice />}
          unavailableContent={
            <EmptyState
              icon={MapPinOff}
              tone="neutral"
              title={t('form.map.unavailableTitle')}
              message={t('form.map.unavailableMessage')}
              action={{label: t('common.back'), onPress: onClose}}
            />
          }
        />
        {hasMapsKey && (
          <View aria-hidden style={styles.pin}>
            <MapPin
              size={PIN_SIZE}
              color={colors.onPrimary}
              fill={colors.destructive}
              strokeWidth={1.5}
            />
          </View>
        )}
        {hasMapsKey && locator && (
          <Button
            variant="tinted"
            icon={LocateFixed}
            label={t('form.map.centerOnMe')}
            loading={locator.isLocating}
            onPress={moveToCurrentPosition}
            style={styles.locateButton}
          />
        )}
      </View>
    </Screen>
  );
}

const useStyles = createStylesHook(({colors, radii, shadows, spacing}) => ({
  frame: {flex: 1},
  map: {
    marginHorizontal: spacing.gutter,
    marginBottom: spacing.md,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  // The tip of the icon is 2 of its 24 units above its bottom edge.
  pin: {
    position: 'absolute',
    left: '50%',
    top: '50%',
    marginLeft: -PIN_SIZE / 2,
    marginTop: (-PIN_SIZE * 22) / 24,
    pointerEvents: 'none',
  },
  position: {flexShrink: 1},
  locateButton: {
    position: 'absolute',
    right: spacing.md,
    bottom: spacing.md,
    boxShadow: shadows.raised,
  },
}));
