import {uploadFile} from '../../dev/seed/account';
import {publishContractTemplates} from '../../dev/seed/contractTemplates';
import {generatePhoto} from '../../dev/seed/photos';
import {publishTemplate} from '../../dev/seed/projects';
import {createRecord, reviewRecord, toChoices} from '../../dev/seed/records';
import {createRoadGeoJson, getRoadPosition} from '../../dev/seed/road';
import {captureMainScreen, captureScreen} from '../support/captureScreen';
import {CHANGES_URL, rewriteChanges} from '../support/changeFeed';
import {fillInput, pressButton} from '../support/controls';
import {test} from '../support/fixtures';
import {openProject, scrollBy, signIn} from '../support/navigation';
import {publishPotholeTemplate, submitRecord, takePhoto} from '../support/recordForm';
import {
  approveRecord,
  createPothole,
  getRecordCard,
  openRecord,
  updateRecord,
} from '../support/records';
import {waitUntilSynced} from '../support/syncQueue';
import {holdRequests} from './routes';

test('records list, filters and map', async ({contract, openProjectAs}) => {
  const page = await openProjectAs(contract.supervisor);
  await waitUntilSynced(page);
  await captureMainScreen(page, 'records');
  await scrollBy(page, 700);
  await captureMainScreen(page, 'records-scrolled');
  await scrollBy(page, -5000);

  await pressButton(page, 'New record');
  await captureScreen(page, 'records-template-picker');
  await pressButton(page, 'Close');
  await page.getByRole('button', {name: 'Sort by'}).click();
  await captureScreen(page, 'records-sort');
  await pressButton(page, 'Close');
  await pressButton(page, 'Template');
  await captureScreen(page, 'records-template-filter');
  await pressButton(page, 'Close');
  await pressButton(page, 'Date');
  await captureScreen(page, 'records-date-filter');
  await page.getByRole('radio', {name: 'Last 7 days'}).click();
  await pressButton(page, 'Status');
  await page.getByRole('dialog').getByRole('checkbox', {name: 'Submitted'}).click();
  await captureScreen(page, 'records-status-filter');
  await pressButton(page, 'Done');
  await captureScreen(page, 'records-filtered');
  await page.getByRole('searchbox').fill('guardrail');
  await captureScreen(page, 'records-no-match');
  await pressButton(page, 'Show map');
  await captureScreen(page, 'map-no-match');
  await pressButton(page, 'Show list');
  await pressButton(page, 'Clear filters');

  await pressButton(page, 'Show map');
  await captureMainScreen(page, 'map');
  await page
    .getByRole('button', {name: /^Group of/})
    .first()
    .click();
  await page.context().setOffline(true);
  await captureScreen(page, 'map-offline');
  await pressButton(page, 'Show list');
  await captureScreen(page, 'records-offline');
});

test('records of an agent, in Spanish', async ({contract, openProjectAs}) => {
  const returned = contract.records.find(record => record.status === 'returned')!;
  const author = returned.authorId === contract.agent.user.id ? 'agent' : 'secondAgent';
  const page = await openProjectAs(contract[author]);
  await waitUntilSynced(page);
  await captureScreen(page, 'records-agent');
  await openRecord(page, `No. ${returned.recordNumber},`);
  await captureScreen(page, 'record-returned');

  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await pressButton(page, 'Settings');
  await page.getByRole('button', {name: 'Language'}).click();
  await page.getByRole('radio', {name: 'Español'}).click();
  await page.getByRole('button', {name: /^(Atrás|Volver|Regresar)$/}).click();
  await openProject(page, contract.project.name);
  await captureScreen(page, 'records-es');
  await page.getByRole('searchbox').fill('drainage');
  await getRecordCard(page, /Drainage cleaning.*Aprobado/)
    .first()
    .click();
  await captureScreen(page, 'record-approved-es');
  await scrollBy(page, 2000);
  await captureScreen(page, 'record-approved-es-end');
});

test('records list before the first sync', async ({team, openDevice}) => {
  await publishPotholeTemplate(team);
  const page = await openDevice();
  const failRequests = await holdRequests(page, CHANGES_URL);
  await signIn(page, team.agent);
  await openProject(page, team.project.name);
  await captureScreen(page, 'records-loading');
  failRequests();
  await page.getByText('Could not load this project').waitFor();
  await captureScreen(page, 'records-error');
  await page.context().setOffline(true);
  await captureScreen(page, 'records-not-downloaded');
  await page.unroute(CHANGES_URL);
  await page.context().setOffline(false);
  await page.getByText('No records yet').waitFor();
  await captureScreen(page, 'records-empty');
});

