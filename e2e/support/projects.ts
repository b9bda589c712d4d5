import type {Page} from '@playwright/test';
import {fillInput, pressButton} from './controls';

export async function createProject(page: Page, name: string): Promise<void> {
  await pressButton(page, 'New project');
  await fillInput(page, 'Project name', name);
  await fillInput(page, 'Contract number', 'CM-15-0042');
  await pressButton(page, 'Create project');
}

export async function chooseProjectAction(page: Page, label: string): Promise<void> {
  await pressButton(page, 'Project menu');
  await pressButton(page.getByRole('dialog'), label);
}

export async function chooseMemberAction(page: Page, name: string, label: string): Promise<void> {
  await page.getByRole('button', {name}).click();
  await pressButton(page.getByRole('dialog'), label);
}
