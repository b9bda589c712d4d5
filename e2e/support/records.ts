import type {Locator, Page} from '@playwright/test';
import {type Account, createOperationParams, getData} from '../../dev/seed/account';
import {generatePhoto} from '../../dev/seed/photos';
import {createRecord, type RecordDefinition, toChoices} from '../../dev/seed/records';
import type {PublishResult, RecordInput, ServerRecord} from '../../src/types/api';
import {fillInput, pressButton} from './controls';

/** A card's name is "<title>, No. <number>, <status>, km <km>, <date and author>, <sync state>". */
export function getRecordCard(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', {name});
}

export async function openRecord(page: Page, name: string | RegExp): Promise<void> {
  await getRecordCard(page, name).click();
  await page.getByRole('heading', {name: 'History'}).waitFor();
}

/** Approves the open record. The app then opens the next submitted record, or goes back. */
export async function approveRecord(page: Page): Promise<void> {
  await pressButton(page, 'Approve');
}

export async function returnRecord(page: Page, comment: string): Promise<void> {
  await pressButton(page, 'Return');
  await fillInput(page, 'Comment', comment);
  await pressButton(page, 'Return record');
}

/** Submits a record of the template of `publishPotholeTemplate` through the API. */
export async function createPothole(
  author: Account,
  template: PublishResult,
  severity: 'L' | 'M' | 'H',
  {values, ...definition}: RecordDefinition = {},
): Promise<ServerRecord> {
  return createRecord(author, template, {
    photos: [{fieldKey: 'photos', bytes: await generatePhoto('pothole', 1)}],
    ...definition,
    values: {severity: toChoices(severity), ...values},
  });
}

/** Saves changes to a record through the API, as its author does on another device. */
export async function updateRecord(
  author: Account,
  record: ServerRecord,
  changes: Partial<RecordInput>,
): Promise<ServerRecord> {
  const {projectId, templateVersionId, values, km, photos, createdAt, updatedAt} = record;
  const content = {projectId, templateVersionId, values, km, photos, createdAt, updatedAt};
  const result = await getData(
    author.api.PUT('/records/{id}', {
      params: createOperationParams(record.id),
      body: {...content, status: 'submitted', ...changes},
    }),
  );
  return result.record;
}

export function getServerRecord(account: Account, id: string): Promise<ServerRecord> {
  return getData(account.api.GET('/records/{id}', {params: {path: {id}}}));
}
