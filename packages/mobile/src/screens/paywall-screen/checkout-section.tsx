import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/button';
import { ErrorText } from '../../components/error-text';
import { Notice, OfflineNotice } from '../../components/notice';
import { useErrorMessage } from '../../hooks/use-error-message';
import { getAppServices } from '../../services/app-services';
import type { BillingService } from '../../services/billing/billing-service';
import { getFailureReason } from '../../services/errors/app-error';
import { OfferCard } from './offer-card';
import { useCheckout } from './use-checkout';

export function CheckoutSection(): ReactNode {
  const { billing } = getAppServices();
  return billing ? <StoreCheckout billing={billing} /> : <UnavailableNotice />;
}

function UnavailableNotice(): ReactNode {
  const { t } = useTranslation('errors');
  return <Notice icon="clock" message={t('purchases_unavailable')} />;
}

function StoreCheckout({ billing }: { billing: BillingService }): ReactNode {
  const { t } = useTranslation('paywall');
  const checkout = useCheckout(billing);
  const isRestore = checkout.variables === 'restore';
  const errorMessage = useErrorMessage(isRestore ? checkout.error : null);

  if (getFailureReason(checkout.error) === 'purchases_unavailable') return <UnavailableNotice />;
  if (checkout.data === 'deferred') return <Notice icon="clock" message={t('outcomes.deferred')} />;
  return (
    <View className="gap-3">
      <OfflineNotice message={t('offline')} />
      <OfferCard billing={billing} checkout={checkout} />
      <Button
        label={t('restore')}
        variant="secondary"
        isBusy={checkout.isPending && isRestore}
        isDisabled={checkout.isPending && !isRestore}
        onPress={() => checkout.mutate('restore')}
      />
      <ErrorText message={errorMessage} />
      {checkout.data === 'nothing_to_restore' && (
        <Notice message={t('outcomes.nothing_to_restore')} />
      )}
    </View>
  );
}
