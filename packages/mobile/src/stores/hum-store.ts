import {
  CONFIDENT_MATCH_PERCENT,
  type Candidate,
  type HumSearchQuery,
  type HumSearchResult,
  type PitchLine,
  type Song,
} from '@anouta/core';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { uploadClip } from '../services/api/api-client';
import { addHumTake } from '../services/api/take-queries';
import { logError } from '../services/errors/log-error';
import { updateFamily } from './account-store';
import { familyDataCleared } from './persisted-store';
import { getLanguage } from './preferences-store';
import { refreshAccount } from './session-store';

const MAX_HUM_AGE_MS = 15 * 60_000;

interface LatestHum {
  pitchLine: PitchLine;
  searchedAt: number;
  /** Songs that the search matched confidently, and those whose offer was declined. */
  excludedSongIds: string[];
}

/** An offer to store the latest hum as a take of `songId`. */
export interface HumOffer {
  songId: string;
  takeId: string;
  pitchLine: PitchLine;
}

interface HumState {
  latestHum: LatestHum | null;
  offer: HumOffer | null;
}

const EMPTY_STATE: HumState = { latestHum: null, offer: null };

/** Memory only: a search's pitch line is never stored unless the family accepts an offer. */
export const useHumStore = create<HumState>(() => EMPTY_STATE);

familyDataCleared.subscribe(() => useHumStore.setState(EMPTY_STATE));

export async function searchByHum(
  clipUri: string,
  type: HumSearchQuery['type'],
  signal: AbortSignal,
): Promise<HumSearchResult> {
  const params: HumSearchQuery = { type, language: getLanguage() };
  // If this search fails, the previous hum must not be offered in its place.
  useHumStore.setState(EMPTY_STATE);
  try {
    const result = await uploadClip<HumSearchResult>(clipUri, {
      url: '/search/hum',
      params,
      signal,
    });
    updateFamily({ entitlement: result.entitlement });
    useHumStore.setState({ latestHum: createLatestHum(result) });
    return result;
  } catch (error) {
    // A 402 or a lost response means that the cached search count is out of date.
    refreshAccount().catch(logError);
    throw error;
  }
}

function createLatestHum({ pitchLine, candidates }: HumSearchResult): LatestHum | null {
  if (pitchLine === null) return null;
  const excludedSongIds = candidates
    .filter(({ confidence }) => confidence >= CONFIDENT_MATCH_PERCENT)
    .map(({ songId }) => songId);
  return { pitchLine, searchedAt: Date.now(), excludedSongIds };
}

/** Offers the latest hum as a take of `songId`, if that hum is recent and missed the song. */
export function offerLatestHum(songId: string): void {
  const { latestHum } = useHumStore.getState();
  const isEligible =
    latestHum !== null &&
    Date.now() - latestHum.searchedAt <= MAX_HUM_AGE_MS &&
    !latestHum.excludedSongIds.includes(songId);
  useHumStore.setState({
    offer: isEligible ? { songId, takeId: randomUUID(), pitchLine: latestHum.pitchLine } : null,
  });
}

export async function acceptHumOffer({ songId, takeId, pitchLine }: HumOffer): Promise<void> {
  await addHumTake(songId, { id: takeId, pitchLine });
  useHumStore.setState(EMPTY_STATE);
}

/** The hum remains available for other songs. */
export function declineHumOffer({ songId }: HumOffer): void {
  useHumStore.setState(({ latestHum }) => ({
    latestHum: latestHum && {
      ...latestHum,
      excludedSongIds: [...latestHum.excludedSongIds, songId],
    },
    offer: null,
  }));
}

export function getCandidateSong(candidate: Candidate): Song {
  const { songId, confidence, recordingUrl, isHidden, ...fields } = candidate;
  return { id: songId, ...fields };
}
