// `npm run dev`: the server, a fake SMTP inbox and Metro, on a database that is seeded once.
import {spawn} from 'node:child_process';
import path from 'node:path';
import {countUsers} from './backend/database';
import {startMailInbox} from './backend/mailInbox';
import {isPortOpen} from './backend/network';
import {stopProcess, waitUntilReady} from './backend/serverProcess';
import {databaseUrl, rootDirectory, SetupError} from './backend/settings';
import {type BackendUrls, startBackend} from './backend/startBackend';
import {seedContract} from './seed/seedContract';
import {createTestLogins, testPassword} from './seed/testLogins';

const apiPort = Number(process.env.DEV_API_PORT || 8080);
const metroPort = Number(process.env.DEV_METRO_PORT || 8081);
const inboxPort = Number(process.env.DEV_INBOX_PORT || 8025);

const logins = createTestLogins();
const stopCallbacks: (() => void | Promise<void>)[] = [];

async function stopAll(exitCode: number): Promise<never> {
  await Promise.all(stopCallbacks.splice(0).map(stop => stop()));
  process.exit(exitCode);
}

async function checkPortIsFree(port: number, settingName: string): Promise<void> {
  if (await isPortOpen(port)) {
    throw new SetupError(
      `Port ${port} is in use. Stop its process, or set ${settingName} in .env.`,
    );
  }
}

async function startMetro(): Promise<void> {
  const metro = spawn(
    process.execPath,
    ['node_modules/react-native/cli.js', 'start', '--port', String(metroPort), '--no-interactive'],
    {cwd: rootDirectory, stdio: ['ignore', 'inherit', 'inherit']},
  );
  stopCallbacks.push(() => stopProcess(metro));
  await waitUntilReady(metro, `http://localhost:${metroPort}/status`);
}

function printSummary({apiUrl, inboxUrl}: BackendUrls): void {
  console.log(`
Tramo is running. Press Ctrl-C to stop it.

  Browser preview  http://localhost:${metroPort}/preview?apiUrl=${apiUrl}
  Metro            http://localhost:${metroPort} (npm run android, npm run ios)
  API              ${apiUrl}
  Mail inbox       ${inboxUrl}

Test logins, all with the password ${testPassword}

  Administrator    ${logins.admin.email}
  Supervisor       ${logins.supervisor.email}
  Agents           ${logins.agent.email}, ${logins.secondAgent.email}
`);
}

async function startAll(): Promise<void> {
  await checkPortIsFree(apiPort, 'DEV_API_PORT');
  await checkPortIsFree(metroPort, 'DEV_METRO_PORT');
  await checkPortIsFree(inboxPort, 'DEV_INBOX_PORT');

  let isSeeding = true;
  const inbox = await startMailInbox({
    httpPort: inboxPort,
    onMessage: ({to, subject}) => isSeeding || console.log(`Mail to ${to}: ${subject}`),
  });
  stopCallbacks.push(inbox.stop);

  console.log('Building and starting the server…');
  const databaseName = new URL(databaseUrl).pathname.slice(1);
  const backend = await startBackend({
    databaseName,
    filesDirectory: path.join(rootDirectory, '.data/files', databaseName),
    port: apiPort,
    inbox,
    environment: {
      CORS_ALLOWED_ORIGINS: `http://localhost:${metroPort},http://127.0.0.1:${metroPort}`,
      ...(process.env.LISTEN_ADDRESS && {LISTEN_ADDRESS: process.env.LISTEN_ADDRESS}),
      ...(process.env.PUBLIC_URL && {PUBLIC_URL: process.env.PUBLIC_URL}),
    },
  });
  stopCallbacks.push(backend.stop);

  if ((await countUsers(databaseName)) === 0) {
    console.log('Seeding the sample contract…');
    await seedContract(backend, logins);
  }
  isSeeding = false;

  await startMetro();
  printSummary(backend);
}

process.on('SIGINT', () => stopAll(0));
process.on('SIGTERM', () => stopAll(0));

startAll().catch(error => {
  console.error(error instanceof SetupError ? `\n${error.message}\n` : error);
  return stopAll(1);
});
