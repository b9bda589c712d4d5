import {applyPosition, applyTypedKilometerPoint} from './automaticKilometerPoint';
import {decodeVertices} from './linearReference';

const vertices = decodeVertices([0, 0, 10, 0.01, 0, 11]);
const position = {lat: 0.003456, lng: 0.0001, accuracyMeters: 5};
const automatic = {km: 10.9, linearReference: {isKmAutomatic: true, offsetMeters: 2}};

test('fills in km, side and offset', () => {
  expect(applyPosition({}, position, vertices)).toEqual({
    km: 10.346,
    linearReference: {isKmAutomatic: true, offsetMeters: 11.1, side: 'right'},
  });
});

test('replaces an automatic km', () => {
  expect(applyPosition(automatic, position, vertices).km).toBe(10.346);
});

test('keeps a typed km', () => {
  const typed = applyTypedKilometerPoint(automatic, 0);

  expect(applyPosition(typed, position, vertices)).toEqual({
    km: 0,
    linearReference: {isKmAutomatic: false, offsetMeters: 11.1, side: 'right'},
  });
});

test('fills in a km again after the typed one is cleared', () => {
  const cleared = applyTypedKilometerPoint(automatic, undefined);

  expect(applyPosition(cleared, position, vertices).km).toBe(10.346);
});

test('omits the side when the offset is within the accuracy', () => {
  const {linearReference} = applyPosition({}, {...position, accuracyMeters: 30}, vertices);

  expect(linearReference).toEqual({isKmAutomatic: true, offsetMeters: 11.1});
});

test.each([
  {change: {accuracyMeters: 31}, skipReason: 'inaccurate'},
  {change: {lng: 0.005}, skipReason: 'too_far'},
])('clears an automatic km when the position is $skipReason', ({change, skipReason}) => {
  expect(applyPosition(automatic, {...position, ...change}, vertices)).toEqual({skipReason});
});

test('clears an automatic km with its position', () => {
  expect(applyPosition(automatic, undefined, vertices)).toEqual({});
});

test('gives no reason on a project without an alignment', () => {
  expect(applyPosition({km: 3}, {...position, accuracyMeters: 99}, [])).toEqual({km: 3});
});
