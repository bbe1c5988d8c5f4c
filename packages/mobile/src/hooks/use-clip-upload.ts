import { useEffect, useEffectEvent, useState } from 'react';
import {
  AppError,
  getFailureReason,
  isTransientFailure,
  type FailureReason,
} from '../services/errors/app-error';
import { logError } from '../services/errors/log-error';
import { checkConnection } from '../stores/connectivity-store';
import {
  discardRecording,
  recordClip,
  useRecorderStore,
  type RecordingOptions,
} from '../stores/recorder-store';

export type ClipUploadState =
  | { status: 'recording' }
  | { status: 'uploading' }
  | { status: 'failed'; reason: FailureReason; hasClip: boolean };

export interface ClipUpload {
  state: ClipUploadState;
  /** Re-sends the clip if one was kept. Otherwise records again. */
  retryUpload: () => void;
}

/** Records a clip on mount and uploads it. Unmounting cancels both and deletes the clip. */
export function useClipUpload<Result>(
  options: RecordingOptions,
  uploadClip: (clipUri: string, signal: AbortSignal) => Promise<Result>,
  onResult: (result: Result, clipUri: string) => void,
): ClipUpload {
  const [attemptCount, setAttemptCount] = useState(1);
  const [uploadFailure, setUploadFailure] = useState<FailureReason | null>(null);
  const hasClip = useRecorderStore((recorder) => recorder.status === 'recorded');
  const recorderFailure = useRecorderStore((recorder) =>
    recorder.status === 'failed' ? recorder.reason : null,
  );

  const runAttempt = useEffectEvent(async (signal: AbortSignal): Promise<void> => {
    const clipUri = await obtainClip(options, signal);
    if (clipUri === null) return;
    const result = await uploadClip(clipUri, signal);
    if (!signal.aborted) onResult(result, clipUri);
  });

  useEffect(() => {
    const controller = new AbortController();
    runAttempt(controller.signal).catch((error: unknown) => {
      logError(error);
      if (controller.signal.aborted) return;
      const reason = getFailureReason(error);
      if (!canResendClip(reason)) discardRecording();
      setUploadFailure(reason);
    });
    return () => controller.abort();
  }, [attemptCount]);

  useEffect(() => discardRecording, []);

  function retryUpload(): void {
    setUploadFailure(null);
    setAttemptCount(attemptCount + 1);
  }

  const reason = uploadFailure ?? recorderFailure;
  if (reason) return { state: { status: 'failed', reason, hasClip }, retryUpload };
  return { state: { status: hasClip ? 'uploading' : 'recording' }, retryUpload };
}

function canResendClip(reason: FailureReason): boolean {
  return isTransientFailure(reason) || reason === 'quota_exhausted';
}

/** Resolves to null when no clip was recorded. The recorder store then holds the reason. */
async function obtainClip(options: RecordingOptions, signal: AbortSignal): Promise<string | null> {
  if (!(await checkConnection())) throw new AppError('offline');
  if (signal.aborted) return null;
  const recorder = useRecorderStore.getState();
  return recorder.status === 'recorded' ? recorder.clipUri : recordClip(options);
}
