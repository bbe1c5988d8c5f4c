import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { LIMITS } from '@anouta/core';
import { MAX_CLIPS_PER_WORKER } from '@anouta/server/search/clip-admission';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { createClipForm } from '../support/api-client';
import { startSuiteServer } from '../support/suite-server';
import { createSilentClip, createTuneClip } from '../support/test-clips';
import { createOwner } from '../support/test-users';

const server = await startSuiteServer();
const premiumOwner = await createOwner(server, { isPremium: true });
const clip = createTuneClip('furusato');

function listEvents({ familyId }) {
  return server.database
    .selectFrom('searchEvents')
    .selectAll()
    .where('familyId', '=', familyId)
    .execute();
}

async function postRawBody(contentType, body) {
  const response = await fetch(`${server.url}/search/hum`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${premiumOwner.tokens.accessToken}`,
      'content-type': contentType,
    },
    body,
  });
  return response.status;
}

test('a hum lists its song first, with a preview and the pitch line', async () => {
  const { body } = await premiumOwner.uploadClip('/search/hum', clip);
  expect(body).toMatchObject({ status: 'matched', pitchLine: expect.any(Array) });
  expect(body.candidates[0]).toMatchObject({
    songId: 'furusato',
    title: '故郷',
    year: 1914,
    previewUrl: `${server.url}/songs/furusato/preview`,
  });
});

test('songs that share a tune each carry its full confidence', async () => {
  const { body } = await premiumOwner.uploadClip('/search/hum', createTuneClip('aura-lea'));
  const [first, second] = body.candidates;
  expect([first.songId, second.songId].sort()).toEqual(['aura-lea', 'love-me-tender']);
  expect(second.confidence).toBe(first.confidence);
  expect(first.confidence).toBeGreaterThan(50);
});

test('the route and identify give the same candidates for a clip', async () => {
  const roughClip = createTuneClip('fur-elise', { imperfection: 1.5 });
  const directory = await mkdtemp(join(tmpdir(), 'anouta-clip-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const path = join(directory, 'clip.wav');
  await writeFile(path, roughClip);
  const { stdout } = await promisify(execFile)('npm', [
    'run',
    '-s',
    'identify',
    '--',
    '--json',
    path,
  ]);
  const { body } = await premiumOwner.uploadClip('/search/hum', roughClip);
  expect(body).toMatchObject({ status: 'matched', candidates: JSON.parse(stdout).candidates });
});

test('a hidden song is still found, and is marked', async () => {
  const owner = await createOwner(server);
  await owner.put('/hidden-songs/furusato');
  const { body } = await owner.uploadClip('/search/hum', clip);
  expect(body.candidates[0]).toMatchObject({ songId: 'furusato', isHidden: true });
});

test('silence gives no match and no pitch line', async () => {
  const { body } = await premiumOwner.uploadClip('/search/hum', createSilentClip());
  expect(body).toMatchObject({ status: 'no_match', candidates: [], pitchLine: null });
});

test('the synthesised hum of the dev server is recognised', async () => {
  const { body: devClip } = await server.anonymous.get('/dev/hum/akatonbo');
  const { body } = await premiumOwner.uploadClip('/search/hum', devClip);
  expect(body.candidates[0].songId).toBe('akatonbo');
});

test('a search leaves an event that is too small to hold the clip or its pitch line', async () => {
  const owner = await createOwner(server);
  await owner.uploadClip('/search/hum?type=voice_person', clip);
  const events = await listEvents(owner);
  expect(events).toMatchObject([{ userId: owner.userId, type: 'voice_person', status: 'matched' }]);
  expect(JSON.stringify(events).length).toBeLessThan(1000);
});

test('a clip that cannot be decoded leaves a failed event', async () => {
  const owner = await createOwner(server);
  await owner.uploadClip('/search/hum', Buffer.from('not audio'));
  expect(await listEvents(owner)).toMatchObject([{ type: 'hum', status: 'failed' }]);
});

test('a confident match starts a memory card in the requested language', async () => {
  const owner = await createOwner(server, { isPremium: true });
  await owner.uploadClip(
    '/search/hum?language=en',
    createTuneClip('aogeba-totoshi', { imperfection: 0 }),
  );
  await expect
    .poll(async () => (await owner.get('/songs/aogeba-totoshi/card?language=en')).status)
    .toBe(200);
});

test.each([
  ['clip_empty', 400, new Uint8Array()],
  ['clip_not_audio', 415, Buffer.from('<html>not audio</html>')],
  ['clip_truncated', 422, clip.slice(0, clip.length / 2)],
  ['clip_too_short', 422, createSilentClip(2)],
  ['clip_too_long', 422, createSilentClip(120)],
  ['clip_too_large', 413, new Uint8Array(LIMITS.maxClipBytes + 1)],
])('an unusable clip is refused as %s (%i)', async (code, status, unusableClip) => {
  const response = await premiumOwner.uploadClip('/search/hum', unusableClip);
  expect(response).toMatchObject({ status, body: { code } });
});

test('a file in another field is refused as a missing clip', async () => {
  const form = new FormData();
  form.append('audio', new Blob([clip]), 'clip.wav');
  expect((await premiumOwner.post('/search/hum', form)).body.code).toBe('clip_missing');
});

test.each([[undefined], [{ clip: 'text' }]])(
  'the body %j is refused as a missing clip',
  async (body) => {
    expect((await premiumOwner.post('/search/hum', body)).body.code).toBe('clip_missing');
  },
);

test('a second file is refused', async () => {
  const form = createClipForm(clip);
  form.append('clip', new Blob([clip]), 'second.wav');
  expect((await premiumOwner.post('/search/hum', form)).status).toBe(400);
});

const PART_HEADER = '--b\r\nContent-Disposition: form-data; name="clip"; filename="a.wav"\r\n\r\n';

test.each([
  ['no boundary', 'multipart/form-data', 'text'],
  ['no content', 'multipart/form-data; boundary=b', ''],
  ['another boundary', 'multipart/form-data; boundary=other', `${PART_HEADER}RIFF\r\n--b--`],
  ['a cut-off header', 'multipart/form-data; boundary=b', PART_HEADER.slice(0, 30)],
  ['a cut-off small file', 'multipart/form-data; boundary=b', `${PART_HEADER}RIFF`],
  ['a cut-off large file', 'multipart/form-data; boundary=b', PART_HEADER + 'x'.repeat(500_000)],
])('a multipart body with %s gets 400', async (_description, contentType, body) => {
  expect(await postRawBody(contentType, body)).toBe(400);
});

test('the hum beyond capacity gets 503 with Retry-After while the others wait', async () => {
  const silentClip = createSilentClip(3);
  const capacity = MAX_CLIPS_PER_WORKER / 2;
  let uploads;
  // Each admitted search waits for the catalog revision, so this lock holds them all in the queue.
  const refusal = await server.database.transaction().execute(async (transaction) => {
    await sql`lock table catalog_state`.execute(transaction);
    uploads = Array.from({ length: capacity + 1 }, () =>
      premiumOwner.uploadClip('/search/hum', silentClip),
    );
    return Promise.race(uploads);
  });
  expect(refusal).toMatchObject({ status: 503, body: { code: 'server_busy' } });
  expect(refusal.headers.get('retry-after')).toBe('2');
  const responses = await Promise.all(uploads);
  expect(responses.filter(({ status }) => status === 200)).toHaveLength(capacity);
});
