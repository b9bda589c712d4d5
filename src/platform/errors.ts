export type PlatformErrorCode =
  | 'aborted'
  | 'fileNotFound'
  | 'invalidImage'
  | 'permissionDenied'
  | 'storageFull'
  | 'timeout'
  | 'unavailable'
  | 'unknown';

/** A failure of a device service, with a code that is the same on Android and iOS. */
export class PlatformError extends Error {
  constructor(
    readonly code: PlatformErrorCode,
    message: string,
  ) {
    super(message);
    this.name = 'PlatformError';
  }
}

/** A download that the server answered with a status other than 200. */
export class DownloadError extends Error {
  constructor(readonly status: number) {
    super(`Download failed with HTTP status ${status}`);
    this.name = 'DownloadError';
  }
}

export function hasErrorCode(error: unknown, code: PlatformErrorCode): boolean {
  return error instanceof PlatformError && error.code === code;
}
