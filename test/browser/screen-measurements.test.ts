import { afterAll, expect, test } from 'vitest';
import { findAxeViolations } from '../screens/axe-violations';
import { findUnreachableControls } from '../screens/keyboard-faults';
import { FAMILY_LIMITS, findLayoutFaults, PERSON_MODE_LIMITS } from '../screens/layout-faults';
import { launchChromium } from '../support/browser/chromium';
import { VIEWPORTS } from '../support/browser/open-app';

const browser = await launchChromium();
const page = await browser.newPage({ viewport: VIEWPORTS.small });
afterAll(() => browser.close());

function showHtml(html: string) {
  return page.setContent(
    `<html lang="en"><title>Sample</title><body style="margin: 0; font: 20px/30px sans-serif">${html}`,
  );
}

function createButton(label: string, size: number) {
  return `<div role="button" aria-label="${label}" style="width: ${size}px; height: ${size}px"></div>`;
}

test.each([
  ['small target', createButton('Sample', 55)],
  ['small text', '<p style="font-size: 15px">Sample</p>'],
  ['horizontal overflow', '<p style="margin-left: 300px; width: 200px">Sample</p>'],
  ['vertical overflow', '<p style="height: 12px; overflow: hidden">Sample</p>'],
  ['split word', '<p style="width: 40px; overflow-wrap: anywhere">Sample</p>'],
  ['overlapping text', '<div>Title</div><div style="margin-top: -20px">Sample</div>'],
])('the layout measurement reports %s', async (kind, html) => {
  await showHtml(html);
  expect(await findLayoutFaults(page, FAMILY_LIMITS)).toEqual([`${kind}: Sample`]);
});

test('text that is cut off by an ellipsis counts as overflow', async () => {
  await showHtml('<p style="width: 40px; overflow: hidden; text-overflow: ellipsis">Sample</p>');
  expect(await findLayoutFaults(page, FAMILY_LIMITS)).toContain('horizontal overflow: Sample');
});

test('text that can be scrolled into view is not a fault', async () => {
  await showHtml(
    '<div style="height: 40px; overflow: auto"><p style="margin-top: 99px">Sample</p></div>',
  );
  expect(await findLayoutFaults(page, FAMILY_LIMITS)).toEqual([]);
});

test.each([
  ['small target: Next', createButton('Next', 95)],
  ['small target: Play', createButton('Play', 119)],
  ['small text: Sample', '<p style="font: 31px/48px sans-serif">Sample</p>'],
])('the limits of person mode report %s', async (expectedFault, html) => {
  await showHtml(html);
  expect(await findLayoutFaults(page, PERSON_MODE_LIMITS)).toEqual([expectedFault]);
});

test('a field that a fixed bar covers is unreachable', async () => {
  await showHtml('<input aria-label="Name"><div style="position: fixed; inset: 10px 0 0"></div>');
  expect(await findUnreachableControls(page)).toEqual(['unreachable: Name']);
});

test.each([
  ['6.9:1', '#5a5a5a'],
  ['2.3:1', '#aaaaaa'],
])('axe-core reports large text with a contrast of %s', async (_ratio, color) => {
  await showHtml(
    `<p style="font: 32px/48px sans-serif; color: ${color}; background: white">Sample</p>`,
  );
  expect(await findAxeViolations(page)).toEqual([
    expect.stringMatching(/^color-contrast-enhanced/),
  ]);
});

test('axe-core reports a field without a label', async () => {
  await showHtml('<input>');
  expect(await findAxeViolations(page)).toEqual(['label: <input>']);
});
