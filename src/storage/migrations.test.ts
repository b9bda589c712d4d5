import {FakeApi} from '../../dev/testing/FakeApi';
import {project, withNote} from '../../dev/testing/fixtures';
import {TestApp} from '../../dev/testing/TestApp';
import {selectCatalogs, selectRecords, selectSettings} from '../redux';
import {migrations} from './migrations';
import schemaVersion1 from './testdata/schemaVersion1.json';

// The storage of a device as each schema version wrote it. A fixture is never edited.
const fixtures: Record<string, string>[] = [schemaVersion1];

async function launchOffline(entries: Record<string, string>): Promise<TestApp> {
  const app = new TestApp({apiUrl: 'http://127.0.0.1', handleRequest: new FakeApi().handleRequest});
  await app.device.storage.setMany(entries);
  app.device.network.setStatus({isConnected: false});
  await app.launch();
  return app;
}

test('every schema version has a fixture', () => {
  expect(fixtures).toHaveLength(migrations.length + 1);
});

describe.each(fixtures.map((entries, index) => ({entries, version: index + 1})))(
  'storage of schema version $version',
  ({entries}) => {
    test('loads synced, pending and autosaved records', async () => {
      const {state} = await launchOffline(entries);
      expect(selectRecords(state, project.id)).toMatchObject([
        {...withNote('Autosaved'), syncState: 'local'},
        {
          ...withNote('Pending'),
          syncState: 'pending',
          km: 12.345,
          photos: [{localUri: expect.any(String)}],
        },
        {...withNote('Synced'), syncState: 'synced'},
      ]);
    });

    test('loads a queued catalog', async () => {
      const {state} = await launchOffline(entries);
      expect(selectCatalogs(state, project.id)).toMatchObject([
        {name: 'Severity', items: [{code: 'H'}]},
      ]);
    });

    test('loads the settings', async () => {
      const {state} = await launchOffline(entries);
      expect(selectSettings(state).photoQuality).toBe('low');
    });
  },
);
