import { randomBytes } from 'node:crypto';
import { getDatabaseUrl } from '@anouta/server/settings';
import { migrateDatabase } from '@anouta/server/database/migrate';
import { describeStartupError } from '@anouta/server/startup-error';
import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { dropPostgresDatabase, replaceDatabaseName } from '../../dev/server/database-admin';
import { createFamilyRecords, PRIVATE_TEXT } from '../support/family-records';
import { spawnNpmStart } from '../support/server-process';
import { TEST_ENVIRONMENT } from '../support/test-database';
import { startTestServer } from '../support/test-server';
import { createOwner } from '../support/test-users';

async function createEmptyDatabase(encoding) {
  const name = `anouta_test_${randomBytes(6).toString('hex')}`;
  const pool = new pg.Pool({ connectionString: replaceDatabaseName(getDatabaseUrl(), 'postgres') });
  await pool.query(`create database ${name} template template0 locale 'C' encoding '${encoding}'`);
  await pool.end();
  const databaseUrl = replaceDatabaseName(getDatabaseUrl(), name);
  onTestFinished(() => dropPostgresDatabase(databaseUrl));
  return databaseUrl;
}

test.each(['UTF8', 'SQL_ASCII'])(
  'two servers start at once on an empty database with locale C and encoding %s',
  async (encoding) => {
    const databaseUrl = await createEmptyDatabase(encoding);
    const servers = await Promise.all([
      startTestServer({ databaseUrl }),
      startTestServer({ databaseUrl }),
    ]);
    for (const server of servers) onTestFinished(server.stop);

    const owner = await createOwner(servers[1], { isPremium: true });
    await createFamilyRecords(owner);
    const searchTitle = async (query) => (await owner.get(`/songs?q=${query}`)).body.songs[0].title;
    expect([await searchTitle('りんごのうた'), await searchTitle(PRIVATE_TEXT)]).toEqual([
      'リンゴの唄',
      PRIVATE_TEXT,
    ]);
  },
);

test('a database whose encoding cannot hold emoji is refused at start', async () => {
  const { outputLines, exitCode } = spawnNpmStart({
    ...TEST_ENVIRONMENT,
    DATABASE_URL: await createEmptyDatabase('EUC_JP'),
  });
  expect(await exitCode).toBe(1);
  expect(outputLines).toEqual([
    'DATABASE_URL must name a database with encoding UTF8, not EUC_JP.',
  ]);
});

test('a database of a later release is refused at start', async () => {
  const server = await startTestServer();
  onTestFinished(server.stop);
  await server.database
    .insertInto('kyselyMigration')
    .values({ name: '9999-later', timestamp: new Date().toISOString() })
    .execute();
  expect(await migrateDatabase(server.database).catch(describeStartupError)).toContain(
    'later release',
  );
});
