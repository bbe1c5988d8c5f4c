import { LIMITS, type HumSearchQuery, type HumSearchResult } from '@anouta/core';
import { useEffect, useEffectEvent, useState } from 'react';
import {
  AppError,
  getFailureReason,
  isTransientFailure,
  type FailureReason,
} from '../services/errors/app-error';
import { logError } from '../services/errors/log-error';
import { checkConnection } from '../stores/connectivity-store';
import { searchByHum } from '../stores/hum-store';
import { discardRecording, recordClip, useRecorderStore } from '../stores/recorder-store';

const HUM_LIMITS = { minSeconds: LIMITS.minHumSeconds, maxSeconds: LIMITS.humSeconds };

export type HumSearchState =
  | { status: 'recording' }
  | { status: 'searching' }
  | { status: 'failed'; reason: FailureReason; hasClip: boolean };

interface HumSearch {
  state: HumSearchState;
  /** Re-sends the clip if one was kept, which costs no second search. Otherwise records again. */
  retrySearch: () => void;
}

/** Records a hum on mount and searches for it. Unmounting cancels both and deletes the clip. */
export function useHumSearch(
  type: HumSearchQuery['type'],
  onResult: (result: HumSearchResult) => void,
): HumSearch {
  const [attemptCount, setAttemptCount] = useState(1);
  const [searchFailure, setSearchFailure] = useState<FailureReason | null>(null);
  const hasClip = useRecorderStore((recorder) => recorder.status === 'recorded');
  const recorderFailure = useRecorderStore((recorder) =>
    recorder.status === 'failed' ? recorder.reason : null,
  );
  const handleResult = useEffectEvent(onResult);

  useEffect(() => {
    const controller = new AbortController();
    recordAndSearch(type, controller.signal)
      .then((result) => {
        if (result && !controller.signal.aborted) handleResult(result);
      })
      .catch((error: unknown) => {
        logError(error);
        if (controller.signal.aborted) return;
        const reason = getFailureReason(error);
        if (!canResendClip(reason)) discardRecording();
        setSearchFailure(reason);
      });
    return () => controller.abort();
  }, [type, attemptCount]);

  useEffect(() => discardRecording, []);

  function retrySearch(): void {
    setSearchFailure(null);
    setAttemptCount(attemptCount + 1);
  }

  const reason = searchFailure ?? recorderFailure;
  if (reason) return { state: { status: 'failed', reason, hasClip }, retrySearch };
  return { state: { status: hasClip ? 'searching' : 'recording' }, retrySearch };
}

function canResendClip(reason: FailureReason): boolean {
  return isTransientFailure(reason) || reason === 'quota_exhausted';
}

/** Resolves to null when no clip was recorded. The recorder store then holds the reason. */
async function recordAndSearch(
  type: HumSearchQuery['type'],
  signal: AbortSignal,
): Promise<HumSearchResult | null> {
  if (!(await checkConnection())) throw new AppError('offline');
  if (signal.aborted) return null;
  const recorder = useRecorderStore.getState();
  const clipUri = recorder.status === 'recorded' ? recorder.clipUri : await recordClip(HUM_LIMITS);
  return clipUri === null ? null : searchByHum(clipUri, type, signal);
}
