import '../../../dev/jest/nativeModules';
import {activateKeepAwake, deactivateKeepAwake} from '@sayem314/react-native-keep-awake';
import {createNativeServices} from '.';

const {keepAwake, locale} = createNativeServices();

afterEach(() => jest.clearAllMocks());

test('enabling keep-awake activates it', () => {
  keepAwake.setEnabled(true);
  expect(activateKeepAwake).toHaveBeenCalledTimes(1);
});

test('disabling keep-awake deactivates it', () => {
  keepAwake.setEnabled(false);
  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});

test('the time zone is read on each call, since it changes during travel', () => {
  const {prototype} = Intl.DateTimeFormat;
  const options = new Intl.DateTimeFormat().resolvedOptions();
  jest
    .spyOn(prototype, 'resolvedOptions')
    .mockReturnValueOnce({...options, timeZone: 'America/Mexico_City'})
    .mockReturnValueOnce({...options, timeZone: 'America/Tijuana'});
  expect([locale.getTimeZone(), locale.getTimeZone()]).toEqual([
    'America/Mexico_City',
    'America/Tijuana',
  ]);
});
