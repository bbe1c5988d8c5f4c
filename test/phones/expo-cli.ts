import { execFile } from 'node:child_process';
import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { promisify } from 'node:util';
import { afterAll } from 'vitest';

export const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');
export const MOBILE_DIRECTORY = path.join(ROOT_DIRECTORY, 'packages/mobile');

const BUILD_ENVIRONMENT = {
  ...process.env,
  NODE_ENV: 'production',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_PUBLIC_API_URL: 'https://api.example.com',
};

/** Runs one of the executables in expo/bin, and returns what it printed. */
export async function runExpoTool(
  tool: 'cli' | 'autolinking',
  toolArguments: string[],
  cwd = MOBILE_DIRECTORY,
) {
  const toolPath = createRequire(import.meta.url).resolve(`expo/bin/${tool}`);
  const { stdout } = await promisify(execFile)(process.execPath, [toolPath, ...toolArguments], {
    cwd,
    env: BUILD_ENVIRONMENT,
  });
  return stdout;
}

/** Inside the repository, so that Node resolves its packages. Removed after the test file. */
export async function createOutputDirectory() {
  const cacheDirectory = path.join(ROOT_DIRECTORY, '.cache');
  await mkdir(cacheDirectory, { recursive: true });
  const directory = await mkdtemp(path.join(cacheDirectory, 'phones-'));
  afterAll(() => rm(directory, { recursive: true }));
  return directory;
}
