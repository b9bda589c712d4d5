import {fireEvent, screen} from '@testing-library/react-native';
import {fields, project, template} from '../../../dev/testing/fixtures';
import {
  killAndRestart,
  pressControl,
  publishFields,
  renderScreen,
  runAction,
  typeText,
} from '../../../dev/testing/recordForm';
import {startApp} from '../../../dev/testing/startApp';
import {defineField} from '../../../dev/testing/templateFields';
import type {TestApp} from '../../../dev/testing/TestApp';
import {selectTemplate, selectTemplates, selectTemplateVersions, updateTemplate} from '../../redux';
import type {Field} from '../../types/api';

const params = {projectId: project.id, templateId: template.id};

async function openEditor(draftFields?: Field[]) {
  const {app} = await startApp({role: 'admin', isOnline: false});
  const draftBaseVersionId = draftFields && template.currentVersionId;
  await app.dispatch(updateTemplate(template.id, {draftFields, draftBaseVersionId}));
  await renderScreen(app, 'TemplateEditor', params);
  return app;
}

const getDraftFields = (app: TestApp) => selectTemplate(app.state, template.id)?.draftFields;
const getDraftLabels = (app: TestApp) => getDraftFields(app)?.map(field => field.label);

async function editDepth(app: TestApp, inputLabel: string, text: string) {
  await pressControl(app, /^Depth,/);
  await runAction(app, () => typeText(inputLabel, text));
  await pressControl(app, 'Save field');
}

async function deleteField(app: TestApp, label: string) {
  await pressControl(app, `Actions for ${label}`);
  await pressControl(app, 'Delete');
}

test('an edit survives the process being killed', async () => {
  const app = await openEditor();
  await editDepth(app, 'Label', 'Thickness');

  await killAndRestart(app);

  expect(getDraftLabels(app)).toEqual(['Note', 'Thickness', 'Photos']);
});

