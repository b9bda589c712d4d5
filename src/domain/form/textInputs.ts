// Inputs that parse what is typed. The text is kept beside its value, so that an unfinished entry
// such as "-" or "12+" stays on screen and survives a restart.
import type {FieldErrorCode, Position} from '../../types/api';
import {applyTypedKilometerPoint} from '../automaticKilometerPoint';
import {
  formatCoordinate,
  parseCoordinate,
  parseCoordinatePair,
  roundDegrees,
  type Axis,
} from '../coordinates';
import {formatDecimal, parseDecimal} from '../decimal';
import {formatKilometerPoint, parseKilometerPoint} from '../kilometerPoint';
import {checkCoordinate} from '../recordValidation';
import {isBlank} from '../text';
import {getAxisInputName, getInputName, type KilometerInputName} from './formErrors';
import {
  applyEdit,
  getInputError,
  setEntry,
  showInputError,
  updateLinearReference,
  type FormState,
} from './formState';

export function getNumberText({form}: FormState, key: string): string {
  const number = form.values[key]?.number;
  return form.rawText[getInputName(key)] ?? (number === undefined ? '' : formatDecimal(number));
}

export function setNumberText(state: FormState, key: string, text: string): FormState {
  const number = parseDecimal(text, state.locale);
  return applyEdit(state, getInputName(key), {
    values: setEntry(state.form.values, key, number === null ? undefined : {number}),
    rawText: setEntry(state.form.rawText, getInputName(key), text),
  });
}

export function getCoordinateText({form}: FormState, key: string, axis: Axis): string {
  const position = form.values[key]?.position;
  return (
    form.rawText[getAxisInputName(key, axis)] ?? (position ? formatCoordinate(position[axis]) : '')
  );
}

function setCoordinates(
  state: FormState,
  key: string,
  position: Position | undefined,
  texts: Partial<Record<Axis, string>>,
): FormState {
  const withLat = setEntry(state.form.rawText, getAxisInputName(key, 'lat'), texts.lat);
  return applyEdit(state, getInputName(key), {
    values: setEntry(state.form.values, key, position && {position}),
    rawText: setEntry(withLat, getAxisInputName(key, 'lng'), texts.lng),
  });
}

/** Sets a position from the receiver, the map or the clipboard, or clears the field. */
export function setPosition(
  state: FormState,
  key: string,
  position: Position | undefined,
): FormState {
  const rounded = position && {
    lat: roundDegrees(position.lat),
    lng: roundDegrees(position.lng),
    ...(position.accuracyMeters !== undefined && {accuracyMeters: position.accuracyMeters}),
  };
  return setCoordinates(state, key, rounded, {});
}

/** A pair that is pasted into either input fills both. */
export function setCoordinateText(
  state: FormState,
  key: string,
  axis: Axis,
  text: string,
): FormState {
  // A pair that is typed key by key looks complete too early, so it is read on blur.
  const isKeystroke = Math.abs(text.length - getCoordinateText(state, key, axis).length) <= 1;
  const pair = isKeystroke ? null : parseCoordinatePair(text);
  if (pair) {
    return setPosition(state, key, pair);
  }
  const texts = {
    lat: getCoordinateText(state, key, 'lat'),
    lng: getCoordinateText(state, key, 'lng'),
    [axis]: text,
  };
  const lat = parseCoordinate(texts.lat, 'lat');
  const lng = parseCoordinate(texts.lng, 'lng');
  return setCoordinates(state, key, lat === null || lng === null ? undefined : {lat, lng}, texts);
}

export function commitCoordinateText(state: FormState, key: string, axis: Axis): FormState {
  const pair = parseCoordinatePair(getCoordinateText(state, key, axis));
  return showInputError(pair ? setPosition(state, key, pair) : state, getInputName(key));
}

/** Attributes a coordinates field's error on screen to `axis`. An empty field keeps its error. */
export function findAxisError(
  state: FormState,
  key: string,
  axis: Axis,
): FieldErrorCode | undefined {
  if (!getInputError(state, getInputName(key))) {
    return undefined;
  }
  const text = getCoordinateText(state, key, axis);
  if (isBlank(text)) {
    const otherText = getCoordinateText(state, key, axis === 'lat' ? 'lng' : 'lat');
    return isBlank(otherText) ? undefined : 'required';
  }
  const degrees = parseCoordinate(text, axis);
  return degrees === null ? 'invalid' : checkCoordinate(degrees, axis)?.code;
}

export function getKilometerText({form}: FormState, name: KilometerInputName): string {
  const km = form[name];
  return form.rawText[name] ?? (km === undefined ? '' : formatKilometerPoint(km));
}

export function setKilometerText(
  state: FormState,
  name: KilometerInputName,
  text: string,
): FormState {
  const km = parseKilometerPoint(text) ?? undefined;
  return applyEdit(state, name, {
    ...(name === 'km' ? applyTypedKilometerPoint(state.form, km) : {kmEnd: km}),
    rawText: setEntry(state.form.rawText, name, text),
  });
}

/** Rewrites a valid entry as "12+345", which shows the agent how it was read. */
export function commitKilometerText(state: FormState, name: KilometerInputName): FormState {
  const {form} = state;
  const isRewritten = form[name] !== undefined && name in form.rawText;
  const committed = isRewritten
    ? applyEdit(state, name, {rawText: setEntry(form.rawText, name, undefined)})
    : state;
  return showInputError(committed, name);
}

/** Replaces a typed km with the one computed from the record's position. */
export function restoreAutomaticKilometerPoint(state: FormState): FormState {
  const restored = updateLinearReference({...state, form: {...state.form, km: undefined}});
  return applyEdit(restored, 'km', {});
}
