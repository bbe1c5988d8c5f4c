import type { Reaction } from '@anouta/core';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useSongReactions } from '../../services/api/reaction-queries';
import { overlayReactions } from '../../stores/queue-overlay';
import { useReactionQueueStore } from '../../stores/reaction-queue-store';
import { useTalkStore } from '../../stores/talk-store';

interface SongHistory {
  query: UseInfiniteQueryResult<Reaction[]>;
  reactions: Reaction[];
}

/** Memory Talk's cache supplies the recent reactions at once, and offline. */
export function useSongHistory(songId: string): SongHistory {
  const query = useSongReactions(songId);
  const posts = useTalkStore((talk) => talk.posts);
  const queue = useReactionQueueStore((state) => state.queue);
  const reactions = useMemo(() => {
    const cachedReactions = posts.flatMap(({ reaction }) =>
      reaction?.songId === songId ? reaction : [],
    );
    const queuedItems = queue.filter(({ song }) => song.id === songId);
    return overlayReactions([...(query.data ?? []), ...cachedReactions], queuedItems);
  }, [query.data, posts, queue, songId]);
  return { query, reactions };
}
