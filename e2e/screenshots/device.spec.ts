import {captureMainScreen} from '../support/captureScreen';
import {pressButton} from '../support/controls';
import {configureDevice} from '../support/device';
import {test} from '../support/fixtures';
import {waitUntilSynced} from '../support/syncQueue';

test('a map whose tiles do not load', async ({contract, openProjectAs}) => {
  const page = await openProjectAs(contract.supervisor);
  await waitUntilSynced(page);
  await configureDevice(page, {hasMapTiles: false});
  await pressButton(page, 'Show map');
  await captureMainScreen(page, 'map-no-tiles');
});
