import type {OpenSocket} from '../../src/api/eventSocket';
import {signIn} from '../../src/redux';
import type {Role} from '../../src/types/api';
import {FakeApi} from './FakeApi';
import {createUser} from './fixtures';
import {TestApp} from './TestApp';

interface StartOptions {
  api?: FakeApi;
  name?: string;
  role?: Role;
  isOnline?: boolean;
  openSocket?: OpenSocket;
}

export async function signInAs(app: TestApp, name: string): Promise<void> {
  await app.dispatch(signIn({email: createUser(name).email, password: 'password'}));
  await app.waitUntilIdle();
}

/** Starts an app whose user is signed in and has synced the project of `fixtures.ts`. */
export async function startApp({
  api = new FakeApi(),
  name = 'ana',
  role = 'agent',
  isOnline = true,
  openSocket,
}: StartOptions = {}): Promise<{app: TestApp; api: FakeApi}> {
  api.roles.set(createUser(name).id, role);
  const app = new TestApp({
    apiUrl: 'http://127.0.0.1',
    handleRequest: api.handleRequest,
    openSocket,
  });
  await app.launch();
  await signInAs(app, name);
  await app.setOnline(isOnline);
  return {app, api};
}
