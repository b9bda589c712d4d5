import {createServer} from 'node:http';
import path from 'node:path';
import sirv from 'sirv';
import {listenOnLoopback} from '../../dev/backend/network';
import {rootDirectory} from '../../dev/backend/settings';
import {startTemporaryBackend} from '../../dev/backend/startBackend';
import {buildPreview} from '../../dev/buildPreview';

/** Serves the preview and starts a temporary backend. Workers read their URLs from the environment. */
export default async function setUp(): Promise<() => Promise<void>> {
  const previewDirectory = path.join(rootDirectory, '.data/preview');
  if (!process.env.E2E_REUSE_PREVIEW) {
    await buildPreview(previewDirectory);
  }
  const previewServer = createServer(sirv(previewDirectory));
  const previewUrl = `http://127.0.0.1:${await listenOnLoopback(previewServer)}`;
  const backend = await startTemporaryBackend({CORS_ALLOWED_ORIGINS: previewUrl});

  process.env.E2E_PREVIEW_URL = previewUrl;
  process.env.E2E_API_URL = backend.apiUrl;
  process.env.E2E_INBOX_URL = backend.inboxUrl;

  return async () => {
    previewServer.close().closeAllConnections();
    await backend.stop();
  };
}
