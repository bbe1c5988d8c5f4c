import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');
const PACKAGE_DIRECTORY = /^.*node_modules\/(@[^/]+\/)?[^/.][^/]*/;
const COPYRIGHT_LINE = /^[ #>]*(Copyright (?!and |notice|holder).*)$/gm;

function readManifest(directory: string) {
  return JSON.parse(readFileSync(path.join(ROOT_DIRECTORY, directory, 'package.json'), 'utf8'));
}

function readCopyright(directory: string) {
  const fileNames = readdirSync(path.join(ROOT_DIRECTORY, directory));
  const fileName = fileNames.find((name) => /^licen[cs]e(\.|$)/i.test(name));
  const text = fileName ? readFileSync(path.join(ROOT_DIRECTORY, directory, fileName), 'utf8') : '';
  return [...text.matchAll(COPYRIGHT_LINE)].map(([, line]) => line.trim()).join('\n');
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
      licenses.set(name, { name, license, copyright: readCopyright(directory) });
  }
  return [...licenses.keys()].sort().map((name) => licenses.get(name));
}
