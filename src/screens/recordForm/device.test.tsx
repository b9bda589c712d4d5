import {screen} from '@testing-library/react-native';
import type {FieldDefinition} from '../../../dev/seed/projects';
import {
  killAndRestart,
  listRecords,
  pressControl,
  publishFields,
  renderRecordForm,
  runAction,
  typeText,
} from '../../../dev/testing/recordForm';
import {startApp} from '../../../dev/testing/startApp';
import * as textBoxModule from '../../components/ui/TextBox';

const FIELDS: FieldDefinition[] = [
  {key: 'note', label: 'Note', type: 'text'},
  {key: 'volume', label: 'Volume', type: 'number'},
  {key: 'location', label: 'Location', type: 'coordinates'},
];

async function openForm(options?: Parameters<typeof renderRecordForm>[2]) {
  const {app} = await startApp({role: 'admin', isOnline: false});
  await publishFields(app, FIELDS);
  await renderRecordForm(app, undefined, options);
  return app;
}

function isBackSwipeEnabled(): boolean {
  const stackItems = screen.UNSAFE_getAllByProps({fullScreenSwipeEnabled: false});
  return stackItems.at(-1)?.props.gestureEnabled;
}

describe('the iPhone keypad', () => {
  it('enters a decimal number with its comma key', async () => {
    const app = await openForm();
    for (const key of '1,250') {
      typeText('Volume', screen.getByLabelText('Volume').props.value + key);
    }
    await pressControl(app, 'Submit');
    expect(listRecords(app)).toMatchObject([{values: {volume: {number: 1.25}}}]);
  });

  it('leaves the comma of pasted text', async () => {
    await openForm();
    typeText('Volume', '1,250');
    expect(screen.getByLabelText('Volume')).toHaveDisplayValue('1,250');
  });
});

describe('the iOS back swipe', () => {
  it('is disabled while an overlay is open', async () => {
    const app = await openForm();
    await pressControl(app, 'Pick on map');
    expect(isBackSwipeEnabled()).toBe(false);
  });

  it('is enabled again when the overlay closes', async () => {
    const app = await openForm();
    await pressControl(app, 'Pick on map');
    await pressControl(app, 'Close');
    expect(isBackSwipeEnabled()).toBe(true);
  });
});

describe('the map picker without a Maps key', () => {
  it('offers no position to confirm', async () => {
    const app = await openForm({hasMapsKey: false});
    await pressControl(app, 'Pick on map');
    expect(screen.getByText('The map is not available')).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: 'Use this position'})).toBeNull();
  });

  it('returns to the typed coordinates', async () => {
    const app = await openForm({hasMapsKey: false});
    typeText('Latitude', '19.43');
    await pressControl(app, 'Pick on map');
    await pressControl(app, 'Back');
    expect(screen.getByLabelText('Latitude')).toHaveDisplayValue('19.43');
  });
});

it('stores the edit that caused a render error', async () => {
  const app = await openForm({hasErrorBoundary: true});
  const logError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const renderTextBox = jest.spyOn(textBoxModule, 'TextBox').mockImplementation(() => {
    throw new Error('Render error');
  });

  await runAction(app, () => typeText('Note', 'Deep'));
  renderTextBox.mockRestore();
  logError.mockRestore();

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  await killAndRestart(app);
  expect(listRecords(app)).toMatchObject([{values: {note: {text: 'Deep'}}}]);
});
