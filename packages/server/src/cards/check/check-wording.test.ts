import { readFileSync } from 'node:fs';
import { LANGUAGES } from '@anouta/core';
import { parse } from 'csv-parse/sync';
import { expect, test } from 'vitest';
import { checkQuestionWording, checkStoryWording, normalizeText } from './check-wording';

const checkedLines = LANGUAGES.flatMap((language) => {
  const file = readFileSync(
    new URL(`fixtures/model-labelled-lines-${language}.csv`, import.meta.url),
  );
  return parse<Record<string, string>>(file, { columns: true }).map(
    ({ part, brokenRule, text }) => {
      const checkWording = part === 'story' ? checkStoryWording : checkQuestionWording;
      return { text, brokenRule, violations: checkWording(normalizeText(text), language) };
    },
  );
});

test('accepts each of more than 100 good model-labelled lines', () => {
  const goodLines = checkedLines.filter(({ brokenRule }) => !brokenRule);
  expect(goodLines.length).toBeGreaterThan(100);
  expect(goodLines.filter(({ violations }) => violations.length > 0)).toEqual([]);
});

test('refuses each of more than 100 bad model-labelled lines, for the labelled rule', () => {
  const badLines = checkedLines.filter(({ brokenRule }) => brokenRule);
  expect(badLines.length).toBeGreaterThan(100);
  expect(
    badLines.filter(
      ({ brokenRule, violations }) => !violations.some(({ rule }) => rule === brokenRule),
    ),
  ).toEqual([]);
});
