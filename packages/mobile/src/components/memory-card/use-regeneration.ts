import type { MemoryCard } from '@anouta/core';
import { useMutation } from '@tanstack/react-query';
import { useErrorMessage } from '../../hooks/use-error-message';
import { useOpenPaywall } from '../../hooks/use-open-paywall';
import { getFailureReason } from '../../services/errors/app-error';
import { logError } from '../../services/errors/log-error';
import { refreshCard, regenerateCard } from '../../stores/card-store';

interface Regeneration {
  isPending: boolean;
  errorMessage: string | null;
  /** Also retries a failed card. */
  startRegeneration: () => void;
}

export function useRegeneration(card: MemoryCard): Regeneration {
  const openPaywall = useOpenPaywall();
  const request = useMutation({
    mutationFn: regenerateCard,
    onError(error) {
      if (getFailureReason(error) === 'plan_required')
        openPaywall('plan_required', startRegeneration);
      // The request may have arrived, or another member may have spent the last regeneration.
      else refreshCard(card).catch(logError);
    },
  });
  // An error is out of date once the card has changed.
  const errorMessage = useErrorMessage(request.variables === card ? request.error : null);

  function startRegeneration(): void {
    request.mutate(card);
  }

  return {
    isPending: request.isPending || card.status === 'pending',
    errorMessage,
    startRegeneration,
  };
}
