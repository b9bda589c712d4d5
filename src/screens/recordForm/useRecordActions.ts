import {StackActions, useNavigation} from '@react-navigation/native';
import Trash2 from 'lucide-react-native/icons/trash-2';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import type {FormStore} from '../../components/form/formStore';
import {useConfirm, useToast} from '../../components/ui';
import {normalizeContent} from '../../domain/fieldValues';
import {findFormErrors} from '../../domain/form/formErrors';
import {
  deleteRecord,
  saveRecord,
  selectIsOnline,
  selectProject,
  useAppDispatch,
  useAppSelector,
} from '../../redux';
import type {FieldError} from '../../types/api';
import type {RecordForm} from '../../types/entities';
import type {Autosaver} from './autosaver';

type SaveAction = 'saveDraft' | 'submit' | 'submitAndAddAnother';

interface RecordActionsOptions {
  store: FormStore;
  autosaver: Autosaver;
  templateId: string;
  /** The form of a new record as it opened. It is not saved until it is edited. */
  blankForm?: RecordForm;
  isReturned: boolean;
  onInvalid: (errors: FieldError[]) => void;
}

interface RecordActions {
  runningAction?: SaveAction | 'delete';
  /** Why the last action failed. The form is still open and holds everything. */
  failure?: unknown;
  saveForm: (action: SaveAction) => Promise<void>;
  deleteDraft: () => Promise<void>;
}

export function useRecordActions(options: RecordActionsOptions): RecordActions {
  const {store, autosaver, templateId, blankForm, isReturned, onInvalid} = options;
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showToast = useToast();
  const isOnline = useAppSelector(selectIsOnline);
  const {projectId} = store.getState().form;
  const isRemoved = useAppSelector(state => selectProject(state, projectId)?.isRemoved);
  const [runningAction, setRunningAction] = useState<RecordActions['runningAction']>();
  const [failure, setFailure] = useState<unknown>();
  const isRunning = useRef(false);

  async function runAction(action: SaveAction | 'delete', perform: () => Promise<void>) {
    if (isRunning.current || autosaver.isFinished()) {
      return;
    }
    isRunning.current = true;
    setRunningAction(action);
    setFailure(undefined);
    try {
      await perform();
    } catch (error) {
      setFailure(error);
    } finally {
      isRunning.current = false;
      setRunningAction(undefined);
    }
  }

  function showSavedToast(status: 'draft' | 'submitted') {
    if (isRemoved) {
      showToast({
        tone: 'warning',
        title: t('form.keptOnDevice'),
        message: t('sync.reason.removed'),
      });
      return;
    }
    const draftTitle = t(isReturned ? 'form.changesSaved' : 'form.draftSaved');
    showToast({
      title: status === 'draft' ? draftTitle : t('form.submitted'),
      message: isOnline ? undefined : t('form.queuedOffline'),
    });
  }

  async function validateAndSave(action: SaveAction) {
    Keyboard.dismiss();
    await store.waitForTasks();
    const status = action === 'saveDraft' ? 'draft' : 'submitted';
    const errors = findFormErrors(store.getState(), status);
    store.update(state => ({...state, errors}));
    if (errors.length > 0) {
      onInvalid(errors);
      return;
    }

    const {fields, form} = store.getState();
    // The second tap of a double tap can land on Submit of a form that has just opened.
    if (form === blankForm) {
      showToast({tone: 'warning', title: t('form.blank')});
      return;
    }
    await autosaver.finish(() => dispatch(saveRecord(normalizeContent(fields, form), status)));
    showSavedToast(status);
    // The agent may have closed the form during the write.
    if (!navigation.isFocused()) {
      return;
    }
    if (action === 'submitAndAddAnother') {
      navigation.dispatch(StackActions.replace('RecordForm', {projectId, templateId}));
    } else {
      navigation.goBack();
    }
  }

  async function deleteDraft() {
    const isConfirmed = await confirm({
      destructive: true,
      icon: Trash2,
      title: t('form.delete.title'),
      message: t('form.delete.message'),
      confirmLabel: t('common.delete'),
    });
    if (isConfirmed) {
      await runAction('delete', async () => {
        await autosaver.finish(() => dispatch(deleteRecord(store.getState().form.recordId)));
        showToast({title: t('form.delete.done')});
        // The record's detail screen has nothing left to show.
        const isAboveDetail = navigation.getState()?.routes.at(-2)?.name === 'RecordDetail';
        navigation.dispatch(StackActions.pop(isAboveDetail ? 2 : 1));
      });
    }
  }

  return {
    runningAction,
    failure,
    deleteDraft,
    saveForm: action => runAction(action, () => validateAndSave(action)),
  };
}
