import type { Browser, Page } from 'playwright-core';
import { findAxeViolations } from './axe-violations';
import { applyDisplay, DEFAULT_DISPLAY, DISPLAYS, formatDisplay, type Display } from './display';
import { findUnreachableControls, hasTextField, listKeyboardDisplays } from './keyboard-faults';
import { FAMILY_LIMITS, findLayoutFaults, PERSON_MODE_LIMITS } from './layout-faults';
import { runTour, type Tour, type TourSetup, type TourStep } from './tour';

/** Measures every step of `tour` on every display. Each fault names its step and display. */
export async function auditTour(
  tour: Tour,
  browser: Browser,
  setup: TourSetup,
  { includesAxe = false } = {},
) {
  const limits = tour.isPersonMode ? PERSON_MODE_LIMITS : FAMILY_LIMITS;
  const audit = { layoutFaults: [], axeViolations: [] };

  async function auditStep(page: Page, step: TourStep) {
    async function collectFaults(
      displays: Display[],
      findFaults: (page: Page) => Promise<string[]>,
    ) {
      const faults = [];
      for (const display of displays) {
        await applyDisplay(page, display);
        const location = `${step.name}, ${formatDisplay(display)}`;
        faults.push(...(await findFaults(page)).map((fault) => `${location}: ${fault}`));
      }
      return faults;
    }

    audit.layoutFaults.push(
      ...(await collectFaults(DISPLAYS, () =>
        findLayoutFaults(page, { ...limits, allowsSplitWords: step.allowsSplitWords }),
      )),
    );
    if (await hasTextField(page)) {
      const displays = await listKeyboardDisplays(page);
      audit.layoutFaults.push(...(await collectFaults(displays, findUnreachableControls)));
      await applyDisplay(page, DEFAULT_DISPLAY);
    }
    if (includesAxe)
      audit.axeViolations.push(...(await collectFaults([DEFAULT_DISPLAY], findAxeViolations)));
  }

  await runTour(tour, browser, setup, auditStep);
  return audit;
}
