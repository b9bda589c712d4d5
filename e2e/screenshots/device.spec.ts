import {pressButton, waitUntilSynced} from '../support/account';
import {captureMainScreen} from '../support/captureScreen';
import {test} from '../support/fixtures';
import {configureDevice} from '../support/recordForm';

test('a map whose tiles do not load', async ({contract, openProjectAs}) => {
  const page = await openProjectAs(contract.supervisor);
  await waitUntilSynced(page);
  await configureDevice(page, {hasMapTiles: false});
  await pressButton(page, 'Show map');
  await captureMainScreen(page, 'map-no-tiles');
});
