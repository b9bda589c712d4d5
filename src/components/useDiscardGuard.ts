import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useCallback, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {useConfirm} from './ui';

/** Returns a function that asks whether to discard unsaved input and resolves to the answer. */
function useConfirmDiscard(): () => Promise<boolean> {
  const {t} = useTranslation();
  const confirm = useConfirm();
  return useCallback(
    () =>
      confirm({
        title: t('common.discardChangesTitle'),
        message: t('common.discardChangesMessage'),
        confirmLabel: t('common.discard'),
        cancelLabel: t('common.keepEditing'),
        destructive: true,
      }),
    [confirm, t],
  );
}

/** Returns the `onClose` of a sheet, which asks first while `isDirty`. */
export function useGuardedClose(isDirty: boolean, onClose: () => void): () => Promise<void> {
  const confirmDiscard = useConfirmDiscard();
  return async () => {
    if (!isDirty || (await confirmDiscard())) {
      onClose();
    }
  };
}

/**
 * Asks before the screen closes while `isDirty`, also on Android back and the iOS swipe.
 * Returns a function that goes back without asking, for use after a save.
 */
export function useDiscardGuard(isDirty: boolean): () => void {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isSaved = useRef(false);

  usePreventRemove(isDirty, async ({data}) => {
    if (isSaved.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  return useCallback(() => {
    isSaved.current = true;
    navigation.goBack();
  }, [navigation]);
}
