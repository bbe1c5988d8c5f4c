import type { Language } from '@anouta/core';
import { createInstance, type TFunction } from 'i18next';
import type { Browser, Locator, Page } from 'playwright-core';
import { en } from '../../packages/mobile/src/locales/en';
import { ja } from '../../packages/mobile/src/locales/ja';
import { openAppPage, type AppOptions } from '../support/browser/open-app';
import type { TestServer } from '../support/test-server';
import type { TestMember } from '../support/test-users';
import { scrollToTop } from './display';
import { SAMPLE_TEXT } from './sample-text';
import { findText } from './tour-actions';

export interface TourSetup {
  server: TestServer;
  language: Language;
  viewport?: AppOptions['viewport'];
}

export interface StepContext extends TourSetup {
  page: Page;
  /** The signed-in user, in tours that have one. */
  user: TestMember;
  t: TFunction;
  sampleText: (typeof SAMPLE_TEXT)[Language];
}

/** One state of one screen. Each step starts from where the previous one ended. */
export interface TourStep {
  name: string;
  route: string;
  /** The screen quotes a licence, in which a word may be wider than the screen. */
  allowsSplitWords?: boolean;
  /** Opens the state, and returns an element that is visible once the state has loaded. */
  open: (context: StepContext) => Promise<Locator>;
}

/** One launch of the app. */
export interface Tour {
  name: string;
  /** Without it, the app starts signed out. */
  createUser?: (setup: TourSetup) => Promise<TestMember>;
  isPersonMode?: boolean;
  steps: TourStep[];
}

/** Opens each step of `tour` in turn, and calls `visitStep` while it is on the screen. */
export async function runTour(
  tour: Tour,
  browser: Browser,
  { server, language, viewport }: TourSetup,
  visitStep: (page: Page, step: TourStep, landmark: Locator) => Promise<void>,
) {
  const t = await createInstance().init({
    resources: { ja, en },
    lng: language,
    defaultNS: 'common',
    interpolation: { escapeValue: false },
  });
  const user = await tour.createUser?.({ server, language });
  const page = await openAppPage(browser, server.url, {
    isMotionReduced: true,
    language,
    viewport,
    user,
    isPersonMode: tour.isPersonMode,
  });
  const context = {
    server,
    language,
    page,
    user,
    t,
    sampleText: SAMPLE_TEXT[language],
  };
  try {
    for (const step of tour.steps) {
      await visitStep(page, step, await openStep(step, context));
      if (await findText(page, t('errors:unexpected')).isVisible()) {
        throw new Error(`The app threw a render error during step "${step.name}".`);
      }
      await scrollToTop(page);
    }
  } finally {
    await page.context().close();
  }
}

async function openStep(step: TourStep, context: StepContext) {
  try {
    const landmark = await step.open(context);
    await landmark.waitFor();
    return landmark;
  } catch (cause) {
    throw new Error(`Step "${step.name}" did not open in language "${context.language}".`, {
      cause,
    });
  }
}
