import {useLayoutEffect, useRef, type CSSProperties, type ReactElement} from 'react';
import {useColorScheme} from 'react-native';
import type {MapMarker, MapPolyline} from '../../../../src/platform';
import {projectPosition, type Camera, type Size} from './camera';
import {drawTerrain} from './terrain';

interface LayerProps {
  camera: Camera;
  size: Size;
}

const MARKER_MARGIN_PIXELS = 40;

export function TerrainLayer({
  camera,
  size,
  polylines,
}: LayerProps & {polylines?: MapPolyline[]}): ReactElement {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';

  useLayoutEffect(() => {
    const context = canvasRef.current!.getContext('2d')!;
    context.canvas.width = size.width * devicePixelRatio;
    context.canvas.height = size.height * devicePixelRatio;
    context.scale(devicePixelRatio, devicePixelRatio);
    if (window.fakeDevice.settings.hasMapTiles) {
      drawTerrain(context, camera, size, colorScheme);
    }
    for (const {positions, color, width} of polylines ?? []) {
      context.beginPath();
      for (const position of positions) {
        const {x, y} = projectPosition(position, camera, size);
        context.lineTo(x, y);
      }
      Object.assign(context, {strokeStyle: color, lineWidth: width, lineJoin: 'round'});
      context.stroke();
    }
  }, [camera, size, colorScheme, polylines]);

  return <canvas ref={canvasRef} style={size} />;
}

export function MarkerView({
  marker,
  camera,
  size,
}: LayerProps & {marker: MapMarker}): ReactElement | null {
  const {x, y} = projectPosition(marker.position, camera, size);
  const distanceOutside = Math.max(-x, -y, x - size.width, y - size.height);
  if (distanceOutside > MARKER_MARGIN_PIXELS) {
    return null;
  }
  const style: CSSProperties = {
    position: 'absolute',
    display: 'flex',
    left: x,
    top: y,
    width: 'max-content',
    transform: `translate(-50%, ${marker.anchor === 'center' ? '-50%' : '-100%'})`,
  };
  return (
    <div
      role={marker.onPress ? 'button' : 'img'}
      aria-label={marker.accessibilityLabel}
      style={style}
      onPointerDown={event => event.stopPropagation()}
      onClick={marker.onPress}
    >
      {marker.content}
    </div>
  );
}
