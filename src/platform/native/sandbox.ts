import * as fs from '@dr.pogodin/react-native-fs';
import type {FilePath} from '../services';

export function toAbsolutePath(path: FilePath): string {
  const root = path.startsWith('cache/') ? fs.CachesDirectoryPath : fs.DocumentDirectoryPath;
  return root + path.slice(path.indexOf('/'));
}

export function toFileUri(path: FilePath): string {
  return `file://${toAbsolutePath(path).split('/').map(encodeURIComponent).join('/')}`;
}

/** react-native-fs strips the scheme of a file URI but does not decode it. */
export function decodeFileUri(uri: string): string {
  return decodeURIComponent(uri.replace(/^file:\/\//, ''));
}

export async function removeIfPresent(absolutePath: string): Promise<void> {
  if (await fs.exists(absolutePath)) {
    await fs.unlink(absolutePath);
  }
}

/** Removes a temporary file. A failure is ignored, since the system also clears such files. */
export function discardTemporaryFile(absolutePath: string): Promise<void> {
  return removeIfPresent(absolutePath).catch(() => undefined);
}

export async function moveIntoSandbox(absolutePath: string, target: FilePath): Promise<void> {
  const targetPath = toAbsolutePath(target);
  await fs.mkdir(targetPath.slice(0, targetPath.lastIndexOf('/')));
  // iOS does not move a file over an existing one.
  await removeIfPresent(targetPath);
  await fs.moveFile(absolutePath, targetPath);
}
