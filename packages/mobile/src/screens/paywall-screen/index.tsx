import { LIMITS } from '@anouta/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/card';
import { Screen } from '../../components/screen';
import { Section } from '../../components/section';
import { Text } from '../../components/text';
import { useAccountRefresh } from '../../hooks/use-account-refresh';
import { usePlanText } from '../../hooks/use-plan-text';
import { useAppNavigation, type RouteProps } from '../../navigation/routes';
import { useHasPlan } from '../../stores/account-store';
import { BenefitList } from './benefit-list';
import { CheckoutSection } from './checkout-section';
import { useCloseOnUpgrade } from './use-close-on-upgrade';

export function PaywallScreen({ route }: RouteProps<'Paywall'>): ReactNode {
  const { t } = useTranslation('paywall');
  const navigation = useAppNavigation();
  const hasPlan = useHasPlan();
  const planText = usePlanText();
  useAccountRefresh();
  useCloseOnUpgrade();

  const reason = route.params?.reason ?? 'plan_required';
  return (
    <Screen title={t('title')} subtitle={t(`subtitle.${reason}`)} onBack={navigation.goBack}>
      {hasPlan && (
        // Focusable, because a page without a control cannot be scrolled from a keyboard.
        <View tabIndex={0}>
          <Card icon="check" title={planText.name} description={planText.detail}>
            <Text variant="caption">{t('manage')}</Text>
          </Card>
        </View>
      )}
      <BenefitList />
      {!hasPlan && <CheckoutSection />}
      <Section title={t('alwaysFree.title')}>
        <Text variant="caption">
          {t('alwaysFree.detail', { searchCount: LIMITS.freeSearchesPerMonth })}
        </Text>
      </Section>
    </Screen>
  );
}
