import { randomBytes } from 'node:crypto';
import { getDatabaseUrl, readSettings } from '@anouta/server/settings';
import { createPostgresDatabase, replaceDatabaseName } from '../../dev/server/database-admin';

/** Creates a database beside DATABASE_URL's: a copy of the run's template, if there is one. */
export async function createTestDatabase(templateName = process.env.TEST_TEMPLATE_DATABASE) {
  const databaseUrl = replaceDatabaseName(
    getDatabaseUrl(),
    `anouta_test_${randomBytes(6).toString('hex')}`,
  );
  await createPostgresDatabase(databaseUrl, templateName);
  return databaseUrl;
}

export const TEST_ENVIRONMENT = {
  SMTP_URL: 'smtp://127.0.0.1:0',
  TOKEN_SECRET: 'token-secret-for-automated-tests-only',
  PORT: '0',
  CORS_ORIGINS: '*',
  RECOGNITION_WORKERS: '1',
  LOG_LEVEL: 'error',
};

export function createTestSettings(environment: NodeJS.ProcessEnv) {
  return readSettings({ ...TEST_ENVIRONMENT, ...environment });
}
