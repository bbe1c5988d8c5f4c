import type { TalkPost } from '@anouta/core';
import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, type RefObject } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

const NEAR_TOP_OFFSET = 80;

interface FeedScroll {
  listRef: RefObject<FlashListRef<TalkPost> | null>;
  handleScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
  scrollToTop: () => void;
}

/** The list keeps its position when a post arrives. A reader at the top is shown the new post. */
export function useFeedScroll(newestPostId: string | undefined): FeedScroll {
  const listRef = useRef<FlashListRef<TalkPost>>(null);
  const isNearTop = useRef(true);
  const scrollToTop = useCallback(() => listRef.current?.scrollToTop({ animated: false }), []);
  useScrollToTop(listRef);

  useEffect(() => {
    // One frame later, so that it follows the list's own offset correction.
    if (isNearTop.current) requestAnimationFrame(scrollToTop);
  }, [newestPostId, scrollToTop]);

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    isNearTop.current = nativeEvent.contentOffset.y < NEAR_TOP_OFFSET;
  }

  return { listRef, handleScroll, scrollToTop };
}
