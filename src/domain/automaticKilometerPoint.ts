import type {LinearReference, Position} from '../types/api';
import {toMeters} from './kilometerPoint';
import {computeLinearReference, type AlignmentVertex} from './linearReference';

export const MAX_ACCURACY_METERS = 30;

interface KilometerPointState {
  km?: number;
  linearReference?: LinearReference;
}

export interface KilometerPointUpdate extends KilometerPointState {
  /** Why a position on a project with an alignment filled in nothing. */
  skipReason?: 'too_far' | 'inaccurate';
}

/**
 * Returns the km, side and offset after the record's position changes. A typed km is never
 * replaced, and an automatic one never outlives its position. A position without an accuracy was
 * typed or picked on the map, and counts as exact.
 */
export function applyPosition(
  current: KilometerPointState,
  position: Position | undefined,
  vertices: readonly AlignmentVertex[],
): KilometerPointUpdate {
  const typedKm = current.linearReference?.isKmAutomatic ? undefined : current.km;
  const unreferenced = {km: typedKm, linearReference: undefined};
  if (!position || vertices.length === 0) {
    return unreferenced;
  }
  const {accuracyMeters = 0} = position;
  if (accuracyMeters > MAX_ACCURACY_METERS) {
    return {...unreferenced, skipReason: 'inaccurate'};
  }
  const location = computeLinearReference(vertices, position);
  if (!location) {
    return {...unreferenced, skipReason: 'too_far'};
  }
  const offsetMeters = Math.round(location.offsetMeters * 10) / 10;
  return {
    km: typedKm ?? toMeters(location.km) / 1000,
    linearReference: {
      isKmAutomatic: typedKm === undefined,
      offsetMeters,
      side: offsetMeters > accuracyMeters ? location.side : undefined,
    },
  };
}

/** Marks `km` as typed. The side and offset stay, since they describe the position. */
export function applyTypedKilometerPoint(
  current: KilometerPointState,
  km: number | undefined,
): KilometerPointState {
  const {linearReference} = current;
  return {km, linearReference: linearReference && {...linearReference, isKmAutomatic: false}};
}
