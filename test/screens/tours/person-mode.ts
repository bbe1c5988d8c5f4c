import { LIMITS } from '@anouta/core';
import { pressPersonButton } from '../../support/browser/person-actions';
import type { TourStep } from '../tour';
import { advanceRecording, findButton, findText, freezeDate, stubHumSearch } from '../tour-actions';

export const PERSON_MODE_STEPS: TourStep[] = [
  {
    name: 'person-mode-menu',
    route: 'Menu',
    async open({ page, t }) {
      await freezeDate(page);
      return findButton(page, t('personMode:songs'));
    },
  },
  {
    name: 'person-mode-message',
    route: 'Messages',
    async open({ page, t }) {
      await pressPersonButton(page, t('personMode:messages'));
      return findButton(page, t('personMode:readAloud'));
    },
  },
  {
    name: 'person-mode-long-message',
    route: 'Messages',
    async open({ page, t }) {
      await pressPersonButton(page, t('personMode:next'));
      return findButton(page, t('personMode:more'));
    },
  },
  {
    name: 'person-mode-song',
    route: 'Songs',
    async open({ page, t }) {
      await pressPersonButton(page, t('personMode:menu'));
      await pressPersonButton(page, t('personMode:songs'));
      return findButton(page, t('personMode:stop')).and(page.locator('[aria-busy=false]'));
    },
  },
  {
    name: 'person-mode-listening',
    route: 'VoiceSearch',
    async open({ page, t }) {
      await pressPersonButton(page, t('personMode:menu'));
      await pressPersonButton(page, t('personMode:findByVoice'));
      await advanceRecording(page, 4);
      return page.getByRole('meter');
    },
  },
  {
    name: 'person-mode-match',
    route: 'VoiceSearch',
    async open(context) {
      const { page, t } = context;
      await stubHumSearch(context);
      await advanceRecording(page, LIMITS.humSeconds);
      return findButton(page, t('personMode:play'));
    },
  },
  {
    name: 'person-mode-no-match',
    route: 'VoiceSearch',
    async open(context) {
      const { page, t } = context;
      await stubHumSearch(context, () => []);
      await pressPersonButton(page, t('personMode:menu'));
      await pressPersonButton(page, t('personMode:findByVoice'));
      await advanceRecording(page, LIMITS.humSeconds);
      return findButton(page, t('personMode:singAgain'));
    },
  },
  {
    name: 'person-mode-recovery',
    route: 'VoiceSearch',
    async open(context) {
      const { page, t } = context;
      // A title that is not a string causes a render error.
      await stubHumSearch(context, ([first]) => [{ ...first, title: 1, titleEn: 1 }]);
      await pressPersonButton(page, t('personMode:singAgain'));
      await advanceRecording(page, LIMITS.humSeconds);
      return findText(page, t('personMode:notice.renderError'));
    },
  },
];

export const PERSON_NOTICE_STEPS: TourStep[] = [
  {
    name: 'person-mode-no-messages',
    route: 'Messages',
    async open({ page, t }) {
      await pressPersonButton(page, t('personMode:messages'));
      return findText(page, t('personMode:notice.noMessages'));
    },
  },
  {
    name: 'person-mode-invitation',
    route: 'VoiceSearch',
    async open({ page, t }) {
      await pressPersonButton(page, t('personMode:menu'));
      await pressPersonButton(page, t('personMode:findByVoice'));
      return findText(page, t('personMode:notice.invitation'));
    },
  },
  {
    name: 'person-mode-songs-unavailable',
    route: 'Songs',
    async open({ page, t }) {
      await page.context().setOffline(true);
      await pressPersonButton(page, t('personMode:songs'));
      return findText(page, t('personMode:notice.songsUnavailable'));
    },
  },
];
