import '../../../dev/jest/nativeModules';
import {Platform} from 'react-native';
import {PERMISSIONS, requestMultiple} from 'react-native-permissions';
import {permissions} from './permissions';

const {ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION} = PERMISSIONS.ANDROID;

beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'));

test('Android requests the precise and the approximate location together', async () => {
  await permissions.request('location');

  expect(requestMultiple).toHaveBeenLastCalledWith([ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION]);
});

test.each([
  ['denied', 'granted', 'granted'],
  ['denied', 'denied', 'denied'],
  ['blocked', 'blocked', 'blocked'],
])('precise location %s and approximate %s is %s', async (precise, approximate, expected) => {
  (requestMultiple as jest.Mock).mockResolvedValueOnce({
    [ACCESS_FINE_LOCATION]: precise,
    [ACCESS_COARSE_LOCATION]: approximate,
  });

  expect(await permissions.request('location')).toBe(expected);
});
