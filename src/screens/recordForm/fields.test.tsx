import {fireEvent, screen} from '@testing-library/react-native';
import type {FakeSettings} from '../../../dev/fakes/memory/state';
import type {FieldDefinition} from '../../../dev/seed/projects';
import {project} from '../../../dev/testing/fixtures';
import {
  listRecords,
  pressControl,
  publishFields,
  renderRecordForm,
  runAction,
  typeText,
  waitForAutosave,
} from '../../../dev/testing/recordForm';
import {startApp} from '../../../dev/testing/startApp';
import type {TestApp} from '../../../dev/testing/TestApp';
import * as textBoxModule from '../../components/ui/TextBox';
import {saveCatalog, updateSettings} from '../../redux';

const LOCATION: FieldDefinition = {key: 'location', label: 'Location', type: 'coordinates'};
const PHOTOS: FieldDefinition = {key: 'photos', label: 'Photos', type: 'photo', max: 2};
const SEVERITY: FieldDefinition = {key: 'level', label: 'Severity', type: 'list', catalogId: 'id'};

async function openForm(
  fields: FieldDefinition[],
  {
    hasSeenPrivacyNotice = true,
    ...settings
  }: Partial<FakeSettings> & {hasSeenPrivacyNotice?: boolean} = {},
) {
  const {app} = await startApp({role: 'admin', isOnline: false});
  const items = ['Low', 'High', 'Old'].map(code => ({code, label: code, active: code !== 'Old'}));
  await app.dispatch(saveCatalog('id', {projectId: project.id, name: 'Severity', items}));
  await publishFields(app, fields);
  app.dispatch(updateSettings({hasSeenPrivacyNotice}));
  Object.assign(app.device.settings, settings);
  await renderRecordForm(app);
  return app;
}

async function submitForm(app: TestApp) {
  await pressControl(app, 'Submit');
  return listRecords(app).find(record => record.status === 'submitted');
}

it('renders only the edited field of 200 on a keystroke', async () => {
  const app = await openForm(
    Array.from({length: 200}, (_, index) => ({
      key: `field${index}`,
      label: `Field ${index}`,
      type: index % 2 === 0 ? 'number' : 'text',
    })),
  );
  const renderTextBox = jest.spyOn(textBoxModule, 'TextBox');

  typeText('Field 100', '7');
  await waitForAutosave(app);

  const renderedLabels = renderTextBox.mock.calls.map(([props]) => props['aria-label']);
  renderTextBox.mockRestore();
  expect(new Set(renderedLabels)).toEqual(new Set(['Field 100']));
});

describe('values', () => {
  it('shows and saves 2026-03-01 as 1 March', async () => {
    const app = await openForm([{key: 'day', label: 'Day', type: 'date'}]);
    await pressControl(app, 'Day: Select');
    fireEvent(screen.getByTestId('date-time-picker'), 'confirm', '2026-03-01');
    expect(screen.getByText('1 Mar 2026')).toBeOnTheScreen();
    expect((await submitForm(app))?.values).toEqual({day: {date: '2026-03-01'}});
  });

  it('does not offer a deactivated catalog item', async () => {
    await openForm([SEVERITY]);
    expect(screen.getAllByRole('radio')).toHaveLength(2);
    expect(screen.queryByRole('radio', {name: /Old/})).toBeNull();
  });

  it('does not submit the value of a field that became hidden', async () => {
    const condition = {fieldKey: 'level', operator: 'is', code: 'High'} as const;
    const app = await openForm([SEVERITY, {key: 'risk', label: 'Risk', type: 'text', condition}]);
    await pressControl(app, 'High', 'radio');
    typeText('Risk', 'Blind curve');
    await pressControl(app, 'Low', 'radio');
    expect(Object.keys((await submitForm(app))?.values ?? {})).toEqual(['level']);
  });

  it('shows a calculated value with its decimals and unit', async () => {
    const formula = {operator: 'product' as const, fieldKeys: ['length'], constant: 2, decimals: 2};
    await openForm([
      {key: 'length', label: 'Length', type: 'number'},
      {key: 'area', label: 'Area', type: 'number', unit: 'm²', formula},
    ]);
    typeText('Length', '1.25');
    expect(screen.getByLabelText('Area: 2.50 m²')).toBeOnTheScreen();
  });

  it('keeps text over the limit and reports it', async () => {
    const app = await openForm([{key: 'note', label: 'Note', type: 'text'}]);
    typeText('Note', 'a'.repeat(2001));
    expect(await submitForm(app)).toBeUndefined();
    expect(screen.getByText('Shorten the text: 2,001 of 2,000 characters.')).toBeOnTheScreen();
  });
});