test('record detail and review', async ({team, openProjectAs}) => {
  const {admin, supervisor, agent, project} = team;
  await uploadFile(admin, 'PUT', `/projects/${project.id}/alignment`, createRoadGeoJson());
  const {pothole} = await publishContractTemplates(admin, project.id);
  const position = getRoadPosition(31.24);
  const values = {
    severity: toChoices('H'),
    hazard: {text: 'Trucks swerve into the opposite lane to avoid it.'},
    lane: toChoices('R'),
    location: {position: {...position, accuracyMeters: 4}},
    length: {number: 2.4},
    width: {number: 1.1},
    depth: {number: 5},
  };
  const before = {fieldKey: 'before', bytes: await generatePhoto('pothole', 1), ...position};
  const during = {fieldKey: 'during', bytes: await generatePhoto('excavation', 1), ...position};
  const after = {fieldKey: 'after', bytes: await generatePhoto('patch', 1), ...position};
  const record = await createRecord(agent, pothole, {
    km: 31.24,
    values,
    photos: [before, during, after],
  });
  const returned = await reviewRecord(supervisor, record, 'return', 'Measure the depth again.');
  await updateRecord(agent, returned, {
    values: {...values, depth: {number: 9}},
    kmEnd: 31.26,
    linearReference: {isKmAutomatic: true, offsetMeters: 5.2, side: 'right'},
  });
  await createRecord(agent, pothole, {
    km: 31.25,
    createdAt: '2035-01-01T00:00:00Z',
    values: {severity: toChoices('L'), location: {position}},
    photos: [before, {...during, isMissing: true}, {...after, isMissing: true}],
  });

  const page = await openProjectAs(supervisor);
  await openRecord(page, 'No. 1,');
  await captureMainScreen(page, 'record');
  await page.getByRole('button', {name: 'Photo 2 of 3'}).click();
  await captureScreen(page, 'record-photo-viewer');
  await pressButton(page, 'Close');
  await page.getByRole('heading', {name: 'Location'}).scrollIntoViewIfNeeded();
  await captureScreen(page, 'record-values');
  await scrollBy(page, 2000);
  await captureMainScreen(page, 'record-history');
  await pressButton(page, 'Open the map');
  await captureScreen(page, 'record-map');
  await pressButton(page, 'Close');
  await pressButton(page, 'Return');
  await pressButton(page, 'Return record');
  await captureScreen(page, 'record-return');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Back');

  await pressButton(page, 'Show map');
  await pressButton(page, 'Group of 2 records');
  await captureScreen(page, 'map-same-place');
  await pressButton(page, 'Close');
  await pressButton(page, 'Show list');
  await pressButton(page, 'Approve several');
  await page.getByRole('checkbox', {name: 'No. 2,'}).click();
  await captureMainScreen(page, 'batch-approval');
  await pressButton(page, 'Close');

  await page.route('**/history', route => route.abort());
  await openRecord(page, 'No. 2,');
  await captureScreen(page, 'record-warnings');
  await page.getByRole('button', {name: 'Photo 2 of 3'}).click();
  await captureScreen(page, 'record-photo-viewer-missing');
  await pressButton(page, 'Close');
  await pressButton(page, 'Approve');
  await captureScreen(page, 'record-approve-missing-photos');
  await pressButton(page, 'Cancel');
  await page.getByText('Could not load the history').waitFor();
  await page.getByRole('button', {name: 'Retry'}).scrollIntoViewIfNeeded();
  await captureScreen(page, 'record-history-error');
  await page.context().setOffline(true);
  await captureScreen(page, 'record-history-offline');
  await pressButton(page, 'More actions');
  await captureScreen(page, 'record-menu');
  await page.getByRole('button', {name: 'Exclude record'}).click();
  await fillInput(page, 'Reason', 'Duplicate of No. 1');
  await captureScreen(page, 'record-exclude');
  await pressButton(page, 'Exclude');
  await page.getByRole('heading', {name: 'Pothole repair · Low'}).first().scrollIntoViewIfNeeded();
  await captureScreen(page, 'record-excluded');
});

