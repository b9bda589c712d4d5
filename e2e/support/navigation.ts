import type {Page} from '@playwright/test';
import type {Credentials} from '../../dev/seed/account';
import {chooseProjectAction, pressButton} from './account';

export async function signIn(page: Page, {email, password}: Credentials): Promise<void> {
  await page.getByRole('textbox', {name: /^(E-mail|Correo)$/}).fill(email);
  await page.getByRole('textbox', {name: /^(Password|Contraseña)$/}).fill(password);
  await page.getByRole('button', {name: /^(Sign in|Iniciar sesión)$/}).click();
}

export async function openProject(page: Page, projectName: string): Promise<void> {
  await page.getByRole('button', {name: projectName}).click();
}

export async function openTab(page: Page, tabName: string): Promise<void> {
  await page.getByRole('tab', {name: tabName}).click();
}

export async function scrollBy(page: Page, distance: number): Promise<void> {
  await page.mouse.move(195, 500);
  await page.mouse.wheel(0, distance);
}

/** Changes the language from Project home, and returns there. */
export async function switchToSpanish(page: Page): Promise<void> {
  await chooseProjectAction(page, 'Settings');
  await page.getByRole('button', {name: 'Language'}).click();
  await page.getByRole('radio', {name: 'Español'}).click();
  await pressButton(page, 'Atrás');
}

/**
 * Restarts the app on its stored data. An offline context cannot load the preview's own files,
 * so those are fetched outside the browser; API requests keep the context's network state.
 */
export async function restartApp(page: Page): Promise<void> {
  await page.route(`${process.env.E2E_PREVIEW_URL}/**`, async route => {
    const response = await fetch(route.request().url());
    await route.fulfill({
      contentType: response.headers.get('Content-Type') ?? undefined,
      status: response.status,
      body: Buffer.from(await response.arrayBuffer()),
    });
  });
  // Chromium treats a fulfilled page as public, so it needs permission to call the loopback API.
  await page
    .context()
    .grantPermissions(['local-network-access'], {origin: process.env.E2E_PREVIEW_URL});
  await page.reload();
}
