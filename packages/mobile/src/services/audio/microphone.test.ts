import { AppState } from 'react-native';
import { beforeEach, expect, test, vi } from 'vitest';
import { startCapture, useMicrophoneSetup } from './microphone';

const recorder = vi.hoisted(() => ({
  uri: 'file:///clip.m4a',
  prepareToRecordAsync: vi.fn(),
  record: vi.fn(),
  stop: vi.fn(),
  getStatus: () => ({ isRecording: true, durationMillis: 5000 }),
}));

vi.mock('react', () => ({ useEffect: (effect) => effect() }));
vi.mock('react-native', () => ({
  AppState: { addEventListener: vi.fn(() => ({ remove: vi.fn() })) },
}));
vi.mock('expo-audio', () => ({
  RecordingPresets: { HIGH_QUALITY: {} },
  getRecordingPermissionsAsync: async () => ({ granted: true }),
  setAudioModeAsync: vi.fn(),
  useAudioRecorder: () => recorder,
}));

beforeEach(useMicrophoneSetup);

async function startCaptureAndEnterBackground() {
  recorder.stop.mockClear();
  const capture = await startCapture(false);
  const [, onAppStateChange] = vi.mocked(AppState.addEventListener).mock.lastCall!;
  onAppStateChange('background');
  return capture;
}

test('entering the background releases the microphone without waiting for a poll', async () => {
  await startCaptureAndEnterBackground();
  expect(recorder.stop).toHaveBeenCalledOnce();
});

test('a capture that entered the background is interrupted', async () => {
  const capture = await startCaptureAndEnterBackground();
  expect(capture.getStatus().isInterrupted).toBe(true);
});

test('an interrupted capture still returns its file, so that it can be deleted', async () => {
  const capture = await startCaptureAndEnterBackground();
  expect(await capture.stop()).toBe(recorder.uri);
});
