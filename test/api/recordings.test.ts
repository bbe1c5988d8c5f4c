import { LIMITS } from '@anouta/core';
import { RECORDING_URL_LIFETIME_SECONDS } from '@anouta/server/takes/recording-rules';
import { expect, onTestFinished, test, vi } from 'vitest';
import { startSuiteServer } from '../support/suite-server';
import { addRecordedTake, TAKE_CLIP } from '../support/test-takes';
import { addMember, createOwner } from '../support/test-users';

const server = await startSuiteServer();
const owner = await createOwner(server);
const { body: take } = await addRecordedTake(owner, 'furusato');

const getStatus = async (url) => (await server.anonymous.get(url)).status;

test("a take's sound is not stored unless the singer chooses so", async () => {
  const { body } = await owner.uploadClip('/songs/furusato/takes', TAKE_CLIP);
  expect(body.recordingUrl).toBeNull();
  expect(
    await server.database
      .selectFrom('takes')
      .select('recording')
      .where('id', '=', body.id)
      .execute(),
  ).toEqual([{ recording: null }]);
});

test('a kept recording streams from its signed URL', async () => {
  const { headers, body } = await server.anonymous.get(take.recordingUrl);
  expect(headers.get('content-type')).toBe('audio/wav');
  expect(body.equals(TAKE_CLIP)).toBe(true);
});

test('a recording is served in ranges', async () => {
  const { status, body } = await server.anonymous.get(take.recordingUrl, { range: 'bytes=0-3' });
  expect([status, body.toString()]).toEqual([206, 'RIFF']);
});

test('a URL without its token is refused', async () => {
  expect(await getStatus(`/takes/${take.id}/recording`)).toBe(403);
});

test("one take's token does not open another take", async () => {
  const { body: otherTake } = await addRecordedTake(owner, 'furusato');
  expect(await getStatus(take.recordingUrl.replace(take.id, otherTake.id))).toBe(403);
});

test('a signed URL expires', async () => {
  server.clock.advanceSeconds(RECORDING_URL_LIFETIME_SECONDS + 1);
  expect(await getStatus(take.recordingUrl)).toBe(403);
});

test("a removed member's URL stops working at once", async () => {
  const member = await addMember(server, owner);
  const { body } = await addRecordedTake(member, 'furusato');
  await owner.delete(`/families/current/members/${member.userId}`);
  expect(await getStatus(body.recordingUrl)).toBe(404);
});

test("a deleted take's recording is gone", async () => {
  const { body } = await addRecordedTake(owner, 'furusato');
  await owner.delete(`/takes/${body.id}`);
  expect(await getStatus(body.recordingUrl)).toBe(404);
});

test('full storage refuses a recording and still accepts a take without one', async () => {
  const limit = vi
    .spyOn(LIMITS, 'maxRecordingBytesPerFamily', 'get')
    .mockReturnValue(TAKE_CLIP.length);
  onTestFinished(() => limit.mockRestore());
  const member = await createOwner(server);
  expect((await addRecordedTake(member, 'furusato')).status).toBe(200);
  expect((await addRecordedTake(member, 'furusato')).body.code).toBe('recording_storage_full');
  expect((await member.uploadClip('/songs/furusato/takes', TAKE_CLIP)).status).toBe(200);
});
