import type {ThunkAction, ThunkDispatch, UnknownAction} from '@reduxjs/toolkit';
import type {Limit} from 'p-limit';
import type {Authorizer} from '../api/authorizer';
import {AppError} from '../api/errors';
import type {Connection} from '../api/httpClient';
import type {UserApi} from '../api/userApi';
import type {DeviceServices} from '../platform/services';
import type {ImageCache} from '../storage/imageCache';
import type {Transaction} from '../storage/transaction';
import type {UserDatabase} from '../storage/userDatabase';
import type {RootState} from './rootReducer';

/** Everything that belongs to one sign-in. Nothing in it works after the sign-out. */
export interface UserSession {
  userId: string;
  api: UserApi;
  authorizer: Authorizer;
  database: UserDatabase;
  imageCache: ImageCache;
  device: DeviceServices;
  /** For each screen, the ids of the records that it shows and that must stay in memory. */
  recordHolds: Set<ReadonlySet<string>>;
  /** Aborted by the sign-out. */
  signal: AbortSignal;
  dispatch: AppDispatch;
  getState(): RootState;
  /**
   * Runs `build` alone on the current tables, stores its changes atomically and only then shows
   * them. When it rejects, nothing has changed. With `isBatched`, subscribers are told of a
   * series of commits together.
   */
  commit<Result>(
    build: (transaction: Transaction) => Result,
    options?: {isBatched: boolean},
  ): Promise<Result>;
}

export interface SyncEngine {
  /** Resets the retry delays and resolves after one push and pull. Photos continue afterwards. */
  syncNow(): Promise<void>;
  /** Sends whatever is due. */
  requestPush(): void;
}

/** Delays the sign-out of an expired session until unsaved input is stored. */
export interface SessionHold {
  requestRelease(): void;
  released: Promise<void>;
}

export interface ActiveSession extends UserSession {
  holds: Set<SessionHold>;
  sync: SyncEngine;
  abort(): void;
}

export interface ThunkContext {
  device: DeviceServices;
  connection: Connection;
  startSync(session: UserSession): SyncEngine;
  /** Serializes the storage access of all sign-ins. */
  runExclusive: Limit;
  session: ActiveSession | null;
}

export type AppDispatch = ThunkDispatch<RootState, ThunkContext, UnknownAction>;
export type AppThunk<Result> = ThunkAction<Result, RootState, ThunkContext, UnknownAction>;
export type AsyncThunk<Result = void> = AppThunk<Promise<Result>>;

export function createSignedOutError(): AppError {
  return new AppError('unauthorized', 'No user is signed in');
}

/** A thunk that needs a signed-in user. */
export function createSessionThunk<Result>(
  run: (session: ActiveSession) => Promise<Result>,
): AsyncThunk<Result> {
  return async (_dispatch, _getState, {session}) => {
    if (!session) {
      throw createSignedOutError();
    }
    return run(session);
  };
}

export function requireEntity<Entity>(entity: Entity | undefined, id: string): Entity {
  if (entity === undefined) {
    throw new AppError('not_found', `Entity ${id} is not on this device`);
  }
  return entity;
}
