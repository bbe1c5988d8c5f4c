import { fillField } from '../../support/browser/page-actions';
import type { TourStep } from '../tour';
import { findText, pressButtons } from '../tour-actions';

export const SIGN_IN_STEPS: TourStep[] = [
  {
    name: 'sign-in-welcome',
    route: 'Welcome',
    open: async ({ page, t }) => findText(page, t('signIn:tagline')),
  },
  {
    name: 'sign-in-offline',
    route: 'Welcome',
    async open({ page, t }) {
      await page.context().setOffline(true);
      return findText(page, t('signIn:connectionNeeded'));
    },
  },
  {
    name: 'sign-in-email-error',
    route: 'EmailEntry',
    async open({ page, t }) {
      await page.context().setOffline(false);
      await pressButtons(page, t('signIn:continueWithEmail'), t('signIn:sendCode'));
      return findText(page, t('signIn:emailInvalid'));
    },
  },
  {
    name: 'sign-in-code',
    route: 'CodeEntry',
    async open({ page, t, sampleText }) {
      await fillField(page, t('signIn:email'), sampleText.email);
      await pressButtons(page, t('signIn:sendCode'));
      return findText(page, t('signIn:codeTitle'));
    },
  },
];
