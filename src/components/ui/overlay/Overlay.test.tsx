import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {useState, type ReactElement} from 'react';
import {I18nextProvider} from 'react-i18next';
import {BackHandler, Platform} from 'react-native';
import {AppText, Button, OverlayHost, Sheet, TextField, useConfirm} from '..';
import {createI18n} from '../../../i18n';

function ConfirmButton(): ReactElement {
  const confirm = useConfirm();
  const openDialog = () => confirm({title: 'Dialog title', confirmLabel: 'Confirm'});
  return <Button label="Open dialog" onPress={openDialog} />;
}

function SheetWithDialog(): ReactElement {
  const [isOpen, setIsOpen] = useState(true);
  const [code, setCode] = useState('');
  return (
    <>
      <AppText>Screen content</AppText>
      <Sheet visible={isOpen} title="Sheet title" onClose={() => setIsOpen(false)}>
        <TextField label="Code" value={code} onChangeText={text => setCode(text.toUpperCase())} />
        <ConfirmButton />
      </Sheet>
    </>
  );
}

function renderScreen({isFocused = true} = {}): void {
  render(
    <I18nextProvider i18n={createI18n('en')}>
      <OverlayHost isFocused={isFocused}>
        <SheetWithDialog />
      </OverlayHost>
    </I18nextProvider>,
  );
}

const addBackListener = jest.spyOn(BackHandler, 'addEventListener');

beforeEach(() => {
  jest.useFakeTimers();
  jest.replaceProperty(Platform, 'OS', 'android');
  addBackListener.mockClear();
});

test('an open sheet hides the screen from assistive technology', () => {
  renderScreen();
  expect(screen.queryByText('Screen content')).toBeNull();
});

test('a closed sheet unmounts after its transition', () => {
  renderScreen();
  fireEvent.press(screen.getByRole('button', {name: 'Close'}));
  act(() => jest.advanceTimersByTime(1000));
  expect(screen.queryByText('Sheet title', {includeHiddenElements: true})).toBeNull();
});

test('Android back closes only the topmost overlay', () => {
  renderScreen();
  fireEvent.press(screen.getByRole('button', {name: 'Open dialog'}));
  const pressBack = addBackListener.mock.lastCall![1] as () => void;
  act(() => {
    pressBack();
  });
  expect(screen.queryByText('Dialog title')).toBeNull();
  expect(screen.getByText('Sheet title')).toBeOnTheScreen();
});

test('a sheet on a covered screen leaves Android back to the screen above', () => {
  renderScreen({isFocused: false});
  expect(addBackListener).not.toHaveBeenCalled();
});

test('an input in a sheet shows the value that its owner derives from the typed text', () => {
  renderScreen();
  fireEvent.changeText(screen.getByLabelText('Code'), 'ab');
  expect(screen.getByLabelText('Code')).toHaveDisplayValue('AB');
});
