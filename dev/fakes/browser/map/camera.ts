import type {MapRegion, Position} from '../../../../src/platform';

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** A center in Web Mercator coordinates (0 to 1), and the width of the world in pixels. */
export interface Camera extends Point {
  scale: number;
}

const MIN_SCALE = 512;
const MAX_SCALE = 256 * 2 ** 20;
const RADIANS_PER_DEGREE = Math.PI / 180;
const MAX_LATITUDE = 85;

function toWorld({lat, lng}: Position): Point {
  const latitude = Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, lat)) * RADIANS_PER_DEGREE;
  return {x: lng / 360 + 0.5, y: 0.5 - Math.asinh(Math.tan(latitude)) / (2 * Math.PI)};
}

function clampScale(scale: number): number {
  return Math.max(MIN_SCALE, Math.min(MAX_SCALE, scale));
}

export function projectPosition(position: Position, camera: Camera, size: Size): Point {
  const {x, y} = toWorld(position);
  return {
    x: (x - camera.x) * camera.scale + size.width / 2,
    y: (y - camera.y) * camera.scale + size.height / 2,
  };
}

function unprojectPoint(point: Point, camera: Camera, size: Size): Position {
  const x = camera.x + (point.x - size.width / 2) / camera.scale;
  const y = camera.y + (point.y - size.height / 2) / camera.scale;
  return {
    lat: Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE,
    lng: (x - 0.5) * 360,
  };
}

/** The closest camera that shows all of `region`. */
export function fitCamera(region: MapRegion, size: Size): Camera {
  const north = toWorld({...region, lat: region.lat + region.latDelta / 2});
  const south = toWorld({...region, lat: region.lat - region.latDelta / 2});
  const scale = Math.min(size.width / (region.lngDelta / 360), size.height / (south.y - north.y));
  return {...toWorld(region), scale: clampScale(scale)};
}

export function getVisibleRegion(camera: Camera, size: Size): MapRegion {
  const northWest = unprojectPoint({x: 0, y: 0}, camera, size);
  const southEast = unprojectPoint({x: size.width, y: size.height}, camera, size);
  return {
    ...unprojectPoint({x: size.width / 2, y: size.height / 2}, camera, size),
    latDelta: northWest.lat - southEast.lat,
    lngDelta: southEast.lng - northWest.lng,
  };
}

export function panCamera(camera: Camera, offset: Point): Camera {
  return {...camera, x: camera.x - offset.x / camera.scale, y: camera.y - offset.y / camera.scale};
}

/** Zooms by `factor`, keeping the position under `focus` where it is. */
export function zoomCamera(camera: Camera, factor: number, focus: Point, size: Size): Camera {
  const scale = clampScale(camera.scale * factor);
  const shift = 1 / camera.scale - 1 / scale;
  return {
    x: camera.x + (focus.x - size.width / 2) * shift,
    y: camera.y + (focus.y - size.height / 2) * shift,
    scale,
  };
}
