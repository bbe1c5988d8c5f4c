import { createRequire } from 'node:module';
import type { Page } from 'playwright-core';

const AXE_SCRIPT_PATH = createRequire(import.meta.url).resolve('axe-core/axe.min.js');

/** One contrast rule that requires 7:1 at every size. By default large text needs only 4.5:1. */
const AXE_CONFIGURATION = {
  rules: [
    { id: 'color-contrast', enabled: false },
    { id: 'color-contrast-enhanced', enabled: true },
  ],
  checks: [
    {
      id: 'color-contrast-enhanced',
      options: {
        ignoreUnicode: true,
        contrastRatio: { normal: { expected: 7 }, large: { expected: 7 } },
      },
    },
  ],
};

async function loadAxe(page: Page) {
  if (await page.evaluate(() => 'axe' in window)) return;
  await page.addScriptTag({ path: AXE_SCRIPT_PATH });
  await page.evaluate((configuration) => window.axe.configure(configuration), AXE_CONFIGURATION);
}

/** Lists axe-core's serious and critical violations. */
export async function findAxeViolations(page: Page) {
  await loadAxe(page);
  return page.evaluate(async () => {
    const { violations } = await window.axe.run({
      resultTypes: ['violations'],
      preload: false,
      selectors: false,
    });
    return violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  });
}
