import type {AlignmentSummary, Position, Project} from '../types/api';
import {getLongitudeScale} from './coordinates';

const COMPASS_DIRECTIONS = [
  'north',
  'northeast',
  'east',
  'southeast',
  'south',
  'southwest',
  'west',
  'northwest',
] as const;

type CompassDirection = (typeof COMPASS_DIRECTIONS)[number];

/** Half of the smallest step of a kilometre point. */
const KM_TOLERANCE = 0.0005;

export function getCompassDirection(start: Position, end: Position): CompassDirection {
  const eastward = (end.lng - start.lng) * getLongitudeScale((start.lat + end.lat) / 2);
  const turns = Math.atan2(eastward, end.lat - start.lat) / (2 * Math.PI);
  const directionCount = COMPASS_DIRECTIONS.length;
  return COMPASS_DIRECTIONS[Math.round((turns + 1) * directionCount) % directionCount]!;
}

/** True when the alignment was calibrated with a km range that the project no longer has. */
export function isCalibrationStale(
  summary: Pick<AlignmentSummary, 'calibration' | 'kmStart' | 'kmEnd'>,
  project: Pick<Project, 'kmStart' | 'kmEnd'>,
): boolean {
  const {kmStart = summary.kmStart, kmEnd = summary.kmEnd} = project;
  const difference = Math.max(Math.abs(kmStart - summary.kmStart), Math.abs(kmEnd - summary.kmEnd));
  return summary.calibration === 'projectRange' && difference > KM_TOLERANCE;
}
