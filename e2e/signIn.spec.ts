import {type Account, getData, registerAccount} from '../dev/seed/account';
import {generatePhoto} from '../dev/seed/photos';
import {launchWithSignInLink, requestCode} from './support/account';
import {fillInput, pressButton} from './support/controls';
import {restartApp} from './support/device';
import {expect, test} from './support/fixtures';
import {openProject, signIn} from './support/navigation';
import {acceptPrivacyNotice, publishPotholeTemplate, startRecord} from './support/recordForm';
import {openRecord} from './support/records';
import {waitUntilSynced} from './support/syncQueue';

const PROJECT_LIST_HEADING = {name: 'Projects', exact: true};
const LINK_BUTTON_LABEL = 'E-mail me a sign-in link';
const NEW_PASSWORD = 'a-new-password';

/** Changes the password to NEW_PASSWORD, which revokes the sessions of the other devices. */
async function revokeSessions({api, password}: Account): Promise<void> {
  const body = {currentPassword: password, newPassword: NEW_PASSWORD};
  await getData(api.PUT('/me/password', {body}));
}

async function fetchLoginStatus({api, email}: Account, password: string): Promise<number> {
  const {response} = await api.POST('/auth/login', {body: {email, password}});
  return response.status;
}

test('a wrong password is reported inline', async ({backend, logins, openDevice}) => {
  await registerAccount(backend, logins.agent);
  const page = await openDevice();
  await signIn(page, {...logins.agent, password: 'not-the-password'});
  await expect(page.getByRole('alert')).toHaveText('The e-mail or password is not correct.');
});

test('the email ignores case and surrounding spaces', async ({backend, logins, openDevice}) => {
  await registerAccount(backend, logins.agent);
  const page = await openDevice();
  await signIn(page, {...logins.agent, email: ` ${logins.agent.email.toUpperCase()} `});
  await expect(page.getByRole('heading', PROJECT_LIST_HEADING)).toBeVisible();
});

test('a cached session opens offline', async ({team, openDevice}) => {
  const page = await openDevice();
  await signIn(page, team.agent);
  const projectCard = page.getByRole('button', {name: team.project.name});
  await projectCard.waitFor();
  await page.context().setOffline(true);
  await restartApp(page);
  await expect(projectCard).toBeVisible();
  await expect(page.getByText('Offline', {exact: true})).toBeVisible();
});

test('a 401 refreshes the access token, and the request is repeated', async ({
  team,
  openDevice,
}) => {
  const page = await openDevice();
  await page.route(
    '**/projects',
    route => route.continue({headers: {authorization: 'Bearer expired'}}),
    {times: 1},
  );
  const refreshResponse = page.waitForResponse('**/auth/refresh');

  await signIn(page, team.agent);

  expect((await refreshResponse).status()).toBe(200);
  await expect(page.getByRole('button', {name: team.project.name})).toBeVisible();
});

test('a revoked session returns to Sign-in with an inline error', async ({team, openProjectAs}) => {
  const page = await openProjectAs(team.agent);
  await waitUntilSynced(page);
  await revokeSessions(team.agent);

  await restartApp(page);

  await expect(page.getByRole('alert')).toContainText('Your session has ended');
  await expect(page.getByRole('button', {name: 'Sign in', exact: true})).toBeVisible();
});

test('a session revoked while the camera is open keeps the photo', async ({
  team,
  openProjectAs,
}) => {
  await publishPotholeTemplate(team);
  const page = await openProjectAs(team.agent);
  await startRecord(page, 'Pothole');
  const camera = page.waitForEvent('filechooser');
  await pressButton(page, 'Take photo');
  await acceptPrivacyNotice(page);
  await page.context().setOffline(true);
  await revokeSessions(team.agent);
  const rejectedRefresh = page.waitForResponse('**/auth/refresh');
  await page.context().setOffline(false);
  await rejectedRefresh;

  const buffer = await generatePhoto('pothole', 1);
  await (await camera).setFiles({name: 'photo.jpg', mimeType: 'image/jpeg', buffer});
  await signIn(page, {...team.agent, password: NEW_PASSWORD});

  await openProject(page, team.project.name);
  await openRecord(page, /^Pothole/);
  await expect(page.getByRole('button', {name: 'Photo 1 of 1'})).toBeVisible();
});

