import type { Reaction, ReactionType, Song } from '@anouta/core';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { DOUBLE_TAP_INTERVAL_MS } from '../../services/input/tap-guard';
import { useUser } from '../../stores/account-store';
import { recordReaction } from '../../stores/reaction-actions';
import {
  isRemoval,
  useQueuedReaction,
  useReactionQueueStore,
} from '../../stores/reaction-queue-store';
import { useTalkStore } from '../../stores/talk-store';

export interface Jot {
  /** The reaction jotted last since the screen gained focus, unless it was undone. */
  latestReaction: Reaction | null;
  /** True just after a tap, while a second one is probably unintended. */
  isDebouncing: boolean;
  hasWriteFailed: boolean;
  jotReaction: (type: ReactionType) => void;
}

export function useJot(song: Song): Jot {
  const user = useUser();
  const [reactionId, setReactionId] = useState<string | null>(null);
  const [debouncedType, setDebouncedType] = useState<ReactionType | null>(null);
  const [hasWriteFailed, setHasWriteFailed] = useState(false);
  const latestReaction = useCurrentReaction(reactionId);

  useFocusEffect(useCallback(() => () => setReactionId(null), []));

  useEffect(() => {
    const timer = setTimeout(() => setDebouncedType(null), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [debouncedType]);

  function jotReaction(type: ReactionType): void {
    if (type === debouncedType) return;
    setDebouncedType(type);
    setReactionId(recordReaction(song, type, user).id);
    useReactionQueueStore.waitForWrite().then(
      () => setHasWriteFailed(false),
      () => setHasWriteFailed(true),
    );
  }

  return { latestReaction, isDebouncing: debouncedType !== null, hasWriteFailed, jotReaction };
}

function useCurrentReaction(reactionId: string | null): Reaction | null {
  const queuedItem = useQueuedReaction(reactionId);
  const post = useTalkStore(({ posts }) => posts.find(({ id }) => id === reactionId));
  if (queuedItem) return isRemoval(queuedItem) ? null : queuedItem.reaction;
  return post?.reaction ?? null;
}
