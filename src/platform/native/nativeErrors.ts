import {PlatformError, type PlatformErrorCode} from '../errors';

// The libraries pass on each system's own errors: errno names and SQLite messages on Android,
// NSError domains and codes on iOS. The iOS image resizer has only its own message.
const STORAGE_FULL_PATTERN =
  /ENOSPC|No space left|SQLITE_FULL|disk is full|NSCocoaErrorDomain:640\b|NSPOSIXErrorDomain:28\b|Can't save the image/i;
const FILE_NOT_FOUND_PATTERN = /ENOENT|File does not exist|NSCocoaErrorDomain:(4|260)\b/i;

export function toPlatformError(
  error: unknown,
  defaultCode: PlatformErrorCode = 'unknown',
): PlatformError {
  if (error instanceof PlatformError) {
    return error;
  }
  const {code = '', message = ''} = error as {code?: string; message?: string};
  const description = `${code} ${message}`.trim();
  if (STORAGE_FULL_PATTERN.test(description)) {
    return new PlatformError('storageFull', description);
  }
  if (FILE_NOT_FOUND_PATTERN.test(description)) {
    return new PlatformError('fileNotFound', description);
  }
  return new PlatformError(defaultCode, description);
}

/** A rejection handler that rethrows a library's error as a `PlatformError`. */
export function throwPlatformError(error: unknown): never {
  throw toPlatformError(error);
}
