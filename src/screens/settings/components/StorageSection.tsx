import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Eraser from 'lucide-react-native/icons/eraser';
import Smartphone from 'lucide-react-native/icons/smartphone';
import {useCallback, useEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListGroup, ListRow, useErrorToast, useToast} from '../../../components/ui';
import {useFormatters} from '../../../i18n';
import {clearPhotoCache, getStorageUsage, useAppDispatch} from '../../../redux';
import type {StorageUsage} from '../../../types/entities';

const ROWS = [
  {key: 'pending', icon: CloudUpload, property: 'pendingPhotoBytes'},
  {key: 'cached', icon: CloudDownload, property: 'cachedPhotoBytes'},
  {key: 'free', icon: Smartphone, property: 'freeBytes'},
] as const;

export function StorageSection(): ReactElement {
  const {t} = useTranslation();
  const {formatBytes} = useFormatters();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const showError = useErrorToast();
  const [usage, setUsage] = useState<StorageUsage>();

  const loadUsage = useCallback(
    () => dispatch(getStorageUsage()).then(setUsage, showError),
    [dispatch, showError],
  );
  useEffect(() => {
    void loadUsage();
  }, [loadUsage]);

  async function clearCache(): Promise<void> {
    const title = t('settings.storage.cleared');
    await dispatch(clearPhotoCache()).then(() => showToast({title}), showError);
    await loadUsage();
  }

  return (
    <ListGroup title={t('settings.storage.title')}>
      {ROWS.map(({key, icon, property}) => (
        <ListRow
          key={key}
          icon={icon}
          tone="neutral"
          title={t(`settings.storage.${key}`)}
          value={usage ? formatBytes(usage[property]) : '–'}
        />
      ))}
      {usage && usage.cachedPhotoBytes > 0 && (
        <ListRow
          icon={Eraser}
          title={t('settings.storage.clear')}
          subtitle={t('settings.storage.clearDescription')}
          trailing={null}
          onPress={clearCache}
        />
      )}
    </ListGroup>
  );
}
