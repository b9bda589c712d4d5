import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {createFakeServices, fakeConfig, type FakeServices} from '../dev/fakes/memory/services';
import App from './App';

const addUrlListener = jest.mocked(Linking.addEventListener);

function renderApp(services: FakeServices): void {
  render(<App services={services} config={fakeConfig} />);
}

beforeEach(() => {
  addUrlListener.mockReturnValue({remove: jest.fn()} as unknown as ReturnType<
    typeof addUrlListener
  >);
  jest.mocked(Linking.getInitialURL).mockResolvedValue(null);
});

test('unreadable storage offers a retry instead of the sign-in form', async () => {
  const services = createFakeServices();
  services.storage.failRead = () => true;
  renderApp(services);
  const retryButton = await screen.findByRole('button', {name: 'Retry'});

  services.storage.failRead = () => false;
  fireEvent.press(retryButton);
  expect(await screen.findByText('Welcome to Tramo')).toBeOnTheScreen();
});

test('a sign-in link opened while the app runs starts the sign-in', async () => {
  const services = createFakeServices();
  services.network.setStatus({isConnected: false});
  renderApp(services);
  await screen.findByText('Welcome to Tramo');
  const openUrl = addUrlListener.mock.lastCall![1];
  await act(async () => openUrl({url: 'tramo://sign-in?token=abc'}));
  expect(await screen.findByText('You opened the link from your e-mail.')).toBeOnTheScreen();
});
