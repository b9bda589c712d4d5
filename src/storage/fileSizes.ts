import type {FileInfo} from '../platform/services';

export function sumFileSizes(files: FileInfo[]): number {
  return files.reduce((total, file) => total + file.sizeBytes, 0);
}

/** The oldest files, without which the rest fit in `maxBytes`. */
export function listExcessFiles(files: FileInfo[], maxBytes: number): FileInfo[] {
  let totalBytes = 0;
  return [...files]
    .sort((left, right) => right.modifiedAt - left.modifiedAt)
    .filter(file => (totalBytes += file.sizeBytes) > maxBytes);
}
