import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { startAudioStream } from '../services/audio/audio-stream';
import { playTrack, stopTrack, trackFinished, usePlayerStore } from './player-store';

vi.mock('../services/audio/audio-stream', () => ({ startAudioStream: vi.fn() }));
vi.mock('./connectivity-store', () => ({
  checkConnection: async () => true,
  isDeviceOnline: () => true,
}));

const TRACK = { url: 'https://example.com/furusato.mp3', song: { id: 'furusato' } } as never;
const onFinished = vi.fn();
trackFinished.subscribe(onFinished);

beforeEach(() => {
  vi.useFakeTimers();
  vi.clearAllMocks();
});

afterEach(() => {
  stopTrack();
  vi.useRealTimers();
});

async function startTrack() {
  const stopStream = vi.fn();
  vi.mocked(startAudioStream).mockReturnValueOnce(stopStream);
  playTrack(TRACK);
  await vi.advanceTimersByTimeAsync(0);
  const [, onStatus] = vi.mocked(startAudioStream).mock.lastCall!;
  return { stopStream, emitStatus: (status: object) => onStatus(status as never) };
}

test('a longer file is cut at 30 seconds', async () => {
  const { stopStream, emitStatus } = await startTrack();
  emitStatus({ playing: true, currentTime: 29.9 });
  expect(stopStream).not.toHaveBeenCalled();
  emitStatus({ playing: true, currentTime: 30.1 });
  expect(stopStream).toHaveBeenCalledOnce();
});

test('a track that reaches its end is reported as finished', async () => {
  const { emitStatus } = await startTrack();
  emitStatus({ didJustFinish: true, currentTime: 12 });
  expect(onFinished).toHaveBeenCalledExactlyOnceWith(TRACK);
});

test('a stopped track is not reported as finished', async () => {
  await startTrack();
  stopTrack();
  expect(onFinished).not.toHaveBeenCalled();
});

test('a new track stops the previous one', async () => {
  const { stopStream } = await startTrack();
  await startTrack();
  expect(stopStream).toHaveBeenCalledOnce();
});

test('a track that is stopped before it opens makes no sound', async () => {
  playTrack(TRACK);
  stopTrack();
  await vi.advanceTimersByTimeAsync(0);
  expect(startAudioStream).not.toHaveBeenCalled();
});

test('a stream that makes no progress for 20 seconds times out', async () => {
  await startTrack();
  await vi.advanceTimersByTimeAsync(20_000);
  expect(usePlayerStore.getState()).toMatchObject({ status: 'failed', failure: 'timeout' });
});

test('a track that a subscriber stops while it is loading opens no stream', async () => {
  const unsubscribe = usePlayerStore.subscribe(({ status }) => {
    if (status === 'loading') stopTrack();
  });
  playTrack(TRACK);
  unsubscribe();
  await vi.advanceTimersByTimeAsync(0);
  expect(startAudioStream).not.toHaveBeenCalled();
});
