import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import {useTranslation} from 'react-i18next';
import {useConfirm, useErrorToast} from '../../components/ui';
import {updateTemplate, useAppDispatch} from '../../redux';
import type {Template, TemplateInput} from '../../types/api';
import type {DraftState} from './useTemplateDraft';

/** Returns a function that stores settings, which need no publish, and resolves to its success. */
export function useSaveSettings(
  templateId: string,
): (changes: Partial<TemplateInput>) => Promise<boolean> {
  const dispatch = useAppDispatch();
  const showError = useErrorToast();
  return async changes => {
    try {
      await dispatch(updateTemplate(templateId, changes));
      return true;
    } catch (error) {
      showError(error);
      return false;
    }
  };
}

/** Returns a function that asks, and then puts back the fields of the current version. */
export function useDiscardDraft(
  template: Template,
  {currentVersion, saveFields}: DraftState,
): () => Promise<void> {
  const {t} = useTranslation();
  const confirm = useConfirm();
  return async () => {
    const isConfirmed = await confirm({
      icon: RotateCcw,
      destructive: true,
      title: t('templates.menu.discardTitle'),
      message: t('templates.menu.discardMessage', {version: template.currentVersion}),
      confirmLabel: t('common.discard'),
    });
    if (isConfirmed) {
      await saveFields(currentVersion?.fields ?? []);
    }
  };
}
