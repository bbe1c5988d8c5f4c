import { copyFileSync, existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { XMLParser } from 'fast-xml-parser';
import { expect, test } from 'vitest';
import { createOutputDirectory, MOBILE_DIRECTORY, runExpoTool } from './expo-cli';

// Prebuild writes into the project and edits its package.json, so it runs on a copy.
const projectDirectory = await createOutputDirectory();
copyFileSync(
  path.join(MOBILE_DIRECTORY, 'package.json'),
  path.join(projectDirectory, 'package.json'),
);
writeFileSync(
  path.join(projectDirectory, 'app.config.js'),
  `module.exports = require(${JSON.stringify(path.join(MOBILE_DIRECTORY, 'app.config.js'))});`,
);
await runExpoTool('cli', ['prebuild', '--no-install'], projectDirectory);

const readIosFile = (name) => readFileSync(path.join(projectDirectory, 'ios/Anouta', name), 'utf8');

function readPermissionElements(androidDirectory) {
  const manifestPath = path.join(androidDirectory, 'src/main/AndroidManifest.xml');
  if (!existsSync(manifestPath)) return [];
  const parser = new XMLParser({ ignoreAttributes: false, attributeNamePrefix: '' });
  return [parser.parse(readFileSync(manifestPath)).manifest['uses-permission'] ?? []].flat();
}

async function listLinkedAndroidDirectories() {
  const runAutolinking = async (command) =>
    JSON.parse(await runExpoTool('autolinking', [command, '--platform', 'android', '--json']));
  const { modules } = await runAutolinking('resolve');
  const { dependencies } = await runAutolinking('react-native-config');
  return [
    ...modules.flatMap(({ projects }) => projects.map(({ sourceDir }) => sourceDir)),
    ...Object.values(dependencies).map(({ platforms }) => platforms.android.sourceDir),
  ];
}

test('Info.plist asks for the microphone and nothing else', () => {
  expect(readIosFile('Info.plist').match(/\w+UsageDescription|UIBackgroundModes/g)).toEqual([
    'NSMicrophoneUsageDescription',
  ]);
});

test('Info.plist does not allow arbitrary plain HTTP', () => {
  expect(readIosFile('Info.plist')).toMatch(/NSAllowsArbitraryLoads<\/key>\s*<false\/>/);
});

test('Info.plist adopts the scene life cycle that the iOS 27 SDK requires', () => {
  expect(readIosFile('Info.plist')).toContain('<key>UISceneDelegateClassName</key>');
});

test.each([
  ['ja', 'マイク'],
  ['en', 'microphone'],
])('the iOS microphone text exists in %s', (language, expectedWord) => {
  expect(readIosFile(`Supporting/${language}.lproj/InfoPlist.strings`)).toMatch(
    new RegExp(`NSMicrophoneUsageDescription"? = ".*${expectedWord}`),
  );
});

test("the Android manifest, merged with its libraries', has only the permissions in use", async () => {
  const directories = [
    path.join(projectDirectory, 'android/app'),
    ...(await listLinkedAndroidDirectories()),
  ];
  const elements = directories.flatMap(readPermissionElements);
  const permissions = new Set(elements.map((element) => element['android:name']));
  for (const element of elements) {
    if (element['tools:node'] === 'remove') permissions.delete(element['android:name']);
  }
  expect([...permissions].sort()).toEqual([
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.INTERNET',
    'android.permission.MODIFY_AUDIO_SETTINGS',
    'android.permission.RECORD_AUDIO',
  ]);
}, 120_000);
