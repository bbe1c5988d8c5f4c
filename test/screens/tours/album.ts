import { fillField, selectTab, pressButton } from '../../support/browser/page-actions';
import type { TourStep } from '../tour';
import { findButton, findText, pressButtons } from '../tour-actions';
import { FEATURED_SONG } from '../tour-family';

export const ALBUM_STEPS: TourStep[] = [
  {
    name: 'album-songs',
    route: 'Album',
    async open({ page, t, language }) {
      await selectTab(page, t('tabs.AlbumTab'));
      return findButton(page, FEATURED_SONG.title[language]);
    },
  },
  {
    name: 'album-song-detail',
    route: 'SongDetail',
    async open({ page, t, language }) {
      await pressButtons(page, FEATURED_SONG.title[language]);
      await findText(page, t('memoryCard:questions')).waitFor();
      return findButton(page, t('songDetail:playPreview'));
    },
  },
  {
    name: 'album-remove-dialog',
    route: 'SongDetail',
    async open({ page, t }) {
      await pressButtons(page, t('album:remove.action'));
      return findText(page, t('album:remove.title'));
    },
  },
  {
    name: 'album-jot-while-playing',
    route: 'SongDetail',
    async open({ page, t }) {
      await pressButtons(page, t('cancel'), t('songDetail:playPreview'), t('jot:reactions.smiled'));
      return findText(page, t('jot:syncState.synced'));
    },
  },
  {
    name: 'album-note-dialog',
    route: 'SongDetail',
    async open({ page, t, sampleText }) {
      await pressButtons(page, t('jot:note.add'));
      await fillField(page, t('jot:note.label'), sampleText.note);
      return page.getByRole('dialog');
    },
  },
  {
    name: 'album-discard-note-dialog',
    route: 'SongDetail',
    async open({ page, t }) {
      await pressButtons(page, t('cancel'));
      return findText(page, t('draft.discardTitle'));
    },
  },
  {
    name: 'album-history',
    route: 'SongHistory',
    async open({ page, t, sampleText }) {
      await pressButtons(page, t('discard'), t('songHistory:title'));
      return findText(page, sampleText.note);
    },
  },
  {
    name: 'album-delete-reaction-dialog',
    route: 'SongHistory',
    async open({ page, t }) {
      await pressButtons(page, t('jot:delete.action'));
      return findText(page, t('jot:delete.title'));
    },
  },
  {
    name: 'album-toast',
    route: 'SongHistory',
    async open({ page, t }) {
      await pressButton(page, t('delete'));
      return findText(page, t('jot:undone'));
    },
  },
];
