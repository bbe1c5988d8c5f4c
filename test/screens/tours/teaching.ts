import { LIMITS } from '@anouta/core';
import { pressButton } from '../../support/browser/page-actions';
import { TAKE_CLIP, TAKE_PITCH_LINE } from '../../support/test-takes';
import type { TourStep } from '../tour';
import {
  advanceRecording,
  dismissToast,
  findButton,
  findText,
  freezeDate,
  pressButtons,
  stubResponse,
} from '../tour-actions';

export const TEACHING_STEPS: TourStep[] = [
  {
    name: 'teaching-no-matches',
    route: 'TextSearch',
    async open({ page, t, sampleText }) {
      await page.getByRole('searchbox').fill(sampleText.familySongTitle);
      return findText(page, t('textSearch:noMatches'));
    },
  },
  {
    name: 'teaching-add-song-dialog',
    route: 'TextSearch',
    async open({ page, t }) {
      await pressButtons(page, t('teach:addSong.prompt'));
      return page.getByRole('dialog');
    },
  },
  {
    name: 'teaching-new-song',
    route: 'SongDetail',
    async open({ page, t }) {
      await freezeDate(page);
      await pressButton(page, t('teach:addSong.submit'));
      await findText(page, t('teach:takes.noMelody')).waitFor();
      await dismissToast(page);
      return findText(page, t('player.noPreview'));
    },
  },
  {
    name: 'teaching-intro',
    route: 'Teach',
    async open({ page, t }) {
      await pressButtons(page, t('teach:title'));

      return findButton(page, t('teach:intro.start'));
    },
  },
  {
    name: 'teaching-recording',
    route: 'Teach',
    async open({ page, t }) {
      await pressButtons(page, t('teach:intro.start'));
      await advanceRecording(page, LIMITS.minTakeSeconds);
      return findText(page, t('teach:recording.longEnoughHint'));
    },
  },
  {
    name: 'teaching-review',
    route: 'Teach',
    async open({ page, t }) {
      await stubResponse(page, /takes\/analysis/, { pitchLine: TAKE_PITCH_LINE });
      await pressButtons(page, t('teach:recording.finish'));
      return findText(page, t('teach:review.title'));
    },
  },
  {
    name: 'teaching-discard-dialog',
    route: 'Teach',
    async open({ page, t }) {
      await pressButtons(page, t('back'));
      return findText(page, t('teach:discard.title'));
    },
  },
  {
    name: 'teaching-takes',
    route: 'SongDetail',
    async open({ page, t, user }) {
      // The clock was advanced, so the recorded clip is too short for the server.
      await page.route(/takes\?takeId/, async (route) => {
        const { body } = await user.uploadClip(route.request().url(), TAKE_CLIP);
        await route.fulfill({ json: body });
      });
      await pressButtons(page, t('cancel'));
      await page.getByRole('checkbox').click();
      await pressButtons(page, t('teach:review.save'));
      await findText(page, t('teach:takes.withRecording')).waitFor();
      await dismissToast(page);
      return findText(page, t('teach:takes.title'));
    },
  },
  {
    name: 'teaching-delete-take-dialog',
    route: 'SongDetail',
    async open({ page, t }) {
      await page.getByRole('listitem').getByRole('button').last().click();
      return findText(page, t('teach:deleteTake.title'));
    },
  },
  {
    name: 'teaching-delete-song-dialog',
    route: 'SongDetail',
    async open({ page, t }) {
      await pressButtons(page, t('cancel'), t('teach:deleteSong.action'));
      return findText(page, t('teach:deleteSong.title'));
    },
  },
];
