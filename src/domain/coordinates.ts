import type {Position} from '../types/api';
import {removeInvisibleCharacters} from './text';

export type Axis = 'lat' | 'lng';

interface Angle {
  degrees: number;
  /** Known only when the text has a hemisphere letter. */
  axis?: Axis;
}

/** `O` is the Spanish "oeste". */
const HEMISPHERES: Record<string, {axis: Axis; sign: number}> = {
  N: {axis: 'lat', sign: 1},
  S: {axis: 'lat', sign: -1},
  E: {axis: 'lng', sign: 1},
  W: {axis: 'lng', sign: -1},
  O: {axis: 'lng', sign: -1},
};

/** About 1 cm, which is finer than any receiver and removes the noise of dividing by 60. */
const STORED_DECIMALS = 7;
const DISPLAYED_DECIMALS = 6;
const MAX_PAIR_TEXT_LENGTH = 80;

const NUMBER = String.raw`(\d+(?:[.,]\d+)?)`;
const ANGLE_PATTERN = new RegExp(
  String.raw`^([NSEWO])? ?([+-])? ?${NUMBER}` +
    String.raw`(?:(?: ?° ?| )${NUMBER}(?:(?: ?' ?| )${NUMBER} ?"?| ?')?| ?°)? ?([NSEWO])?$`,
);

const AXIS_LABELS = /\b(LAT(ITUDE?)?|LNG|LON(G(ITUDE?)?)?)\b\.?\s*[:=]?/gi;
const HEMISPHERE_WORDS = /\b(NORTH|NORTE|SOUTH|SUR|EAST|ESTE|WEST|OESTE)\b/g;
/** One coordinate with a stray space, such as "19, 43" or "19.43 2". */
const SPLIT_COORDINATE = /^[+-]?\d+([.,]\d+)?(,| |, )\d+$/;

/** Returns the axes that labels such as "Lat:" name, in the order of `text`. */
function listLabelledAxes(text: string): Axis[] {
  return text.match(AXIS_LABELS)?.map(label => (/^lat/i.test(label) ? 'lat' : 'lng')) ?? [];
}

/** Replaces the look-alike characters of keyboards and documents with one form each. */
function normalizeText(text: string): string {
  return removeInvisibleCharacters(text)
    .toUpperCase()
    .replace(AXIS_LABELS, ' ')
    .replace(/\bGEO:/, ' ')
    .replace(HEMISPHERE_WORDS, word => word.charAt(0))
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/[º˚]/g, '°')
    .replace(/[′’‘´]/g, "'")
    .replace(/[″”“]|''/g, '"')
    .replace(/[()[\]\s]+/g, ' ')
    .trim();
}

function parseAngle(text: string): Angle | null {
  const match = ANGLE_PATTERN.exec(text.trim());
  if (!match) {
    return null;
  }
  const [, prefix, sign, degreesText, minutesText, secondsText, suffix] = match;
  const parts = [degreesText, minutesText, secondsText]
    .filter(part => part !== undefined)
    .map(part => part.replace(',', '.'));
  const [degrees = 0, minutes = 0, seconds = 0] = parts.map(Number);
  const hemisphere = HEMISPHERES[prefix ?? suffix ?? ''];

  const hasInnerFraction = parts.slice(0, -1).some(part => part.includes('.'));
  const hasConflictingSigns = (prefix && suffix) || (sign === '-' && hemisphere?.sign === 1);
  // "19 43" is as likely a mistyped 19.43 as 19°43'.
  const isAmbiguous = parts.length === 2 && !hemisphere && !text.includes('°');
  if (hasInnerFraction || hasConflictingSigns || isAmbiguous || minutes >= 60 || seconds >= 60) {
    return null;
  }
  const magnitude = roundDegrees(degrees + minutes / 60 + seconds / 3600);
  const isNegative = magnitude > 0 && (sign === '-' || hemisphere?.sign === -1);
  return {degrees: isNegative ? -magnitude : magnitude, axis: hemisphere?.axis};
}

export function roundDegrees(degrees: number): number {
  return Number(degrees.toFixed(STORED_DECIMALS));
}

/**
 * Parses decimal degrees or degrees, minutes and seconds. Returns null when `text` is invalid or
 * has a hemisphere or label of the other axis. The range is left to record validation.
 */
export function parseCoordinate(text: string, axis: Axis): number | null {
  // A separator at the end is a decimal fraction that has not been typed yet.
  const angle = parseAngle(normalizeText(text).replace(/(\d)[.,]$/, '$1'));
  const namedAxis = angle?.axis ?? listLabelledAxes(text)[0] ?? axis;
  return angle && namedAxis === axis ? angle.degrees : null;
}

function toPosition(first: Angle | null, second: Angle | null, firstAxis: Axis): Position | null {
  if (!first || !second || Boolean(first.axis) !== Boolean(second.axis)) {
    return null;
  }
  if (first.axis && first.axis === second.axis) {
    return null;
  }
  const [lat, lng] = (first.axis ?? firstAxis) === 'lng' ? [second, first] : [first, second];
  return {lat: lat.degrees, lng: lng.degrees};
}

/**
 * Parses a latitude and a longitude, in that order unless hemispheres or labels say otherwise.
 * Returns null when `text` is a single coordinate, such as "19,43", or has several readings.
 */
export function parseCoordinatePair(text: string): Position | null {
  const normalized = normalizeText(text);
  if (
    normalized.length > MAX_PAIR_TEXT_LENGTH ||
    parseAngle(normalized) ||
    SPLIT_COORDINATE.test(normalized)
  ) {
    return null;
  }
  const firstAxis = listLabelledAxes(text).join() === 'lng,lat' ? 'lng' : 'lat';
  const readings = new Map<string, Position>();
  for (let index = 1; index < normalized.length; index++) {
    const [before, after] = [normalized.slice(0, index), normalized.slice(index)];
    const separator = /^ ?[,;/] ?|^ /.exec(after)?.[0] ?? '';
    if (separator || /[NSEWO]$/.test(before) || /^[NSEWO]/.test(after)) {
      const second = parseAngle(after.slice(separator.length));
      const position = toPosition(parseAngle(before), second, firstAxis);
      if (position) {
        readings.set(`${position.lat} ${position.lng}`, position);
      }
    }
  }
  const [position] = readings.values();
  return position && readings.size === 1 ? position : null;
}

export function formatCoordinate(degrees: number, decimals = DISPLAYED_DECIMALS): string {
  return degrees.toFixed(decimals);
}

/** Always uses decimal points, so that the comma separates the two values in every language. */
export function formatPosition({lat, lng}: Position, decimals?: number): string {
  return `${formatCoordinate(lat, decimals)}, ${formatCoordinate(lng, decimals)}`;
}

/** Returns the length of a degree of longitude at `lat`, relative to a degree of latitude. */
export function getLongitudeScale(lat: number): number {
  return Math.cos((lat * Math.PI) / 180);
}
