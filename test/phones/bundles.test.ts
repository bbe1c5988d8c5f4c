import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { describe, expect, test } from 'vitest';
import { SAMPLE_EMAILS, SAMPLE_INVITE_CODE } from '../../dev/server/sample-families';
import { COLORS } from '../../packages/mobile/src/theme';
import { createOutputDirectory, MOBILE_DIRECTORY, runExpoTool } from './expo-cli';
import { listLibraryLicenses } from './library-licenses';

const DEV_ONLY_STRINGS = [
  ...Object.values(SAMPLE_EMAILS),
  SAMPLE_INVITE_CODE,
  'anouta-dev',
  '/dev/apple-token',
  '/dev/hum',
];

const outputDirectory = await createOutputDirectory();
await runExpoTool('cli', [
  'export',
  '-p',
  'ios',
  '-p',
  'android',
  '--source-maps',
  '--output-dir',
  outputDirectory,
]);

function readExportedFile(platform, extension) {
  const directory = path.join(outputDirectory, '_expo/static/js', platform);
  return readFileSync(
    path.join(
      directory,
      readdirSync(directory).find((name) => name.endsWith(extension)),
    ),
  );
}

function readSources(platform) {
  return JSON.parse(readExportedFile(platform, '.map').toString()).sources;
}

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  const bytecode = readExportedFile(platform, '.hbc');
  const sources = readSources(platform);

  test("holds the app's own strings in searchable form", () => {
    expect(bytecode.includes('/search/hum')).toBe(true);
  });

  test("holds NativeWind's compiled styles", () => {
    // The value of `bg-memory/[0.08]`, which occurs in no source file.
    expect(bytecode.includes(`${COLORS.memory}14`)).toBe(true);
  });

  test('holds no sample account and no string of a stand-in', () => {
    expect(DEV_ONLY_STRINGS.filter((text) => bytecode.includes(text))).toEqual([]);
  });

  test('is built from no part of the repository but core and mobile', () => {
    const ownSources = sources.filter(
      (source) => /\.tsx?$/.test(source) && !source.includes('node_modules'),
    );
    const directories = new Set(
      ownSources.map((source) => source.split('/').filter(Boolean).slice(0, 2).join('/')),
    );
    expect(directories).toEqual(new Set(['packages/core', 'packages/mobile']));
  });
});

test('the licences screen lists exactly the bundled libraries', async () => {
  const licenses = listLibraryLicenses(['ios', 'android'].flatMap(readSources));
  await expect(`${JSON.stringify(licenses, null, 2)}\n`).toMatchFileSnapshot(
    path.join(MOBILE_DIRECTORY, 'src/screens/licenses-screen/libraries.json'),
  );
});
