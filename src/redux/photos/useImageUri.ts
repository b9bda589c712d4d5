import {useCallback, useEffect, useState} from 'react';
import {toAppError} from '../../api/errors';
import {usePlatform} from '../../platform/PlatformContext';
import type {FilePath} from '../../platform/services';
import type {ImageSize} from '../../storage/imageCache';
import {useAppDispatch, useAppSelector} from '../hooks';
import {selectIsOnline} from '../queue/selectors';
import {getKnownImagePath, loadImage, type ImageSource} from './thunks';

interface ImageUri {
  uri?: string;
  /** `missing` means that the server has not received the file. */
  status: 'loading' | 'ready' | 'missing' | 'failed';
  retry(): void;
}

interface LoadOutcome {
  requestKey: string;
  status: ImageUri['status'];
  path?: FilePath;
}

/** Resolves a photo or logo to a URI for `<Image>`. A failed download repeats on reconnecting. */
export function useImageUri(source: ImageSource | undefined, size: ImageSize): ImageUri {
  const {localUri, remoteKey} = source ?? {};
  const {files} = usePlatform();
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const [attemptCount, setAttemptCount] = useState(0);
  const [outcome, setOutcome] = useState<LoadOutcome>();
  // A recycled list row must not show the outcome of its previous source.
  const requestKey = [localUri, remoteKey, size, attemptCount].join();
  const hasSource = Boolean(localUri ?? remoteKey);

  useEffect(() => {
    if (!hasSource) {
      return;
    }
    let isCurrent = true;
    dispatch(loadImage({localUri, remoteKey}, size)).then(
      path => {
        if (isCurrent) {
          setOutcome({requestKey, status: 'ready', path});
        }
      },
      error => {
        if (isCurrent) {
          const isMissing = toAppError(error).code === 'photo_file_missing';
          setOutcome({requestKey, status: isMissing ? 'missing' : 'failed'});
        }
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [dispatch, hasSource, isOnline, localUri, remoteKey, requestKey, size]);

  const retry = useCallback(() => setAttemptCount(count => count + 1), []);
  if (outcome?.requestKey === requestKey) {
    return {status: outcome.status, uri: outcome.path && files.getDisplayUri(outcome.path), retry};
  }
  const knownPath = dispatch(getKnownImagePath({localUri, remoteKey}, size));
  if (knownPath) {
    return {status: 'ready', uri: files.getDisplayUri(knownPath), retry};
  }
  return {status: hasSource ? 'loading' : 'missing', retry};
}
