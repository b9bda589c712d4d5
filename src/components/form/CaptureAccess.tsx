import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {useTranslation} from 'react-i18next';
import {usePlatform, type PermissionName} from '../../platform';
import {Banner} from '../ui';

interface CaptureAccess {
  isDenied: Record<PermissionName, boolean>;
  /** Shows the system prompt if the system still allows it, and resolves to the answer. */
  requestAccess: (name: PermissionName) => Promise<boolean>;
}

const PERMISSION_NAMES: PermissionName[] = ['camera', 'location'];

const CaptureAccessContext = createContext<CaptureAccess | null>(null);

/** Tracks the camera and location permissions, and checks them again on return from settings. */
export function CaptureAccessProvider({children}: {children: ReactNode}): ReactElement {
  const {permissions, lifecycle} = usePlatform();
  const [isCameraDenied, setIsCameraDenied] = useState(false);
  const [isLocationDenied, setIsLocationDenied] = useState(false);
  const [setters] = useState({camera: setIsCameraDenied, location: setIsLocationDenied});

  useEffect(() => {
    async function checkPermission(name: PermissionName) {
      const status = await permissions.check(name);
      // `check` also answers `denied` before the first prompt, so only a request confirms it.
      if (status !== 'denied') {
        setters[name](status !== 'granted');
      }
    }
    const checkPermissions = () => Promise.allSettled(PERMISSION_NAMES.map(checkPermission));
    void checkPermissions();
    return lifecycle.subscribe(isForeground => isForeground && checkPermissions());
  }, [permissions, lifecycle, setters]);

  const access = useMemo<CaptureAccess>(
    () => ({
      isDenied: {camera: isCameraDenied, location: isLocationDenied},
      async requestAccess(name) {
        const isGranted = (await permissions.request(name)) === 'granted';
        setters[name](!isGranted);
        return isGranted;
      },
    }),
    [isCameraDenied, isLocationDenied, permissions, setters],
  );
  return <CaptureAccessContext value={access}>{children}</CaptureAccessContext>;
}

export function useCaptureAccess(): CaptureAccess {
  const access = useContext(CaptureAccessContext);
  if (!access) {
    throw new Error('useCaptureAccess requires a CaptureAccessProvider ancestor');
  }
  return access;
}

export function PermissionBanner({title, message}: {title: string; message: string}): ReactElement {
  const {t} = useTranslation();
  const {permissions} = usePlatform();
  return (
    <Banner
      tone="warning"
      title={title}
      message={message}
      action={{label: t('common.openSettings'), onPress: () => permissions.openSettings()}}
    />
  );
}
