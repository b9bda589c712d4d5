// Spanish text is longer, so these scenes use the smallest screen.
import {toChoices} from '../../dev/seed/records';
import {getRoadPosition} from '../../dev/seed/road';
import {captureScreen} from '../support/captureScreen';
import {pressButton} from '../support/controls';
import {test} from '../support/fixtures';
import {scrollBy} from '../support/navigation';
import {publishPotholeTemplate, takePhoto} from '../support/recordForm';
import {createPothole, getRecordCard, updateRecord} from '../support/records';

const DEVICE = {locale: 'es-MX', viewport: {width: 320, height: 568}};

test('a supervisor in Spanish', async ({contract, openProjectAs}) => {
  const page = await openProjectAs(contract.supervisor, DEVICE);
  await page.getByText('Todo está al día').waitFor();
  await captureScreen(page, 'records-es-small');
  await pressButton(page, 'Ver mapa');
  await captureScreen(page, 'map-es-small');
  await pressButton(page, 'Ver lista');
  await pressButton(page, 'Aprobar varios');
  await pressButton(page, 'Marcar todos');
  await captureScreen(page, 'batch-approval-es-small');
  await pressButton(page, 'Cerrar');
  await getRecordCard(page, /Folio \d+, Enviado/)
    .first()
    .click();
  await captureScreen(page, 'record-es-small');
  await pressButton(page, 'Devolver');
  await captureScreen(page, 'record-return-es-small');
});

test('an administrator in Spanish', async ({team, openProjectAs}) => {
  const page = await openProjectAs(team.admin, DEVICE);
  await page.getByText('Aún no hay registros').waitFor();
  await captureScreen(page, 'project-home-new-es-small');
  await pressButton(page, 'Menú del proyecto');
  await pressButton(page, 'Editar proyecto');
  await page.getByRole('button', {name: 'Zona horaria'}).scrollIntoViewIfNeeded();
  await captureScreen(page, 'project-form-es-small');
  await pressButton(page, 'Cerrar');
  await pressButton(page, 'Menú del proyecto');
  await pressButton(page, 'Ajustes');
  await pressButton(page, 'Solicitar eliminación de datos');
  await page.getByText('Qué se eliminará').waitFor();
  await captureScreen(page, 'data-deletion-es-small');
});

test('an agent in Spanish', async ({team, openProjectAs}) => {
  const template = await publishPotholeTemplate(team);
  const values = {location: {position: getRoadPosition(14.2)}};
  const draft = await createPothole(team.agent, template, 'L', {status: 'draft', km: 14.2, values});
  const page = await openProjectAs(team.agent, DEVICE);
  await getRecordCard(page, 'Pothole · Low').click();
  await page.context().setOffline(true);
  await updateRecord(team.agent, draft, {values: {...values, severity: toChoices('M')}});
  await pressButton(page, 'Editar');
  await captureScreen(page, 'form-choices-es-small');
  await takePhoto(page, 'Photos');
  await captureScreen(page, 'form-photos-es-small');
  await pressButton(page, 'Foto 2 de 2');
  await captureScreen(page, 'form-photo-viewer-es-small');
  await pressButton(page, 'Cerrar');
  await pressButton(page, 'Enviar');
  await page.getByText('Fotos subidas').waitFor();
  await captureScreen(page, 'record-pending-es-small');
  await page.getByRole('status').waitFor({state: 'detached'});
  await pressButton(page, 'Atrás');
  await scrollBy(page, -2000);
  await captureScreen(page, 'sync-banner-pending-es-small');

  await page.getByRole('button', {name: /^Sincronización:/}).click();
  await page.context().setOffline(false);
  await page.getByText('En conflicto').last().waitFor();
  await captureScreen(page, 'sync-queue-conflict-es-small');
  await page.getByRole('button', {name: 'Resolver'}).click();
  await captureScreen(page, 'conflict-locked-es-small');
  await pressButton(page, 'Usar la mía');
  await captureScreen(page, 'conflict-confirmation-es-small');
});
