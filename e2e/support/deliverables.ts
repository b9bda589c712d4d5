import {expect, type Locator, type Page} from '@playwright/test';
import {XMLParser} from 'fast-xml-parser';
import readWorkbook, {type SheetData} from 'read-excel-file/node';
import {extractText} from 'unpdf';
import type {ChangePage, DeliverableJob} from '../../src/types/api';
import {rewriteChanges} from './changeFeed';
import {pressButton} from './controls';
import {configureDevice} from './device';
import {openTab} from './navigation';

const SNAPSHOT_URL = /\/changes\?(?!.*since=)/;

export type FormatName = 'PDF' | 'XLSX' | 'KML';

interface Placemark {
  name: string;
  description: string;
  Point: {coordinates: string};
}

/** The newest job of a format. */
export function getJobCard(page: Page, format: FormatName): Locator {
  return page.getByRole('group', {name: new RegExp(`^${format} · `)}).first();
}

export async function openNewDeliverable(page: Page): Promise<void> {
  await openTab(page, 'Deliverables');
  await pressButton(page, 'New deliverable');
}

/** Generates from the open New deliverable screen, and returns the job's card once it is done. */
export async function pressGenerate(page: Page, format: FormatName): Promise<Locator> {
  await page.getByRole('radio', {name: format}).click();
  await pressButton(page, `Generate ${format}`);
  const card = getJobCard(page, format);
  await expect(card.getByText('Done', {exact: true})).toBeVisible({timeout: 60_000});
  return card;
}

/** Generates a file of the approved records. */
export async function generateFile(page: Page, format: FormatName): Promise<Locator> {
  await openNewDeliverable(page);
  return pressGenerate(page, format);
}

export async function chooseJobAction(card: Locator, label: string): Promise<void> {
  await pressButton(card, 'More actions');
  await card.page().getByRole('dialog').getByRole('button', {name: label}).click();
}

export async function copyLink(card: Locator): Promise<string> {
  const page = card.page();
  const readClipboard = () => page.evaluate(() => window.fakeDevice.settings.clipboardText);
  await configureDevice(page, {clipboardText: ''});
  await pressButton(card, 'Copy link');
  await expect.poll(readClipboard).not.toBe('');
  return readClipboard();
}

/** Downloads the file of a job's card as the client does: with the link alone, and no account. */
export async function downloadJobFile(card: Locator): Promise<Uint8Array> {
  const response = await fetch(await copyLink(card));
  expect(response.status).toBe(200);
  return new Uint8Array(await response.arrayBuffer());
}

export async function readPdfText(bytes: Uint8Array): Promise<string> {
  // PDF.js detaches the buffer that it is given.
  return (await extractText(bytes.slice(), {mergePages: true})).text;
}

/** Returns the rows of each sheet, the heading included, by sheet name. */
export async function readSheetRows(bytes: Uint8Array): Promise<Record<string, SheetData>> {
  const sheets = await readWorkbook(Buffer.from(bytes));
  return Object.fromEntries(sheets.map(({sheet, data}) => [sheet, data]));
}

export function readPlacemarks(bytes: Uint8Array): Placemark[] {
  const parser = new XMLParser({isArray: name => name === 'Folder' || name === 'Placemark'});
  const folders: {Placemark: Placemark[]}[] = parser.parse(Buffer.from(bytes)).kml.Document.Folder;
  return folders.flatMap(folder => folder.Placemark);
}

/** Alters the jobs in the change feed, for states that a healthy server takes too long to reach. */
export function rewriteFeedJobs(
  page: Page,
  rewriteJobs: (jobs: DeliverableJob[]) => DeliverableJob[],
): Promise<void> {
  const getOverrides = ({deliverableJobs}: ChangePage) => ({
    deliverableJobs: rewriteJobs(deliverableJobs),
  });
  return rewriteChanges(page, getOverrides, SNAPSHOT_URL);
}
