import type {Position} from '../../src/types/api';

export const roadKmStart = 12;
export const roadKmEnd = 48;

const stepKm = 0.05;
const kmPerDegree = 111.195;

/** An invented winding road west of Toluca, with one vertex every `stepKm`. */
function createVertices(): Position[] {
  const vertices = [{lat: 19.3052, lng: -99.7431}];
  const stepCount = Math.round((roadKmEnd - roadKmStart) / stepKm);
  for (let index = 0; index < stepCount; index++) {
    const {lat, lng} = vertices[index]!;
    const km = index * stepKm;
    const bearing = -0.9 + 0.55 * Math.sin(km / 3.1) + 0.35 * Math.sin(km / 0.9);
    vertices.push({
      lat: lat + (stepKm * Math.cos(bearing)) / kmPerDegree,
      lng: lng + (stepKm * Math.sin(bearing)) / (kmPerDegree * Math.cos((lat * Math.PI) / 180)),
    });
  }
  return vertices;
}

const vertices = createVertices();

/** Returns the centerline position at `km`, which must be in [roadKmStart, roadKmEnd). */
export function getRoadPosition(km: number): Position {
  const offset = (km - roadKmStart) / stepKm;
  const [start, end] = vertices.slice(Math.floor(offset)) as [Position, Position];
  const interpolate = (from: number, to: number): number =>
    Number((from + (to - from) * (offset % 1)).toFixed(6));
  return {lat: interpolate(start.lat, end.lat), lng: interpolate(start.lng, end.lng)};
}

export function createRoadGeoJson(): Buffer {
  const coordinates = vertices.map(({lat, lng}) => [lng, lat]);
  return Buffer.from(
    JSON.stringify({
      type: 'Feature',
      properties: {name: 'Route 15'},
      geometry: {type: 'LineString', coordinates},
    }),
  );
}
