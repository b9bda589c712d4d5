import {usePreventRemove, useNavigation} from '@react-navigation/native';
import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {FormStore} from '../../components/form/formStore';
import {useConfirm, useToast} from '../../components/ui';
import {usePlatform} from '../../platform';
import {autosaveRecordForm, holdSession, useAppDispatch} from '../../redux';
import {createAutosaver, type Autosaver, type AutosaveState} from './autosaver';

/** Saves the form as it is edited, when the app goes to the background and when the screen closes. */
export function useAutosave(store: FormStore): {autosaver: Autosaver; autosave: AutosaveState} {
  const {t} = useTranslation();
  const {clock, lifecycle} = usePlatform();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showToast = useToast();
  const [autosave, setAutosave] = useState<AutosaveState>({status: 'unchanged'});
  const [autosaver] = useState(() =>
    createAutosaver({
      store,
      clock,
      saveForm: form => dispatch(autosaveRecordForm(form)),
      onStateChange: setAutosave,
    }),
  );
  const isLeaving = useRef(false);

  useEffect(() => {
    // An expired session closes the form as the agent would, and signs out after its last write.
    const releaseSession = dispatch(
      holdSession(() => navigation.isFocused() && navigation.goBack()),
    );
    const stopAutosaver = autosaver.start();
    return () => {
      void stopAutosaver().then(releaseSession);
    };
  }, [autosaver, dispatch, navigation]);
  useEffect(
    () => lifecycle.subscribe(isForeground => !isForeground && autosaver.flush()),
    [lifecycle, autosaver],
  );

  /** Resolves to false when the form could not be saved and the agent chooses to stay. */
  async function saveBeforeLeaving() {
    store.cancelTasks();
    await store.waitForTasks();
    const {status} = await autosaver.flush();
    if (status === 'saved') {
      showToast({
        tone: 'info',
        title: t('form.keptOnDevice'),
        message: t('form.keptOnDeviceMessage'),
      });
    }
    return (
      status !== 'failed' ||
      confirm({
        destructive: true,
        title: t('form.autosave.leaveTitle'),
        message: t('form.autosave.leaveMessage'),
        confirmLabel: t('form.autosave.leave'),
        cancelLabel: t('common.keepEditing'),
      })
    );
  }

  // Covers the close button, Android back and the iOS swipe.
  usePreventRemove(true, async ({data}) => {
    if (isLeaving.current) {
      return;
    }
    isLeaving.current = true;
    if (autosaver.isFinished() || (await saveBeforeLeaving())) {
      navigation.dispatch(data.action);
    }
    isLeaving.current = false;
  });

  return {autosaver, autosave};
}
