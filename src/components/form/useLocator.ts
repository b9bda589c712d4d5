import {useEffect, useRef, useState} from 'react';
import {hasErrorCode, usePlatform, type PositionFix} from '../../platform';
import {usePrivacyNotice} from '../PrivacyNotice';
import {useCaptureAccess} from './useCaptureAccess';

export interface Locator {
  isLocating: boolean;
  /** Why the last request gave no fix. A denied permission has its own banner instead. */
  failure?: 'switchedOff' | 'noFix';
  /** Resolves to null when the request fails or is cancelled. */
  requestFix: () => Promise<PositionFix | null>;
  cancelRequest: () => void;
}

export function useLocator(): Locator {
  const {geolocation} = usePlatform();
  const {requestAccess} = useCaptureAccess();
  const ensurePrivacyAccepted = usePrivacyNotice();
  const [isLocating, setIsLocating] = useState(false);
  const [failure, setFailure] = useState<Locator['failure']>();
  const activeRequest = useRef<AbortController | null>(null);

  useEffect(() => () => activeRequest.current?.abort(), []);

  function cancelRequest() {
    activeRequest.current?.abort();
    setIsLocating(false);
    setFailure(undefined);
  }

  async function requestFix() {
    cancelRequest();
    const request = new AbortController();
    activeRequest.current = request;
    try {
      if (!(await ensurePrivacyAccepted()) || !(await requestAccess('location'))) {
        return null;
      }
      setIsLocating(!request.signal.aborted);
      const fix = await geolocation.getCurrentPosition({signal: request.signal});
      return request.signal.aborted ? null : fix;
    } catch (error) {
      if (!request.signal.aborted) {
        setFailure(hasErrorCode(error, 'unavailable') ? 'switchedOff' : 'noFix');
      }
      return null;
    } finally {
      if (activeRequest.current === request) {
        setIsLocating(false);
      }
    }
  }

  return {isLocating, failure, requestFix, cancelRequest};
}
