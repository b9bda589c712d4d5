import type {PermissionService} from '../../../src/platform/services';
import type {FakeActivity, FakeSettings} from './state';

export function createFakePermissions(
  settings: FakeSettings,
  activity: FakeActivity,
): PermissionService {
  return {
    async check(name) {
      const status = settings[`${name}Permission`];
      return status === 'undetermined' ? 'denied' : status;
    },
    async request(name) {
      const status = settings[`${name}Permission`];
      const result = status === 'undetermined' ? 'granted' : status;
      settings[`${name}Permission`] = result;
      return result;
    },
    async openSettings() {
      activity.settingsOpenCount += 1;
    },
  };
}
