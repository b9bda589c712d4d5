import {publishContractTemplates} from '../dev/seed/contractTemplates';
import {generatePhoto} from '../dev/seed/photos';
import {createRecord, reviewRecord, toChoices} from '../dev/seed/records';
import {createRoadGeoJson, getRoadPosition} from '../dev/seed/road';
import type {Team} from '../dev/seed/team';
import type {PublishResult} from '../src/types/api';
import {
  chooseRoadFile,
  moveDeviceToKm,
  openAlignmentScreen,
  saveRoadFile,
} from './support/alignment';
import {fillInput} from './support/controls';
import {downloadJobFile, generateFile, readPdfText, readSheetRows} from './support/deliverables';
import {expect, test} from './support/fixtures';
import {openTab} from './support/navigation';
import {applyCurrentLocation, startRecord, submitRecord, takePhoto} from './support/recordForm';
import {approveRecord, openRecord} from './support/records';
import {waitUntilSynced} from './support/syncQueue';

/** An approved repair of 0.200 m³, so that the total differs from every record's own volume. */
async function createEarlierRepair(team: Team, template: PublishResult): Promise<void> {
  const record = await createRecord(team.secondAgent, template, {
    values: {
      severity: toChoices('L'),
      location: {position: getRoadPosition(30)},
      length: {number: 2},
      width: {number: 1},
      depth: {number: 10},
    },
    photos: [{fieldKey: 'before', bytes: await generatePhoto('pothole', 2)}],
  });
  await reviewRecord(team.supervisor, record, 'approve');
}

test('a pothole submitted offline on an alignment has one total in the query, PDF and XLSX', async ({
  team,
  openProjectAs,
}) => {
  test.slow();
  const {pothole} = await publishContractTemplates(team.admin, team.project.id);
  await createEarlierRepair(team, pothole);

  await test.step('the administrator uploads the alignment', async () => {
    const page = await openProjectAs(team.admin);
    await openAlignmentScreen(page);
    await chooseRoadFile(page, 'Choose a file', createRoadGeoJson());
    await saveRoadFile(page);
  });

  await test.step('the agent submits a pothole offline', async () => {
    const page = await openProjectAs(team.agent);
    await page.getByRole('button', {name: 'Which km am I at?'}).waitFor();
    await page.context().setOffline(true);
    await moveDeviceToKm(page, 12.345);
    await startRecord(page, 'Pothole repair');

    await expect(page.getByRole('textbox', {name: 'Hazard to traffic'})).toBeHidden();
    await page.getByRole('radio', {name: 'High'}).click();
    await fillInput(page, 'Hazard to traffic', 'Trucks swerve into the other lane');

    await applyCurrentLocation(page);
    await expect(page.getByRole('textbox', {name: 'Kilometre point'})).toHaveValue('12+345');
    await expect(page.getByText('Automatic', {exact: true})).toBeVisible();

    await fillInput(page, 'Length', '1.15');
    await fillInput(page, 'Width', '0.9');
    await fillInput(page, 'Depth', '7');
    await expect(page.getByRole('group', {name: 'Volume: 0.072 m³'})).toBeVisible();

    await takePhoto(page, 'Before');
    await submitRecord(page);
    await page.context().setOffline(false);
    await waitUntilSynced(page);
  });

  const page = await openProjectAs(team.supervisor);
  await openRecord(page, /km 12\+345/);
  await approveRecord(page);
  await waitUntilSynced(page);

  await test.step('the query has the total', async () => {
    await openTab(page, 'Queries');
    await openTab(page, 'Totals');
    await expect(page.getByRole('group', {name: 'Approved: 0.272 m³', exact: true})).toBeVisible();
  });

  await test.step('the PDF has the total, the km and the conditional field', async () => {
    const text = await readPdfText(await downloadJobFile(await generateFile(page, 'PDF')));
    expect(text).toMatch(/Pothole repair\s+Volume\s+m³\s+0\.272\s+0\.000/);
    expect(text).toContain('12+345');
    expect(text).toMatch(/Trucks\s+swerve\s+into\s+the\s+other\s+lane/);
  });

  await test.step('the XLSX has the total', async () => {
    const {Quantities: rows} = await readSheetRows(
      await downloadJobFile(await generateFile(page, 'XLSX')),
    );
    expect(rows).toContainEqual(['Pothole repair', 'Volume', 'Total', null, 'm³', 0.272, 0]);
  });
});
