import {act, screen} from '@testing-library/react-native';
import {dropRequest} from '../../../dev/testing/http';
import {renderNavigator} from '../../../dev/testing/recordForm';
import {startApp} from '../../../dev/testing/startApp';
import {syncNow} from '../../redux';

async function startWithUnreachableServer() {
  const {app} = await startApp();
  app.intercept = dropRequest;
  await app.restart();
  renderNavigator(app);
  await act(() => app.advance(0));
  return app;
}

test('shows "Offline" when the device has a network but the server is unreachable', async () => {
  await startWithUnreachableServer();

  expect(screen.getByText('Offline')).toBeOnTheScreen();
});

test('shows "Online" again once the server responds', async () => {
  const app = await startWithUnreachableServer();

  app.intercept = (_request, forward) => forward();
  await act(() => app.dispatch(syncNow()));

  expect(screen.getByText('Online')).toBeOnTheScreen();
});
