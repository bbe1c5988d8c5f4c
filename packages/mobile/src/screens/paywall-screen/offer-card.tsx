import { LIMITS } from '@anouta/core';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/button';
import { Card } from '../../components/card';
import { ErrorText } from '../../components/error-text';
import { LoadingState } from '../../components/loading-state';
import { Notice } from '../../components/notice';
import { Text } from '../../components/text';
import { useErrorMessage } from '../../hooks/use-error-message';
import type { BillingService } from '../../services/billing/billing-service';
import { useFamily } from '../../stores/account-store';
import type { Checkout } from './use-checkout';

interface OfferCardProps {
  billing: BillingService;
  checkout: Checkout;
}

export function OfferCard({ billing, checkout }: OfferCardProps): ReactNode {
  const { t } = useTranslation(['paywall', 'common']);
  const plan = useFamily().entitlement.isTrialAvailable ? 'trial' : 'premium';
  const price = useQuery({ queryKey: ['monthly-price'], queryFn: () => billing.getMonthlyPrice() });
  const isRestore = checkout.variables === 'restore';
  const errorMessage = useErrorMessage(isRestore ? null : checkout.error);

  if (price.isPending) return <LoadingState />;
  if (price.data === undefined) {
    return (
      <Notice message={t('priceFailed')}>
        <Button label={t('common:tryAgain')} variant="secondary" onPress={price.refetch} />
      </Notice>
    );
  }

  const terms = { price: price.data, days: LIMITS.trialDays };
  return (
    <Card>
      <View accessible>
        <Text variant="heading" className="text-center">
          {t(`offer.${plan}.title`, terms)}
        </Text>
        <Text className="text-center">{t(`offer.${plan}.detail`, terms)}</Text>
      </View>
      <Button
        label={t(`offer.${plan}.action`)}
        isBusy={checkout.isPending && !isRestore}
        isDisabled={checkout.isPending && isRestore}
        onPress={() => checkout.mutate(plan)}
      />
      <ErrorText message={errorMessage} />
      <Text variant="caption">{t(`offer.${plan}.terms`, terms)}</Text>
    </Card>
  );
}
