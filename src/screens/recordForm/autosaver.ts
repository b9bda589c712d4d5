import type {FormStore} from '../../components/form/formStore';
import type {Clock} from '../../platform';
import type {RecordForm} from '../../types/entities';

export type AutosaveState =
  {status: 'unchanged' | 'saving' | 'saved'} | {status: 'failed'; error: unknown};

export interface Autosaver {
  /** Returns the function that stops it, which resolves after the form's tasks and last write. */
  start(): () => Promise<void>;
  /** Writes the form now. Resolves to the resulting state and never rejects. */
  flush(): Promise<AutosaveState>;
  /**
   * Runs the write that ends the form, such as Submit, with no autosave during or after it. If it
   * rejects, autosaving resumes.
   */
  finish(write: () => Promise<unknown>): Promise<void>;
  isFinished(): boolean;
}

interface AutosaverOptions {
  store: FormStore;
  clock: Clock;
  saveForm: (form: RecordForm) => Promise<unknown>;
  onStateChange: (state: AutosaveState) => void;
}

/** Counted from the first unsaved edit, so that continuous typing is saved too. */
const AUTOSAVE_DELAY_MS = 300;

/** Writes nothing until the form is edited, so that opening a form leaves no empty draft. */
export function createAutosaver(options: AutosaverOptions): Autosaver {
  const {store, clock, saveForm, onStateChange} = options;
  let savedForm = store.getState().form;
  let state: AutosaveState = {status: 'unchanged'};
  let lastWrite = Promise.resolve<AutosaveState>(state);
  let cancelTimer: (() => void) | undefined;
  let phase: 'editing' | 'finishing' | 'finished' = 'editing';

  const hasUnsavedEdits = () => phase === 'editing' && store.getState().form !== savedForm;

  function setState(nextState: AutosaveState) {
    state = nextState;
    onStateChange(state);
  }

  async function writeForm() {
    if (hasUnsavedEdits()) {
      const {form} = store.getState();
      try {
        await saveForm(form);
        savedForm = form;
        setState({status: hasUnsavedEdits() ? 'saving' : 'saved'});
      } catch (error) {
        setState({status: 'failed', error});
      }
    }
    return state;
  }

  function flush() {
    cancelTimer?.();
    cancelTimer = undefined;
    lastWrite = lastWrite.then(writeForm);
    return lastWrite;
  }

  function scheduleWrite() {
    if (hasUnsavedEdits() && !cancelTimer) {
      cancelTimer = clock.setTimer(flush, AUTOSAVE_DELAY_MS);
      // A failure stays on screen until a write succeeds.
      if (state.status !== 'failed') {
        setState({status: 'saving'});
      }
    }
  }

  return {
    flush,
    isFinished: () => phase === 'finished',
    start() {
      const unsubscribe = store.subscribe(scheduleWrite);
      return async () => {
        store.cancelTasks();
        await store.waitForTasks();
        unsubscribe();
        await flush();
      };
    },
    async finish(write) {
      phase = 'finishing';
      await lastWrite;
      try {
        await write();
        phase = 'finished';
      } catch (error) {
        phase = 'editing';
        await flush();
        throw error;
      }
    },
  };
}
