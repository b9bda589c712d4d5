import {screen} from '@testing-library/react-native';
import {newRecord, project, withNote} from '../../../dev/testing/fixtures';
import {renderScreen} from '../../../dev/testing/recordForm';
import {startApp} from '../../../dev/testing/startApp';
import {autosaveRecordForm, openRecordForm} from '../../redux';

it('offers the export for a record that is only autosaved', async () => {
  const {app} = await startApp();
  const form = await app.dispatch(openRecordForm(newRecord));
  await app.dispatch(autosaveRecordForm({...form, ...withNote('Deep')}));

  await renderScreen(app, 'SyncQueue', {projectId: project.id});

  expect(screen.getByRole('button', {name: 'Export unsent work'})).toBeOnTheScreen();
});
