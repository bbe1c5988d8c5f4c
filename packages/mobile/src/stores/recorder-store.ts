import { create } from 'zustand';
import { getAppServices } from '../services/app-services';
import { startCapture, type Capture, type CaptureStatus } from '../services/audio/microphone';
import { AppError, type FailureReason } from '../services/errors/app-error';
import { logError } from '../services/errors/log-error';
import { stopTrack } from './player-store';

const POLL_INTERVAL_MS = 80;

export interface RecordingOptions {
  minSeconds: number;
  maxSeconds: number;
  /** Whether the system may ask for the microphone permission. */
  canPrompt: boolean;
}

/**
 * idle → starting → recording → recorded or failed. `discardRecording` returns to idle from any.
 *
 * Invariants:
 * - One capture is open at a time, and nothing plays while it is.
 * - A finished file exists only in `recorded`. Every other outcome deletes it.
 */
export type RecorderState =
  | { status: 'idle' }
  | { status: 'starting' }
  | { status: 'recording'; elapsedSeconds: number; levels: number[] }
  | { status: 'recorded'; clipUri: string }
  | { status: 'failed'; reason: FailureReason };

interface Attempt extends RecordingOptions {
  isStopRequested: boolean;
}

export const useRecorderStore = create<RecorderState>(() => ({ status: 'idle' }));

let currentAttempt: Attempt | null = null;
let latestRecording: Promise<string | null> = Promise.resolve(null);

/**
 * Records until `options.maxSeconds` or `stopRecording`, and resolves to the clip's URI. Resolves
 * to null if the recording fails or is discarded. Call `discardRecording` when done with the clip.
 */
export function recordClip(options: RecordingOptions): Promise<string | null> {
  discardRecording();
  stopTrack();
  const attempt = { ...options, isStopRequested: false };
  currentAttempt = attempt;
  setRecorderState({ status: 'starting' });
  // The previous attempt must release the microphone first.
  latestRecording = latestRecording.then(() => runAttempt(attempt));
  return latestRecording;
}

/** Ends the recording early and keeps what was recorded. */
export function stopRecording(): void {
  if (currentAttempt) currentAttempt.isStopRequested = true;
}

/** Ends any recording and deletes its file. */
export function discardRecording(): void {
  const state = useRecorderStore.getState();
  if (state.status === 'recorded') deleteClip(state.clipUri);
  currentAttempt = null;
  setRecorderState({ status: 'idle' });
}

function setRecorderState(state: RecorderState): void {
  useRecorderStore.setState(state, true);
}

function deleteClip(clipUri: string): void {
  getAppServices().clipFiles.deleteClip(clipUri).catch(logError);
}

async function runAttempt(attempt: Attempt): Promise<string | null> {
  if (attempt !== currentAttempt) return null;
  let clipUri: string | undefined;
  try {
    const capture = await startCapture(attempt.canPrompt);
    let finalStatus: CaptureStatus;
    try {
      finalStatus = await pollCapture(capture, attempt);
    } finally {
      clipUri = await capture.stop();
    }
    if (attempt !== currentAttempt) throw new AppError('cancelled');
    if (finalStatus.isInterrupted) throw new AppError('recording_interrupted');
    if (finalStatus.elapsedSeconds < attempt.minSeconds) throw new AppError('clip_too_short');
    setRecorderState({ status: 'recorded', clipUri });
    return clipUri;
  } catch (error) {
    logError(error);
    if (clipUri) deleteClip(clipUri);
    const reason = error instanceof AppError ? error.reason : 'microphone_unavailable';
    if (attempt === currentAttempt) setRecorderState({ status: 'failed', reason });
    return null;
  }
}

/** Publishes progress until the attempt should end, and returns the status at that moment. */
async function pollCapture(capture: Capture, attempt: Attempt): Promise<CaptureStatus> {
  let levels: number[] = [];
  let status = capture.getStatus();
  while (shouldContinue(attempt, status)) {
    levels = [...levels, status.level];
    setRecorderState({ status: 'recording', elapsedSeconds: status.elapsedSeconds, levels });
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
    status = capture.getStatus();
  }
  return status;
}

function shouldContinue(attempt: Attempt, status: CaptureStatus): boolean {
  return (
    attempt === currentAttempt &&
    !attempt.isStopRequested &&
    !status.isInterrupted &&
    status.elapsedSeconds < attempt.maxSeconds
  );
}
