import {useEffect, useImperativeHandle, useMemo, useRef, useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import GoogleMap, {
  Marker,
  Polyline,
  PROVIDER_GOOGLE,
  type LatLng,
  type MapPressEvent,
  type Region,
} from 'react-native-maps';
import type {MapMarker, MapPolyline, MapRegion, MapViewProps} from '../components';
import {computeRegion} from '../mapRegion';
import {useAppConfig} from '../PlatformContext';
import type {Position} from '../services';

const MOVE_DURATION_MS = 300;
const MARKER_RENDER_MS = 500;
const LOAD_TIMEOUT_MS = 8000;
const ANCHORS = {bottom: {x: 0.5, y: 1}, center: {x: 0.5, y: 0.5}};

export function NativeMapView({
  ref,
  isInteractive = true,
  onRegionChange,
  onPress,
  ...props
}: MapViewProps): ReactElement {
  const {hasMapsKey} = useAppConfig();
  const mapRef = useRef<GoogleMap>(null);
  const isReady = useRef(false);
  // The SDK drops camera moves until it is ready.
  const pendingRegion = useRef<MapRegion | null>(null);
  const [loadState, setLoadState] = useState<'loading' | 'timedOut' | 'loaded'>('loading');

  // The SDK has no event for tiles that fail to load.
  useEffect(() => {
    if (loadState === 'loading') {
      const timer = setTimeout(() => setLoadState('timedOut'), LOAD_TIMEOUT_MS);
      return () => clearTimeout(timer);
    }
  }, [loadState]);

  function moveToRegion(region: MapRegion) {
    if (isReady.current) {
      mapRef.current?.animateToRegion(toNativeRegion(region), MOVE_DURATION_MS);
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

  function handlePress({nativeEvent: {action, coordinate}}: MapPressEvent) {
    if (action !== 'marker-press') {
      onPress?.({lat: coordinate.latitude, lng: coordinate.longitude});
    }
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
        onMapReady={handleReady}
        onMapLoaded={() => setLoadState('loaded')}
        onPress={handlePress}
        onRegionChangeComplete={region => onRegionChange?.(fromNativeRegion(region))}
      >
        {props.polylines?.map(polyline => (
          <NativePolyline key={polyline.id} {...polyline} />
        ))}
        {props.markers?.map(marker => (
          <NativeMarker key={marker.id} {...marker} />
        ))}
      </GoogleMap>
      {loadState === 'timedOut' && props.loadTimeoutContent}
    </View>
  );
}

function NativePolyline({positions, color, width}: MapPolyline): ReactElement {
  const coordinates = useMemo(() => positions.map(toLatLng), [positions]);
  return <Polyline coordinates={coordinates} strokeColor={color} strokeWidth={width} />;
}

function NativeMarker({
  position,
  content,
  anchor = 'bottom',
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
