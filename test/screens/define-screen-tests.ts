import type { Language } from '@anouta/core';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { startSuiteServer } from '../support/suite-server';
import { auditTour } from './audit-tour';
import { launchTourBrowser } from './tour-browser';
import { TOURS } from './tours';

const TOUR_TIMEOUT_MS = 300_000;

/** Each language calls this from its own test file, so that the two run in parallel. */
export async function defineScreenTests(language: Language) {
  const server = await startSuiteServer();
  const { browser, stop: stopBrowser } = await launchTourBrowser();
  afterAll(stopBrowser);

  // Roles and colours depend on neither the language nor the display.
  const includesAxe = language === 'ja';

  describe.each(TOURS)('the $name screens', (tour) => {
    let audit;
    beforeAll(async () => {
      audit = await auditTour(tour, browser, { server, language }, { includesAxe });
    }, TOUR_TIMEOUT_MS);

    test('have no layout fault on any display, with or without the keyboard', () => {
      expect(audit.layoutFaults).toEqual([]);
    });

    if (includesAxe) {
      test('have no serious axe-core violation', () => {
        expect(audit.axeViolations).toEqual([]);
      });
    }
  });
}
