import { defineConfig } from 'vitest/config';

const DATABASE_SETUP = 'test/support/global-setup.ts';

// Timeouts only end a hung test. They are long so that a loaded machine cannot fail one.
const timeouts = {
  testTimeout: 120_000,
  hookTimeout: 120_000,
  expect: { poll: { timeout: 20_000 } },
};

export default defineConfig({
  test: {
    reporters: ['verbose'],
    maxWorkers: '100%',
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
