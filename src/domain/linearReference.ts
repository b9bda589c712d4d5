import type {Side} from '../types/api';

export const MAX_OFFSET_METERS = 500;

interface Coordinates {
  lat: number;
  lng: number;
}

export interface AlignmentVertex extends Coordinates {
  km: number;
}

interface AlignmentLocation {
  km: number;
  offsetMeters: number;
  /** Relative to increasing km. */
  side: Side;
}

/** Meters east and north. */
interface Vector {
  x: number;
  y: number;
}

/** Where a vertex lies relative to the search box around a position. */
type Region = 'inside' | 'south' | 'north' | 'west' | 'east';

interface Projection {
  start: AlignmentVertex;
  end: AlignmentVertex;
  endIndex: number;
  /** 0 at `start`, 1 at `end`. */
  fraction: number;
  /** From the position to the nearest point of the segment. */
  offset: Vector;
}

/** Expands the flat `Alignment.vertices` triples. */
export function decodeVertices(triples: readonly number[]): AlignmentVertex[] {
  return Array.from({length: Math.floor(triples.length / 3)}, (_, index) => ({
    lat: triples[index * 3] ?? NaN,
    lng: triples[index * 3 + 1] ?? NaN,
    km: triples[index * 3 + 2] ?? NaN,
  }));
}

/** Locates `position` on the line. Returns null beyond MAX_OFFSET_METERS from it. */
export function computeLinearReference(
  vertices: readonly AlignmentVertex[],
  position: Coordinates,
): AlignmentLocation | null {
  const scale = getMetersPerDegree(position.lat);
  const projection = findNearestProjection(vertices, position, scale);
  if (!projection) {
    return null;
  }
  const {start, end, fraction, offset} = projection;
  const tangent = getTangent(vertices, projection, scale);
  const isLeftOfVertexOrder = tangent.y * offset.x - tangent.x * offset.y > 0;
  const isKmIncreasing = (vertices[0]?.km ?? 0) <= (vertices[vertices.length - 1]?.km ?? 0);
  return {
    km: start.km + fraction * (end.km - start.km),
    offsetMeters: Math.hypot(offset.x, offset.y),
    side: isLeftOfVertexOrder === isKmIncreasing ? 'left' : 'right',
  };
}

/** Scale of the WGS 84 ellipsoid, which is flat enough within MAX_OFFSET_METERS. */
function getMetersPerDegree(lat: number): Vector {
  const radians = (lat * Math.PI) / 180;
  return {
    x: 111_412.84 * Math.cos(radians) - 93.5 * Math.cos(3 * radians),
    y: 111_132.92 - 559.82 * Math.cos(2 * radians) + 1.175 * Math.cos(4 * radians),
  };
}

function subtractCoordinates(to: Coordinates, from: Coordinates, scale: Vector): Vector {
  return {x: (to.lng - from.lng) * scale.x, y: (to.lat - from.lat) * scale.y};
}

function findNearestProjection(
  vertices: readonly AlignmentVertex[],
  position: Coordinates,
  scale: Vector,
): Projection | undefined {
  const south = position.lat - MAX_OFFSET_METERS / scale.y;
  const north = position.lat + MAX_OFFSET_METERS / scale.y;
  const west = position.lng - MAX_OFFSET_METERS / scale.x;
  const east = position.lng + MAX_OFFSET_METERS / scale.x;

  let nearest: Projection | undefined;
  let nearestSquaredMeters = MAX_OFFSET_METERS ** 2;
  let previousRegion: Region = 'inside';
  for (let endIndex = 0, count = vertices.length; endIndex < count; endIndex++) {
    // Hermes interprets this loop, so a segment with both ends on one side of the search box is
    // rejected by comparisons alone, without a function call.
    const end = vertices[endIndex] as AlignmentVertex;
    const {lat, lng} = end;
    let region: Region = 'inside';
    if (lat < south) {
      region = 'south';
    } else if (lat > north) {
      region = 'north';
    } else if (lng < west) {
      region = 'west';
    } else if (lng > east) {
      region = 'east';
    }
    if (region === previousRegion && region !== 'inside') {
      continue;
    }
    previousRegion = region;
    const start = vertices[endIndex - 1];
    if (!start) {
      continue;
    }
    const origin = subtractCoordinates(start, position, scale);
    const segment = subtractCoordinates(end, start, scale);
    const squaredLength = segment.x * segment.x + segment.y * segment.y;
    const along = -(origin.x * segment.x + origin.y * segment.y);
    const fraction = along <= 0 ? 0 : Math.min(along / squaredLength, 1);
    const x = origin.x + fraction * segment.x;
    const y = origin.y + fraction * segment.y;
    if (x * x + y * y <= nearestSquaredMeters) {
      nearestSquaredMeters = x * x + y * y;
      nearest = {start, end, endIndex, fraction, offset: {x, y}};
    }
  }
  return nearest;
}

/** At a vertex, one segment alone gives the wrong side outside a hairpin, so both are summed. */
function getTangent(
  vertices: readonly AlignmentVertex[],
  {start, end, endIndex, fraction}: Projection,
  scale: Vector,
): Vector {
  if (fraction > 0 && fraction < 1) {
    return subtractCoordinates(end, start, scale);
  }
  const index = fraction === 0 ? endIndex - 1 : endIndex;
  const forward = getDirection(vertices, index, 1, scale);
  const backward = getDirection(vertices, index, -1, scale);
  return {x: forward.x - backward.x, y: forward.y - backward.y};
}

/** Returns the unit vector to the next distinct vertex, or zero at the end of the line. */
function getDirection(
  vertices: readonly AlignmentVertex[],
  index: number,
  step: 1 | -1,
  scale: Vector,
): Vector {
  const from = vertices[index];
  const to = vertices[index + step];
  if (!from || !to) {
    return {x: 0, y: 0};
  }
  const {x, y} = subtractCoordinates(to, from, scale);
  const length = Math.hypot(x, y);
  return length > 0
    ? {x: x / length, y: y / length}
    : getDirection(vertices, index + step, step, scale);
}
