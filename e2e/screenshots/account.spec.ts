import {chooseProjectAction, fillInput, pressButton, requestCode} from '../support/account';
import {captureMainScreen, captureScreen} from '../support/captureScreen';
import {test} from '../support/fixtures';
import {signIn} from '../support/navigation';

test('sign-in and registration', async ({backend, logins, openDevice}) => {
  const page = await openDevice();
  await page.getByRole('heading', {name: 'Welcome to Tramo'}).waitFor();
  await captureMainScreen(page, 'sign-in');
  await signIn(page, logins.admin);
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'sign-in-error');

  await pressButton(page, 'Forgot password?');
  await captureScreen(page, 'sign-in-reset-password');
  await pressButton(page, 'Back');

  const {code} = await requestCode(page, backend.inboxUrl, 'Create account', logins.admin.email);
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

test('settings and data deletion', async ({team, openProjectAs}) => {
  const page = await openProjectAs(team.admin);
  await chooseProjectAction(page, 'Settings');
  await captureMainScreen(page, 'settings');
  await pressButton(page, 'Change password');
  await captureScreen(page, 'settings-password');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Sign out');
  await captureScreen(page, 'settings-sign-out');
  await pressButton(page, 'Cancel');
  await captureScreen(page, 'settings-privacy');

  await pressButton(page, 'Request data deletion');
  await page.getByRole('heading', {name: 'What will be deleted'}).waitFor();
  await captureScreen(page, 'data-deletion');
  await pressButton(page, 'Request data deletion');
  await pressButton(page, 'Delete my data');
  await page.getByRole('dialog', {name: 'Transfer the role first'}).waitFor();
  await captureScreen(page, 'data-deletion-rejected');
});