describe('signature', () => {
  async function drawSignature() {
    const app = await openForm([{key: 'foreman', label: 'Foreman', type: 'signature'}]);
    await pressControl(app, 'Tap to sign');
    fireEvent.press(screen.getByLabelText('Signature area'));
    return app;
  }

  it('is stored as a PNG file with its size', async () => {
    const app = await drawSignature();
    await pressControl(app, 'Done');
    expect((await submitForm(app))?.photos).toMatchObject([
      {localUri: expect.stringMatching(/\.png$/), width: 1, height: 1},
    ]);
  });

  it('keeps its strokes when closing the pad is cancelled', async () => {
    const app = await drawSignature();
    await pressControl(app, 'Close');
    await pressControl(app, 'Keep editing');
    await pressControl(app, 'Done');
    expect((await submitForm(app))?.photos).toHaveLength(1);
  });
});

describe('coordinates', () => {
  it('takes a negative longitude from a keypad without a minus key', async () => {
    const app = await openForm([LOCATION]);
    typeText('Latitude', '19,43');
    typeText('Longitude', '99.13');
    await pressControl(app, 'Change sign: Longitude');
    expect(await submitForm(app)).toMatchObject({lat: 19.43, lng: -99.13});
  });

  it.each([
    ['91', '-181', [/^Latitude must be/, /^Longitude must be/]],
    ['north', '181', [/such as 19.43\.$/, /^Longitude must be/]],
    ['19', '', [/^Enter the longitude/]],
  ])('reports the errors of latitude %j and longitude %j together', async (lat, lng, errors) => {
    const app = await openForm([LOCATION]);
    typeText('Latitude', lat);
    typeText('Longitude', lng);
    await pressControl(app, 'Submit');
    errors.forEach(error => expect(screen.getByText(error)).toBeOnTheScreen());
  });

  it('removes the error of the corrected coordinate only', async () => {
    const app = await openForm([LOCATION]);
    typeText('Latitude', '91');
    typeText('Longitude', '-181');
    await pressControl(app, 'Submit');
    typeText('Longitude', '-99');
    expect(screen.getByText(/must be between/)).toHaveTextContent(/^Latitude/);
  });

  it('pastes a pair from the clipboard', async () => {
    const app = await openForm([LOCATION], {clipboardText: '19.43, \u221299.13'});
    await pressControl(app, 'Paste coordinates');
    expect(await submitForm(app)).toMatchObject({lat: 19.43, lng: -99.13});
  });

  it('shows the accuracy of a fix', async () => {
    const app = await openForm([LOCATION], {position: {lat: 19, lng: -99, accuracyMeters: 7.2}});
    await pressControl(app, 'Use my location');
    expect(screen.getByText('±8 m')).toBeOnTheScreen();
  });

  it('does not hold a Submit for a fix once coordinates are typed', async () => {
    const app = await openForm([LOCATION], {position: 'pending'});
    await pressControl(app, 'Use my location');
    typeText('Latitude', '19.43, -99.13');
    expect(await submitForm(app)).toMatchObject({lat: 19.43});
  });

  it('closes while a fix is pending', async () => {
    const app = await openForm([LOCATION], {position: 'pending'});
    await pressControl(app, 'Use my location');
    await pressControl(app, 'Close');
    expect(screen.queryByLabelText('Latitude')).toBeNull();
  });

  it("cancels the map picker's request for a fix when the picker closes", async () => {
    const app = await openForm([LOCATION], {position: 'pending'});
    await pressControl(app, 'Pick on map');
    await pressControl(app, 'My location');
    await pressControl(app, 'Close');
    expect(screen.getByRole('button', {name: 'Use my location'})).toBeOnTheScreen();
  });

  it('shows the banner in the next form after a denied request', async () => {
    const app = await openForm([LOCATION], {locationPermission: 'denied'});
    await pressControl(app, 'Use my location');
    screen.unmount();
    await renderRecordForm(app);
    expect(screen.getByText('Location is not allowed')).toBeOnTheScreen();
  });

  it('offers the request again after a visit to the settings', async () => {
    const app = await openForm([LOCATION], {locationPermission: 'denied'});
    await pressControl(app, 'Use my location');
    await pressControl(app, 'Open settings');
    expect(screen.getByRole('button', {name: 'Use my location'})).toBeOnTheScreen();
  });

  it('removes the banner on return from settings with location allowed', async () => {
    const app = await openForm([LOCATION], {locationPermission: 'blocked'});
    await pressControl(app, 'Open settings');
    app.device.settings.locationPermission = 'granted';
    await runAction(app, () => app.device.lifecycle.setForeground(true));
    expect(screen.queryByText('Location is not allowed')).toBeNull();
  });
});

