// Writes the database fixture of the version in package.json. Needs pg_dump and ffmpeg.
import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { importCatalog } from '@anouta/server/catalog-import/import-catalog';
import { addDays } from '@anouta/server/time';
import { sql } from 'kysely';
import packageJson from '../../package.json';
import {
  DATABASE_FIXTURE_DIRECTORY,
  readStableResponses,
  type FixtureExpectations,
} from './database-fixture';
import { createFamilyRecords, requireSuccess, TAKE_CLIP, waitForCard } from './family-records';
import { createAbcFile, TEST_TUNES } from './score-files';
import { startTestServer } from './test-server';
import { addMember, createOwner } from './test-users';

const FIXTURE_PATH = `${DATABASE_FIXTURE_DIRECTORY}${packageJson.version}`;
const IMPORTED_SONG_ID = 'imported-march';

const server = await startTestServer();
const runFfmpeg = (parameters: string, input?: Uint8Array) =>
  execFileSync('ffmpeg', `-loglevel error ${parameters} -`.split(' '), { input });
const compressedClip = runFfmpeg('-i - -b:a 8k -f mp3', TAKE_CLIP);

async function importSong() {
  const directory = mkdtempSync(join(tmpdir(), 'anouta-import-'));
  const csvPath = join(directory, 'songs.csv');
  writeFileSync(
    csvPath,
    `id,title,melody,artwork\n${IMPORTED_SONG_ID},取り込んだ行進曲,march.abc,cover.png`,
  );
  writeFileSync(join(directory, 'march.abc'), createAbcFile(TEST_TUNES.march, 'M:4/4\nL:1/4\nK:C'));
  writeFileSync(
    join(directory, 'cover.png'),
    runFfmpeg('-f lavfi -i color=size=2x2 -frames:v 1 -c:v png -f image2pipe'),
  );
  await importCatalog(server.database, { csvPath });
  rmSync(directory, { recursive: true });
}

async function createFamily() {
  const owner = await createOwner(server, { person: { youthRegion: 'JP-13' } });
  const member = await addMember(server, owner);
  await requireSuccess(owner.uploadClip('/search/hum', compressedClip));
  await requireSuccess(owner.post('/auth/email', { email: owner.email }));
  for (const plan of ['trial', 'premium']) {
    const receipt = JSON.stringify({
      transactionId: randomUUID(),
      plan,
      expiresAt: addDays(new Date(), 30),
    });
    await requireSuccess(owner.post('/plans/receipts', { receipt }));
  }
  const { songId, pitchLine } = await createFamilyRecords(owner, { clip: compressedClip });
  const memberRecords = await createFamilyRecords(member, { catalogSongId: 'ringo-no-uta' });
  await requireSuccess(member.delete(`/takes/${memberRecords.takeId}`));
  await requireSuccess(member.post(`/songs/${songId}/takes/from-hum`, { pitchLine }));
  await requireSuccess(member.post(`/songs/${songId}/card/regenerate`, {}));
  await waitForCard(member, songId);
  return { owner, songId };
}

async function dumpDatabase() {
  await sql`
    delete from songs where is_built_in and id not in (select song_id from album_entries);
    delete from melodies where is_built_in;
    delete from media where not exists (select from songs where artwork_media_id = media.id);
    update catalog_state set built_in_digest = '';
  `.execute(server.database);
  const dump = execFileSync(
    'pg_dump',
    ['--inserts', '--no-owner', '--no-privileges', server.databaseUrl],
    { encoding: 'utf8' },
  );
  // Removes comments, empty lines and psql commands, so that node-postgres can run it.
  return dump.replace(/^(--.*|\\.*|)\n/gm, '');
}

try {
  await importSong();
  const { owner, songId } = await createFamily();
  const paths = [
    '/me',
    '/albums',
    '/talk',
    '/cards',
    `/albums/${songId}/reactions`,
    `/songs/${songId}`,
    `/songs/${songId}/takes`,
    `/songs/${IMPORTED_SONG_ID}`,
  ];
  const expectations: FixtureExpectations = {
    createdAt: new Date().toISOString(),
    refreshToken: owner.tokens.refreshToken,
    familySongId: songId,
    recordingByteCount: compressedClip.length,
    responses: await readStableResponses(owner, paths),
  };
  mkdirSync(DATABASE_FIXTURE_DIRECTORY, { recursive: true });
  writeFileSync(new URL(`${FIXTURE_PATH}.json`), `${JSON.stringify(expectations)}\n`);
  writeFileSync(new URL(`${FIXTURE_PATH}.sql`), await dumpDatabase());
} finally {
  await server.stop();
}
