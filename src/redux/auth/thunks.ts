import {createAuthApi, type AuthApi} from '../../api/authApi';
import {rethrowStorageError} from '../../api/errors';
import {
  getImageCacheDirectory,
  getPhotoDirectory,
  getShareDirectory,
} from '../../storage/filePaths';
import {readSession, writeSession} from '../../storage/sessionStorage';
import type {
  CodePurpose,
  DeletionPreview,
  LinkRequest,
  LoginRequest,
  PasswordInput,
  RegisterRequest,
  Session,
} from '../../types/api';
import {removeFiles} from '../photos/cleanUp';
import {queueActions} from '../queue/slice';
import {selectLanguage} from '../settings/selectors';
import {createSessionThunk, type AppThunk, type AsyncThunk} from '../thunk';
import {closeSession, openSession} from './session';
import {loadFailed, loadStarted, profileReceived, signedOut} from './slice';

/** Opens the stored sign-in, with or without a network. */
export function restoreSession(): AsyncThunk {
  return (dispatch, _getState, context) =>
    context.runExclusive(async () => {
      if (context.session) {
        return;
      }
      dispatch(loadStarted());
      try {
        const tokens = await readSession(context.device.storage);
        dispatch(queueActions.retriesExpired());
        await (tokens ? dispatch(openSession(tokens)) : dispatch(signedOut(null)));
      } catch {
        dispatch(loadFailed());
      }
    });
}

function authenticate(requestSession: (api: AuthApi) => Promise<Session>): AsyncThunk {
  return async (dispatch, _getState, context) => {
    const tokens = await requestSession(createAuthApi(context.connection));
    await context
      .runExclusive(async () => {
        await writeSession(context.device.storage, tokens);
        await dispatch(openSession(tokens));
      })
      .catch(rethrowStorageError);
  };
}

export function requestCode(email: string, purpose: CodePurpose): AsyncThunk {
  return (_dispatch, getState, {connection}) =>
    createAuthApi(connection).requestCode({email, purpose, language: selectLanguage(getState())});
}

export function register(request: Omit<RegisterRequest, 'language'>): AsyncThunk {
  return (dispatch, getState) =>
    dispatch(authenticate(api => api.register({...request, language: selectLanguage(getState())})));
}

export function signIn(request: LoginRequest): AsyncThunk {
  return authenticate(api => api.login(request));
}

/** Rejects with `account_required` for a valid credential without an account. */
export function signInWithLink(request: LinkRequest): AsyncThunk {
  return authenticate(api => api.exchangeLink(request));
}

/** Pending work stays on the device and is sent after the same user signs in again. */
export function signOut(): AsyncThunk {
  return async (dispatch, _getState, {session, connection}) => {
    if (session) {
      await dispatch(closeSession(session.signal, null));
      // Offline, the token expires on the server; the device no longer has it.
      createAuthApi(connection)
        .logout(session.authorizer.getSession().refreshToken)
        .catch(() => undefined);
    }
  };
}

/**
 * Keeps the user's storage writable until the returned function is called, even if the session
 * expires. An expiry calls `requestRelease`.
 */
export function holdSession(requestRelease: () => void): AppThunk<() => void> {
  return (_dispatch, _getState, {session}) => {
    let resolveReleased: () => void;
    const released = new Promise<void>(resolve => (resolveReleased = resolve));
    const hold = {requestRelease, released};
    session?.holds.add(hold);
    return () => {
      session?.holds.delete(hold);
      resolveReleased();
    };
  };
}

export function updateProfile(displayName: string): AsyncThunk {
  return createSessionThunk(async ({api, authorizer, dispatch, getState}) => {
    const user = await api.updateProfile({displayName, language: selectLanguage(getState())});
    dispatch(profileReceived(user));
    await authorizer.storeUser(user);
  });
}

export function changePassword(input: PasswordInput): AsyncThunk {
  return createSessionThunk(({api}) => api.changePassword(input));
}

export function fetchDeletionPreview(): AsyncThunk<DeletionPreview> {
  return createSessionThunk(({api}) => api.previewDeletion());
}

/** Rejects with `sole_administrator`; otherwise signs out and erases the user's local data. */
export function requestDeletion(): AsyncThunk {
  return createSessionThunk(async ({api, database, device, dispatch, signal, userId}) => {
    await api.requestDeletion();
    await dispatch(closeSession(signal, 'accountDeleted'));
    await database.clear().catch(rethrowStorageError);
    await removeFiles(device.files, [
      getPhotoDirectory(userId),
      getImageCacheDirectory(userId),
      getShareDirectory(userId),
    ]);
  });
}
