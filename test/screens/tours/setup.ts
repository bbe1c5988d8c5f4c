import { injectFault } from '../../support/browser/fault-injection';
import { fillField, selectChip } from '../../support/browser/page-actions';
import type { TourStep } from '../tour';
import { findButton, findText, pressButtons } from '../tour-actions';

export const SETUP_STEPS: TourStep[] = [
  {
    name: 'setup-profile',
    route: 'Setup',
    async open({ page, t, server, sampleText }) {
      await page.getByRole('textbox').fill(server.getSignInCode(sampleText.email));
      await pressButtons(page, t('signIn:signIn'));
      return findText(page, t('setup:profile.title'));
    },
  },
  {
    name: 'setup-profile-errors',
    route: 'Setup',
    async open({ page, t }) {
      await pressButtons(page, t('setup:next'));
      return findText(page, t('profile:birthYearUnreadable'));
    },
  },
  {
    name: 'setup-region-dialog',
    route: 'Setup',
    async open({ page, t, sampleText }) {
      await fillField(page, t('profile:name'), sampleText.personName);
      await fillField(page, t('profile:birthYear'), sampleText.birthYear);
      await pressButtons(page, t('profile:hometown'));
      return findText(page, t('profile:regionGroups.hokkaidoTohoku'));
    },
  },
  {
    name: 'setup-join-family',
    route: 'Setup',
    async open({ page, t, sampleText }) {
      await page.getByRole('radio').first().click();
      await pressButtons(page, t('setup:next'));
      await selectChip(page, t('setup:family.mode.join'));
      await fillField(page, t('setup:family.displayName'), sampleText.ownerName);
      await fillField(page, t('setup:family.inviteCode'), 'HARP34');
      await pressButtons(page, t('setup:family.submit.join'));
      return findText(page, t('errors:invite_code_not_found'));
    },
  },
  {
    name: 'setup-create-family',
    route: 'Setup',
    async open({ page, t }) {
      await selectChip(page, t('setup:family.mode.create'));
      return findButton(page, t('setup:family.submit.create'));
    },
  },
  {
    name: 'setup-text-size',
    route: 'Setup',
    async open({ page, t }) {
      await pressButtons(page, t('setup:family.submit.create'));
      return findText(page, t('setup:textSize.subtitle'));
    },
  },
  {
    name: 'setup-account-unavailable',
    route: 'AccountUnavailable',
    async open({ page, t }) {
      await page.route('**/me', (route) => injectFault(route, 'service_unavailable'));
      await page.addInitScript(() => localStorage.removeItem('anouta.account'));
      await page.reload();
      return findText(page, t('errors:service_unavailable'));
    },
  },
];
