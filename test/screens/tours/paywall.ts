import { injectFault } from '../../support/browser/fault-injection';
import type { TourStep } from '../tour';
import { findButton, findText, pressButtons } from '../tour-actions';

export const PAYWALL_STEPS: TourStep[] = [
  {
    name: 'paywall-offer',
    route: 'Paywall',
    async open({ page, t }) {
      await pressButtons(page, t('cancel'), t('memoryCard:unlock'));
      await findButton(page, t('paywall:offer.trial.action')).waitFor();
      return findText(page, t('paywall:subtitle.plan_required'));
    },
  },
  {
    name: 'paywall-nothing-to-restore',
    route: 'Paywall',
    async open({ page, t }) {
      await pressButtons(page, t('paywall:restore'));
      return findText(page, t('paywall:outcomes.nothing_to_restore'));
    },
  },
  {
    name: 'paywall-deferred-purchase',
    route: 'Paywall',
    async open({ page, t }) {
      await page.route(/plans\/receipts/, (route) => injectFault(route, 'network_error'));
      await pressButtons(page, t('paywall:offer.trial.action'));
      return findText(page, t('paywall:outcomes.deferred'));
    },
  },
];
