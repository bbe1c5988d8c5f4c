import {
  getEraYears,
  type Language,
  type Song,
  type SongDetail,
  type SongList,
  type SongMatchList,
  type SongPage,
} from '@anouta/core';
import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { sendRequest } from './api-client';
import { queryClient } from './query-client';

const ROOT_KEY = 'songs';

export function useEraSongs(birthYear: number): UseQueryResult<SongList> {
  const params = getEraYears(birthYear);
  return useQuery({
    queryKey: [ROOT_KEY, 'era', params],
    queryFn: ({ signal }) => sendRequest<SongList>({ url: '/songs/era', params, signal }),
  });
}

export function useHummableSongs(language: Language): UseInfiniteQueryResult<Song[]> {
  return useInfiniteQuery({
    queryKey: [ROOT_KEY, 'hummable', language],
    queryFn: ({ pageParam: cursor, signal }) =>
      sendRequest<SongPage>({ url: '/songs/hummable', params: { language, cursor }, signal }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.songs),
  });
}

/** Keeps the previous matches on screen while those for `query` load. Idle when it is empty. */
export function useSongSearch(query: string): UseQueryResult<SongMatchList> {
  return useQuery({
    queryKey: [ROOT_KEY, 'search', query],
    queryFn: ({ signal }) =>
      sendRequest<SongMatchList>({ url: '/songs', params: { q: query }, signal }),
    enabled: query !== '',
    placeholderData: keepPreviousData,
  });
}

export function useSongDetail(songId: string): UseQueryResult<SongDetail> {
  return useQuery({
    queryKey: [ROOT_KEY, 'detail', songId],
    queryFn: ({ signal }) => sendRequest<SongDetail>({ url: `/songs/${songId}`, signal }),
  });
}

/** Refetches song lists and details, after a song is hidden, added or deleted. */
export function invalidateSongQueries(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: [ROOT_KEY] });
}
