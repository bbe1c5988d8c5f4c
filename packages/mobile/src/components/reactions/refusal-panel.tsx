import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useOpenPaywall } from '../../hooks/use-open-paywall';
import { useHasPlan } from '../../stores/account-store';
import { retryPlanRefusals, retryRefusedReaction } from '../../stores/reaction-actions';
import { removeQueuedReaction, type QueuedReaction } from '../../stores/reaction-queue-store';
import { Button } from '../button';
import { ErrorText } from '../error-text';
import { IconLabel } from '../icon-label';
import { SYNC_STATE_ICONS } from './reaction-icons';

/** Says why the server refused `item`, and offers to send it again or to discard it. */
export function RefusalPanel({ item }: { item: QueuedReaction }): ReactNode {
  const { t } = useTranslation(['jot', 'common', 'errors']);
  const openPaywall = useOpenPaywall();
  const isPlanMissing = !useHasPlan() && item.refusal === 'plan_required';
  const label = t(item.operation === 'update' ? 'note.refused' : 'syncState.refused');
  return (
    <View className="gap-3">
      <View>
        <IconLabel icon={SYNC_STATE_ICONS.refused} label={label} variant="label" color="error" />
        <ErrorText message={item.refusal && t(`errors:${item.refusal}`)} />
      </View>
      {isPlanMissing && (
        <Button
          label={t('seePremium')}
          onPress={() => openPaywall('plan_required', retryPlanRefusals)}
        />
      )}
      <Button
        label={t('common:tryAgain')}
        variant="secondary"
        onPress={() => retryRefusedReaction(item)}
      />
      <Button
        label={t('common:discard')}
        variant="destructive"
        onPress={() => removeQueuedReaction(item.reaction.id)}
      />
    </View>
  );
}
