import { createProductionServices } from '@anouta/server/production-services';
import { createServer } from '@anouta/server/server';
import { describeStartupError } from '@anouta/server/startup-error';
import { dropPostgresDatabase, getDatabaseName } from '../../dev/server/database-admin';
import { createTestDatabase, createTestSettings } from './test-database';

/** Migrates one database and loads the catalog into it. Each test server gets a copy. */
export default async function createTemplateDatabase() {
  const databaseUrl = await createTestDatabase().catch((error) => {
    throw new Error(describeStartupError(error) ?? error.message);
  });
  const settings = createTestSettings({ DATABASE_URL: databaseUrl });
  const server = await createServer(settings, createProductionServices(settings));
  await server.stop();
  process.env.TEST_TEMPLATE_DATABASE = getDatabaseName(databaseUrl);
  return () => dropPostgresDatabase(databaseUrl);
}
