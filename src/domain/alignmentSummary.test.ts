import {getCompassDirection, isCalibrationStale} from './alignmentSummary';

test.each([
  [1, -0.1, 'north'],
  [1, 1, 'northeast'],
  [0, 1, 'east'],
  [-1, 0, 'south'],
  [-1, -1, 'southwest'],
  [1, -1, 'northwest'],
])('the direction from the origin to %d, %d is %s', (lat, lng, expectedDirection) => {
  expect(getCompassDirection({lat: 0, lng: 0}, {lat, lng})).toBe(expectedDirection);
});

test('the direction accounts for short degrees of longitude', () => {
  expect(getCompassDirection({lat: 70, lng: 0}, {lat: 71, lng: 1})).toBe('north');
});

const summary = {calibration: 'projectRange', kmStart: 12, kmEnd: 48} as const;

test('a calibration by the current project range is not stale', () => {
  expect(isCalibrationStale(summary, {kmStart: 12, kmEnd: 48})).toBe(false);
});

test('a calibration by an earlier project range is stale', () => {
  expect(isCalibrationStale(summary, {kmStart: 12, kmEnd: 48.001})).toBe(true);
});

test('a calibration by posts does not depend on the project range', () => {
  expect(isCalibrationStale({...summary, calibration: 'posts'}, {kmStart: 20})).toBe(false);
});
