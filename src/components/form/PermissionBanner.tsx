import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {PermissionName} from '../../platform';
import {Banner} from '../ui';
import {useCaptureAccess} from './useCaptureAccess';

interface PermissionBannerProps {
  permission: PermissionName;
  /** What the user can do without the permission. */
  message: string;
}

/** Renders nothing unless `permission` is denied. */
export function PermissionBanner({
  permission,
  message,
}: PermissionBannerProps): ReactElement | null {
  const {t} = useTranslation();
  const {isDenied, openSettings} = useCaptureAccess();
  return isDenied[permission] ? (
    <Banner
      tone="warning"
      title={t(permission === 'camera' ? 'form.photo.deniedTitle' : 'form.location.deniedTitle')}
      message={message}
      action={{label: t('common.openSettings'), onPress: () => openSettings(permission)}}
    />
  ) : null;
}
