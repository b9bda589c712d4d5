import {useEffect, useEffectEvent, useState} from 'react';
import {
  previewAlignment,
  selectIsOnline,
  toAppError,
  useAppDispatch,
  useAppSelector,
  type AlignmentFile,
  type AppError,
} from '../../redux';
import type {AlignmentRoute, AlignmentSummary, Project} from '../../types/api';

interface PreviewResult {
  /** Kept after a rejection, so that another route can be chosen. */
  routes: AlignmentRoute[];
  summary?: AlignmentSummary;
  error?: AppError;
}

interface AlignmentPreviewState extends PreviewResult {
  /** While true, the other properties describe the previous request. */
  isLoading: boolean;
  retry: () => void;
}

/** Previews `file` again whenever it or the project's km range changes. */
export function useAlignmentPreview(project: Project, file: AlignmentFile): AlignmentPreviewState {
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const [attemptCount, setAttemptCount] = useState(0);
  const [result, setResult] = useState<PreviewResult & {requestKey?: string}>({routes: []});
  const requestKey = JSON.stringify([file, project.kmStart, project.kmEnd, attemptCount]);
  const retry = () => setAttemptCount(count => count + 1);

  const requestPreview = useEffectEvent(() => dispatch(previewAlignment(project.id, file)));
  useEffect(() => {
    let isCurrent = true;
    requestPreview().then(
      preview => isCurrent && setResult({...preview, requestKey}),
      error =>
        isCurrent && setResult(({routes}) => ({routes, error: toAppError(error), requestKey})),
    );
    return () => {
      isCurrent = false;
    };
  }, [requestKey]);

  const retryOfflineRequest = useEffectEvent(() => result.error?.code === 'offline' && retry());
  useEffect(() => {
    if (isOnline) {
      retryOfflineRequest();
    }
  }, [isOnline]);

  const {routes, summary, error} = result;
  return {routes, summary, error, isLoading: result.requestKey !== requestKey, retry};
}
