import { fillField, selectTab } from '../../support/browser/page-actions';
import type { TourStep } from '../tour';
import { findText, pressButtons } from '../tour-actions';

export const TALK_STEPS: TourStep[] = [
  {
    name: 'talk-feed',
    route: 'Talk',
    async open({ page, t, sampleText }) {
      await pressButtons(page, t('cancel'), t('back'), t('back'));
      await selectTab(page, t('tabs.TalkTab'));
      return findText(page, sampleText.shortPersonMessage);
    },
  },
  {
    name: 'talk-delete-message-dialog',
    route: 'Talk',
    async open({ page, t }) {
      await pressButtons(page, t('talk:delete.action'));
      return findText(page, t('talk:delete.title'));
    },
  },
  {
    name: 'talk-composer',
    route: 'Talk',
    async open({ page, t, sampleText }) {
      await pressButtons(page, t('cancel'));
      await fillField(page, t('talk:composer.label'), sampleText.message);
      return page.getByRole('checkbox');
    },
  },
];
