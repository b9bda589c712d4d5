import type {CodeRequest, LinkRequest, LoginRequest, RegisterRequest, Session} from '../types/api';
import {createHttpClient, createSender, type Connection} from './httpClient';

/** The calls that need no access token. */
export interface AuthApi {
  requestCode(request: CodeRequest): Promise<void>;
  register(request: RegisterRequest): Promise<Session>;
  login(request: LoginRequest): Promise<Session>;
  exchangeLink(request: LinkRequest): Promise<Session>;
  refreshSession(refreshToken: string): Promise<Session>;
  logout(refreshToken: string): Promise<void>;
}

export function createAuthApi(connection: Connection, signal?: AbortSignal): AuthApi {
  const {requestJson, requestEmpty} = createHttpClient(createSender(connection, signal));
  const requestSession = (url: string, data: object) =>
    requestJson<Session>({method: 'POST', url, data}, 'refreshToken');
  return {
    requestCode: data => requestEmpty({method: 'POST', url: '/auth/code', data}, 202),
    register: data => requestSession('/auth/register', data),
    login: data => requestSession('/auth/login', data),
    exchangeLink: data => requestSession('/auth/link', data),
    refreshSession: refreshToken => requestSession('/auth/refresh', {refreshToken}),
    logout: refreshToken =>
      requestEmpty({method: 'POST', url: '/auth/logout', data: {refreshToken}}, 204),
  };
}
