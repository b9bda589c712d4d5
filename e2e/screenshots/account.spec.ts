import {launchWithSignInLink, requestCode} from '../support/account';
import {captureMainScreen, captureScreen} from '../support/captureScreen';
import {fillInput, pressButton} from '../support/controls';
import {test} from '../support/fixtures';
import {signIn} from '../support/navigation';
import {chooseProjectAction} from '../support/projects';
import {waitUntilSynced} from '../support/syncQueue';
import {fulfillProblem, holdRequests} from './routes';

test('sign-in and registration', async ({backend, logins, openDevice}) => {
  const page = await openDevice();
  await page.getByRole('heading', {name: 'Welcome to Tramo'}).waitFor();
  await captureMainScreen(page, 'sign-in');
  await pressButton(page, 'Language: English');
  await captureScreen(page, 'sign-in-language');
  await pressButton(page, 'Close');
  await signIn(page, logins.admin);
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'sign-in-error');

  await pressButton(page, 'Forgot password?');
  await captureScreen(page, 'sign-in-reset-password');
  await pressButton(page, 'Back');

  const {code} = await requestCode(page, backend.inboxUrl, 'Create account', logins.admin.email);
  await pressButton(page, 'Create account');
  await captureScreen(page, 'sign-in-create-account-errors');
  await fillInput(page, 'Code', code);
  await fillInput(page, 'Full name', logins.admin.displayName);
  await fillInput(page, 'Password', logins.admin.password);
  await captureScreen(page, 'sign-in-create-account');
  await pressButton(page, 'Create account');
  await page.getByText('No projects — create one').waitFor();
  await captureScreen(page, 'projects-empty');
});

test('sign-in offline, in Spanish', async ({openDevice}) => {
  const page = await openDevice({locale: 'es-MX'});
  await page.getByRole('heading', {name: 'Bienvenido a Tramo'}).waitFor();
  await page.context().setOffline(true);
  await captureScreen(page, 'sign-in-offline-es');
});

test('an expired sign-in link', async ({backend, team, openDevice}) => {
  const page = await openDevice();
  const {link} = await requestCode(
    page,
    backend.inboxUrl,
    'E-mail me a sign-in link',
    team.agent.email,
  );
  await page.route('**/auth/link', route => fulfillProblem(route, 400, 'invalid_code'));
  await launchWithSignInLink(page, link);
  await page.getByText('This link has expired').waitFor();
  await captureScreen(page, 'sign-in-link-expired');
  await pressButton(page, 'Ask for a new link');
  await page.getByRole('heading', {name: 'Sign in without a password'}).waitFor();
  await captureScreen(page, 'sign-in-request-link');
});

test('an expired session', async ({team, openProjectAs}) => {
  const page = await openProjectAs(team.agent);
  await waitUntilSynced(page);
  await page.route('**/auth/refresh', route => fulfillProblem(route, 401, 'invalid_refresh_token'));
  await page.route('**/projects', route => fulfillProblem(route, 401, 'unauthorized'));
  await page.reload();
  await page.getByText('Your session has ended').waitFor();
  await captureScreen(page, 'sign-in-session-expired');
});

test('settings and data deletion', async ({team, openProjectAs}) => {
  const page = await openProjectAs(team.admin);
  await chooseProjectAction(page, 'Settings');
  await captureMainScreen(page, 'settings');
  await pressButton(page, 'Change name');
  await captureScreen(page, 'settings-name');
  await pressButton(page, 'Cancel');
  await page.getByRole('button', {name: 'Photo quality'}).click();
  await captureScreen(page, 'settings-photo-quality');
  await pressButton(page, 'Close');
  await pressButton(page, 'Change password');
  await captureScreen(page, 'settings-password');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Sign out');
  await captureScreen(page, 'settings-sign-out');
  await pressButton(page, 'Cancel');
  await captureScreen(page, 'settings-privacy');

  const failPreview = await holdRequests(page, '**/me/deletion-preview');
  await pressButton(page, 'Request data deletion');
  await captureScreen(page, 'data-deletion-loading');
  failPreview();
  await page.getByRole('button', {name: 'Retry'}).waitFor();
  await captureScreen(page, 'data-deletion-error');
  await page.unroute('**/me/deletion-preview');
  await pressButton(page, 'Retry');
  await page.getByRole('heading', {name: 'What will be deleted'}).waitFor();
  await captureMainScreen(page, 'data-deletion');
  await pressButton(page, 'Request data deletion');
  await captureScreen(page, 'data-deletion-confirmation');
  await pressButton(page, 'Delete my data');
  await page.getByRole('dialog', {name: 'Transfer the role first'}).waitFor();
  await captureScreen(page, 'data-deletion-rejected');
});
