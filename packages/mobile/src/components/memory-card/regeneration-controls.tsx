import type { MemoryCard } from '@anouta/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useOpenPaywall } from '../../hooks/use-open-paywall';
import { useHasPlan } from '../../stores/account-store';
import { useIsOnline } from '../../stores/connectivity-store';
import { Button } from '../button';
import { ConfirmDialog } from '../confirm-dialog';
import { ErrorText } from '../error-text';
import { Text } from '../text';
import { useRegeneration } from './use-regeneration';

export function RegenerationControls({ card }: { card: MemoryCard }): ReactNode {
  const { t } = useTranslation(['memoryCard', 'common']);
  const hasPlan = useHasPlan();
  const isOnline = useIsOnline();
  const openPaywall = useOpenPaywall();
  const [isConfirming, setIsConfirming] = useState(false);
  const { isPending, errorMessage, startRegeneration } = useRegeneration(card);
  const hasFailed = card.status === 'failed' && !isPending;

  function handlePress(): void {
    const proceed = hasFailed ? startRegeneration : (): void => setIsConfirming(true);
    if (hasPlan) proceed();
    else openPaywall('plan_required', proceed);
  }

  function handleConfirm(): void {
    setIsConfirming(false);
    startRegeneration();
  }

  function getLabel(): string {
    if (isPending) return t('regenerate.pending');
    return hasFailed ? t('common:tryAgain') : t('regenerate.action');
  }

  function getHint(): string {
    if (card.regenerationsLeft === 0) return t('regenerate.noneLeft');
    if (!hasPlan) return t('regenerate.locked');
    if (!isOnline) return t('regenerate.offline');
    return t('regenerate.left', { count: card.regenerationsLeft });
  }

  // A rewrite after a profile change is free, so it can be pending or fail with none left.
  const hasButton = card.regenerationsLeft > 0 || card.status !== 'ready';
  return (
    <View className="gap-2">
      <ErrorText message={errorMessage ?? (hasFailed ? t('regenerate.failed') : null)} />
      {hasButton && (
        <Button
          label={getLabel()}
          icon={hasPlan ? 'refresh-cw' : 'lock'}
          variant="secondary"
          isBusy={isPending}
          isDisabled={!isOnline}
          onPress={handlePress}
        />
      )}
      <Text variant="caption" className="text-center">
        {getHint()}
      </Text>
      <ConfirmDialog
        isVisible={isConfirming}
        title={t('regenerate.title')}
        message={t('regenerate.message')}
        confirmLabel={t('regenerate.confirm')}
        isBusy={isPending}
        onConfirm={handleConfirm}
        onClose={() => setIsConfirming(false)}
      />
    </View>
  );
}
