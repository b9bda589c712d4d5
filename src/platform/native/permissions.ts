import {Platform} from 'react-native';
import {
  checkMultiple,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  type Permission,
  type PermissionStatus as NativeStatus,
} from 'react-native-permissions';
import type {PermissionName, PermissionService, PermissionStatus} from '../services';

const {ANDROID, IOS} = PERMISSIONS;

// Android ignores a request for the precise location that does not include the approximate one.
const ANDROID_PERMISSIONS: Record<PermissionName, Permission[]> = {
  camera: [ANDROID.CAMERA],
  location: [ANDROID.ACCESS_FINE_LOCATION, ANDROID.ACCESS_COARSE_LOCATION],
};
const IOS_PERMISSIONS: Record<PermissionName, Permission[]> = {
  camera: [IOS.CAMERA],
  location: [IOS.LOCATION_WHEN_IN_USE],
};

export const permissions: PermissionService = {
  check: async name => selectBestStatus(await checkMultiple(getNativePermissions(name))),
  request: async name => selectBestStatus(await requestMultiple(getNativePermissions(name))),
  openSettings: () => openSettings('application'),
};

function getNativePermissions(name: PermissionName): Permission[] {
  return (Platform.OS === 'android' ? ANDROID_PERMISSIONS : IOS_PERMISSIONS)[name];
}

function selectBestStatus(results: Record<Permission, NativeStatus>): PermissionStatus {
  const statuses = Object.values(results);
  const ranking = ['granted', 'denied', 'blocked'] as const;
  return ranking.find(status => statuses.includes(status)) ?? 'unavailable';
}
