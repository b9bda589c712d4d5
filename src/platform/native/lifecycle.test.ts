import {AppState, type AppStateStatus} from 'react-native';
import {lifecycle} from './lifecycle';

function emitStates(states: AppStateStatus[]): void {
  const [, onChange] = jest.mocked(AppState.addEventListener).mock.lastCall!;
  states.forEach(state => onChange(state));
}

test('an inactive app, as under an iOS permission prompt, is in the foreground', () => {
  AppState.currentState = 'inactive';
  expect(lifecycle.isForeground()).toBe(true);
});

test('a backgrounded app is not in the foreground', () => {
  AppState.currentState = 'background';
  expect(lifecycle.isForeground()).toBe(false);
});

test('a listener is not called for the inactive state', () => {
  const listener = jest.fn();
  lifecycle.subscribe(listener);
  emitStates(['inactive', 'background', 'inactive', 'active']);
  expect(listener.mock.calls).toEqual([[false], [true]]);
});
