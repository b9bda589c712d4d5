import HardDrive from 'lucide-react-native/icons/hard-drive';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {getRemainingPhotoCount} from '../../domain/form/formPhotos';
import {translateError} from '../../i18n';
import {hasErrorCode, usePlatform} from '../../platform';
import {
  isStorageLow,
  selectSettings,
  selectUser,
  useAppDispatch,
  useAppSelector,
} from '../../redux';
import type {Field} from '../../types/api';
import {usePrivacyNotice} from '../PrivacyNotice';
import {useConfirm} from '../ui';
import {useFormEnvironment} from './FormContext';
import {captureFromCamera, importFromGallery} from './photoCapture';
import {useCaptureAccess} from './useCaptureAccess';

type PhotoSource = 'camera' | 'gallery';

interface PhotoCapture {
  processingCount: number;
  /** Why the last photo was not added. */
  failure?: string;
  addPhotos: (source: PhotoSource) => void;
}

export function usePhotoCapture(field: Field): PhotoCapture {
  const {t} = useTranslation();
  const services = usePlatform();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const ensurePrivacyAccepted = usePrivacyNotice();
  const {store, flushAutosave} = useFormEnvironment();
  const {isDenied, requestAccess} = useCaptureAccess();
  const userId = useAppSelector(state => selectUser(state)?.id ?? '');
  const quality = useAppSelector(state => selectSettings(state).photoQuality);
  const [processingCount, setProcessingCount] = useState(0);
  const [failure, setFailure] = useState<string>();
  const isBusy = useRef(false);
  const hasAcceptedLowStorage = useRef(false);

  async function confirmFreeSpace() {
    if (hasAcceptedLowStorage.current || !(await dispatch(isStorageLow()))) {
      return true;
    }
    hasAcceptedLowStorage.current = await confirm({
      icon: HardDrive,
      title: t('form.photo.lowStorageTitle'),
      message: t('form.photo.lowStorageMessage'),
      confirmLabel: t('common.continue'),
    });
    return hasAcceptedLowStorage.current;
  }

  async function capturePhotos(source: PhotoSource) {
    const isAllowed =
      (await ensurePrivacyAccepted()) &&
      (source === 'gallery' || (await requestAccess('camera'))) &&
      (await confirmFreeSpace());
    if (!isAllowed) {
      return;
    }
    const target = {
      services,
      store,
      userId,
      quality,
      fieldKey: field.key,
      // An agent who has declined is not asked again for every photo.
      hasLocationAccess: !isDenied.location && (await requestAccess('location')),
      onProgress: setProcessingCount,
    };
    await flushAutosave();
    await (source === 'camera'
      ? captureFromCamera(target)
      : importFromGallery(target, getRemainingPhotoCount(store.getState(), field)));
  }

  function addPhotos(source: PhotoSource) {
    if (isBusy.current) {
      return;
    }
    isBusy.current = true;
    Keyboard.dismiss();
    setFailure(undefined);
    const task = capturePhotos(source)
      .catch(error => {
        const isFull = hasErrorCode(error, 'storageFull');
        setFailure(isFull ? t('form.photo.storageFull') : translateError(t, error));
      })
      .finally(() => {
        isBusy.current = false;
        setProcessingCount(0);
      });
    store.trackTask(task);
  }

  return {processingCount, failure, addPhotos};
}
