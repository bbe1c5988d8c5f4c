import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { languageSchema } from '@anouta/core';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { auditTour } from '../screens/audit-tour';
import { launchTourBrowser } from '../screens/tour-browser';
import { TOURS } from '../screens/tours';
import { startSuiteServer } from '../support/suite-server';

const NAVIGATION_DIRECTORY = path.join(import.meta.dirname, '../../packages/mobile/src/navigation');
const TOUR_TIMEOUT_MS = 300_000;

const server = await startSuiteServer();
const { browser, stop: stopBrowser } = await launchTourBrowser();
afterAll(stopBrowser);

/** The routes of every stack, without `Tabs`, which only holds other stacks. */
function listRegisteredRoutes() {
  return readdirSync(NAVIGATION_DIRECTORY)
    .map((fileName) => readFileSync(path.join(NAVIGATION_DIRECTORY, fileName), 'utf8'))
    .flatMap((source) => [...source.matchAll(/<Stack\.Screen\s+name="(\w+)"/g)])
    .map(([, route]) => route)
    .filter((route) => route !== 'Tabs');
}

test('the tours visit every registered route', () => {
  const visitedRoutes = TOURS.flatMap(({ steps }) => steps.map(({ route }) => route));
  expect(new Set(visitedRoutes)).toEqual(new Set(listRegisteredRoutes()));
});

describe.each(languageSchema.options)('in %s', (language) => {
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
});
