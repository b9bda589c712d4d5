import {screen} from '@testing-library/react-native';
import {pressControl, renderScreen, runAction, typeText} from '../../../dev/testing/recordForm';
import {startApp} from '../../../dev/testing/startApp';

test('keeps a typed name when closing its sheet is cancelled', async () => {
  const {app} = await startApp();
  await renderScreen(app, 'Settings', undefined);
  await pressControl(app, 'Change name');
  await runAction(app, () => typeText('Full name', 'Rosa Vega'));

  await pressControl(app, 'Close');
  await pressControl(app, 'Keep editing');

  expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Rosa Vega');
});
