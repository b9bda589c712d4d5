import {act, render, screen} from '@testing-library/react-native';
import {DeviceEventEmitter, Platform} from 'react-native';
import {SafeAreaInsetsContext} from 'react-native-safe-area-context';
import {KeyboardAvoider} from './KeyboardAvoider';

function emitKeyboardEvent(name: string, height: number): void {
  act(() => DeviceEventEmitter.emit(name, {duration: 0, endCoordinates: {height}}));
}

function renderAvoider(): void {
  render(
    <SafeAreaInsetsContext value={{top: 0, left: 0, right: 0, bottom: 34}}>
      <KeyboardAvoider testID="avoider" />
    </SafeAreaInsetsContext>,
  );
}

afterEach(() => {
  emitKeyboardEvent('keyboardDidHide', 0);
  jest.restoreAllMocks();
});

test('on iOS, the padding is the keyboard height minus the bottom inset', () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  renderAvoider();
  emitKeyboardEvent('keyboardWillShow', 336);
  expect(screen.getByTestId('avoider')).toHaveStyle({paddingBottom: 302});
});

test('on Android, a keyboard that is shown before the mount is avoided', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  emitKeyboardEvent('keyboardDidShow', 280);
  renderAvoider();
  expect(screen.getByTestId('avoider')).toHaveStyle({paddingBottom: 280});
});

test('the padding is removed when the keyboard hides', () => {
  emitKeyboardEvent('keyboardDidShow', 280);
  renderAvoider();
  expect(screen.getByTestId('avoider')).not.toHaveStyle({paddingBottom: 0});
  emitKeyboardEvent('keyboardDidHide', 0);
  expect(screen.getByTestId('avoider')).toHaveStyle({paddingBottom: 0});
});

test('a nested avoider adds no padding', () => {
  render(
    <KeyboardAvoider>
      <KeyboardAvoider testID="avoider" />
    </KeyboardAvoider>,
  );
  emitKeyboardEvent('keyboardDidShow', 280);
  expect(screen.getByTestId('avoider')).toHaveStyle({paddingBottom: 0});
});
