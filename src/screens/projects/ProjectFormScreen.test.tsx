import {act} from '@testing-library/react-native';
import {project} from '../../../dev/testing/fixtures';
import {pressControl, renderScreen, runAction, typeText} from '../../../dev/testing/recordForm';
import {startApp} from '../../../dev/testing/startApp';
import {selectProject, syncNow} from '../../redux';

test("keeps another administrator's change to a value that was not edited", async () => {
  const {app, api} = await startApp({role: 'admin'});
  await renderScreen(app, 'ProjectForm', {projectId: project.id});
  api.project = {...project, roadName: 'Toluca – Zitácuaro'};
  await act(() => app.dispatch(syncNow()));
  await act(() => app.setOnline(false));

  await runAction(app, () => typeText('Contract number', 'CM-16'));
  await pressControl(app, 'Save');

  expect(selectProject(app.state, project.id)).toMatchObject({
    contractNumber: 'CM-16',
    roadName: 'Toluca – Zitácuaro',
  });
});
