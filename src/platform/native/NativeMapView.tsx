import {useEffect, useImperativeHandle, useMemo, useRef, useState, type ReactElement} from 'react';
import {Platform, StyleSheet, View} from 'react-native';
import GoogleMap, {
  Marker,
  Polyline,
  PROVIDER_GOOGLE,
  type LatLng,
  type Region,
} from 'react-native-maps';
import {useReducedMotion} from 'react-native-reanimated';
import {useTheme} from '../../theme';
import type {MapMarker, MapPolyline, MapRegion, MapViewProps} from '../components';
import {computeRegion} from '../mapRegion';
import {useAppConfig, usePlatform} from '../PlatformContext';
import type {Position} from '../services';

const MOVE_DURATION_MS = 300;
const MARKER_RENDER_MS = 500;
const LOAD_TIMEOUT_MS = 8000;
const ANCHORS = {bottom: {x: 0.5, y: 1}, center: {x: 0.5, y: 0.5}};

export function NativeMapView({
  ref,
  isInteractive = true,
  onRegionChange,
  ...props
}: MapViewProps): ReactElement {
  const {hasMapsKey} = useAppConfig();
  const {isDark} = useTheme();
  const moveDurationMs = useReducedMotion() ? 0 : MOVE_DURATION_MS;
  const mapRef = useRef<GoogleMap>(null);
  const isReady = useRef(false);
  // The SDK drops camera moves until it is ready.
  const pendingRegion = useRef<MapRegion | null>(null);
  const {hasTimedOut, handleLoaded} = useTileLoading();

  function moveToRegion(region: MapRegion) {
    if (isReady.current) {
      mapRef.current?.animateToRegion(toNativeRegion(region), moveDurationMs);
    } else {
      pendingRegion.current = region;
    }
  }

  function handleReady() {
    // Android fires this again when a covered screen is shown.
    if (isReady.current) {
      return;
    }
    isReady.current = true;
    if (pendingRegion.current) {
      moveToRegion(pendingRegion.current);
    }
    onRegionChange?.(pendingRegion.current ?? props.initialRegion);
  }

  useImperativeHandle(ref, () => ({
    moveToRegion,
    fitToPositions: positions => moveToRegion(computeRegion(positions)),
  }));

  // The Maps SDK crashes the app when a map is created without a key.
  if (!hasMapsKey) {
    return <View style={props.style}>{props.unavailableContent}</View>;
  }
  return (
    <View style={props.style} pointerEvents={isInteractive ? 'auto' : 'none'}>
      <GoogleMap
        ref={mapRef}
        provider={PROVIDER_GOOGLE}
        accessibilityLabel={props.accessibilityLabel}
        style={StyleSheet.absoluteFill}
        initialRegion={toNativeRegion(props.initialRegion)}
        moveOnMarkerPress={false}
        pitchEnabled={false}
        rotateEnabled={false}
        toolbarEnabled={false}
        // The library does not pass its default, `system`, on to the iOS SDK.
        userInterfaceStyle={isDark ? 'dark' : 'light'}
        onMapReady={handleReady}
        onMapLoaded={handleLoaded}
        onRegionChangeComplete={region => onRegionChange?.(fromNativeRegion(region))}
      >
        {props.polylines?.map(polyline => (
          <NativePolyline key={polyline.id} {...polyline} />
        ))}
        {props.markers?.map(marker => (
          <NativeMarker key={marker.id} {...marker} />
        ))}
      </GoogleMap>
      {hasTimedOut && props.loadTimeoutContent}
    </View>
  );
}

/** Neither SDK has an event for tiles that fail to load, so a timeout detects them. */
function useTileLoading(): {hasTimedOut: boolean; handleLoaded: () => Promise<void>} {
  const {network} = usePlatform();
  const [state, setState] = useState<'loading' | 'timedOut' | 'loaded'>('loading');

  useEffect(() => {
    if (state === 'loading') {
      const timer = setTimeout(() => setState('timedOut'), LOAD_TIMEOUT_MS);
      return () => clearTimeout(timer);
    }
  }, [state]);

  async function handleLoaded() {
    // On iOS the event is mapViewDidFinishTileRendering, which also follows tiles that failed.
    if (Platform.OS !== 'ios' || (await network.getStatus()).isConnected) {
      setState('loaded');
    }
  }

  return {hasTimedOut: state === 'timedOut', handleLoaded};
}

function NativePolyline({positions, color, width}: MapPolyline): ReactElement {
  const coordinates = useMemo(() => positions.map(toLatLng), [positions]);
  return <Polyline coordinates={coordinates} strokeColor={color} strokeWidth={width} />;
}

function NativeMarker({
  position,
  content,
  anchor = 'bottom',
  zIndex,
  accessibilityLabel,
  onPress,
}: MapMarker): ReactElement {
  // A tracked marker is redrawn on every frame, but one that is never tracked can stay blank.
  const [isTracked, setIsTracked] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsTracked(false), MARKER_RENDER_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker
      coordinate={toLatLng(position)}
      anchor={ANCHORS[anchor]}
      zIndex={zIndex}
      accessibilityLabel={accessibilityLabel}
      tracksViewChanges={isTracked}
      onPress={() => onPress?.()}
    >
      <View collapsable={false}>{content}</View>
    </Marker>
  );
}

function toLatLng({lat, lng}: Position): LatLng {
  return {latitude: lat, longitude: lng};
}

function toNativeRegion(region: MapRegion): Region {
  return {...toLatLng(region), latitudeDelta: region.latDelta, longitudeDelta: region.lngDelta};
}

function fromNativeRegion(region: Region): MapRegion {
  return {
    lat: region.latitude,
    lng: region.longitude,
    latDelta: region.latitudeDelta,
    lngDelta: region.longitudeDelta,
  };
}
