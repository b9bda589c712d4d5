import {createAuthApi} from '../../api/authApi';
import {createAuthorizer} from '../../api/authorizer';
import {rethrowStorageError} from '../../api/errors';
import {createUserApi} from '../../api/userApi';
import {getShareDirectory} from '../../storage/filePaths';
import {createImageCache} from '../../storage/imageCache';
import {removeSession, writeSession} from '../../storage/sessionStorage';
import {Transaction} from '../../storage/transaction';
import {createUserDatabase} from '../../storage/userDatabase';
import type {Session} from '../../types/api';
import {changesStored} from '../entities/slice';
import {listOrphanedPhotoFiles, removeFiles} from '../photos/cleanUp';
import {createSignedOutError} from '../thunk';
import type {AsyncThunk, SessionHold, ThunkContext, UserSession} from '../thunk';
import {signedIn, signedOut, type SignOutReason} from './slice';

/** Runs `task` alone, unless the sign-in of `signal` has ended by then. */
function runInSession<Result>(
  context: ThunkContext,
  signal: AbortSignal,
  task: () => Promise<Result>,
): Promise<Result> {
  return context.runExclusive(() =>
    signal.aborted ? Promise.reject(createSignedOutError()) : task(),
  );
}

/** Ends the sign-in of `signal` after the writes in progress. The data of the user stays stored. */
export function closeSession(signal: AbortSignal, reason: SignOutReason): AsyncThunk {
  return (dispatch, _getState, context) =>
    context.runExclusive(async () => {
      if (signal.aborted) {
        return;
      }
      await removeSession(context.device.storage).catch(error => {
        // Tokens that the server has revoked are harmless to leave behind.
        if (reason === null) {
          rethrowStorageError(error);
        }
      });
      context.session?.abort();
      context.session = null;
      dispatch(signedOut(reason));
    });
}

function closeExpiredSession(signal: AbortSignal, holds: Set<SessionHold>): AsyncThunk {
  return async dispatch => {
    for (const hold of holds) {
      hold.requestRelease();
      await hold.released;
    }
    await dispatch(closeSession(signal, 'sessionExpired'));
  };
}

/** Loads the data of the user of `tokens` and starts to sync it. The caller holds `runExclusive`. */
export function openSession(tokens: Session): AsyncThunk {
  return async (dispatch, getState, context) => {
    const {device, connection} = context;
    const userId = tokens.user.id;
    const database = createUserDatabase(device.storage, userId);
    const {tables, hasCorruptRows} = await database.load();
    // Listed before any form can open, because a new photo is unreferenced until its autosave.
    const orphanedPaths = hasCorruptRows
      ? []
      : await listOrphanedPhotoFiles(device.files, userId, tables).catch(() => []);

    const controller = new AbortController();
    const {signal} = controller;
    const holds = new Set<SessionHold>();
    const authorizer = createAuthorizer({
      session: tokens,
      refreshSession: createAuthApi(connection, signal).refreshSession,
      storeSession: refreshed =>
        runInSession(context, signal, () => writeSession(device.storage, refreshed)),
      onExpired: () => dispatch(closeExpiredSession(signal, holds)),
    });
    const api = createUserApi({connection, authorizer, files: device.files, signal});
    const session: UserSession = {
      userId,
      api,
      authorizer,
      database,
      imageCache: createImageCache(device.files, userId, api.downloadFile),
      device,
      recordHolds: new Set(),
      signal,
      dispatch,
      getState,
      commit: (build, options) =>
        runInSession(context, signal, async () => {
          const transaction = new Transaction(getState().entities);
          const result = build(transaction);
          const changes = transaction.listChanges();
          if (changes.length > 0) {
            await database.write(changes).catch(rethrowStorageError);
            dispatch(changesStored(changes, options?.isBatched ?? false));
          }
          return result;
        }),
    };

    context.session?.abort();
    dispatch(signedIn({user: tokens.user, tables}));
    context.session = {
      ...session,
      holds,
      sync: context.startSync(session),
      abort: () => controller.abort(),
    };
    void removeFiles(device.files, [getShareDirectory(userId), ...orphanedPaths]);
  };
}
