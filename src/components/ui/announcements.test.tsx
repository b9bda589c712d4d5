import {act, render, screen} from '@testing-library/react-native';
import type {ReactElement, ReactNode} from 'react';
import {I18nextProvider} from 'react-i18next';
import {AccessibilityInfo} from 'react-native';
import {FieldMessage, OverlayHost, Sheet, Stepper} from '.';
import {createI18n} from '../../i18n';

const i18n = createI18n('en');

function Providers({children}: {children: ReactNode}): ReactElement {
  return (
    <I18nextProvider i18n={i18n}>
      <OverlayHost>{children}</OverlayHost>
    </I18nextProvider>
  );
}

function createStepper(value: number): ReactElement {
  return <Stepper label="Photos" value={value} min={0} max={9} onChange={jest.fn()} />;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

afterEach(() => jest.useRealTimers());

test("an overlay moves the screen reader's focus to its title", () => {
  render(
    <Sheet visible title="Sheet title" onClose={jest.fn()}>
      {null}
    </Sheet>,
    {wrapper: Providers},
  );

  act(() => jest.advanceTimersByTime(1000));

  const [target, eventType] = jest.mocked(AccessibilityInfo.sendAccessibilityEvent).mock.lastCall!;
  expect(target).toHaveProperty('props.children', 'Sheet title');
  expect(eventType).toBe('focus');
});

test('a field error is announced when it appears', () => {
  render(<FieldMessage message="Enter a name" />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Enter a name');
});

test('a value is announced when it changes, not when it first appears', () => {
  render(createStepper(1), {wrapper: Providers});

  screen.rerender(createStepper(2));

  expect(jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls).toEqual([['2']]);
});
