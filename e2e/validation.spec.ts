import type {Page} from '@playwright/test';
import {publishTemplate} from '../dev/seed/projects';
import {fillInput, pressButton} from './support/controls';
import {expect, test} from './support/fixtures';
import {startRecord, submitRecord} from './support/recordForm';
import {waitForServerRecord} from './support/server';

const INVALID_INPUTS: {rule: string; texts: Record<string, string>; error: RegExp}[] = [
  {rule: 'a number above its maximum', texts: {Depth: '61'}, error: /Enter 60 or less/},
  {rule: 'a latitude above 90', texts: {Latitude: '91', Longitude: '0'}, error: /Latitude must/},
  {rule: 'a negative km', texts: {'Kilometre point': '-1'}, error: /Enter it as 12\+345/},
  {rule: 'a text of 2,001 characters', texts: {Note: 'a'.repeat(2001)}, error: /2,?000/},
];

let page: Page;

test.beforeEach(async ({team, openProjectAs}) => {
  await publishTemplate(team.admin, team.project.id, {
    name: 'Survey',
    fields: [
      {key: 'note', label: 'Note', type: 'text'},
      {key: 'depth', label: 'Depth', type: 'number', min: 1, max: 60},
      {key: 'location', label: 'Location', type: 'coordinates'},
    ],
  });
  page = await openProjectAs(team.agent);
  await startRecord(page, 'Survey');
});

for (const {rule, texts, error} of INVALID_INPUTS) {
  test(`${rule} blocks Submit`, async () => {
    for (const [label, text] of Object.entries(texts)) {
      await fillInput(page, label, text);
    }

    await pressButton(page, 'Submit');

    await expect(page.getByRole('status')).toHaveText('1 field needs attention');
    await expect(page.getByRole('alert')).toHaveText(error);
  });
}

test('a km outside the project range is a warning only', async ({team}) => {
  await fillInput(page, 'Kilometre point', '99+000');
  await expect(page.getByText('Outside the project (km 12+000 – 48+000)')).toBeVisible();

  await submitRecord(page);

  expect(await waitForServerRecord(team)).toMatchObject({status: 'submitted', km: 99});
});

test('a comma is a decimal separator', async ({team}) => {
  await fillInput(page, 'Depth', '1,5');
  await fillInput(page, 'Latitude', '19,43');
  await fillInput(page, 'Longitude', '-99,13');

  await submitRecord(page);

  expect(await waitForServerRecord(team)).toMatchObject({
    values: {depth: {number: 1.5}},
    lat: 19.43,
    lng: -99.13,
  });
});
