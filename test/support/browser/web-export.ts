import { execFile } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { cp, mkdir, readdir, readFile, rename, rm } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { promisify } from 'node:util';
import lockfile from 'proper-lockfile';

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../../..');
const CACHE_DIRECTORY = path.join(ROOT_DIRECTORY, '.cache/web-export');
const SOURCE_DIRECTORIES = ['packages/core', 'packages/mobile', 'dev/app'];
const IGNORED_NAME = /^(node_modules|dist|android|ios|\..*)$|\.test\.ts$|\.tsbuildinfo$/;
const LOCK_OPTIONS = { stale: 30_000, retries: { retries: 1200, factor: 1, minTimeout: 500 } };

/**
 * Copies a web export of dev/app to `outputDirectory`, building it first if a source file has
 * changed. Concurrent processes take turns.
 */
export async function copyWebExport(outputDirectory: string) {
  await mkdir(CACHE_DIRECTORY, { recursive: true });
  const releaseLock = await lockfile.lock(CACHE_DIRECTORY, { ...LOCK_OPTIONS, realpath: false });
  try {
    const exportDirectory = path.join(CACHE_DIRECTORY, await hashSources());
    if (!existsSync(exportDirectory)) await buildExport(exportDirectory);
    await cp(exportDirectory, outputDirectory, { recursive: true });
  } finally {
    await releaseLock();
  }
}

async function buildExport(exportDirectory: string) {
  await rm(CACHE_DIRECTORY, { recursive: true, force: true });
  const partialDirectory = `${exportDirectory}.partial`;
  const expoCli = createRequire(import.meta.url).resolve('expo/bin/cli');
  await promisify(execFile)(
    process.execPath,
    [expoCli, 'export', '--platform', 'web', '--no-minify', '--output-dir', partialDirectory],
    {
      cwd: path.join(ROOT_DIRECTORY, 'dev/app'),
      env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
  await rename(partialDirectory, exportDirectory);
}

async function hashSources() {
  const sourceFiles = await Promise.all(SOURCE_DIRECTORIES.map(listFiles));
  const hash = createHash('sha256');
  for (const file of ['package-lock.json', ...sourceFiles.flat().sort()]) {
    hash.update(file).update(await readFile(path.join(ROOT_DIRECTORY, file)));
  }
  return hash.digest('hex').slice(0, 16);
}

async function listFiles(directory: string): Promise<string[]> {
  const entries = await readdir(path.join(ROOT_DIRECTORY, directory), { withFileTypes: true });
  const files = [];
  for (const entry of entries.filter(({ name }) => !IGNORED_NAME.test(name))) {
    const entryPath = path.join(directory, entry.name);
    files.push(...(entry.isDirectory() ? await listFiles(entryPath) : [entryPath]));
  }
  return files;
}
