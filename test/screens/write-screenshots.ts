import path from 'node:path';
import { parseArgs } from 'node:util';
import { languageSchema, textScaleSchema } from '@anouta/core';
import type { Browser, Locator } from 'playwright-core';
import serveApp from '../support/browser/global-setup';
import { VIEWPORTS } from '../support/browser/open-app';
import createTemplateDatabase from '../support/global-setup';
import { startTestServer } from '../support/test-server';
import { applyDisplay, DEFAULT_DISPLAY, waitForLayout } from './display';
import { runTour, type Tour, type TourSetup } from './tour';
import { launchTourBrowser } from './tour-browser';
import { TOURS } from './tours';

const USAGE = `Usage: npm run screenshots -- DIRECTORY [--small] [--font-scale 2] [--tour NAME]
Tours: ${TOURS.map(({ name }) => name).join(', ')}`;

const { values: options, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    small: { type: 'boolean' },
    'font-scale': { type: 'string', default: '1' },
    tour: { type: 'string', multiple: true },
  },
});
const [outputDirectory] = positionals;
const viewport = options.small ? VIEWPORTS.small : VIEWPORTS.regular;
const fontScale = Number(options['font-scale']);
const tours = options.tour?.map((name) => TOURS.find((tour) => tour.name === name)) ?? TOURS;

if (positionals.length !== 1 || !(fontScale > 0) || tours.includes(undefined)) {
  console.error(USAGE);
  process.exit(2);
}

/** Shows the top of the screen, or else starts at `landmark` if that would be out of view. */
function scrollToLandmark(landmark: Locator) {
  return landmark.evaluateAll((elements) => {
    for (const element of elements) {
      for (let parent = element.parentElement; parent; parent = parent.parentElement) {
        if (getComputedStyle(parent).overflowY !== 'auto') continue;
        parent.scrollTop = 0;
        const { top, bottom } = element.getBoundingClientRect();
        const visibleArea = parent.getBoundingClientRect();
        const topMargin = 24;
        if (bottom > visibleArea.bottom) parent.scrollTop = top - visibleArea.top - topMargin;
      }
    }
  });
}

function writeTourScreenshots(tour: Tour, browser: Browser, setup: TourSetup) {
  return runTour(tour, browser, setup, async (page, step, landmark) => {
    for (const textScale of textScaleSchema.options) {
      await applyDisplay(page, { viewport, textScale, fontScale });
      await scrollToLandmark(landmark);
      await waitForLayout(page);
      const directory = path.join(outputDirectory, `${setup.language}-${textScale}`);
      await page.screenshot({ path: path.join(directory, `${step.name}.png`) });
    }
    await applyDisplay(page, { ...DEFAULT_DISPLAY, viewport });
  });
}

const teardowns: (() => Promise<void>)[] = [];
try {
  teardowns.push(await createTemplateDatabase());
  teardowns.push(await serveApp());
  const server = await startTestServer();
  teardowns.push(server.stop);
  const { browser, stop: stopBrowser } = await launchTourBrowser();
  teardowns.push(stopBrowser);

  for (const tour of tours) {
    await Promise.all(
      languageSchema.options.map((language) =>
        writeTourScreenshots(tour, browser, { server, language, viewport }),
      ),
    );
    console.log(`${tour.name}: ${tour.steps.length} screens`);
  }
} finally {
  for (const teardown of teardowns.reverse()) await teardown();
}
