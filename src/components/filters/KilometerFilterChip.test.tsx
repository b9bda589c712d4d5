import {screen} from '@testing-library/react-native';
import {project} from '../../../dev/testing/fixtures';
import {pressControl, renderScreen, runAction, typeText} from '../../../dev/testing/recordForm';
import {startApp} from '../../../dev/testing/startApp';
import type {TestApp} from '../../../dev/testing/TestApp';

let app: TestApp;

beforeEach(async () => {
  ({app} = await startApp({name: 'marta', role: 'supervisor', isOnline: false}));
  await renderScreen(app, 'ProjectHome', {projectId: project.id});
  await pressControl(app, 'Queries', 'tab');
  await pressControl(app, 'Km range');
});

it('keeps the typed text when closing the sheet is cancelled', async () => {
  await runAction(app, () => typeText('From km', '12.5'));
  await pressControl(app, 'Close');
  await pressControl(app, 'Keep editing');
  expect(screen.getByLabelText('From km')).toHaveDisplayValue('12.5');
});

it('closes an unchanged sheet without a confirmation', async () => {
  await pressControl(app, 'Close');
  expect(screen.getByRole('button', {name: 'Km range'})).toBeOnTheScreen();
});
