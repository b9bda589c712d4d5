import type {TFunction} from 'i18next';
import {formatPosition} from '../../domain/coordinates';
import {truncateText} from '../../domain/text';
import {translateError, type Formatters} from '../../i18n';
import type {AppError} from '../../redux';
import type {AlignmentError, Position} from '../../types/api';
import {formatDistance} from './formatDistance';

export type FixAction = 'chooseFile' | 'editPosts' | 'editRange' | 'retry';

export interface Rejection {
  title: string;
  /** The cause and how to correct it. */
  message: string;
  fixAction: FixAction;
  /** Where on the line the cause is. */
  position?: Position;
}

interface RejectionContext {
  t: TFunction;
  formatters: Formatters;
  postsCsv: string;
  /** The project's km range, formatted. */
  range: string;
}

const FIX_ACTIONS: Record<AlignmentError['code'], FixAction> = {
  unsupported_format: 'chooseFile',
  no_line: 'chooseFile',
  too_large: 'chooseFile',
  too_many_vertices: 'chooseFile',
  invalid_coordinates: 'chooseFile',
  gap: 'chooseFile',
  branch: 'chooseFile',
  overlap: 'chooseFile',
  route_required: 'retry',
  invalid_posts: 'editPosts',
  posts_off_line: 'editPosts',
  posts_inconsistent: 'editPosts',
  calibration_required: 'editRange',
  range_mismatch: 'editRange',
};

const MAX_QUOTED_LINE_LENGTH = 60;

function getAlignmentError(error: AppError): AlignmentError | undefined {
  return error.code === 'payload_too_large' ? {code: 'too_large'} : error.problem?.alignmentError;
}

function describeCause(error: AlignmentError, context: RejectionContext): string {
  const {t, formatters, postsCsv, range} = context;
  const {code, lineNumber, position, distanceMeters = 0} = error;
  if (code === 'invalid_posts' && lineNumber !== undefined) {
    const line = postsCsv.split(/\r\n?|\n/)[lineNumber - 1] ?? '';
    const text = truncateText(line.trim(), MAX_QUOTED_LINE_LENGTH);
    return t('alignment.errors.invalid_posts.lineMessage', {lineNumber, text});
  }
  const distance = formatDistance(distanceMeters, formatters);
  const message = t(`alignment.errors.${code}.message`, {distance, range});
  return position
    ? `${message} ${t('alignment.errors.position', {position: formatPosition(position)})}`
    : message;
}

/** Explains why a preview failed. */
export function describeRejection(error: AppError, context: RejectionContext): Rejection {
  const {t} = context;
  const alignmentError = getAlignmentError(error);
  if (alignmentError) {
    return {
      title: t(`alignment.errors.${alignmentError.code}.title`),
      message: describeCause(alignmentError, context),
      fixAction: FIX_ACTIONS[alignmentError.code],
      position: alignmentError.position,
    };
  }
  const title = t('alignment.errors.previewFailed');
  // The API layer reports every missing upload file with this code.
  return error.code === 'photo_file_missing'
    ? {title, message: t('errors.fileNotFound'), fixAction: 'chooseFile'}
    : {title, message: translateError(t, error), fixAction: 'retry'};
}
