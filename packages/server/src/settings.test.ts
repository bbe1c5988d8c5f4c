import { expect, test } from 'vitest';
import { readSettings } from './settings';

const VALID_ENVIRONMENT = {
  DATABASE_URL: 'postgres://localhost/anouta',
  SMTP_URL: 'smtp://localhost',
  TOKEN_SECRET: 'x'.repeat(32),
};

test('every missing setting is named, and an empty one counts as missing', () => {
  expect(() => readSettings({ SMTP_URL: '' })).toThrow(
    'DATABASE_URL is not set.\nSMTP_URL is not set.\nTOKEN_SECRET is not set.',
  );
});

test.each([
  [{ TOKEN_SECRET: 'short' }, 'TOKEN_SECRET must be at least 32 characters.'],
  [{ PORT: 'eighty' }, 'PORT must be a number.'],
  [{ TEXT_MODEL: 'model' }, 'TEXT_MODEL_URL and TEXT_MODEL must be set together.'],
])('%j is refused with its cause', (overrides, expectedMessage) => {
  expect(() => readSettings({ ...VALID_ENVIRONMENT, ...overrides })).toThrow(expectedMessage);
});

test('by default the server listens on loopback and trusts no proxy or origin', () => {
  expect(readSettings(VALID_ENVIRONMENT)).toMatchObject({
    host: '127.0.0.1',
    port: 3000,
    trustedProxies: [],
    corsOrigins: [],
  });
});
