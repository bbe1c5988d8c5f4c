import { fillField, selectTab } from '../../support/browser/page-actions';
import type { TourStep } from '../tour';
import { findButton, findText, pressButtons } from '../tour-actions';

export const SETTINGS_STEPS: TourStep[] = [
  {
    name: 'settings-overview',
    route: 'Settings',
    async open({ page, t }) {
      await selectTab(page, t('tabs.SettingsTab'));
      return findButton(page, t('settings:personMode.start'));
    },
  },
  {
    name: 'settings-profile',
    route: 'Profile',
    async open({ page, t }) {
      await pressButtons(page, t('settings:profile.title'));
      return findText(page, t('settings:profile.subtitle'));
    },
  },
  {
    name: 'settings-display-name',
    route: 'DisplayName',
    async open({ page, t }) {
      await pressButtons(page, t('back'), t('setup:family.displayName'));
      return findText(page, t('setup:family.displayNameHint'));
    },
  },
  {
    name: 'settings-discard-dialog',
    route: 'DisplayName',
    async open({ page, t, sampleText }) {
      await fillField(page, t('setup:family.displayName'), sampleText.memberName);
      await pressButtons(page, t('back'));
      return findText(page, t('settings:form.discardTitle'));
    },
  },
  {
    name: 'settings-current-plan',
    route: 'Paywall',
    async open({ page, t }) {
      await pressButtons(page, t('discard'), t('settings:subscription'));
      return findText(page, t('paywall:manage'));
    },
  },
  {
    name: 'settings-hidden-songs',
    route: 'HiddenSongs',
    async open({ page, t }) {
      await pressButtons(page, t('back'), t('settings:hiddenSongs.title'));
      return findText(page, t('settings:hiddenSongs.restore'));
    },
  },
  {
    name: 'settings-licenses',
    route: 'Licenses',
    async open({ page, t }) {
      await pressButtons(page, t('back'), t('settings:licenses.title'));
      return findButton(page, 'Feather');
    },
  },
  {
    name: 'settings-license-dialog',
    allowsSplitWords: true,
    route: 'Licenses',
    async open({ page, t }) {
      await pressButtons(page, 'Feather');
      return findButton(page, t('close'));
    },
  },
  {
    name: 'settings-sign-out-dialog',
    route: 'Settings',
    async open({ page, t }) {
      await pressButtons(page, t('close'), t('back'), t('settings:signOut.action'));
      return findText(page, t('settings:signOut.title'));
    },
  },
  {
    name: 'settings-microphone-warning',
    route: 'Settings',
    async open({ page, t }) {
      await page.context().clearPermissions();
      await pressButtons(page, t('cancel'), t('settings:personMode.start'));
      return findText(page, t('settings:personMode.microphoneDenied'));
    },
  },
];
