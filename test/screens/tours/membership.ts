import { injectFault } from '../../support/browser/fault-injection';
import { expireInviteCode } from '../../support/test-users';
import type { TourStep } from '../tour';
import { findText, pressButtons } from '../tour-actions';

export const MEMBERSHIP_STEPS: TourStep[] = [
  {
    name: 'membership-members',
    route: 'Members',
    async open({ page, t }) {
      await pressButtons(page, t('settings:members.title'));
      return findText(page, t('invite.share'));
    },
  },
  {
    name: 'membership-renew-code-dialog',
    route: 'Members',
    async open({ page, t }) {
      await pressButtons(page, t('settings:members.renew.action'));
      return findText(page, t('settings:members.renew.title'));
    },
  },
  {
    name: 'membership-expired-code',
    route: 'Members',
    async open({ page, t, server, user }) {
      await pressButtons(page, t('cancel'));
      await expireInviteCode(server, user);
      return findText(page, t('invite.expired'));
    },
  },
  {
    name: 'membership-remove-member-dialog',
    route: 'Members',
    async open({ page, t, sampleText }) {
      await pressButtons(
        page,
        t('settings:members.remove.action', { name: sampleText.memberName }),
      );
      return findText(page, t('settings:members.remove.message'));
    },
  },
  {
    name: 'membership-leave',
    route: 'LeaveFamily',
    async open({ page, t }) {
      await pressButtons(page, t('cancel'), t('settings:leave.title'));
      return findText(page, t('settings:leave.content'));
    },
  },
  {
    name: 'membership-leave-dialog',
    route: 'LeaveFamily',
    async open({ page, t }) {
      await pressButtons(page, t('settings:leave.title'));
      return findText(page, t('settings:leave.confirmTitle'));
    },
  },
  {
    name: 'membership-delete-account',
    route: 'DeleteAccount',
    async open({ page, t }) {
      await pressButtons(
        page,
        t('cancel'),
        t('back'),
        t('back'),
        t('settings:deleteAccount.title'),
      );
      return findText(page, t('settings:deleteAccount.content'));
    },
  },
  {
    name: 'membership-delete-account-dialog',
    route: 'DeleteAccount',
    async open({ page, t }) {
      await pressButtons(page, t('settings:deleteAccount.title'));
      return findText(page, t('settings:deleteAccount.confirmTitle'));
    },
  },
  {
    name: 'membership-exporting',
    route: 'DeleteAccount',
    async open({ page, t }) {
      await page.route(/current\/export/, (route) => injectFault(route, 'no_response'));
      await pressButtons(page, t('cancel'), t('settings:export.action'));
      return findText(page, t('settings:export.downloading'));
    },
  },
];
