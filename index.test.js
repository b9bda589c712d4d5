import './dev/jest/nativeModules';
import {act, fireEvent, render, screen, waitFor} from '@testing-library/react-native';
import axios from 'axios';
import {AppRegistry} from 'react-native';
import {FakeApi} from './dev/testing/FakeApi';
import {createUser} from './dev/testing/fixtures';
import {toAxiosAdapter} from './dev/testing/http';

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
require('./index');

const TIMEOUT = {timeout: 20_000};

function renderRegisteredApp() {
  const [, getRootComponent] = registerComponent.mock.calls[0];
  const Root = getRootComponent();
  render(<Root />);
}

async function pressButton(name) {
  const button = await screen.findByRole('button', {name}, TIMEOUT);
  await act(async () => {
    fireEvent.press(button);
  });
}

async function typeText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label, {}, TIMEOUT), text);
}

it('files a record with a photo through the native adapters', async () => {
  const api = new FakeApi();
  const agent = createUser('ana');
  api.roles.set(agent.id, 'agent');
  axios.defaults.adapter = toAxiosAdapter(api.handleRequest);
  renderRegisteredApp();

  await typeText('E-mail', agent.email);
  await typeText('Password', 'a long password');
  await pressButton('Sign in');
  await pressButton(/Route 15 upkeep/);
  await pressButton('New record');
  await typeText('Kilometre point', '12+345');
  await typeText('Depth', '7.5');
  await pressButton('Take photo');
  await pressButton('I understand');
  await pressButton('Submit');

  const expectedRecord = {
    status: 'submitted',
    km: 12.345,
    values: {depth: {number: 7.5}},
    photos: [{width: 1920, lat: 19.4326, lng: -99.1332, remoteKey: expect.any(String)}],
  };
  await waitFor(() => expect([...api.records.values()]).toMatchObject([expectedRecord]), TIMEOUT);
});
