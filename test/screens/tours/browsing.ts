import type { TourStep } from '../tour';
import { findButton, findText, pressButtons } from '../tour-actions';

export const BROWSING_STEPS: TourStep[] = [
  {
    name: 'browsing-home',
    route: 'Home',
    async open({ page, t }) {
      await findButton(page, t('home:seeAllEra')).waitFor();
      await findButton(page, t('home:seeAllHummable')).waitFor();
      return findButton(page, t('humToFind'));
    },
  },
  {
    name: 'browsing-era-hits',
    route: 'EraHits',
    async open({ page, t }) {
      await pressButtons(page, t('home:seeAllEra'));
      return page.getByRole('heading', { name: /^1955/ });
    },
  },
  {
    name: 'browsing-hummable-songs',
    route: 'HummableSongs',
    async open({ page, t }) {
      await pressButtons(page, t('back'), t('home:seeAllHummable'));
      return findText(page, t('player.play'));
    },
  },
  {
    name: 'browsing-search-prompt',
    route: 'TextSearch',
    async open({ page, t }) {
      await pressButtons(page, t('back'), t('searchByWords'));
      return findText(page, t('textSearch:prompt'));
    },
  },
  {
    name: 'browsing-search-results',
    route: 'TextSearch',
    async open({ page, t, sampleText }) {
      await page.getByRole('searchbox').fill(sampleText.searchQuery);
      return findText(page, t('player.play'));
    },
  },
];
