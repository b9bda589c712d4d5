import type {Session, User} from '../types/api';
import {toAppError} from './errors';

export interface Authorizer {
  getSession(): Session;
  /** Replaces the profile that the app shows after a restart. */
  storeUser(user: User): Promise<void>;
  /** Runs `request`, and once more with a new access token when it rejects with `unauthorized`. */
  authorize<T>(request: (accessToken: string) => Promise<T>): Promise<T>;
}

interface AuthorizerOptions {
  session: Session;
  refreshSession(refreshToken: string): Promise<Session>;
  storeSession(session: Session): Promise<void>;
  /** Called when the server rejects the refresh token, and for no other failure. */
  onExpired(): void;
}

export function createAuthorizer(options: AuthorizerOptions): Authorizer {
  let session = options.session;
  let activeRefresh: Promise<void> | null = null;

  async function refreshTokens(): Promise<void> {
    const refreshed = await options.refreshSession(session.refreshToken).catch(error => {
      if (toAppError(error).code === 'invalid_refresh_token') {
        options.onExpired();
      }
      throw error;
    });
    try {
      await options.storeSession(refreshed);
      session = refreshed;
    } catch {
      // Using a refresh token that is not stored would revoke the stored one.
      session = {...refreshed, refreshToken: session.refreshToken};
    }
  }

  async function replaceAccessToken(rejectedToken: string): Promise<void> {
    if (session.accessToken === rejectedToken) {
      activeRefresh ??= refreshTokens().finally(() => {
        activeRefresh = null;
      });
      await activeRefresh;
    }
  }

  return {
    getSession: () => session,
    async storeUser(user) {
      // A concurrent refresh stores newer tokens, which this write must not replace.
      await activeRefresh?.catch(() => undefined);
      session = {...session, user};
      // The next refresh stores the profile if this write fails.
      await options.storeSession(session).catch(() => undefined);
    },
    async authorize(request) {
      const {accessToken} = session;
      try {
        return await request(accessToken);
      } catch (error) {
        if (toAppError(error).code !== 'unauthorized') {
          throw error;
        }
        await replaceAccessToken(accessToken);
        return request(session.accessToken);
      }
    },
  };
}
