import { readdirSync, readFileSync } from 'node:fs';
import pg from 'pg';
import { beforeAll, describe, expect, test } from 'vitest';
import { dropPostgresDatabase } from '../../dev/server/database-admin';
import { createApiClient } from '../support/api-client';
import {
  DATABASE_FIXTURE_DIRECTORY,
  readStableResponses,
  type FixtureExpectations,
} from '../support/database-fixture';
import { requireSuccess } from '../support/family-records';
import { createUnknownTuneClip } from '../support/test-clips';
import { createTestDatabase } from '../support/test-database';
import { listPosts, postReaction } from '../support/test-reactions';
import { startTestServer } from '../support/test-server';

const readFixture = (fileName) =>
  readFileSync(new URL(fileName, DATABASE_FIXTURE_DIRECTORY), 'utf8');
const dumpFileNames = readdirSync(DATABASE_FIXTURE_DIRECTORY).filter((name) =>
  name.endsWith('.sql'),
);

describe.each(dumpFileNames)('the database in %s, opened with its own session', (dumpFileName) => {
  const expected: FixtureExpectations = JSON.parse(
    readFixture(dumpFileName.replace('.sql', '.json')),
  );
  let owner;

  beforeAll(async () => {
    const databaseUrl = await createTestDatabase('template0');
    const pool = new pg.Pool({ connectionString: databaseUrl });
    await pool.query(readFixture(dumpFileName));
    await pool.end();
    const server = await startTestServer({
      databaseUrl,
      services: { getNow: () => new Date(expected.createdAt) },
    });
    const tokens = await requireSuccess(
      server.anonymous.post('/auth/refresh', { refreshToken: expected.refreshToken }),
    );
    owner = createApiClient(server.url, tokens.accessToken);
    return () => server.stop().then(() => dropPostgresDatabase(databaseUrl));
  });

  test('gives the responses that its release gave', async () => {
    expect(await readStableResponses(owner, Object.keys(expected.responses))).toMatchObject(
      expected.responses,
    );
  });

  test('serves its recording', async () => {
    const { takes } = (await owner.get(`/songs/${expected.familySongId}/takes`)).body;
    const { recordingUrl } = takes.find(({ source }) => source === 'sung');
    expect((await owner.get(recordingUrl)).body).toHaveLength(expected.recordingByteCount);
  });

  test('recognises the song that the family taught', async () => {
    const { body } = await owner.uploadClip('/search/hum', createUnknownTuneClip({ seed: 2 }));
    expect(body.candidates[0].songId).toBe(expected.familySongId);
  });

  test('puts a new post above the old ones', async () => {
    const { body: reaction } = await postReaction(owner);
    expect((await listPosts(owner))[0].id).toBe(reaction.id);
  });
});
