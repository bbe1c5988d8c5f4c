import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { setAppServices } from '../services/app-services';
import { startCapture } from '../services/audio/microphone';
import { stopTrack } from './player-store';
import { discardRecording, recordClip, stopRecording, useRecorderStore } from './recorder-store';

vi.mock('../services/audio/microphone', () => ({ startCapture: vi.fn() }));
vi.mock('../services/errors/log-error');
vi.mock('./player-store', () => ({ stopTrack: vi.fn() }));

const OPTIONS = { minSeconds: 3, maxSeconds: 10, canPrompt: true };
let events: string[];
let isInterrupted: boolean;

beforeEach(() => {
  vi.useFakeTimers();
  vi.clearAllMocks();
  events = [];
  isInterrupted = false;
  setAppServices({ clipFiles: { deleteClip: async () => events.push('delete') } } as never);
  vi.mocked(startCapture).mockImplementation(async () => {
    const startTime = Date.now();
    events.push('start');
    return {
      getStatus: () => ({
        elapsedSeconds: (Date.now() - startTime) / 1000,
        level: 0.5,
        isInterrupted,
      }),
      async stop() {
        events.push('stop');
        return 'file:///clip.m4a';
      },
    };
  });
});

afterEach(async () => {
  discardRecording();
  await vi.runAllTimersAsync();
  vi.useRealTimers();
});

function advanceSeconds(seconds: number) {
  return vi.advanceTimersByTimeAsync(seconds * 1000);
}

test('recording ends by itself at maxSeconds', async () => {
  const clip = recordClip({ minSeconds: 10, maxSeconds: 30 });
  await advanceSeconds(29.9);
  expect(events).toEqual(['start']);
  await advanceSeconds(0.2);
  expect(await clip).toBe('file:///clip.m4a');
});

test('starting a recording stops playback', () => {
  recordClip(OPTIONS);
  expect(stopTrack).toHaveBeenCalledOnce();
});

test('a clip shorter than minSeconds is refused and deleted', async () => {
  recordClip(OPTIONS);
  await advanceSeconds(2);
  stopRecording();
  await advanceSeconds(0.1);
  expect(useRecorderStore.getState()).toEqual({ status: 'failed', reason: 'clip_too_short' });
  expect(events).toEqual(['start', 'stop', 'delete']);
});

test('an interrupted clip is refused and deleted', async () => {
  recordClip(OPTIONS);
  await advanceSeconds(5);
  isInterrupted = true;
  await advanceSeconds(0.1);
  expect(useRecorderStore.getState()).toEqual({
    status: 'failed',
    reason: 'recording_interrupted',
  });
  expect(events).toEqual(['start', 'stop', 'delete']);
});

test('discarding a finished clip deletes its file', async () => {
  recordClip(OPTIONS);
  await advanceSeconds(11);
  discardRecording();
  expect(events).toEqual(['start', 'stop', 'delete']);
});

test('a second recording waits until the first has released the microphone', async () => {
  recordClip(OPTIONS);
  await advanceSeconds(5);
  recordClip(OPTIONS);
  await advanceSeconds(0.1);
  expect(events).toEqual(['start', 'stop', 'delete', 'start']);
});

test('a native error is reported as an unavailable microphone', async () => {
  vi.mocked(startCapture).mockRejectedValue(new Error('Failed to configure audio session'));
  await recordClip(OPTIONS);
  expect(useRecorderStore.getState()).toEqual({
    status: 'failed',
    reason: 'microphone_unavailable',
  });
});
