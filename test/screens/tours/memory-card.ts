import type { MemoryCard } from '@anouta/core';
import { selectTab } from '../../support/browser/page-actions';
import type { StepContext, TourStep } from '../tour';
import { findText, pressButtons, stubResponse } from '../tour-actions';
import { FEATURED_SONG } from '../tour-family';

const CARD_URL_PATTERN = /\/card\b/;

/** Opens the featured song from the album, with a card that has no text yet. */
async function openSongWithCard({ page, language }: StepContext, status: MemoryCard['status']) {
  const card = { songId: FEATURED_SONG.id, language, status, story: null, questions: [] };
  await stubResponse(page, CARD_URL_PATTERN, card);
  await pressButtons(page, FEATURED_SONG.title[language]);
}

export const MEMORY_CARD_STEPS: TourStep[] = [
  {
    name: 'memory-card-pending',
    route: 'SongDetail',
    async open(context) {
      const { page, t } = context;
      await selectTab(page, t('tabs.AlbumTab'));
      await openSongWithCard(context, 'pending');
      await findText(page, t('memoryCard:pending')).waitFor();
      return findText(page, t('memoryCard:title'));
    },
  },
  {
    name: 'memory-card-failed',
    route: 'SongDetail',
    async open(context) {
      const { page, t } = context;
      await pressButtons(page, t('back'));
      await openSongWithCard(context, 'failed');
      await findText(page, t('memoryCard:failed')).waitFor();
      return findText(page, t('memoryCard:title'));
    },
  },
  {
    name: 'memory-card-ready',
    route: 'SongDetail',
    async open({ page, t, language }) {
      await page.unroute(CARD_URL_PATTERN);
      await pressButtons(page, t('back'), FEATURED_SONG.title[language]);
      await findText(page, t('memoryCard:questions')).waitFor();
      return findText(page, t('memoryCard:title'));
    },
  },
  {
    name: 'memory-card-full-screen',
    route: 'MemoryCard',
    async open({ page, t }) {
      await pressButtons(page, t('memoryCard:open'));
      await findText(page, t('memoryCard:questionsHint')).waitFor();
      return findText(page, t('memoryCard:title'));
    },
  },
  {
    name: 'memory-card-regenerate-dialog',
    route: 'MemoryCard',
    async open({ page, t }) {
      await pressButtons(page, t('memoryCard:regenerate.action'));
      return findText(page, t('memoryCard:regenerate.title'));
    },
  },
];
