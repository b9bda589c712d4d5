import {act, fireEvent, screen} from '@testing-library/react-native';
import type {FakeApi} from '../../../dev/testing/FakeApi';
import {
  listRecords,
  pressControl,
  publishFields,
  renderRecordForm,
  typeText,
  waitForAutosave,
} from '../../../dev/testing/recordForm';
import {signInAs, startApp} from '../../../dev/testing/startApp';
import type {TestApp} from '../../../dev/testing/TestApp';
import {selectAuthStatus, selectSignOutReason, updateSettings} from '../../redux';

const CAPTURE_DELAY_MS = 500;

let app: TestApp;
let api: FakeApi;

beforeEach(async () => {
  ({app, api} = await startApp({isOnline: false}));
  app.dispatch(updateSettings({hasSeenPrivacyNotice: true}));
  await renderRecordForm(app);
});

function expireSession(): Promise<void> {
  api.accessTokenGeneration++;
  api.refreshTokenGeneration++;
  return act(() => app.setOnline(true));
}

async function signInAgain(): Promise<void> {
  await waitForAutosave(app);
  await act(() => signInAs(app, 'ana'));
}

function delayResult<Result>(result: Promise<Result>): Promise<Result> {
  return new Promise(resolve => app.clock.setTimer(() => resolve(result), CAPTURE_DELAY_MS));
}

it('keeps the last keystroke', async () => {
  typeText('Note', 'Deep');
  await expireSession();
  await signInAgain();
  expect(listRecords(app)).toMatchObject([{values: {note: {text: 'Deep'}}}]);
});

it('keeps a photo that is being taken', async () => {
  const {takePhoto} = app.device.images;
  app.device.images.takePhoto = () => delayResult(takePhoto());
  await pressControl(app, 'Take photo');
  await expireSession();
  await signInAgain();
  expect(listRecords(app)).toMatchObject([{photos: [{fieldKey: 'photos'}]}]);
});

it('keeps the file of a photo that is being compressed', async () => {
  const {resizeToJpeg} = app.device.images;
  app.device.images.resizeToJpeg = (...parameters) => delayResult(resizeToJpeg(...parameters));
  await pressControl(app, 'Take photo');
  await expireSession();
  await signInAgain();
  const path = listRecords(app)[0]?.photos[0]?.localUri;
  expect(path && (await app.device.files.exists(path))).toBe(true);
});

it('signs out once the form is stored', async () => {
  typeText('Note', 'Deep');
  await expireSession();
  await waitForAutosave(app);
  expect(selectSignOutReason(app.state)).toBe('sessionExpired');
});

it('keeps a form open that cannot be stored', async () => {
  app.device.storage.failWrite = () => true;
  typeText('Note', 'Deep');
  await expireSession();
  await pressControl(app, 'Keep editing');
  expect(selectAuthStatus(app.state)).toBe('signedIn');
});

describe('with an open signature pad', () => {
  beforeEach(async () => {
    screen.unmount();
    await publishFields(app, [{key: 'foreman', label: 'Foreman', type: 'signature'}]);
    await renderRecordForm(app);
    await pressControl(app, 'Tap to sign');
    fireEvent.press(screen.getByLabelText('Signature area'));
    await expireSession();
    await waitForAutosave(app);
  });

  it('keeps the signature that is confirmed after the expiry', async () => {
    await pressControl(app, 'Done');
    await signInAgain();
    expect(listRecords(app)).toMatchObject([{photos: [{fieldKey: 'foreman'}]}]);
  });

  it('signs out once the signature is discarded', async () => {
    await pressControl(app, 'Close');
    await pressControl(app, 'Discard');
    await waitForAutosave(app);
    expect(selectSignOutReason(app.state)).toBe('sessionExpired');
  });
});
