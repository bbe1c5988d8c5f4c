import { loadBuiltInCatalog } from '@anouta/server/catalog/built-in/load-catalog';
import { getCatalogState } from '@anouta/server/catalog/catalog-state-queries';
import { expect, onTestFinished, test } from 'vitest';
import { createApiClient } from '../support/api-client';
import { createSongRow, SCALE_TUNE, writeCatalogDirectory } from '../support/catalog-directory';
import { startDatabaseRelay } from '../support/database-relay';
import { startSuiteServer } from '../support/suite-server';
import { createUnknownTuneClip, UNKNOWN_TUNE_ABC } from '../support/test-clips';
import { startTestServer } from '../support/test-server';
import { createOwner } from '../support/test-users';

const server = await startSuiteServer();
const { database } = server;
const owner = await createOwner(server, { isPremium: true });

const loadCatalog = (files) => loadBuiltInCatalog(database, writeCatalogDirectory(files));
const getRevision = async () => (await getCatalogState(database)).revision;
const getSong = async (id) => (await owner.get(`/songs/${id}`)).body;
const listSongIds = async (path) => (await owner.get(path)).body.songs.map(({ id }) => id);

test('loading unchanged files changes nothing', async () => {
  const files = { songs: [createSongRow('unchanged')] };
  await loadCatalog(files);
  const revision = await getRevision();
  await loadCatalog(files);
  expect(await getRevision()).toBe(revision);
});

test('two loads at once apply the files once', async () => {
  const files = { songs: [createSongRow('concurrent')] };
  const revision = await getRevision();
  await Promise.all([loadCatalog(files), loadCatalog(files)]);
  expect(await getRevision()).toBe(revision + 1);
});

test('newer files update a song except for the fields that an import set', async () => {
  await loadCatalog({ songs: [createSongRow('corrected')] });
  await database
    .updateTable('songs')
    .set({ year: 1955, importedFields: ['year'] })
    .where('id', '=', 'corrected')
    .execute();
  await loadCatalog({ songs: [createSongRow('corrected', { title: '新しい題', year: '1970' })] });
  expect(await getSong('corrected')).toMatchObject({ title: '新しい題', year: 1955 });
});

test('an imported song stays listed after newer files are loaded', async () => {
  await database
    .insertInto('songs')
    .values({ id: 'imported', title: '取り込んだ歌', year: 1901 })
    .execute();
  await loadCatalog({ songs: [createSongRow('newer')] });
  expect(await listSongIds('/songs/era?from=1901&to=1901')).toEqual(['imported']);
});

test('a song that left the files stays in albums, unlisted and without its tune', async () => {
  await loadCatalog({
    songs: [createSongRow('withdrawn', { year: '1902', tune: 'scale' })],
    tunes: { scale: SCALE_TUNE },
  });
  await owner.put('/albums/withdrawn');
  await loadCatalog({ songs: [createSongRow('remaining')] });
  expect((await owner.get('/albums/withdrawn')).body.song).toMatchObject({
    id: 'withdrawn',
    previewUrl: null,
  });
  expect(await listSongIds('/songs/era?from=1902&to=1902')).toEqual([]);
});

test('a running server finds a newly loaded song by text', async () => {
  await loadCatalog({ songs: [createSongRow('by-text', { title: '追加された歌' })] });
  await expect.poll(() => listSongIds('/songs?q=追加された')).toEqual(['by-text']);
});

test('a running server finds a newly loaded song by hum', async () => {
  await loadCatalog({
    songs: [createSongRow('by-hum', { tune: 'added' })],
    tunes: { added: UNKNOWN_TUNE_ABC },
  });
  const clip = createUnknownTuneClip();
  await expect
    .poll(async () => (await owner.uploadClip('/search/hum', clip)).body.candidates)
    .toMatchObject([{ songId: 'by-hum' }]);
});

test('a server finds a song that was loaded while it had no connection to PostgreSQL', async () => {
  const relay = await startDatabaseRelay(server.databaseUrl);
  onTestFinished(relay.stop);
  const relayedServer = await startTestServer({
    databaseUrl: relay.databaseUrl,
    environment: { LOG_LEVEL: 'silent' },
  });
  onTestFinished(relayedServer.stop);
  relay.disconnect();
  await loadCatalog({ songs: [createSongRow('during-outage', { title: '停電の歌' })] });
  relay.restore();
  const client = createApiClient(relayedServer.url, owner.tokens.accessToken);
  await expect
    .poll(async () => (await client.get('/songs?q=停電')).body.songs)
    .toMatchObject([{ id: 'during-outage' }]);
});
