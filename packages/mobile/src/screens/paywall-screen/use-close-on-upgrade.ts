import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { useFamily } from '../../stores/account-store';
import { showSuccessToast } from '../../stores/toast-store';

/** Goes back when a plan starts, whether by this purchase, a retried receipt or another member. */
export function useCloseOnUpgrade(): void {
  const { t } = useTranslation('paywall');
  const navigation = useAppNavigation();
  const { plan } = useFamily().entitlement;
  const previousPlan = useRef(plan);

  useEffect(() => {
    if (previousPlan.current === 'free' && plan !== 'free') {
      showSuccessToast(t(`started.${plan}`));
      navigation.goBack();
    }
    previousPlan.current = plan;
  }, [plan, navigation, t]);
}
