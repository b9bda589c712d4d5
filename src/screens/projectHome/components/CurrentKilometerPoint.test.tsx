import {act, screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {project} from '../../../../dev/testing/fixtures';
import {onRoute} from '../../../../dev/testing/http';
import {pressControl, renderScreen} from '../../../../dev/testing/recordForm';
import {startApp} from '../../../../dev/testing/startApp';
import {syncNow, updateSettings} from '../../../redux';

const START = {lat: 19, lng: -99};
const END = {lat: 19.01, lng: -99};
const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);

/** Opens a project whose alignment runs from km 12 to km 13, on a device at km 12. */
async function openProjectHome() {
  const {app, api} = await startApp();
  const alignment = {
    id: 'alignment-id',
    summary: {outline: [START, END]},
    vertices: [START.lat, START.lng, 12, END.lat, END.lng, 13],
  };
  app.intercept = onRoute(/alignment$/, async () => ({status: 200, data: alignment}));
  api.project = {...project, alignmentId: alignment.id};
  await app.dispatch(syncNow());
  app.dispatch(updateSettings({hasSeenPrivacyNotice: true}));
  app.device.settings.position = {...START, accuracyMeters: 5};
  await renderScreen(app, 'ProjectHome', {projectId: project.id});
  announce.mockClear();
  return app;
}

it('announces the result of a request once', async () => {
  const app = await openProjectHome();

  await pressControl(app, 'Which km am I at?');

  expect(announce.mock.calls).toEqual([[expect.stringMatching(/^You are at km 12\+000\. /)]]);
});

it('announces a failed request', async () => {
  const app = await openProjectHome();
  app.device.settings.position = 'timeout';

  await pressControl(app, 'Which km am I at?');

  expect(announce.mock.calls).toEqual([[expect.stringMatching(/^No GPS signal/)]]);
});

it('announces nothing when the fix ages', async () => {
  const app = await openProjectHome();
  await pressControl(app, 'Which km am I at?');
  announce.mockClear();

  await act(() => app.advance(3 * 60_000));

  expect(screen.getByText('You were at km 12+000')).toBeOnTheScreen();
  expect(announce).not.toHaveBeenCalled();
});
