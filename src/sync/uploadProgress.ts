import type {PhotoFile, ProgressListener} from '../api/fileApi';
import {queueActions} from '../redux/queue/slice';
import type {UserSession} from '../redux/thunk';

/** Progress is reported in this many steps per record, to limit renders. */
const PROGRESS_STEP_COUNT = 20;

interface ProgressReporter {
  start(upload: PhotoFile): ProgressListener;
  finish(upload: PhotoFile): void;
}

/** Publishes the share of each record's photos that the server has, counting those in flight. */
export function createProgressReporter({
  dispatch,
  getState,
  signal,
}: UserSession): ProgressReporter {
  const fractionsByUpload = new Map<PhotoFile, number>();

  function publishProgress(recordId: string): void {
    if (signal.aborted) {
      return;
    }
    const {entities, queue} = getState();
    const activeEntries = [...fractionsByUpload].filter(([upload]) => upload.recordId === recordId);
    if (activeEntries.length === 0) {
      dispatch(queueActions.uploadProgressed({recordId}));
      return;
    }
    const photos = entities.records.get(recordId)?.photos ?? [];
    const sentCount = activeEntries.reduce(
      (total, [, fraction]) => total + fraction,
      photos.filter(photo => photo.remoteKey).length,
    );
    const fraction =
      Math.floor(Math.min(sentCount / Math.max(photos.length, 1), 1) * PROGRESS_STEP_COUNT) /
      PROGRESS_STEP_COUNT;
    if (fraction !== queue.uploadProgress[recordId]) {
      dispatch(queueActions.uploadProgressed({recordId, fraction}));
    }
  }

  return {
    start(upload) {
      fractionsByUpload.set(upload, 0);
      publishProgress(upload.recordId);
      return fraction => {
        // axios throttles progress events, so one can arrive after the response.
        if (fractionsByUpload.has(upload)) {
          fractionsByUpload.set(upload, fraction);
          publishProgress(upload.recordId);
        }
      };
    },
    finish(upload) {
      fractionsByUpload.delete(upload);
      publishProgress(upload.recordId);
    },
  };
}
