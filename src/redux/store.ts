import {configureStore, type Store} from '@reduxjs/toolkit';
import {createRootReducer, type RootState} from './rootReducer';
import type {AppDispatch, ThunkContext} from './thunk';

/** While a long queue drains, screens recompute their lists this often and not once per item. */
const BATCH_INTERVAL_MS = 500;

export type AppStore = Store<RootState> & {dispatch: AppDispatch};

export function createAppStore(context: ThunkContext): AppStore {
  return configureStore({
    reducer: createRootReducer(context.device.storage),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: context},
        // Both checks walk every stored record on each action.
        immutableCheck: false,
        serializableCheck: false,
      }),
    enhancers: getDefaultEnhancers =>
      getDefaultEnhancers({autoBatch: {type: 'timer', timeout: BATCH_INTERVAL_MS}}),
  });
}
