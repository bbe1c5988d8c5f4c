import type { Candidate, HumSearchQuery, HumSearchResult, Song } from '@anouta/core';
import { create } from 'zustand';
import { uploadClip } from '../services/api/api-client';
import { logError } from '../services/errors/log-error';
import { updateFamily } from './account-store';
import { familyDataCleared } from './persisted-store';
import { getLanguage } from './preferences-store';
import { refreshAccount } from './session-store';

/** Memory only: a search's pitch line is never stored unless the family chooses to keep it. */
export const useHumStore = create<{ latestResult: HumSearchResult | null }>(() => ({
  latestResult: null,
}));

familyDataCleared.subscribe(() => useHumStore.setState({ latestResult: null }));

export async function searchByHum(
  clipUri: string,
  type: HumSearchQuery['type'],
  signal: AbortSignal,
): Promise<HumSearchResult> {
  const params: HumSearchQuery = { type, language: getLanguage() };
  try {
    const result = await uploadClip<HumSearchResult>(clipUri, {
      url: '/search/hum',
      params,
      signal,
    });
    updateFamily({ entitlement: result.entitlement });
    useHumStore.setState({ latestResult: result });
    return result;
  } catch (error) {
    // A 402 or a lost response means that the cached search count is out of date.
    refreshAccount().catch(logError);
    throw error;
  }
}

export function getCandidateSong(candidate: Candidate): Song {
  const { songId, confidence, recordingUrl, isHidden, ...fields } = candidate;
  return { id: songId, ...fields };
}
