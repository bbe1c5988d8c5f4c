import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';
import { BaseSequencer, type TestSpecification } from 'vitest/node';

const DATABASE_SETUP = 'test/support/global-setup.ts';
const PATHS_BY_DURATION = ['/test/browser/screens-', '/test/browser/', '/test/api/', '/'];

// Timeouts only end a hung test. They are long so that a loaded machine cannot fail one.
const timeouts = {
  testTimeout: 120_000,
  hookTimeout: 120_000,
  expect: { poll: { timeout: 20_000 } },
};

/** Starts the slowest files first, so that none of them runs alone at the end. */
class SlowestFirstSequencer extends BaseSequencer {
  override async sort(files: TestSpecification[]): Promise<TestSpecification[]> {
    const getRank = ({ moduleId }: TestSpecification): number =>
      PATHS_BY_DURATION.findIndex((path) => moduleId.includes(path));
    return (await super.sort(files)).toSorted((first, second) => getRank(first) - getRank(second));
  }
}

export default defineConfig({
  test: {
    reporters: ['verbose'],
    // One more than the cores, because browser tests wait for recordings in real time.
    maxWorkers: availableParallelism() + 1,
    sequence: { sequencer: SlowestFirstSequencer },
    projects: [
      { test: { ...timeouts, name: 'unit', include: ['{packages,dev}/**/*.test.ts'] } },
      {
        test: {
          ...timeouts,
          name: 'api',
          include: ['test/api/**/*.test.ts'],
          globalSetup: [DATABASE_SETUP],
        },
      },
      {
        test: {
          ...timeouts,
          name: 'browser',
          include: ['test/browser/**/*.test.ts'],
          globalSetup: [DATABASE_SETUP, 'test/support/browser/global-setup.ts'],
        },
      },
    ],
  },
});