test('a failed write keeps the field sheet open with its input', async () => {
  const app = await openEditor();
  app.device.storage.failWrite = () => true;

  await editDepth(app, 'Label', 'Thickness');

  expect(screen.getByText(/nothing was saved/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Thickness')).toBeOnTheScreen();
  expect(getDraftFields(app)).toBeUndefined();
});

test('Undo restores a deleted field, which leaves no draft', async () => {
  const app = await openEditor();
  await deleteField(app, 'Depth');
  expect(getDraftLabels(app)).toEqual(['Note', 'Photos']);

  await pressControl(app, 'Undo');

  expect(getDraftFields(app)).toBeUndefined();
});

test('a screen reader moves a field without dragging', async () => {
  const app = await openEditor();
  const card = screen.getByRole('button', {name: /^Note,/});

  await runAction(app, () =>
    fireEvent(card, 'accessibilityAction', {nativeEvent: {actionName: 'moveDown'}}),
  );

  expect(getDraftLabels(app)).toEqual(['Depth', 'Note', 'Photos']);
});

test('deleting the source of a condition asks, then removes the condition', async () => {
  const condition = {fieldKey: 'depth', operator: 'above', number: 5} as const;
  const app = await openEditor([...fields, defineField('Cause', {type: 'text', condition})]);

  await deleteField(app, 'Depth');
  expect(screen.getByText('Will always be shown')).toBeOnTheScreen();
  await pressControl(app, 'Delete anyway');

  expect(getDraftFields(app)?.at(-1)).toEqual(defineField('Cause', {type: 'text', order: 2}));
});

test('the publish sheet lists a changed unit', async () => {
  const app = await openEditor();
  await editDepth(app, 'Unit', 'cm');

  await pressControl(app, 'Publish');

  expect(screen.getByText('Unit: None → cm')).toBeOnTheScreen();
});

test('publishing a changed unit gives only that field a new key', async () => {
  const app = await openEditor();
  await editDepth(app, 'Unit', 'cm');

  await pressControl(app, 'Publish');
  await pressControl(app, 'Publish version 2');

  const keys = selectTemplateVersions(app.state, project.id)[1]?.fields.map(({key}) => key);
  expect(keys).toEqual(['note', expect.not.stringMatching(/^depth$/), 'photos']);
});

test('changing the unit of a calculated field updates its conversion factor', async () => {
  const formula = {operator: 'product' as const, fieldKeys: ['Run'], constant: 0.01, decimals: 2};
  const app = await openEditor([
    defineField('Run', {unit: 'cm'}),
    defineField('Depth', {unit: 'm', formula}),
  ]);

  await editDepth(app, 'Unit', 'mm');

  expect(getDraftFields(app)?.[1]?.formula?.constant).toBe(10);
});

test.each([
  ['no fields', [], 'Add at least one field before publishing.'],
  ['a list without a catalog', [defineField('Lane', {type: 'list'})], 'Choose a catalog.'],
  [
    'min above max',
    [defineField('Width', {min: 5, max: 2})],
    'The minimum cannot be above the maximum.',
  ],
])('a draft with %s is rejected at its cause', async (_, draftFields, message) => {
  const app = await openEditor(draftFields);

  await pressControl(app, 'Publish');

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Publish version 2'})).toBeNull();
});

test('a version published during an edit is announced and does not replace the edit', async () => {
  const app = await openEditor();
  await editDepth(app, 'Label', 'Thickness');

  await runAction(app, () => publishFields(app, [{key: 'lane', label: 'Lane', type: 'text'}]));

  expect(screen.getByText('Someone else published version 2')).toBeOnTheScreen();
  expect(screen.getByText('Thickness')).toBeOnTheScreen();
});

describe('when another administrator stores a draft after an edit', () => {
  async function storeOtherDraft() {
    const app = await openEditor();
    await editDepth(app, 'Label', 'Thickness');
    const draftFields = [...getDraftFields(app)!, defineField('Lane', {type: 'text', order: 3})];
    await runAction(app, () => app.dispatch(updateTemplate(template.id, {draftFields})));
    return app;
  }

  test('the editor offers their draft', async () => {
    const app = await storeOtherDraft();
    await pressControl(app, 'Switch to their draft');
    expect(screen.getByText('Lane')).toBeOnTheScreen();
  });

  test('publishing warns that it replaces their changes', async () => {
    const app = await storeOtherDraft();
    await pressControl(app, 'Publish');
    expect(screen.getByText('Someone else changed this draft')).toBeOnTheScreen();
  });
});

test('an edit whose stored draft another administrator discarded is marked as not saved', async () => {
  const app = await openEditor();
  await editDepth(app, 'Label', 'Thickness');
  await runAction(app, () => app.dispatch(updateTemplate(template.id, {draftFields: undefined})));
  expect(screen.getByText('Draft not saved')).toBeOnTheScreen();
});

test('a stored draft of an earlier version can be replaced by the current version', async () => {
  const {app} = await startApp({role: 'admin', isOnline: false});
  await publishFields(app, [{key: 'lane', label: 'Lane', type: 'text'}]);
  const draft = {draftFields: fields.slice(1), draftBaseVersionId: template.currentVersionId};
  await app.dispatch(updateTemplate(template.id, draft));
  await renderScreen(app, 'TemplateEditor', params);

  await pressControl(app, 'Use version 2 instead');
  await pressControl(app, 'Discard');

  expect(screen.getByText('Lane')).toBeOnTheScreen();
  expect(getDraftFields(app)).toBeUndefined();
});

test('a duplicate is an unpublished template with the same fields', async () => {
  const app = await openEditor();

  await pressControl(app, 'Template menu');
  await pressControl(app, 'Duplicate template');
  await pressControl(app, 'Create template');

  expect(selectTemplates(app.state, project.id)[1]).toMatchObject({
    name: 'Pothole 2',
    currentVersion: 0,
    draftFields: fields.map(({label}) => ({label})),
  });
  expect(screen.getByRole('heading', {name: 'Pothole 2'})).toBeOnTheScreen();
});

test('archiving keeps the draft', async () => {
  const app = await openEditor(fields.slice(0, 1));

  await pressControl(app, 'Template menu');
  await pressControl(app, /^Archive/);

  expect(selectTemplate(app.state, template.id)).toMatchObject({
    archived: true,
    draftFields: fields.slice(0, 1),
  });
});

test('two PDF settings changed in quick succession are both stored', async () => {
  const app = await openEditor();
  await pressControl(app, 'PDF', 'tab');

  await runAction(app, () => {
    fireEvent.press(screen.getByRole('radio', {name: 'Table'}));
    fireEvent.press(screen.getByRole('button', {name: 'Increase: Photos per page'}));
  });

  expect(selectTemplate(app.state, template.id)).toMatchObject({
    pdfLayout: 'table',
    photosPerPage: 5,
  });
});

test('a supervisor cannot edit a template', async () => {
  const {app} = await startApp({role: 'supervisor', isOnline: false});

  await renderScreen(app, 'TemplateEditor', params);

  expect(screen.getByText('This cannot be edited')).toBeOnTheScreen();
});

test('closing the calculation sheet asks before it discards a typed constant', async () => {
  const app = await openEditor([defineField('Run'), defineField('Depth')]);
  await pressControl(app, /^Depth,/);
  await pressControl(app, /^Calculation/);
  await runAction(app, () => typeText('Then multiply by', '2.4'));
  await pressControl(app, 'Close');
  await pressControl(app, 'Keep editing');
  expect(screen.getByDisplayValue('2.4')).toBeOnTheScreen();
});

test('closing the condition sheet asks before it discards a typed value', async () => {
  const app = await openEditor([defineField('Run'), defineField('Depth')]);
  await pressControl(app, /^Depth,/);
  await pressControl(app, /^When to show it/);
  await runAction(app, () => typeText('Value', '15'));
  await pressControl(app, 'Close');
  await pressControl(app, 'Keep editing');
  expect(screen.getByDisplayValue('15')).toBeOnTheScreen();
});

test('closing the rename sheet asks before it discards a typed name', async () => {
  const app = await openEditor();
  await pressControl(app, 'Template menu');
  await pressControl(app, 'Rename');
  await runAction(app, () => typeText('Template name', 'Patch'));
  await pressControl(app, 'Close');
  await pressControl(app, 'Keep editing');
  expect(screen.getByDisplayValue('Patch')).toBeOnTheScreen();
});
