import {act} from '@testing-library/react-native';
import {project} from '../../../dev/testing/fixtures';
import {pressControl, renderScreen, runAction, typeText} from '../../../dev/testing/recordForm';
import {startApp} from '../../../dev/testing/startApp';
import {selectProject, syncNow} from '../../redux';

test("keeps another administrator's change to a setting that was not edited", async () => {
  const {app, api} = await startApp({role: 'admin'});
  await renderScreen(app, 'ReportSettings', {projectId: project.id});
  api.project = {...project, reportSettings: {...project.reportSettings, paperSize: 'a4'}};
  await act(() => app.dispatch(syncNow()));
  await act(() => app.setOnline(false));

  await runAction(app, () => typeText('Client name', 'SICT'));
  await pressControl(app, 'Save');

  expect(selectProject(app.state, project.id)?.reportSettings).toMatchObject({
    clientName: 'SICT',
    paperSize: 'a4',
  });
});
