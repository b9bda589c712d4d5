import {FakeApi} from '../../../dev/testing/FakeApi';
import {newRecord, project, template, withNote} from '../../../dev/testing/fixtures';
import {startApp} from '../../../dev/testing/startApp';
import {deleteRecord, saveProject, selectRecords, updateTemplate} from '..';

async function startWithListedDraft() {
  const api = new FakeApi();
  api.putRecord({id: 'synced'});
  const {app} = await startApp({api, role: 'admin', isOnline: false});
  const draftId = await app.saveForm(newRecord, withNote('Deep'), 'draft');
  const selectList = () => selectRecords(app.state, project.id);
  return {app, draftId, selectList, previousList: selectList()};
}

test('a deleted draft leaves the list', async () => {
  const {app, draftId, selectList} = await startWithListedDraft();
  await app.dispatch(deleteRecord(draftId));
  expect(selectList()).toMatchObject([{id: 'synced'}]);
});

test('renaming a template changes the title of its pending record in the list', async () => {
  const {app, selectList} = await startWithListedDraft();
  await app.dispatch(updateTemplate(template.id, {name: 'Crack'}));
  expect(selectList()[0]?.title).toBe('Crack · Deep');
});

test('the list keeps its reference when no record of its project changes', async () => {
  const {app, selectList, previousList} = await startWithListedDraft();
  await app.dispatch(saveProject('other-id', project));
  await app.saveForm({...newRecord, projectId: 'other-id'}, withNote('Other'));
  expect(selectList()).toBe(previousList);
});
