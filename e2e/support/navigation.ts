import type {Page} from '@playwright/test';
import type {Credentials} from '../../dev/seed/account';
import {pressButton} from './controls';
import {chooseProjectAction} from './projects';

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
