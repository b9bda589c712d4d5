import {type ChildProcess, spawn} from 'node:child_process';
import {once} from 'node:events';
import {open, readFile} from 'node:fs/promises';
import {hasExited, stopProcess} from '../backend/serverProcess';
import {waitUntil} from '../backend/waitUntil';

const startTimeoutMs = 180_000;

interface ProcessOptions {
  name: string;
  command: [executable: string, ...args: string[]];
  logPath: string;
  environment?: Record<string, string | undefined>;
  isReady(): Promise<boolean>;
}

/** A child process that can be killed and started again. Nothing restarts it by itself. */
export class ManagedProcess {
  private child?: ChildProcess;

  constructor(private readonly options: ProcessOptions) {}

  get name(): string {
    return this.options.name;
  }

  get isRunning(): boolean {
    return this.child !== undefined && !hasExited(this.child);
  }

  /** Does nothing when the process is running. */
  async start(): Promise<void> {
    if (this.isRunning) {
      return;
    }
    const {command, logPath, environment, isReady} = this.options;
    const [executable, ...args] = command;
    const log = await open(logPath, 'a');
    this.child = spawn(executable, args, {
      env: {...process.env, ...environment},
      stdio: ['ignore', log.fd, log.fd],
    });
    await once(this.child, 'spawn').finally(() => log.close());
    await waitUntil(
      `${this.name} is ready`,
      () => {
        if (!this.isRunning) {
          throw new Error(`${this.name} exited during its start; see ${logPath}`);
        }
        return isReady();
      },
      startTimeoutMs,
    );
  }

  async kill(): Promise<void> {
    if (this.child) {
      await stopProcess(this.child, 'SIGKILL');
    }
  }

  async getPeakMemoryMiB(): Promise<number> {
    const status = await readFile(`/proc/${this.child?.pid}/status`, 'utf8');
    return Math.round(Number(status.match(/VmHWM:\s+(\d+) kB/)?.[1]) / 1024);
  }
}
