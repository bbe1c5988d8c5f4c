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

/** `invalidateSongQueries` refetches every query whose key starts with this. */
export const SONG_QUERY_KEY = 'songs';

export function useEraSongs(birthYear: number): UseQueryResult<SongList> {
  const params = getEraYears(birthYear);
  return useQuery({
    queryKey: [SONG_QUERY_KEY, 'era', params],
    queryFn: ({ signal }) => sendRequest<SongList>({ url: '/songs/era', params, signal }),
  });
}

export function useHummableSongs(language: Language): UseInfiniteQueryResult<Song[]> {
  return useInfiniteQuery({
    queryKey: [SONG_QUERY_KEY, 'hummable', language],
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
    queryKey: [SONG_QUERY_KEY, 'search', query],
    queryFn: ({ signal }) =>
      sendRequest<SongMatchList>({ url: '/songs', params: { q: query }, signal }),
    enabled: query !== '',
    placeholderData: keepPreviousData,
  });
}

export function useSongDetail(songId: string): UseQueryResult<SongDetail> {
  return useQuery({
    queryKey: [SONG_QUERY_KEY, 'detail', songId],
    queryFn: ({ signal }) => sendRequest<SongDetail>({ url: `/songs/${songId}`, signal }),
  });
}

export function useHiddenSongs(): UseQueryResult<SongList> {
  return useQuery({
    queryKey: [SONG_QUERY_KEY, 'hidden'],
    queryFn: ({ signal }) => sendRequest<SongList>({ url: '/hidden-songs', signal }),
  });
}

/** Refetches song lists and details, after a song is hidden, added or deleted. */
export function invalidateSongQueries(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: [SONG_QUERY_KEY] });
}

/** Sets or clears "Don't suggest this song". Resolves once the song queries show the change. */
export async function setSongHidden(songId: string, isHidden: boolean): Promise<void> {
  await sendRequest({ method: isHidden ? 'PUT' : 'DELETE', url: `/hidden-songs/${songId}` });
  await invalidateSongQueries();
}
