import Trash from 'lucide-react-native/icons/trash';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as createUuid} from 'uuid';
import {useConfirm} from '../../components/ui';
import {translateError} from '../../i18n';
import {usePlatform} from '../../platform';
import {deleteLogo, uploadLogo, useAppDispatch, type LogoParty} from '../../redux';

/** The PDF prints a logo at most 96 pt wide, so this is above 300 dpi. */
const MAX_LOGO_SIDE_PIXELS = 600;

interface LogoActions {
  isSaving: boolean;
  /** Why the last change failed. */
  failure?: string;
  chooseLogo: () => Promise<void>;
  removeLogo: () => Promise<void>;
}

/** Changes a logo on the server at once, independently of the rest of the form. */
export function useLogo(projectId: string, party: LogoParty): LogoActions {
  const {t} = useTranslation();
  const {files, images} = usePlatform();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const [isSaving, setIsSaving] = useState(false);
  const [failure, setFailure] = useState<string>();

  async function runChange(change: () => Promise<void>): Promise<void> {
    setIsSaving(true);
    setFailure(undefined);
    try {
      await change();
    } catch (error) {
      setFailure(translateError(t, error));
    }
    setIsSaving(false);
  }

  async function uploadGalleryImage(): Promise<void> {
    const [image] = await images.pickFromGallery(1);
    if (!image) {
      return;
    }
    const path = `cache/imports/${createUuid()}.png` as const;
    await images.resizeToPng(image, path, MAX_LOGO_SIDE_PIXELS);
    try {
      await dispatch(uploadLogo(projectId, party, path));
    } finally {
      // The system also clears the cache, so a failure is ignored.
      files.remove(path).catch(() => undefined);
    }
  }

  async function removeLogo(): Promise<void> {
    const isConfirmed = await confirm({
      icon: Trash,
      title: t('reportSettings.logo.removeTitle'),
      message: t('reportSettings.logo.removeMessage'),
      confirmLabel: t('common.remove'),
      destructive: true,
    });
    if (isConfirmed) {
      await runChange(() => dispatch(deleteLogo(projectId, party)));
    }
  }

  return {isSaving, failure, chooseLogo: () => runChange(uploadGalleryImage), removeLogo};
}
