import { LIMITS, type HumSearchQuery, type HumSearchResult } from '@anouta/core';
import { searchByHum } from '../stores/hum-store';
import { useClipUpload, type ClipUpload } from './use-clip-upload';

/** Records a hum on mount and searches for it. Re-sending a clip costs no second search. */
export function useHumSearch(
  type: HumSearchQuery['type'],
  onResult: (result: HumSearchResult) => void,
): ClipUpload {
  const options = {
    minSeconds: LIMITS.minHumSeconds,
    maxSeconds: LIMITS.humSeconds,
    canPrompt: type !== 'voice_person',
  };
  return useClipUpload(options, (clipUri, signal) => searchByHum(clipUri, type, signal), onResult);
}
