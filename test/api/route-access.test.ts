import { subscribe } from 'node:diagnostics_channel';
import { strFromU8, unzipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import { createFamilyRecords, PRIVATE_TEXT } from '../support/family-records';
import { hashFamilyRows } from '../support/family-snapshot';
import {
  listAccountRequests,
  listFamilyRequests,
  listPublicRequests,
  sendRequests,
} from '../support/route-requests';
import { startSuiteServer } from '../support/suite-server';
import { addMember, createOwner, createUser, TEST_PERSON } from '../support/test-users';

const registeredRoutes = [];
subscribe('fastify.initialization', ({ fastify }) => {
  fastify.addHook('onRoute', ({ method, url }) => {
    const isGenerated = method === 'HEAD' || method === 'OPTIONS';
    if (!isGenerated && !url.startsWith('/dev/')) registeredRoutes.push(`${method} ${url}`);
  });
});
const server = await startSuiteServer();

const owner = await createOwner(server, {
  isPremium: true,
  displayName: PRIVATE_TEXT,
  person: { name: PRIVATE_TEXT },
});
const author = await addMember(server, owner);
const authorRecords = await createFamilyRecords(author);
// An outsider holds no token for the owner's recording, but may hold one for another take.
const ownerRecords = {
  ...(await createFamilyRecords(owner, { catalogSongId: 'ringo-no-uta' })),
  recordingToken: authorRecords.recordingToken,
};
await owner.delete(`/families/current/members/${author.userId}`);
await author.post('/families', { person: TEST_PERSON, timeZone: 'Asia/Tokyo' });

const privateValues = [
  PRIVATE_TEXT,
  owner.familyId,
  owner.userId,
  owner.email,
  ...[authorRecords, ownerRecords].flatMap(({ cardId, takeId, reactionId, messageId }) => [
    cardId,
    takeId,
    reactionId,
    messageId,
  ]),
];

async function createRemovedMember() {
  const { inviteCode } = (await owner.get('/me')).body.family;
  const member = await addMember(server, { ...owner, inviteCode });
  // DELETE /me would rightly remove this post, which bears the member's name.
  const [arrivalPost] = (await member.get('/talk')).body.posts;
  await member.delete(`/talk/${arrivalPost.id}`);
  await owner.delete(`/families/current/members/${member.userId}`);
  return member;
}

function readResponseText({ headers, body }) {
  if (headers.get('content-type') !== 'application/zip')
    return Buffer.isBuffer(body) ? body.toString() : JSON.stringify(body);
  return Object.entries(unzipSync(body))
    .map(([name, bytes]) => name + strFromU8(bytes))
    .join();
}

/** A value that the request itself held, and an error message repeats, is no leak. */
function hasLeak(result) {
  const responseText = readResponseText(result);
  const requestText = JSON.stringify({ ...result.request, clip: undefined });
  return privateValues.some(
    (value) => responseText.includes(value) && !requestText.includes(value),
  );
}

const listRoutes = (results) => results.map(({ request, status }) => `${request.route}: ${status}`);

test('every route is listed in route-requests.ts', () => {
  const requests = [
    ...listPublicRequests(authorRecords),
    ...listAccountRequests(''),
    ...listFamilyRequests(authorRecords),
  ];
  expect(requests.map(({ route }) => route).sort()).toEqual(registeredRoutes.sort());
});

test('every listed family request succeeds for the owner of the records', async () => {
  const otherOwner = await createOwner(server, { isPremium: true });
  const results = await sendRequests(
    otherOwner,
    listFamilyRequests(await createFamilyRecords(otherOwner)),
  );
  expect(listRoutes(results.filter(({ status }) => status >= 300))).toEqual([]);
});

test('every route that is not public refuses a request without a token', async () => {
  const results = await sendRequests(server.anonymous, [
    ...listAccountRequests(owner.inviteCode),
    ...listFamilyRequests(authorRecords),
  ]);
  expect(listRoutes(results.filter(({ body }) => body.code !== 'unauthorized'))).toEqual([]);
});

test.each([
  ['a stranger', () => createUser(server)],
  ['a removed member', createRemovedMember],
])('every family route refuses %s', async (_name, createCaller) => {
  const results = await sendRequests(await createCaller(), listFamilyRequests(authorRecords));
  expect(listRoutes(results.filter(({ body }) => body.code !== 'family_required'))).toEqual([]);
});

test("no public route serves a family's media, even with a removed member's signed URL", async () => {
  const mediaRequests = [authorRecords, ownerRecords]
    .flatMap(listPublicRequests)
    .filter(({ id }) => id);
  const results = await sendRequests(server.anonymous, mediaRequests);
  expect(listRoutes(results.filter(({ status }) => status !== 403 && status !== 404))).toEqual([]);
});

describe.each([
  ['a stranger', () => createUser(server)],
  ["another family's owner", () => createOwner(server, { isPremium: true })],
  ['a removed member', createRemovedMember],
])('%s', (_name, createCaller) => {
  test('reads and changes nothing through a public or family route', async () => {
    await expectIsolation(await createCaller(), listRequestsForAllRecords());
  });

  test('reads and changes nothing through an account route', async () => {
    for (const { route } of listAccountRequests('')) {
      const caller = await createCaller();
      const requests = listAccountRequests(caller.inviteCode ?? 'AAAAAA');
      await expectIsolation(
        caller,
        requests.filter((request) => request.route === route),
      );
    }
  });
});

test('a removed member with a new family reads and changes none of their own old records', async () => {
  await expectIsolation(author, listRequestsForAllRecords());
});

test("reusing the ids of another family's records reads and changes none of them", async () => {
  const { songId, takeId, reactionId, messageId } = authorRecords;
  const creatingRequests = listFamilyRequests(ownerRecords).filter(
    ({ body, query }) => body?.id ?? query?.takeId,
  );
  const requests = [songId, takeId, reactionId, messageId].flatMap((id) =>
    creatingRequests.map((request) =>
      request.body
        ? { ...request, body: { ...request.body, id } }
        : { ...request, query: { takeId: id } },
    ),
  );
  await expectIsolation(await createOwner(server, { isPremium: true }), requests);
});

function listRequestsForAllRecords() {
  return [authorRecords, ownerRecords].flatMap((records) => [
    ...listPublicRequests(records),
    ...listFamilyRequests(records),
  ]);
}

async function expectIsolation(caller, requests) {
  const rowsBefore = await hashFamilyRows(server.database, owner.familyId);
  const results = await sendRequests(caller, requests);
  expect(listRoutes(results.filter(hasLeak))).toEqual([]);
  expect(await hashFamilyRows(server.database, owner.familyId)).toEqual(rowsBefore);
}
