import {createCatalog} from '../dev/seed/projects';
import {pressButton} from './support/controls';
import {openNewDeliverable, pressGenerate} from './support/deliverables';
import {expect, test} from './support/fixtures';
import {openTab} from './support/navigation';
import {publishPotholeTemplate} from './support/recordForm';
import {approveRecord, createPothole, openRecord} from './support/records';

test('a first catalog leads to a template, and that to a record', async ({team, openProjectAs}) => {
  await createCatalog(team.admin, team.project.id, 'Crews', {N: 'North'});
  const page = await openProjectAs(team.admin);
  await openTab(page, 'Catalogs');

  await pressButton(page, 'Go to Templates');
  await pressButton(page, 'Add Pothole repair');
  await pressButton(page, 'Go to Records');

  await expect(page.getByRole('button', {name: 'New record'})).toBeVisible();
});

test('the empty Deliverables tab leads through the review to a PDF', async ({
  team,
  openProjectAs,
}) => {
  await createPothole(team.agent, await publishPotholeTemplate(team), 'H');
  const page = await openProjectAs(team.admin);
  await openTab(page, 'Deliverables');

  await pressButton(page, 'Review records');
  await openRecord(page, 'No. 1,');
  await approveRecord(page);
  await openNewDeliverable(page);

  await expect(await pressGenerate(page, 'PDF')).toContainText('1 record');
});

test('a selection whose records all await review can include them', async ({
  team,
  openProjectAs,
}) => {
  await createPothole(team.agent, await publishPotholeTemplate(team), 'H');
  const page = await openProjectAs(team.admin);
  await openNewDeliverable(page);

  await pressButton(page, 'Include submitted records');

  await expect(await pressGenerate(page, 'PDF')).toContainText('1 record');
});
