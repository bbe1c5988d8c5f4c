import { afterEach, expect, test, vi } from 'vitest';
import { uploadClip } from '../services/api/api-client';
import {
  acceptHumOffer,
  declineHumOffer,
  offerLatestHum,
  searchByHum,
  useHumStore,
} from './hum-store';

vi.mock('expo-crypto', () => import('node:crypto'));
vi.mock('../services/api/api-client', () => ({ uploadClip: vi.fn() }));
vi.mock('../services/api/take-queries', () => ({ addHumTake: vi.fn() }));
vi.mock('./account-store', () => ({ updateFamily: vi.fn() }));
vi.mock('./persisted-store', () => ({ familyDataCleared: { subscribe: vi.fn() } }));
vi.mock('./preferences-store', () => ({ getLanguage: () => 'ja' }));
vi.mock('./session-store', () => ({ refreshAccount: async () => undefined }));

const PITCH_LINE = [6000, 6200];
const { signal } = new AbortController();

afterEach(() => vi.useRealTimers());

async function completeSearch(confidence = 30) {
  vi.mocked(uploadClip).mockResolvedValueOnce({
    pitchLine: PITCH_LINE,
    candidates: [{ songId: 'furusato', confidence }],
  });
  await searchByHum('clip', 'hum', signal);
}

function requestOffer(songId: string) {
  offerLatestHum(songId);
  return useHumStore.getState().offer;
}

test('a hum that confidently matched the wrong song is offered for another', async () => {
  await completeSearch(95);
  expect(requestOffer('momiji')).toMatchObject({ songId: 'momiji', pitchLine: PITCH_LINE });
});

test('a hum is not offered for the song that it confidently matched', async () => {
  await completeSearch(95);
  expect(requestOffer('furusato')).toBeNull();
});

test('a hum is not offered after 15 minutes', async () => {
  await completeSearch();
  vi.setSystemTime(Date.now() + 16 * 60_000);
  expect(requestOffer('momiji')).toBeNull();
});

test('a declined offer is not repeated for that song, but is made for another', async () => {
  await completeSearch();
  declineHumOffer(requestOffer('momiji')!);
  expect(requestOffer('momiji')).toBeNull();
  expect(requestOffer('furusato')).not.toBeNull();
});

test('an accepted hum is not offered again', async () => {
  await completeSearch();
  await acceptHumOffer(requestOffer('momiji')!);
  expect(requestOffer('furusato')).toBeNull();
});

test('an earlier hum is not offered after a later search fails', async () => {
  await completeSearch();
  vi.mocked(uploadClip).mockRejectedValueOnce(new Error('Network error'));
  await expect(searchByHum('clip', 'hum', signal)).rejects.toThrow();
  expect(requestOffer('momiji')).toBeNull();
});
