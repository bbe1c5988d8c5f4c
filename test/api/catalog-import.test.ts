import { spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { readScore } from '@anouta/melody/scores';
import { importCatalog } from '@anouta/server/catalog-import/import-catalog';
import { loadBuiltInCatalog } from '@anouta/server/catalog/built-in/load-catalog';
import { updateBuiltInDigest } from '@anouta/server/catalog/catalog-state-queries';
import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';
import { synthesizeHum } from '../../dev/synthesize-hum';
import { importCsv, TUNE_FILES, writeImportFiles } from '../support/import-files';
import { createAbcFile, TEST_TUNES } from '../support/score-files';
import { startSuiteServer } from '../support/suite-server';
import { createOwner } from '../support/test-users';

const server = await startSuiteServer();
const { database } = server;
const owner = await createOwner(server, { isPremium: true });

const getSong = (id: string) =>
  database.selectFrom('songs').selectAll().where('id', '=', id).executeTakeFirst();

async function getCatalogFingerprint() {
  const { rows } = await sql`
    select revision,
      (select md5(string_agg(songs::text, '' order by id)) from songs) as songs,
      (select count(*) from melodies) as melodies,
      (select count(*) from media where id like 'import-%') as media
    from catalog_state
  `.execute(database);
  return rows;
}

function runCommand(...parameters: string[]) {
  return spawnSync('npm', ['run', '-s', 'catalog', '--', ...parameters], {
    env: { ...process.env, DATABASE_URL: server.databaseUrl },
    encoding: 'utf8',
  });
}

describe('importing into a running server', () => {
  it('makes a built-in song hummable and playable from a row with only its title', async () => {
    await importCsv(server, 'title,melody\n上を向いて歩こう,march.abc');
    const hum = synthesizeHum(readScore(TUNE_FILES['march.abc'], 'march.abc').notes);
    const findFirstCandidate = async () =>
      (await owner.uploadClip('/search/hum', hum)).body.candidates[0];
    await expect
      .poll(findFirstCandidate, { interval: 500 })
      .toMatchObject({ songId: 'ue-o-muite-aruko' });
    expect((await server.anonymous.get((await findFirstCandidate()).previewUrl)).status).toBe(200);
  });

  it('makes a new song searchable by its lyrics', async () => {
    await importCsv(
      server,
      'title,artist,year,lyrics\n波止場の試作,試作楽団,昭和40年,"潮の香りに\nかもめが三羽"',
    );
    await expect
      .poll(async () => (await owner.get('/songs?q=かもめが三羽')).body.songs)
      .toMatchObject([{ title: '波止場の試作', artist: '試作楽団', year: 1965 }]);
  });

  it('survives the loading of a newer built-in catalog', async () => {
    await importCsv(server, 'id,title,year,melody\nakatonbo,赤とんぼ,1930,lament.abc');
    const expected = await getSong('akatonbo');
    await updateBuiltInDigest(database, 'older');
    await loadBuiltInCatalog(database);
    expect(await getSong('akatonbo')).toEqual({ ...expected, year: 1930 });
  });

  it('keeps the readings of a built-in verse that the imported lyrics continue', async () => {
    const [verse] = (await getSong('furusato'))!.lyrics;
    const lines = [...verse.lines, '如何にいます父母'];
    await importCsv(server, `id,title,lyrics\nfurusato,故郷,${lines.join(' / ')}`);
    expect((await getSong('furusato'))!.lyrics).toEqual([{ ...verse, lines }]);
  });
});

describe('running an import again', () => {
  it('changes nothing', async () => {
    const csv =
      'title,genre,lyrics,melody,artwork\nTwice,other,a / b,march.abc,https://media.example/a.png\nTwice,,,lament.abc,';
    await importCsv(server, csv);
    const expected = await getCatalogFingerprint();
    expect(await importCsv(server, csv)).toMatchObject(Array(2).fill({ outcome: 'unchanged' }));
    expect(await getCatalogFingerprint()).toEqual(expected);
  });

  it('keeps the first melody when another list has its own transcription', async () => {
    await importCsv(server, 'title,melody\nShared,march.abc');
    const files = { 'slow.abc': createAbcFile(TEST_TUNES.march) };
    expect(await importCsv(server, 'title,melody\nShared,slow.abc', files)).toMatchObject([
      { outcome: 'unchanged' },
    ]);
  });

  it.each([
    ['an imported', 'Misfiled'],
    ['a built-in', '青い山脈'],
  ])('replaces the melody of %s song whose file was replaced', async (_name, title) => {
    const csvPath = await writeImportFiles(`title,melody\n${title},march.abc`);
    await importCatalog(database, { csvPath });
    await writeFile(join(dirname(csvPath), 'march.abc'), TUNE_FILES['lament.abc']);
    const { results } = await importCatalog(database, { csvPath });
    expect(results).toMatchObject([{ outcome: 'updated', changedFields: ['melodyId'] }]);
  });
});

describe('bad rows', () => {
  it.each([
    ['a missing file', 'melody', 'missing.mid', 'does not exist'],
    ['a directory', 'melody', '.', 'is not a file'],
    ['a corrupt score', 'melody', 'text.mid', 'not a MIDI file'],
    ['a melody URL', 'melody', 'https://media.example/a.mid', 'must be a file'],
    ['a preview that is not audio', 'preview', 'text.mid', 'not m4a'],
    ['a URL that is not HTTP', 'preview', 'ftp://media.example/a.mp3', 'not a valid http'],
    ['artwork that could hold a script', 'artwork', 'a.svg', 'not a JPEG, PNG or WebP'],
  ])('reports %s by line and cause', async (_name, column, value, cause) => {
    const files = { 'text.mid': 'plain text', 'a.svg': '<svg></svg>' };
    expect(await importCsv(server, `title,${column}\n\nFaulty,${value}`, files)).toEqual([
      { line: 3, outcome: 'skipped', cause: expect.stringContaining(cause) },
    ]);
  });

  it("never touches a family's own song", async () => {
    const id = randomUUID();
    await database
      .insertInto('songs')
      .values({ id, title: 'Ours', familyId: owner.familyId })
      .execute();
    const results = await importCsv(server, `id,title,rights\n${id},Ours,x\n,Ours,y`);
    expect(results.map(({ outcome }) => outcome)).toEqual(['skipped', 'added']);
    expect((await getSong(id))!.rights).toBeNull();
  });

  it('leaves nothing behind when the database refuses the last write', async () => {
    await sql`alter table songs add check (title <> 'Refused')`.execute(database);
    const expected = await getCatalogFingerprint();
    const csv = 'id,title,melody\nfurusato,故郷,new.abc\n,Refused,';
    await expect(importCsv(server, csv, { 'new.abc': createAbcFile('C E G B') })).rejects.toThrow(
      'check constraint',
    );
    expect(await getCatalogFingerprint()).toEqual(expected);
  });
});

describe('npm run catalog -- import', () => {
  it('imports the good rows, reports the bad one and exits with 1', async () => {
    const { status, stdout } = runCommand(
      'import',
      await writeImportFiles('id,title,year\ngood,Good,1970\nbad,Bad,soon'),
    );
    expect(stdout).toContain('line 3: skipped: year "soon" must be a year');
    expect(stdout).toContain('Rows: 1 added, 0 updated, 0 unchanged, 1 skipped.');
    expect(status).toBe(1);
    expect(await getSong('good')).toMatchObject({ title: 'Good', year: 1970 });
  });

  it('reports the changes of a dry run without making them', async () => {
    const expected = await getCatalogFingerprint();
    const csvPath = await writeImportFiles('id,title,melody\ndry,Dry,dry.abc', {
      'dry.abc': createAbcFile('D F A c'),
    });
    const { status, stdout } = runCommand('import', csvPath, '--dry-run');
    expect(stdout).toContain('line 2: added dry (Dry): title, melody');
    expect(status).toBe(0);
    expect(await getCatalogFingerprint()).toEqual(expected);
  });

  it('refuses a misspelt option rather than import for real', () => {
    expect(runCommand('import', 'songs.csv', '--dryrun')).toMatchObject({
      status: 2,
      stderr: expect.stringContaining('Usage:'),
    });
  });
});
