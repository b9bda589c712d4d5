import type {MapRegion} from './components';
import type {Position} from './services';

/** About 550 m, so that a single position shows the road around it. */
const MIN_SPAN_DEGREES = 0.005;
/** Leaves room for the markers at the edges. */
const SPAN_PADDING_FACTOR = 1.4;
const DEFAULT_REGION: MapRegion = {lat: 15, lng: -70, latDelta: 100, lngDelta: 100};

/** Returns the region that shows all `positions`, or a continental view when there are none. */
export function computeRegion(positions: readonly Position[]): MapRegion {
  if (positions.length === 0) {
    return DEFAULT_REGION;
  }
  // A loop, because spreading a long alignment into Math.min overflows the call stack.
  let [south, north, west, east] = [90, -90, 180, -180];
  for (const {lat, lng} of positions) {
    south = Math.min(south, lat);
    north = Math.max(north, lat);
    west = Math.min(west, lng);
    east = Math.max(east, lng);
  }
  return {
    lat: (south + north) / 2,
    lng: (west + east) / 2,
    latDelta: padSpan(north - south, 170),
    lngDelta: padSpan(east - west, 359),
  };
}

function padSpan(span: number, maxSpan: number): number {
  return Math.min(Math.max(span * SPAN_PADDING_FACTOR, MIN_SPAN_DEGREES), maxSpan);
}
