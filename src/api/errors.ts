import {DownloadError, PlatformError, type PlatformErrorCode} from '../platform/errors';
import type {FieldError, Problem} from '../types/api';
import type {ErrorCode} from '../types/entities';

/** A failure with a code that the app translates. `message` is for developers. */
export class AppError extends Error {
  readonly fieldErrors: FieldError[];

  constructor(
    readonly code: ErrorCode,
    message: string,
    /** Present when the API rejected the request. */
    readonly problem?: Problem,
  ) {
    super(message);
    this.name = 'AppError';
    this.fieldErrors = problem?.errors ?? [];
  }
}

/** The error that the server would return for the same input. */
export function createValidationError(errors: FieldError[]): AppError {
  const title = `Invalid fields: ${errors.map(error => error.field).join(', ')}`;
  const code = 'validation_failed';
  return new AppError(code, title, {status: 422, code, title, errors});
}

const codeByPlatformCode: Partial<Record<PlatformErrorCode, ErrorCode>> = {
  storageFull: 'device_storage_full',
  fileNotFound: 'photo_file_missing',
  invalidImage: 'invalid_image',
  timeout: 'timeout',
};

const codeByDownloadStatus: Record<number, ErrorCode> = {
  401: 'unauthorized',
  403: 'forbidden',
  404: 'not_found',
};

export function toAppError(error: unknown, defaultCode: ErrorCode = 'unknown'): AppError {
  if (error instanceof AppError) {
    return error;
  }
  if (error instanceof PlatformError) {
    return new AppError(codeByPlatformCode[error.code] ?? defaultCode, error.message);
  }
  if (error instanceof DownloadError) {
    return new AppError(codeByDownloadStatus[error.status] ?? 'unavailable', error.message);
  }
  return new AppError(defaultCode, String(error));
}

export function rethrowStorageError(error: unknown): never {
  throw toAppError(error, 'device_storage_failed');
}

const RETRYABLE_STATUSES = [401, 408, 429];

/** True when repeating the same request cannot succeed. */
export function isRejection(error: AppError): boolean {
  const status = error.problem?.status;
  return status !== undefined && status < 500 && !RETRYABLE_STATUSES.includes(status);
}
