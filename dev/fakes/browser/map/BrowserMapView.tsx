import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
  type CSSProperties,
  type MouseEvent,
  type PointerEvent,
  type ReactElement,
} from 'react';
import {View, type LayoutChangeEvent} from 'react-native';
import {
  computeRegion,
  useAppConfig,
  type MapRegion,
  type MapViewProps,
} from '../../../../src/platform';
import {
  fitCamera,
  getVisibleRegion,
  panCamera,
  zoomCamera,
  type Camera,
  type Point,
  type Size,
} from './camera';
import {MarkerView, TerrainLayer} from './MapLayers';

const PRESS_TOLERANCE_PIXELS = 4;
const WHEEL_PIXELS_PER_ZOOM_LEVEL = 300;
const SURFACE_STYLE: CSSProperties = {
  position: 'absolute',
  inset: 0,
  overflow: 'hidden',
  touchAction: 'none',
  userSelect: 'none',
};
const STATIC_SURFACE_STYLE: CSSProperties = {...SURFACE_STYLE, pointerEvents: 'none'};

/** Projects real positions over invented terrain. Drag to pan; scroll or double-click to zoom. */
export function BrowserMapView(props: MapViewProps): ReactElement {
  const {hasMapsKey} = useAppConfig();
  const [size, setSize] = useState<Size | null>(null);
  // A region until the user moves the map, because a camera depends on the size.
  const [viewport, setViewport] = useState<MapRegion | Camera>(props.initialRegion);
  const camera = useMemo(
    () => ('scale' in viewport ? viewport : size && fitCamera(viewport, size)),
    [viewport, size],
  );

  useImperativeHandle(props.ref, () => ({
    fitToPositions: positions => setViewport(computeRegion(positions)),
    moveToRegion: setViewport,
  }));

  function updateSize({nativeEvent: {layout}}: LayoutChangeEvent) {
    // A screen that is covered by another reports a size of zero.
    if (layout.width > 0 && layout.height > 0) {
      setSize({width: layout.width, height: layout.height});
    }
  }

  if (!hasMapsKey) {
    return <View style={props.style}>{props.unavailableContent}</View>;
  }
  return (
    <View style={props.style} onLayout={updateSize}>
      {size && camera && (
        <MapSurface
          {...props}
          ref={undefined}
          size={size}
          camera={camera}
          onCameraChange={setViewport}
        />
      )}
      {!window.fakeDevice.settings.hasMapTiles && props.loadTimeoutContent}
    </View>
  );
}

interface MapSurfaceProps extends MapViewProps {
  size: Size;
  camera: Camera;
  onCameraChange: (camera: Camera) => void;
}

function MapSurface({
  size,
  camera,
  onCameraChange,
  isInteractive = true,
  ...props
}: MapSurfaceProps): ReactElement {
  const dragOrigin = useRef<Point | null>(null);
  const [dragCamera, setDragCamera] = useState<Camera | null>(null);
  const visibleCamera = dragCamera ?? camera;

  const reportRegion = useEffectEvent((region: MapRegion) => props.onRegionChange?.(region));
  useEffect(() => {
    reportRegion(getVisibleRegion(camera, size));
  }, [camera, size]);

  function startDrag(event: PointerEvent) {
    event.currentTarget.setPointerCapture(event.pointerId);
    dragOrigin.current = getLocalPoint(event);
  }

  /** The camera after the drag so far, or null while the gesture still counts as a press. */
  function computeDragCamera(event: PointerEvent, origin: Point): Camera | null {
    const point = getLocalPoint(event);
    const offset = {x: point.x - origin.x, y: point.y - origin.y};
    return Math.hypot(offset.x, offset.y) > PRESS_TOLERANCE_PIXELS
      ? panCamera(camera, offset)
      : null;
  }

  function continueDrag(event: PointerEvent) {
    if (dragOrigin.current) {
      setDragCamera(computeDragCamera(event, dragOrigin.current));
    }
  }

  function endDrag(event: PointerEvent) {
    if (!dragOrigin.current) {
      return;
    }
    const finalCamera = computeDragCamera(event, dragOrigin.current);
    dragOrigin.current = null;
    setDragCamera(null);
    if (finalCamera) {
      onCameraChange(finalCamera);
    }
  }

  function zoomAt(event: MouseEvent, levelCount: number) {
    onCameraChange(zoomCamera(camera, 2 ** levelCount, getLocalPoint(event), size));
  }

  return (
    <div
      role="group"
      aria-label={props.accessibilityLabel}
      data-testid="map"
      style={isInteractive ? SURFACE_STYLE : STATIC_SURFACE_STYLE}
      onPointerDown={startDrag}
      onPointerMove={continueDrag}
      onPointerUp={endDrag}
      onDoubleClick={event => zoomAt(event, 1)}
      onWheel={event => zoomAt(event, -event.deltaY / WHEEL_PIXELS_PER_ZOOM_LEVEL)}
    >
      <TerrainLayer camera={visibleCamera} size={size} polylines={props.polylines} />
      {props.markers?.map(marker => (
        <MarkerView key={marker.id} marker={marker} camera={visibleCamera} size={size} />
      ))}
    </div>
  );
}

function getLocalPoint({currentTarget, clientX, clientY}: MouseEvent): Point {
  const {left, top} = currentTarget.getBoundingClientRect();
  return {x: clientX - left, y: clientY - top};
}
