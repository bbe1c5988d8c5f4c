import { LIMITS } from '@anouta/core';
import { injectFault } from '../../support/browser/fault-injection';
import type { TourStep } from '../tour';
import {
  advanceRecording,
  findButton,
  findText,
  freezeDate,
  pressButtons,
  stubHumSearch,
} from '../tour-actions';
import { FEATURED_SONG } from '../tour-family';

export const HUM_SEARCH_STEPS: TourStep[] = [
  {
    name: 'hum-search-recording',
    route: 'HumRecording',
    async open({ page, t }) {
      await freezeDate(page);
      await pressButtons(page, t('humToFind'));
      await advanceRecording(page, 2);
      return findText(page, t('recording:recording.title'));
    },
  },
  {
    name: 'hum-search-too-short',
    route: 'HumRecording',
    async open({ page, t }) {
      await pressButtons(page, t('recording:stopAndSearch'));
      return findText(page, t('errors:clip_too_short'));
    },
  },
  {
    name: 'hum-search-searching',
    route: 'HumRecording',
    async open({ page, t }) {
      await page.route(/search\/hum/, (route) => injectFault(route, 'no_response'));
      await pressButtons(page, t('tryAgain'));
      await advanceRecording(page, LIMITS.humSeconds);
      return findText(page, t('recording:searching.title'));
    },
  },
  {
    name: 'hum-search-upload-failed',
    route: 'HumRecording',
    async open({ page, t }) {
      await page.route(/search\/hum/, (route) => injectFault(route, 'server_busy'));
      await pressButtons(page, t('back'), t('humToFind'));
      await advanceRecording(page, LIMITS.humSeconds);
      return findText(page, t('recording:clipKept'));
    },
  },
  {
    name: 'hum-search-results',
    route: 'Results',
    async open(context) {
      const { page, t } = context;
      await stubHumSearch(context);
      await pressButtons(page, t('tryAgain'));
      return findText(page, t('results:subtitle'));
    },
  },
  {
    name: 'hum-search-weak-match',
    route: 'Results',
    async open(context) {
      const { page, t } = context;
      const { songs } = (await context.user.get('/songs/era?from=1969&to=1969')).body;
      await stubHumSearch(context, ([first]) => [
        { ...first, confidence: 12 },
        ...songs
          .slice(0, 4)
          .map(({ id, ...song }) => ({ ...first, ...song, songId: id, confidence: 5 })),
      ]);
      await pressButtons(page, t('tryAgain'));
      await advanceRecording(page, LIMITS.humSeconds);
      return findText(page, t('results:weakMatch'));
    },
  },
  {
    name: 'hum-search-keep-hum',
    route: 'SongDetail',
    async open({ page, t, language }) {
      await pressButtons(page, FEATURED_SONG.title[language]);
      return findButton(page, t('teach:keepHum.accept'));
    },
  },
  {
    name: 'hum-search-no-match',
    route: 'Results',
    async open(context) {
      const { page, t } = context;
      await stubHumSearch(context, () => []);
      await pressButtons(page, t('back'), t('tryAgain'));
      await advanceRecording(page, LIMITS.humSeconds);
      return findText(page, t('results:hummingTip'));
    },
  },
];
