import {useEffect} from 'react';
import {usePlatform, type PermissionName} from '../../platform';
import {
  selectSettings,
  updateSettings,
  useAppDispatch,
  useAppSelector,
  type AppThunk,
} from '../../redux';

interface CaptureAccess {
  isDenied: Record<PermissionName, boolean>;
  /** Shows the system prompt if the system still allows it, and resolves to the answer. */
  requestAccess: (name: PermissionName) => Promise<boolean>;
  openSettings: (name: PermissionName) => Promise<void>;
}

const PERMISSION_NAMES: PermissionName[] = ['camera', 'location'];

function storeDenial(name: PermissionName, isDenied: boolean): AppThunk<void> {
  return updateSettings(
    name === 'camera' ? {isCameraDenied: isDenied} : {isLocationDenied: isDenied},
  );
}

/**
 * The camera and location permissions. A denial is stored, because `permissions.check` answers
 * `denied` also before the first prompt.
 */
export function useCaptureAccess(): CaptureAccess {
  const {permissions} = usePlatform();
  const dispatch = useAppDispatch();
  const camera = useAppSelector(state => selectSettings(state).isCameraDenied === true);
  const location = useAppSelector(state => selectSettings(state).isLocationDenied === true);
  return {
    isDenied: {camera, location},
    async requestAccess(name) {
      const isGranted = (await permissions.request(name)) === 'granted';
      dispatch(storeDenial(name, !isGranted));
      return isGranted;
    },
    async openSettings(name) {
      // "Ask every time" also reads as `denied`, and needs the controls that request the permission.
      if ((await permissions.check(name)) === 'denied') {
        dispatch(storeDenial(name, false));
      }
      await permissions.openSettings();
    },
  };
}

/** Updates `useCaptureAccess` on mount and on return from the system settings. */
export function usePermissionCheck(): void {
  const {permissions, lifecycle} = usePlatform();
  const dispatch = useAppDispatch();
  useEffect(() => {
    async function checkPermission(name: PermissionName) {
      const status = await permissions.check(name);
      if (status !== 'denied') {
        dispatch(storeDenial(name, status !== 'granted'));
      }
    }
    const checkPermissions = () => Promise.allSettled(PERMISSION_NAMES.map(checkPermission));
    void checkPermissions();
    return lifecycle.subscribe(isForeground => isForeground && checkPermissions());
  }, [dispatch, lifecycle, permissions]);
}
