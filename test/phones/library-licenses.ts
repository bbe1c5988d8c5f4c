import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { ROOT_DIRECTORY } from './expo-cli';

const PACKAGE_DIRECTORY = /^.*node_modules\/(@[^/]+\/)?[^/.][^/]*/;
const COPYRIGHT_LINE = /^[ #>*]*(Copyright (?!and |notice|holder).*)$/gm;

function readText(filePath: string) {
  return readFileSync(path.join(ROOT_DIRECTORY, filePath), 'utf8');
}

function readManifest(directory: string) {
  return JSON.parse(readText(`${directory}/package.json`));
}

/** React Native's and Metro's packages have no licence file. Their Flow sources hold the notice. */
function readCopyright(directory: string, bundleSources: string[]) {
  const fileNames = readdirSync(path.join(ROOT_DIRECTORY, directory));
  const fileName = fileNames.find((name) => /^licen[cs]e(\.|$)/i.test(name));
  const source = bundleSources.find((name) => name.startsWith(`${directory}/`));
  const candidates = fileName ? [`${directory}/${fileName}`] : [`${source}.flow`, `${source}`];
  const filePath = candidates.find((name) => existsSync(path.join(ROOT_DIRECTORY, name)));
  if (!filePath) return '';
  return [...readText(filePath).matchAll(COPYRIGHT_LINE)].map(([, line]) => line.trim()).join('\n');
}

/** Covers the packages in `bundleSources`, and direct dependencies that hold only native code. */
export function listLibraryLicenses(bundleSources: string[]) {
  const directories = [
    ...bundleSources.flatMap((source) => source.match(PACKAGE_DIRECTORY)?.[0] ?? []),
    ...Object.keys(readManifest('packages/mobile').dependencies).map(
      (name) => `node_modules/${name}`,
    ),
  ];
  const licenses = new Map();
  for (const directory of new Set(directories)) {
    const { name, license } = readManifest(directory);
    if (!name.startsWith('@anouta/'))
      licenses.set(name, { name, license, copyright: readCopyright(directory, bundleSources) });
  }
  return [...licenses.keys()].sort().map((name) => licenses.get(name));
}
