import type {Page} from '@playwright/test';
import {receiveSignInCode} from '../../dev/backend/mailInbox';
import type {Credentials} from '../../dev/seed/account';
import {fillInput, pressButton} from './controls';

/** Starts a code flow with the Sign-in button `entryLabel`, and returns what the e-mail holds. */
export async function requestCode(
  page: Page,
  inboxUrl: string,
  entryLabel: string,
  email: string,
): Promise<{code: string; link: string}> {
  await pressButton(page, entryLabel);
  await page.getByRole('button', {name: 'Send code'}).waitFor();
  await fillInput(page, 'E-mail', email);
  const {code, message} = await receiveSignInCode(inboxUrl, email, () =>
    pressButton(page, 'Send code'),
  );
  await page.getByRole('heading', {name: 'Check your e-mail'}).waitFor();
  return {code, link: message.text.match(/http\S+\/auth\/open\S+/)![0]};
}

export async function createAccount(
  page: Page,
  inboxUrl: string,
  {email, displayName, password}: Credentials,
): Promise<void> {
  const {code} = await requestCode(page, inboxUrl, 'Create account', email);
  await fillInput(page, 'Code', code);
  await fillInput(page, 'Full name', displayName);
  await fillInput(page, 'Password', password);
  await pressButton(page, 'Create account');
}

/** Opens the page of an e-mailed link, and starts the app with the URL that the page offers. */
export async function launchWithSignInLink(page: Page, link: string): Promise<void> {
  const previewUrl = page.url().split('#')[0];
  await page.goto(link);
  const appUrl = await page.getByRole('link', {name: 'Open Tramo'}).getAttribute('href');
  await page.goto(`${previewUrl}#/${appUrl!.replace('tramo://', '')}`);
}
