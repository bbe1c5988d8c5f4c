import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/button';
import { Card } from '../../components/card';
import { ErrorText } from '../../components/error-text';
import { useErrorMessage } from '../../hooks/use-error-message';
import { acceptHumOffer, declineHumOffer, useHumStore } from '../../stores/hum-store';
import { showSuccessToast } from '../../stores/toast-store';

export function KeepHumPrompt({ songId }: { songId: string }): ReactNode {
  const { t } = useTranslation('teach');
  const offer = useHumStore((state) => state.offer);
  const acceptance = useMutation({
    mutationFn: acceptHumOffer,
    onSuccess: () => showSuccessToast(t('keepHum.done')),
  });
  const errorMessage = useErrorMessage(acceptance.error);

  if (offer?.songId !== songId) return null;
  return (
    <Card icon="mic" title={t('keepHum.title')} description={t('keepHum.description')}>
      <ErrorText message={errorMessage} />
      <Button
        label={t('keepHum.accept')}
        isBusy={acceptance.isPending}
        onPress={() => acceptance.mutate(offer)}
      />
      <Button
        label={t('keepHum.decline')}
        variant="secondary"
        isDisabled={acceptance.isPending}
        onPress={() => declineHumOffer(offer)}
      />
    </Card>
  );
}
