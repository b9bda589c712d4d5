import {screen} from '@testing-library/react-native';
import {newRecord} from '../../../dev/testing/fixtures';
import {createProblem, onRoute} from '../../../dev/testing/http';
import {
  killAndRestart,
  listRecords,
  pressControl,
  renderRecordForm,
  runAction,
  typeText,
  waitForAutosave,
} from '../../../dev/testing/recordForm';
import {startApp} from '../../../dev/testing/startApp';
import {updateSettings} from '../../redux';

async function openNewForm() {
  const {app} = await startApp({isOnline: false});
  app.dispatch(updateSettings({hasSeenPrivacyNotice: true}));
  await renderRecordForm(app);
  return app;
}

const querySubmitButton = () => screen.queryByRole('button', {name: 'Submit'});

describe('autosave', () => {
  it('keeps both values when the process is killed behind the camera', async () => {
    const app = await openNewForm();
    app.device.images.takePhoto = () => new Promise(() => {});
    typeText('Note', 'Señal dañada ሰላም 🚧');
    typeText('Depth', '1,5');
    await pressControl(app, 'Take photo');

    await killAndRestart(app);

    expect(listRecords(app)).toMatchObject([
      {syncState: 'local', values: {note: {text: 'Señal dañada ሰላም 🚧'}, depth: {number: 1.5}}},
    ]);
  });

  it('restores text that does not parse yet', async () => {
    const app = await openNewForm();
    typeText('Kilometre point', '12+');
    await waitForAutosave(app);
    await killAndRestart(app);

    await renderRecordForm(app, listRecords(app)[0]?.id);

    expect(screen.getByLabelText('Kilometre point')).toHaveDisplayValue('12+');
  });

  it('writes at once when the app goes to the background', async () => {
    const app = await openNewForm();
    typeText('Note', 'Deep');
    await runAction(app, () => app.device.lifecycle.setForeground(false));
    expect(listRecords(app)).toHaveLength(1);
  });

  it('writes the last keystroke when the form is closed', async () => {
    const app = await openNewForm();
    typeText('Note', 'Deep');
    await pressControl(app, 'Close');
    expect(querySubmitButton()).toBeNull();
    expect(listRecords(app)).toMatchObject([{values: {note: {text: 'Deep'}}}]);
  });

  it('leaves no record when an untouched form is closed', async () => {
    const app = await openNewForm();
    await pressControl(app, 'Close');
    expect(listRecords(app)).toEqual([]);
  });

  it('asks before closing a form that could not be written', async () => {
    const app = await openNewForm();
    app.device.storage.failWrite = () => true;
    typeText('Note', 'Deep');
    await pressControl(app, 'Close');
    await pressControl(app, 'Keep editing');
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Deep');
  });
});

describe('a full device', () => {
  async function fillDeviceAfterTwoPhotos() {
    const app = await openNewForm();
    await pressControl(app, 'Take photo');
    await pressControl(app, 'Take photo');
    await waitForAutosave(app);
    app.device.files.failWrite = () => true;
    app.device.storage.failWrite = () => true;
    return app;
  }

  it('rejects the third photo with a message and keeps two', async () => {
    const app = await fillDeviceAfterTwoPhotos();
    await pressControl(app, 'Take photo');
    expect(screen.getByText(/out of space, so the photo was not added/)).toBeOnTheScreen();
    expect(screen.getAllByRole('button', {name: /^Photo \d of 2/})).toHaveLength(2);
  });

  it('keeps the form open after Save draft and does not say "saved"', async () => {
    const app = await fillDeviceAfterTwoPhotos();
    await pressControl(app, 'Save draft');
    expect(screen.getByText(/out of space/)).toBeOnTheScreen();
    expect(screen.queryByText(/Draft saved|Saved on phone/)).toBeNull();
    expect(querySubmitButton()).toBeOnTheScreen();
  });

  it('submits both photos once there is space again', async () => {
    const app = await fillDeviceAfterTwoPhotos();
    await pressControl(app, 'Submit');
    app.device.storage.failWrite = () => false;
    await pressControl(app, 'Submit');
    expect(listRecords(app)).toMatchObject([{status: 'submitted', photos: [{}, {}]}]);
  });
});

describe('actions', () => {
  it('Submit waits for a photo that is still being compressed', async () => {
    const app = await openNewForm();
    const {images, clock} = app.device;
    const {resizeToJpeg} = images;
    images.resizeToJpeg = async (...parameters) => {
      await new Promise<void>(resolve => clock.setTimer(resolve, 500));
      return resizeToJpeg(...parameters);
    };
    await pressControl(app, 'Take photo');
    await pressControl(app, 'Submit');
    await waitForAutosave(app);
    expect(listRecords(app)).toMatchObject([{status: 'submitted', photos: [{fieldKey: 'photos'}]}]);
  });

  it('"Submit and add another" opens an empty form for a second record', async () => {
    const app = await openNewForm();
    typeText('Note', 'First');
    await pressControl(app, 'Submit and add another');
    typeText('Depth', '2');
    await pressControl(app, 'Submit');
    expect(listRecords(app).map(record => record.values)).toEqual(
      expect.arrayContaining([{note: {text: 'First'}}, {depth: {number: 2}}]),
    );
  });

  it('a double tap on "Submit and add another" does not submit the empty form', async () => {
    const app = await openNewForm();
    typeText('Note', 'First');
    await pressControl(app, 'Submit and add another');
    await pressControl(app, 'Submit and add another');
    expect(listRecords(app)).toHaveLength(1);
  });

  it('"Delete draft" removes the record, and no late autosave restores it', async () => {
    const app = await openNewForm();
    typeText('Note', 'Deep');
    await waitForAutosave(app);
    typeText('Note', 'Deeper');
    await pressControl(app, 'Delete draft');
    await pressControl(app, 'Delete');
    await waitForAutosave(app);
    expect(listRecords(app)).toEqual([]);
  });
});

describe('a reopened record', () => {
  it("shows the supervisor's comment", async () => {
    const {app, api} = await startApp();
    api.putRecord({id: 'returned', status: 'returned', returnComment: 'Add the depth.'});
    await app.restart();
    await renderRecordForm(app, 'returned');
    expect(screen.getByText('Add the depth.')).toBeOnTheScreen();
  });

  it('shows the field errors of a 422 response', async () => {
    const {app} = await startApp();
    const errors = [{field: 'values.depth', code: 'above_maximum' as const, limit: 50}];
    app.intercept = onRoute(/PUT/, async () => createProblem(422, 'validation_failed', {errors}));
    const recordId = await app.saveForm(newRecord, {values: {depth: {number: 80}}});
    await app.waitUntilIdle();
    await renderRecordForm(app, recordId);
    expect(screen.getByText('Enter 50 or less.')).toBeOnTheScreen();
  });

  it('says what to do when the chosen catalog items exceed the limit', async () => {
    const {app} = await startApp();
    app.intercept = onRoute(/PUT/, async () => createProblem(422, 'limit_exceeded'));
    const recordId = await app.saveForm(newRecord, {values: {depth: {number: 8}}});
    await app.waitUntilIdle();
    await renderRecordForm(app, recordId);
    expect(screen.getByText(/too many options chosen/)).toBeOnTheScreen();
  });

  it('has no form once it is approved', async () => {
    const {app, api} = await startApp();
    api.putRecord({id: 'approved', status: 'approved'});
    await app.restart();
    await renderRecordForm(app, 'approved');
    expect(screen.getByText('This form cannot be opened')).toBeOnTheScreen();
  });
});
