import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from 'vitest';
import { ROOT_DIRECTORY } from './expo-cli';

/** TypeScript and Chromium accept these, but each one throws on a phone. */
const MISSING_APIS = [
  /\.toSorted\(/,
  /\bcrypto\.\w/,
  /\bIntl\.(DisplayNames|ListFormat|Locale|RelativeTimeFormat|Segmenter|supportedValuesOf)\(/,
  /\.throwIfAborted\(/,
];

test.each(['core', 'mobile'])('%s calls no API that is missing on Hermes', (packageName) => {
  const directory = path.join(ROOT_DIRECTORY, 'packages', packageName, 'src');
  const usages = readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((fileName) => /(?<!\.test)\.tsx?$/.test(fileName))
    .flatMap((fileName) => {
      const source = readFileSync(path.join(directory, fileName), 'utf8');
      return MISSING_APIS.filter((api) => api.test(source)).map((api) => `${fileName}: ${api}`);
    });
  expect(usages).toEqual([]);
});
