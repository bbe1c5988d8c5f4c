import type { MemoryCard } from '@anouta/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useOpenPaywall } from '../../hooks/use-open-paywall';
import type { FailureReason } from '../../services/errors/app-error';
import { useFamily } from '../../stores/account-store';
import { Button } from '../button';
import { ErrorText } from '../error-text';
import { Spinner } from '../spinner';
import { Text } from '../text';
import { useRegeneration } from './use-regeneration';

export function PendingCard(): ReactNode {
  const { t } = useTranslation('memoryCard');
  return (
    <View role="status" className="items-center gap-3 py-4">
      <Spinner size="large" color="memory" />
      <Text color="primary" className="text-center">
        {t('pending')}
      </Text>
      <Text variant="caption" className="text-center">
        {t('pendingHint')}
      </Text>
    </View>
  );
}

export function LockedCard(): ReactNode {
  const { t } = useTranslation('memoryCard');
  const { name } = useFamily().person;
  const openPaywall = useOpenPaywall();
  return (
    <>
      <Text>{t('locked', { name })}</Text>
      <Button
        label={t('unlock')}
        icon="lock"
        variant="secondary"
        onPress={() => openPaywall('plan_required')}
      />
    </>
  );
}

export function FailedCard({ card }: { card: MemoryCard }): ReactNode {
  const { t } = useTranslation(['memoryCard', 'common']);
  const { isPending, errorMessage, startRegeneration } = useRegeneration(card);
  return (
    <>
      <ErrorText message={errorMessage ?? t('failed')} />
      <Button
        label={t('common:tryAgain')}
        icon="refresh-cw"
        variant="secondary"
        isBusy={isPending}
        onPress={startRegeneration}
      />
    </>
  );
}

interface UnavailableCardProps {
  reason: FailureReason;
  onRetry: () => void;
}

export function UnavailableCard({ reason, onRetry }: UnavailableCardProps): ReactNode {
  const { t } = useTranslation(['memoryCard', 'common', 'errors']);
  return (
    <>
      {reason === 'offline' ? (
        <Text>{t('offline')}</Text>
      ) : (
        <ErrorText message={t(`errors:${reason}`)} />
      )}
      <Button
        label={t('common:tryAgain')}
        icon="refresh-cw"
        variant="secondary"
        onPress={onRetry}
      />
    </>
  );
}
