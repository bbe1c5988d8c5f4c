import { selectTab } from '../../support/browser/page-actions';
import type { TourStep } from '../tour';
import { findText, pressButtons } from '../tour-actions';

export const EMPTY_STATE_STEPS: TourStep[] = [
  {
    name: 'microphone-denied',
    route: 'HumRecording',
    async open({ page, t }) {
      await page.context().clearPermissions();
      await pressButtons(page, t('back'), t('back'), t('back'), t('humToFind'));
      return findText(page, t('errors:microphone_denied'));
    },
  },
  {
    name: 'empty-album',
    route: 'Album',
    async open({ page, t }) {
      await pressButtons(page, t('back'));
      await selectTab(page, t('tabs.AlbumTab'));
      return findText(page, t('album:empty'));
    },
  },
  {
    name: 'empty-talk',
    route: 'Talk',
    async open({ page, t }) {
      await selectTab(page, t('tabs.TalkTab'));
      return findText(page, t('talk:empty'));
    },
  },
];
