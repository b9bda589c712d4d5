import Supercluster from 'supercluster';
import {getLongitudeScale} from '../../../domain/coordinates';
import type {MapRegion, Position} from '../../../platform';
import type {ProjectRecord} from '../../../types/entities';

export type LocatedRecord = ProjectRecord & Position;

export interface RecordCluster {
  position: Position;
  records: LocatedRecord[];
  /** False when the records overlap even at street level, so that zooming in would not help. */
  isSeparable: boolean;
}

export interface MapSize {
  width: number;
  height: number;
}

type ClusterIndex = Supercluster<{record: LocatedRecord}>;

/** The map's tile size, which makes the radius a distance in points on the screen. */
const TILE_SIZE = 256;
const CLUSTER_RADIUS = 36;
const MAX_CLUSTER_ZOOM = 18;
/** The zoom level that fitting the map to a few nearby records reaches. */
const STREET_ZOOM = 16;

export function isLocated(record: ProjectRecord): record is LocatedRecord {
  return record.lat !== undefined && record.lng !== undefined;
}

export function createClusterIndex(records: readonly LocatedRecord[]): ClusterIndex {
  const index: ClusterIndex = new Supercluster({
    extent: TILE_SIZE,
    radius: CLUSTER_RADIUS,
    maxZoom: MAX_CLUSTER_ZOOM,
  });
  return index.load(
    records.map(record => ({
      type: 'Feature',
      properties: {record},
      geometry: {type: 'Point', coordinates: [record.lng, record.lat]},
    })),
  );
}

/** Returns the highest whole zoom level at which a map of `size` shows all of `region`. */
function computeZoom({lat, latDelta, lngDelta}: MapRegion, {width, height}: MapSize): number {
  const mercatorLatDelta = latDelta / getLongitudeScale(lat);
  const degreesPerPoint = Math.max(lngDelta / width, mercatorLatDelta / height);
  return Math.floor(Math.log2(360 / (degreesPerPoint * TILE_SIZE)));
}

/** Returns the clusters in and around `region`. A record on its own is a cluster of one. */
export function listClusters(
  index: ClusterIndex,
  region: MapRegion,
  size: MapSize,
): RecordCluster[] {
  const {lat, lng, latDelta, lngDelta} = region;
  // Twice the visible span, so that pins are already drawn when a pan reveals them.
  const features = index.getClusters(
    [lng - lngDelta, lat - latDelta, lng + lngDelta, lat + latDelta],
    Math.min(computeZoom(region, size), MAX_CLUSTER_ZOOM),
  );
  return features.map(({geometry: {coordinates}, properties}) => {
    const position = {lng: coordinates[0] ?? 0, lat: coordinates[1] ?? 0};
    if (!('cluster_id' in properties)) {
      return {position, records: [properties.record], isSeparable: false};
    }
    const leaves = index.getLeaves(properties.cluster_id, Infinity);
    return {
      position,
      records: leaves.map(leaf => leaf.properties.record),
      isSeparable: index.getClusterExpansionZoom(properties.cluster_id) <= STREET_ZOOM,
    };
  });
}
