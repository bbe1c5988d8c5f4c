import { selectTab } from '../../support/browser/page-actions';
import { expirePremium } from '../../support/test-users';
import type { TourStep } from '../tour';
import { findButton, findText, pressButtons } from '../tour-actions';
import { FEATURED_SONG } from '../tour-family';

export const OFFLINE_STEPS: TourStep[] = [
  {
    name: 'offline-album',
    route: 'Album',
    async open({ page, t, language }) {
      await page.getByRole('textbox').clear();
      await selectTab(page, t('tabs.AlbumTab'));
      await findButton(page, FEATURED_SONG.title[language]).waitFor();
      await page.context().setOffline(true);
      return findText(page, t('album:cache.offline'));
    },
  },
  {
    name: 'offline-song-detail',
    route: 'SongDetail',
    async open({ page, t, language }) {
      await pressButtons(page, FEATURED_SONG.title[language], t('jot:reactions.calm'));
      return findText(page, t('player.failure.offline'));
    },
  },
  {
    name: 'offline-home',
    route: 'Home',
    async open({ page, t }) {
      await selectTab(page, t('tabs.HomeTab'));
      return findText(page, t('home:offline'));
    },
  },
  {
    name: 'offline-talk',
    route: 'Talk',
    async open({ page, t }) {
      await selectTab(page, t('tabs.TalkTab'));
      return findButton(page, t('jot:delete.action'));
    },
  },
  {
    name: 'offline-refused-reaction',
    route: 'Talk',
    async open({ page, t, server, user }) {
      await expirePremium(server, user);
      await page.context().setOffline(false);
      return findButton(page, t('discard'));
    },
  },
];
