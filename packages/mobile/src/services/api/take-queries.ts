import type {
  CreateFamilySongRequest,
  HumTakeRequest,
  SongDetail,
  TakeAnalysis,
  TakeList,
} from '@anouta/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { RECORDING_URL_REFRESH_MS } from '../audio/recording-url';
import { logError } from '../errors/log-error';
import { sendRequest, uploadClip } from './api-client';
import { queryClient } from './query-client';
import { invalidateSongQueries, SONG_QUERY_KEY } from './song-queries';

const TAKES_QUERY_KEY = [SONG_QUERY_KEY, 'takes'];

interface SungTake {
  clipUri: string;
  takeId: string;
  keepRecording: boolean;
}

export function useTakes(songId: string): UseQueryResult<TakeList> {
  return useQuery({
    queryKey: [...TAKES_QUERY_KEY, songId],
    queryFn: ({ signal }) => sendRequest<TakeList>({ url: `/songs/${songId}/takes`, signal }),
    refetchInterval: RECORDING_URL_REFRESH_MS,
  });
}

function invalidateTakes(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: TAKES_QUERY_KEY });
}

export function analyzeTake(clipUri: string, signal: AbortSignal): Promise<TakeAnalysis> {
  return uploadClip(clipUri, { url: '/takes/analysis', signal });
}

export async function addSungTake(songId: string, { clipUri, ...params }: SungTake): Promise<void> {
  await uploadClip(clipUri, { url: `/songs/${songId}/takes`, params });
  await invalidateTakes();
}

export async function addHumTake(songId: string, data: HumTakeRequest): Promise<void> {
  await sendRequest({ method: 'POST', url: `/songs/${songId}/takes/from-hum`, data });
  await invalidateTakes();
}

export async function deleteTake(takeId: string): Promise<void> {
  await sendRequest({ method: 'DELETE', url: `/takes/${takeId}` });
  await invalidateTakes();
}

export async function addFamilySong(data: CreateFamilySongRequest): Promise<SongDetail> {
  const song = await sendRequest<SongDetail>({ method: 'POST', url: '/songs', data });
  invalidateSongQueries().catch(logError);
  return song;
}

export async function deleteFamilySong(songId: string): Promise<void> {
  await sendRequest({ method: 'DELETE', url: `/songs/${songId}` });
  invalidateSongQueries().catch(logError);
}
