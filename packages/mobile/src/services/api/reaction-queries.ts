import type { Reaction, ReactionPage } from '@anouta/core';
import {
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { logError } from '../errors/log-error';
import { sendRequest } from './api-client';
import { queryClient } from './query-client';

const REACTION_QUERY_KEY = 'reactions';

export function useSongReactions(songId: string): UseInfiniteQueryResult<Reaction[]> {
  return useInfiniteQuery({
    queryKey: [REACTION_QUERY_KEY, songId],
    queryFn: ({ pageParam: cursor, signal }) =>
      sendRequest<ReactionPage>({ url: `/albums/${songId}/reactions`, params: { cursor }, signal }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.reactions),
  });
}

/** Without `songId` it refetches the reactions of every song. */
export function invalidateReactionQueries(songId?: string): void {
  const queryKey = songId ? [REACTION_QUERY_KEY, songId] : [REACTION_QUERY_KEY];
  queryClient.invalidateQueries({ queryKey }).catch(logError);
}

/** Applies a change to the fetched pages ahead of their refetch. A null `replacement` removes. */
export function replaceFetchedReaction(
  { id, songId }: Reaction,
  replacement: Reaction | null,
): void {
  const updatePage = (page: ReactionPage): ReactionPage => ({
    ...page,
    reactions: page.reactions.flatMap((reaction) =>
      reaction.id === id ? (replacement ?? []) : reaction,
    ),
  });
  queryClient.setQueryData<InfiniteData<ReactionPage>>(
    [REACTION_QUERY_KEY, songId],
    (data) => data && { ...data, pages: data.pages.map(updatePage) },
  );
}
