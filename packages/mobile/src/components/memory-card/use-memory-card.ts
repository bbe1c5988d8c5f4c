import type { MemoryCard } from '@anouta/core';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { getFailureReason, type FailureReason } from '../../services/errors/app-error';
import { useFamily, useHasPlan } from '../../stores/account-store';
import { openCard, refreshCard, useCard } from '../../stores/card-store';
import { useLanguage } from '../../stores/preferences-store';

const POLL_INTERVAL_MS = 3000;

/** A `readable` card may itself be pending or failed: it then holds the last good text. */
export type MemoryCardState =
  | { status: 'readable'; card: MemoryCard }
  | { status: 'failed'; card: MemoryCard }
  | { status: 'loading' | 'pending' | 'locked' }
  | { status: 'unavailable'; reason: FailureReason; retryRequest: () => void };

/** Opens the song's card whenever the screen gains focus, and follows it while it is pending. */
export function useMemoryCard(songId: string): MemoryCardState {
  const key = { songId, language: useLanguage() };
  const card = useCard(key);
  const hasPlan = useHasPlan();
  const { person } = useFamily();
  const isFocused = useIsFocused();

  const { error, isFetching, refetch } = useQuery({
    // A new plan or profile changes what the server does with the request.
    queryKey: ['card', 'open', key, hasPlan, person],
    queryFn: () => openCard(key),
    enabled: isFocused,
    staleTime: 0,
  });
  // The socket normally brings the result first, but some networks block it.
  useQuery({
    queryKey: ['card', 'poll', key],
    queryFn: () => refreshCard(key),
    enabled: isFocused && card?.status === 'pending',
    refetchInterval: POLL_INTERVAL_MS,
  });

  const reason = error && getFailureReason(error);
  if (card?.story) return { status: 'readable', card };
  if (card?.status === 'pending' && !reason) return { status: 'pending' };
  if (!hasPlan || reason === 'plan_required') return { status: 'locked' };
  if (card?.status === 'failed') return { status: 'failed', card };
  if (reason && !isFetching) return { status: 'unavailable', reason, retryRequest: refetch };
  return { status: 'loading' };
}
