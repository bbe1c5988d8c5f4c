import { useTranslation } from 'react-i18next';
import { useFamily } from '../stores/account-store';

interface PlanText {
  name: string;
  /** The plan's expiry, or the free searches that are left. */
  detail: string;
}

export function usePlanText(): PlanText {
  const { t } = useTranslation(['paywall', 'home']);
  const { plan, expiresAt, searchesLeft } = useFamily().entitlement;
  return {
    name: t(`plans.${plan}`),
    detail: expiresAt
      ? t('validUntil', { date: new Date(expiresAt) })
      : t('home:searchesLeft', { count: searchesLeft ?? 0 }),
  };
}