test('rejected review and batch results', async ({team, openProjectAs}) => {
  const template = await publishPotholeTemplate(team);
  const stale = await createPothole(team.agent, template, 'H', {km: 14.2});
  await createPothole(team.agent, template, 'M', {km: 18.45});
  await createPothole(team.agent, template, 'L', {km: 22});
  await createPothole(team.agent, template, 'L', {km: 23.1});
  const page = await openProjectAs(team.supervisor);
  await openRecord(page, 'No. 4,');
  await approveRecord(page);
  await page.getByRole('heading', {name: 'No. 3'}).waitFor();
  await captureScreen(page, 'record-next');
  await pressButton(page, 'Back');

  await page.context().setOffline(true);
  await reviewRecord(team.admin, stale, 'return', 'The photo is out of focus.');
  await pressButton(page, 'Approve several');
  await pressButton(page, 'Select all');
  await pressButton(page, 'Approve (3)');
  await captureScreen(page, 'batch-confirmation');
  await pressButton(page, 'Approve');
  await page.context().setOffline(false);
  await page.getByRole('heading', {name: '2 of 3 approved'}).waitFor();
  await captureScreen(page, 'batch-results');
  await pressButton(page, 'Done');
  await captureScreen(page, 'records-rejected-review');
  await openRecord(page, 'No. 1,');
  await captureScreen(page, 'record-rejected-review');

  await page.goto(`${page.url()}&hasMapsKey=false`);
  await openProject(page, team.project.name);
  await pressButton(page, 'Show map');
  await captureScreen(page, 'map-unavailable');
});

test('older records', async ({team, openDevice}) => {
  const template = await publishPotholeTemplate(team);
  for (const km of [14.2, 22.8, 31.5]) {
    const values = {location: {position: getRoadPosition(km)}};
    await createPothole(team.agent, template, 'H', {km, values});
  }
  const page = await openDevice();
  await rewriteChanges(page, () => ({hasOlderRecords: true}));
  await page.route('**/queries/run', route => route.abort());
  await signIn(page, team.supervisor);
  await openProject(page, team.project.name);
  await page.getByText('Could not load older records').waitFor();
  await pressButton(page, 'Show map');
  await captureMainScreen(page, 'map-older-error');
  await pressButton(page, 'Show list');
  await scrollBy(page, 2000);
  await captureScreen(page, 'records-older-error');
  await page.context().setOffline(true);
  await captureScreen(page, 'records-older-offline');
});

test('long texts and many photos', async ({team, openProjectAs}) => {
  const template = await publishTemplate(team.admin, team.project.id, {
    name: 'Inspection of retaining walls and slope protection works',
    fields: [
      {key: 'finding', label: 'Main finding and the action that the crew recommends', type: 'text'},
      {key: 'photos', label: 'General views of the wall and of its drainage', type: 'photo'},
    ],
  });
  const text =
    'The gabion wall has settled about 40 cm at its north end, and water now runs over the shoulder. Close the lane before the rains.';
  const photo = {fieldKey: 'photos', bytes: await generatePhoto('crack', 1)};
  await createRecord(team.agent, template, {
    km: 31.24,
    values: {finding: {text}},
    photos: Array.from({length: 7}, () => photo),
  });
  const page = await openProjectAs(team.supervisor);
  await getRecordCard(page, 'No. 1,').waitFor();
  await captureScreen(page, 'records-long-text');
  await openRecord(page, 'No. 1,');
  await captureScreen(page, 'record-long-text');
  await scrollBy(page, 500);
  await captureScreen(page, 'record-many-photos');
});

test('conflict', async ({team, openProjectAs}) => {
  const template = await publishPotholeTemplate(team);
  const values = {location: {position: getRoadPosition(14.2)}};
  const draft = await createPothole(team.agent, template, 'L', {status: 'draft', km: 14.2, values});
  const page = await openProjectAs(team.agent);
  await openRecord(page, 'Pothole · Low');
  await page.context().setOffline(true);
  await updateRecord(team.agent, draft, {
    status: 'draft',
    km: 14.35,
    values: {...values, severity: toChoices('M')},
  });
  await pressButton(page, 'Edit');
  await page.getByRole('radio', {name: 'High'}).click();
  await takePhoto(page, 'Photos');
  await submitRecord(page);
  await captureScreen(page, 'record-pending');
  await page.context().setOffline(false);
  await page.getByText('Two copies of this record').waitFor();
  await page.getByRole('status').waitFor({state: 'hidden'});
  await captureScreen(page, 'record-conflict');
  await pressButton(page, 'Compare copies');
  await captureMainScreen(page, 'conflict');
  await scrollBy(page, 2000);
  await captureScreen(page, 'conflict-photos');
  await pressButton(page, 'Keep server');
  await captureScreen(page, 'conflict-confirmation');
});
