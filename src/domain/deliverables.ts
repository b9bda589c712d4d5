import type {
  DeliverableFormat,
  DeliverableJob,
  DeliverablePreview,
  QueryFilters,
} from '../types/api';
import {MAX_DELIVERABLE_RECORD_COUNT} from './limits';

export type LinkState = 'active' | 'expired' | 'revoked';

export const DELIVERABLE_FORMATS: DeliverableFormat[] = ['pdf', 'xlsx', 'kml'];

export const MIME_TYPES: Record<DeliverableFormat, string> = {
  pdf: 'application/pdf',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  kml: 'application/vnd.google-earth.kml+xml',
};

/** The client pays on these files, so a new selection holds approved records only. */
export const DEFAULT_DELIVERABLE_FILTERS: QueryFilters = {statuses: ['approved']};

export function allowsUnapprovedRecords({statuses = [], date}: QueryFilters): boolean {
  const allowsOtherStatus = statuses.length === 0 || statuses.some(status => status !== 'approved');
  return allowsOtherStatus && date?.basis !== 'approved';
}

/** Returns why the server would reject a job for these records. */
export function getRecordCountProblem({
  recordCount,
}: Pick<DeliverablePreview, 'recordCount'>): 'noRecords' | 'tooManyRecords' | undefined {
  if (recordCount === 0) {
    return 'noRecords';
  }
  return recordCount > MAX_DELIVERABLE_RECORD_COUNT ? 'tooManyRecords' : undefined;
}

/** Returns undefined for a job without files, which has no links. */
export function getLinkState(
  job: Pick<DeliverableJob, 'files' | 'linkExpiresAt' | 'linkRevokedAt'>,
  now: number,
): LinkState | undefined {
  if (job.files.length === 0) {
    return undefined;
  }
  if (job.linkRevokedAt) {
    return 'revoked';
  }
  return Date.parse(job.linkExpiresAt) <= now ? 'expired' : 'active';
}
