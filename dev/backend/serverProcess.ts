import {type ChildProcess, execFile, spawn} from 'node:child_process';
import {once} from 'node:events';
import path from 'node:path';
import {promisify} from 'node:util';
import {isUrlReady} from './network';
import {rootDirectory, SetupError} from './settings';
import {waitUntil} from './waitUntil';

const runFile = promisify(execFile);

export const serverBinary = path.join(rootDirectory, '.data/bin/tramo');

export type ServerEnvironment = Record<string, string>;

export async function buildServer(): Promise<void> {
  try {
    await runFile('go', ['build', '-buildvcs=false', '-o', serverBinary, './cmd/tramo'], {
      cwd: path.join(rootDirectory, 'server'),
    });
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'ENOENT') {
      throw new SetupError('The go command is not on PATH. Install Go 1.26 or later.');
    }
    throw error;
  }
}

/** Runs a `tramo` subcommand that exits by itself, such as `migrate`. */
export async function runServerCommand(
  args: string[],
  environment: ServerEnvironment,
): Promise<void> {
  await runFile(serverBinary, args, {env: {...process.env, ...environment}});
}

export function spawnServer(args: string[], environment: ServerEnvironment): ChildProcess {
  return spawn(serverBinary, args, {
    env: {...process.env, ...environment},
    stdio: ['ignore', 'inherit', 'inherit'],
  });
}

export function hasExited(child: ChildProcess): boolean {
  return child.exitCode !== null || child.signalCode !== null;
}

/** Waits until `url` answers with a 2xx, and fails at once if `child` exits first. */
export async function waitUntilReady(child: ChildProcess, url: string): Promise<void> {
  await waitUntil(`${url} responds`, () => {
    if (hasExited(child)) {
      throw new SetupError(`The process that serves ${url} exited; its output names the cause.`);
    }
    return isUrlReady(url);
  });
}

export async function stopProcess(
  child: ChildProcess,
  signal: NodeJS.Signals = 'SIGTERM',
): Promise<void> {
  if (!hasExited(child)) {
    child.kill(signal);
    await once(child, 'exit');
  }
}
