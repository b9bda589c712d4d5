import {existsSync} from 'node:fs';
import path from 'node:path';
import {SetupError} from './backend/settings';

const executableNames = ['chromium', 'chromium-browser', 'google-chrome'];

/** Returns CHROMIUM_PATH, or else the first Chromium executable on PATH. */
export function findChromium(): string {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const executable =
    process.env.CHROMIUM_PATH ||
    executableNames
      .flatMap(name => directories.map(directory => path.join(directory, name)))
      .find(candidate => existsSync(candidate));
  if (!executable) {
    throw new SetupError('Chromium is not on PATH. Install it, or set CHROMIUM_PATH in .env.');
  }
  return executable;
}
