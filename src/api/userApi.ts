import type {FileStore} from '../platform/services';
import type {Authorizer} from './authorizer';
import {createFileApi, type FileApi} from './fileApi';
import {createHttpClient, createSender, type Connection} from './httpClient';
import {createOnlineApi, type OnlineApi} from './onlineApi';
import {createSyncApi, type SyncApi} from './syncApi';

/** The calls of one sign-in. */
export type UserApi = SyncApi & OnlineApi & FileApi;

interface UserApiOptions {
  connection: Connection;
  authorizer: Authorizer;
  files: FileStore;
  /** Aborts every request of the sign-in. */
  signal: AbortSignal;
}

export function createUserApi(options: UserApiOptions): UserApi {
  const send = createSender(options.connection, options.signal);
  const client = createHttpClient(config =>
    options.authorizer.authorize(accessToken =>
      send({...config, headers: {...config.headers, Authorization: `Bearer ${accessToken}`}}),
    ),
  );
  return {...createSyncApi(client), ...createOnlineApi(client), ...createFileApi(client, options)};
}