describe('photos', () => {
  it('offers only the gallery when the camera is denied', async () => {
    const app = await openForm([PHOTOS], {cameraPermission: 'denied'});
    await pressControl(app, 'Take photo');
    expect(screen.queryByRole('button', {name: 'Take photo'})).toBeNull();
    expect(screen.getByRole('button', {name: 'Choose from gallery'})).toBeOnTheScreen();
  });

  it.each([
    ['the privacy notice is declined', {hasSeenPrivacyNotice: false}, 'Not now'],
    ['the low-space warning is cancelled', {freeBytes: 1e6}, 'Cancel'],
  ])('does not open the camera when %s', async (_name, settings, buttonName) => {
    const app = await openForm([PHOTOS], settings);
    const takePhoto = jest.spyOn(app.device.images, 'takePhoto');
    await pressControl(app, 'Take photo');
    await pressControl(app, buttonName);
    expect(takePhoto).not.toHaveBeenCalled();
  });

  it('does not repeat an accepted low-space warning', async () => {
    const app = await openForm([PHOTOS], {freeBytes: 1e6});
    await pressControl(app, 'Take photo');
    await pressControl(app, 'Continue');
    await pressControl(app, 'Take photo');
    expect((await submitForm(app))?.photos).toHaveLength(2);
  });

  it('takes no more gallery images than the field allows', async () => {
    const app = await openForm([PHOTOS]);
    app.device.images.galleryQueue.push([{}, {}, {}]);
    await pressControl(app, 'Choose from gallery');
    expect((await submitForm(app))?.photos).toHaveLength(2);
  });

  it('keeps a caption with its photo when the photo is moved', async () => {
    const app = await openForm([PHOTOS]);
    app.device.images.galleryQueue.push([{}, {}]);
    await pressControl(app, 'Choose from gallery');
    await pressControl(app, 'Photo 2 of 2');
    typeText('Caption', 'Looking west');
    await pressControl(app, 'Move earlier');
    await pressControl(app, 'Close');
    const photos = (await submitForm(app))?.photos;
    expect(photos?.map(photo => photo.caption)).toEqual(['Looking west', undefined]);
  });

  it('removes a photo after a confirmation', async () => {
    const app = await openForm([PHOTOS]);
    await pressControl(app, 'Take photo');
    await pressControl(app, 'Photo 1 of 1');
    await pressControl(app, 'Remove');
    await pressControl(app, 'Remove');
    expect((await submitForm(app))?.photos).toEqual([]);
  });
});