test('the e-mailed code signs in after a mistyped one', async ({backend, logins, openDevice}) => {
  const {email} = await registerAccount(backend, logins.agent);
  const page = await openDevice();
  const {code} = await requestCode(page, backend.inboxUrl, LINK_BUTTON_LABEL, email);

  await fillInput(page, 'Code', code === '000000' ? '000001' : '000000');
  await pressButton(page, 'Sign in');
  await expect(page.getByRole('alert')).toContainText('This code is wrong or has expired');

  await fillInput(page, 'Code', code);
  await pressButton(page, 'Sign in');
  await expect(page.getByRole('heading', PROJECT_LIST_HEADING)).toBeVisible();
});

test('a sign-in link works once, from a cold start', async ({backend, logins, openDevice}) => {
  const {email} = await registerAccount(backend, logins.agent);
  const page = await openDevice();
  const {link} = await requestCode(page, backend.inboxUrl, LINK_BUTTON_LABEL, email);
  await launchWithSignInLink(page, link);
  await expect(page.getByRole('heading', PROJECT_LIST_HEADING)).toBeVisible();

  const secondDevice = await openDevice();
  await launchWithSignInLink(secondDevice, link);
  await expect(secondDevice.getByRole('alert')).toContainText('expired or was already used');
});

test('a link without an account leads to registration', async ({backend, logins, openDevice}) => {
  const {email, displayName, password} = logins.agent;
  const page = await openDevice();
  const {link} = await requestCode(page, backend.inboxUrl, LINK_BUTTON_LABEL, email);
  await launchWithSignInLink(page, link);
  await fillInput(page, 'Full name', displayName);
  await fillInput(page, 'Password', password);
  await pressButton(page, 'Create account');
  await expect(page.getByRole('heading', PROJECT_LIST_HEADING)).toBeVisible();
});

test('registering an existing email offers to sign in', async ({backend, logins, openDevice}) => {
  const {email} = await registerAccount(backend, logins.agent);
  const page = await openDevice();
  const {code} = await requestCode(page, backend.inboxUrl, 'Create account', email);
  await fillInput(page, 'Code', code);
  await fillInput(page, 'Full name', 'Another Name');
  await fillInput(page, 'Password', 'another-password');
  await pressButton(page, 'Create account');
  await expect(page.getByRole('alert')).toContainText('already has an account');
  await pressButton(page, 'Sign in');
  await expect(page.getByText(logins.agent.displayName)).toBeVisible();
});

test('a forgotten password is replaced with a code', async ({backend, logins, openDevice}) => {
  const account = await registerAccount(backend, logins.agent);
  const page = await openDevice();
  const {code} = await requestCode(page, backend.inboxUrl, 'Forgot password?', account.email);
  await fillInput(page, 'Code', code);
  await fillInput(page, 'New password', NEW_PASSWORD);
  await pressButton(page, 'Save and sign in');
  await expect(page.getByRole('heading', PROJECT_LIST_HEADING)).toBeVisible();

  expect(await fetchLoginStatus(account, NEW_PASSWORD)).toBe(200);
});

test('a password reset link asks for a new password after a restart', async ({
  backend,
  logins,
  openDevice,
}) => {
  const account = await registerAccount(backend, logins.agent);
  const page = await openDevice();
  const {link} = await requestCode(page, backend.inboxUrl, 'Forgot password?', account.email);
  await launchWithSignInLink(page, link);
  await fillInput(page, 'New password', NEW_PASSWORD);
  await pressButton(page, 'Save and sign in');
  await expect(page.getByRole('heading', PROJECT_LIST_HEADING)).toBeVisible();

  expect(await fetchLoginStatus(account, NEW_PASSWORD)).toBe(200);
});
