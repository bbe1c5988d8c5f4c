import {
  getRecordingPermissionsAsync,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  useAudioRecorder,
  type AudioRecorder,
  type RecordingOptions,
} from 'expo-audio';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { AppError } from '../errors/app-error';
import { logError } from '../errors/log-error';
import { configureAudioSession } from './audio-session';

const RECORDING_OPTIONS: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: 64_000,
  isMeteringEnabled: true,
  // This source has no noise suppression or gain control, both of which fade a held note.
  android: { ...RecordingPresets.HIGH_QUALITY.android, audioSource: 'voice_recognition' },
};

/** The range of the level meter, in dBFS. */
const MIN_LEVEL_DB = -60;
const MAX_LEVEL_DB = -10;

export interface CaptureStatus {
  elapsedSeconds: number;
  /** From 0 (silence) to 1. */
  level: number;
  isInterrupted: boolean;
}

export interface Capture {
  getStatus(): CaptureStatus;
  /** Releases the microphone and returns the URI of the recorded file. */
  stop(): Promise<string>;
}

let sharedRecorder: AudioRecorder | null = null;

/**
 * expo-audio releases a recorder when its component unmounts. The root component owns it, so
 * that a screen which closes mid-recording can still stop it and delete the file.
 */
export function useMicrophoneSetup(): void {
  const recorder = useAudioRecorder(RECORDING_OPTIONS);
  useEffect(() => {
    sharedRecorder = recorder;
  }, [recorder]);
}

/** Starts recording, after asking for permission if `canPrompt`. One capture may be open at a time. */
export async function startCapture(canPrompt: boolean): Promise<Capture> {
  const isGranted = await (canPrompt ? requestMicrophonePermission() : hasMicrophonePermission());
  if (!isGranted) throw new AppError('microphone_denied');
  if (!sharedRecorder) throw new Error('startCapture was called before useMicrophoneSetup.');

  try {
    await configureAudioSession('recording');
    // Without the options, iOS reuses the previous recording's file.
    await sharedRecorder.prepareToRecordAsync(RECORDING_OPTIONS);
  } catch (error) {
    await configureAudioSession('playback');
    throw error;
  }

  const capture = createCapture(sharedRecorder);
  try {
    sharedRecorder.record();
    return capture;
  } catch (error) {
    // Android refuses to prepare again until a prepared recorder has been stopped.
    await capture.stop();
    throw error;
  }
}

async function hasMicrophonePermission(): Promise<boolean> {
  return (await getRecordingPermissionsAsync()).granted;
}

/** Shows the system prompt if needed, and returns whether the permission is granted. */
export async function requestMicrophonePermission(): Promise<boolean> {
  if (await hasMicrophonePermission()) return true;
  return (await requestRecordingPermissionsAsync()).granted;
}

function createCapture(recorder: AudioRecorder): Capture {
  let stopResult: Promise<string> | null = null;

  // expo-audio only pauses in the background and then resumes, which would splice two parts of a
  // tune. The caller's next poll is too late to stop it, because timers are suspended meanwhile.
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'background') stopCapture().catch(logError);
  });

  function stopCapture(): Promise<string> {
    subscription.remove();
    stopResult ??= stopRecorder(recorder);
    return stopResult;
  }

  function getStatus(): CaptureStatus {
    if (stopResult) return { elapsedSeconds: 0, level: 0, isInterrupted: true };
    const { durationMillis, isRecording, metering = MIN_LEVEL_DB } = recorder.getStatus();
    const level = (metering - MIN_LEVEL_DB) / (MAX_LEVEL_DB - MIN_LEVEL_DB);
    return {
      elapsedSeconds: durationMillis / 1000,
      level: Math.min(1, Math.max(0, level)),
      isInterrupted: !isRecording,
    };
  }

  return { getStatus, stop: stopCapture };
}

async function stopRecorder(recorder: AudioRecorder): Promise<string> {
  try {
    await recorder.stop();
  } finally {
    await configureAudioSession('playback');
  }
  if (!recorder.uri) throw new Error('The recorder stopped without a file URI.');
  return recorder.uri;
}
