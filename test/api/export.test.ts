import { strFromU8, unzipSync } from 'fflate';
import { expect, test, vi } from 'vitest';
import { startSuiteServer } from '../support/suite-server';
import { postReaction } from '../support/test-reactions';
import { addFamilySong, addRecordedTake, TAKE_CLIP, TAKE_PITCH_LINE } from '../support/test-takes';
import { createOwner, expirePremium } from '../support/test-users';

const server = await startSuiteServer();

const owner = await createOwner(server, { isPremium: true });
await postReaction(owner, { note: '<script>alert(1)</script>', at: '2024-05-01T23:00:00Z' });
await owner.post('/talk', { text: '日曜日に行きます' });
await addRecordedTake(owner, await addFamilySong(owner, '村祭りの歌'));
await owner.put('/hidden-songs/akatonbo');
await owner.post('/songs/furusato/card', { language: 'ja' });
await vi.waitUntil(async () => (await owner.get('/songs/furusato/card')).body.status === 'ready', {
  timeout: 60_000,
});
await expirePremium(server, owner);

async function downloadExport(member = owner, language = 'ja') {
  const files = unzipSync((await member.get(`/families/current/export?language=${language}`)).body);
  return {
    files,
    page: strFromU8(files['album.html']),
    data: JSON.parse(strFromU8(files['album.json'])),
  };
}

test('a family without a plan exports every kind of record', async () => {
  expect((await downloadExport()).data).toMatchObject({
    formatVersion: 1,
    person: { birthYear: 1945 },
    songs: expect.arrayContaining([expect.objectContaining({ title: '村祭りの歌' })]),
    entries: [{ songId: 'furusato' }],
    reactions: [{ songId: 'furusato', type: 'smiled', author: { displayName: '長女' } }],
    cards: [{ songId: 'furusato', story: expect.any(String) }],
    takes: [{ pitchLine: TAKE_PITCH_LINE }],
    messages: [{ text: '日曜日に行きます' }],
    hiddenSongs: [{ songId: 'akatonbo' }],
  });
});

test('a recording is exported unchanged', async () => {
  const { files, data } = await downloadExport();
  expect(Buffer.compare(files[data.takes[0].recordingPath], TAKE_CLIP)).toBe(0);
});

test.each([
  ['ja', '2024年5月2日'],
  ['en', 'May 2, 2024'],
])("the %s page dates a reaction in the family's time zone", async (language, expectedDate) => {
  expect((await downloadExport(owner, language)).page).toContain(expectedDate);
});

test('markup in a note stays text in the page', async () => {
  const { page } = await downloadExport();
  expect(page).toContain('&lt;script&gt;');
  expect(page).not.toContain('<script>');
});

test('a hidden song that was never saved is not on the page', async () => {
  expect((await downloadExport()).page).not.toContain('赤とんぼ');
});

test("an export holds none of another family's records", async () => {
  const { data } = await downloadExport(await createOwner(server));
  expect(data).toMatchObject({
    songs: [],
    entries: [],
    reactions: [],
    cards: [],
    takes: [],
    messages: [],
    hiddenSongs: [],
  });
});
