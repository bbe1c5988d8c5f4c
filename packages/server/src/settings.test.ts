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
  [{ TRUSTED_PROXIES: 'true' }, 'TRUSTED_PROXIES must list IP addresses or CIDR ranges'],
  [{ TRUSTED_PROXIES: '0.0.0.0/0' }, 'TRUSTED_PROXIES must list IP addresses or CIDR ranges'],
  [{ SMTP_URL: 'smtp://user:ab/cd@localhost' }, 'SMTP_URL must have a percent-encoded password.'],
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

test('a carriage return, capitals and a trailing slash are normalised', () => {
  const overrides = { HOST: '::1\r', LOG_LEVEL: 'WARN', CORS_ORIGINS: 'http://localhost:8081/' };
  expect(readSettings({ ...VALID_ENVIRONMENT, ...overrides })).toMatchObject({
    host: '::1',
    logLevel: 'warn',
    corsOrigins: ['http://localhost:8081'],
  });
});
