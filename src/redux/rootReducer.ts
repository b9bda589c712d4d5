import {combineReducers, type Reducer} from '@reduxjs/toolkit';
import {persistReducer, type PersistConfig} from 'redux-persist';
import type {KeyValueStorage} from '../platform/services';
import {createPersistStorage} from '../storage/persistStorage';
import type {Tables} from '../storage/tables';
import {authSlice, type AuthState} from './auth/slice';
import {entitiesReducer} from './entities/slice';
import {queueSlice, type QueueState} from './queue/slice';
import {settingsSlice, type SettingsState} from './settings/slice';

export interface RootState {
  auth: AuthState;
  settings: SettingsState;
  queue: QueueState;
  entities: Tables;
}

/** redux-persist holds only state that is harmless to lose: it does not report a failed write. */
function persistKeys<State extends object>(
  storage: KeyValueStorage,
  key: string,
  reducer: Reducer<State>,
  whitelist: (keyof State & string)[],
): Reducer<State> {
  const config: PersistConfig<State> = {
    key,
    keyPrefix: 'tramo/state/',
    storage: createPersistStorage(storage),
    whitelist,
    // The default timeout would replace slowly loading state with the initial state.
    timeout: 0,
  };
  return persistReducer(config, reducer) as Reducer<State>;
}

export function createRootReducer(storage: KeyValueStorage): Reducer<RootState> {
  return combineReducers({
    auth: authSlice.reducer,
    settings: persistKeys(storage, 'settings', settingsSlice.reducer, ['values', 'recentChoices']),
    queue: persistKeys(storage, 'queue', queueSlice.reducer, ['retries', 'lastSyncAt']),
    entities: entitiesReducer,
  });
}
