import {randomUUID} from 'node:crypto';
import createClient, {type Client} from 'openapi-fetch';
import type {Language, Problem, User} from '../../src/types/api';
import type {paths} from '../../src/types/api.gen';
import {receiveSignInCode} from '../backend/mailInbox';
import type {BackendUrls} from '../backend/startBackend';

export interface Credentials {
  email: string;
  password: string;
  displayName: string;
  language?: Language;
}

/** A signed-in user of the public API. */
export interface Account extends Credentials {
  user: User;
  accessToken: string;
  apiUrl: string;
  api: Client<paths>;
}

/** Returns the body of a 2xx response, and throws on any other status. */
export async function getData<Data>(
  request: Promise<{data?: Data; error?: unknown; response: Response}>,
): Promise<Data> {
  const {data, error, response} = await request;
  if (!response.ok) {
    throw new Error(`${response.url} returned ${response.status}: ${JSON.stringify(error)}`);
  }
  return data as Data;
}

/** Path and header parameters of a queued write to the entity `id`. */
export function createOperationParams(id: string): {
  path: {id: string};
  header: {'Idempotency-Key': string};
} {
  return {path: {id}, header: {'Idempotency-Key': randomUUID()}};
}

/** Sends `bytes` as the `file` part of a multipart request. */
export async function sendFile(
  account: Account,
  method: 'POST' | 'PUT',
  requestPath: string,
  bytes: Uint8Array,
): Promise<{error?: Problem; response: Response}> {
  const body = new FormData();
  body.append('file', new Blob([new Uint8Array(bytes)]), 'upload');
  const response = await fetch(account.apiUrl + requestPath, {
    method,
    body,
    headers: {Authorization: `Bearer ${account.accessToken}`},
  });
  const responseText = await response.text();
  return {response, error: response.ok ? undefined : JSON.parse(responseText)};
}

/** Like `sendFile`, but throws on any status other than 2xx. */
export async function uploadFile(...args: Parameters<typeof sendFile>): Promise<void> {
  await getData(sendFile(...args));
}

export async function registerAccount(
  {apiUrl, inboxUrl}: BackendUrls,
  credentials: Credentials,
): Promise<Account> {
  const {email, password, displayName, language = 'en'} = credentials;
  const api = createClient<paths>({baseUrl: apiUrl});
  const {code} = await receiveSignInCode(inboxUrl, email, () =>
    getData(api.POST('/auth/code', {body: {email, language}})),
  );
  const {accessToken, user} = await getData(
    api.POST('/auth/register', {body: {email, code, password, displayName, language}}),
  );
  const headers = {Authorization: `Bearer ${accessToken}`};
  return {...credentials, user, accessToken, apiUrl, api: createClient({baseUrl: apiUrl, headers})};
}
