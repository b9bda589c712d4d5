import type {FormState} from '../../domain/form/formState';

/**
 * Holds one open form outside React, so that each control subscribes to its own value and a
 * keystroke renders only that control.
 */
export interface FormStore {
  getState(): FormState;
  update(transition: (state: FormState) => FormState): void;
  subscribe(listener: () => void): () => void;
  /** Registers work whose result belongs in the record, such as compressing a photo. */
  trackTask(task: Promise<unknown>, cancel?: () => void): void;
  /** Cancels the tasks that can be cancelled, such as waiting for a fix. */
  cancelTasks(): void;
  waitForTasks(): Promise<void>;
}

export function createFormStore(initialState: FormState): FormStore {
  let state = initialState;
  const listeners = new Set<() => void>();
  const tasks = new Map<Promise<unknown>, (() => void) | undefined>();
  return {
    getState: () => state,
    update(transition) {
      state = transition(state);
      listeners.forEach(listener => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    trackTask(task, cancel) {
      const removeTask = () => tasks.delete(task);
      tasks.set(task, cancel);
      task.then(removeTask, removeTask);
    },
    cancelTasks: () => tasks.forEach(cancel => cancel?.()),
    async waitForTasks() {
      while (tasks.size > 0) {
        await Promise.allSettled(tasks.keys());
      }
    },
  };
}
