import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { createFamilyRecords } from '../support/family-records';
import { hashFamilyRows } from '../support/family-snapshot';
import { listFamilyRequests, sendRequests } from '../support/route-requests';
import { startSuiteServer } from '../support/suite-server';
import { connectSocket } from '../support/test-socket';
import { addMember, createOwner, createUser } from '../support/test-users';

// FamilyEvents is a type, so its keys are read from the source.
const EVENT_NAMES = readFileSync(
  new URL('../../packages/core/src/socket-events.ts', import.meta.url),
  'utf8',
)
  .match(/(?<=^ {2}'?)[\w:-]+(?='?: \()/gm)
  .sort();

const server = await startSuiteServer();
const connectUser = (user) => connectSocket(server.url, user.tokens.accessToken);

/** Events arrive in order, so every earlier one has arrived once the member's own message has. */
async function flushEvents(member, { getPayloads }) {
  const { body: post } = await member.post('/talk', { text: 'last event' });
  await expect.poll(() => getPayloads('talk:posted')).toContainEqual(post);
}

test("every event reaches the family, and none another family's member or a removed member", async () => {
  const owner = await createOwner(server, { isPremium: true });
  const users = [
    await addMember(server, owner),
    await createOwner(server),
    await addMember(server, owner),
  ];
  const [member, outsider, removedMember] = users;
  const [memberSocket, outsiderSocket, removedSocket] = await Promise.all(users.map(connectUser));
  await owner.delete(`/families/current/members/${removedMember.userId}`);

  await sendRequests(owner, listFamilyRequests(await createFamilyRecords(owner)));
  await flushEvents(member, memberSocket);
  await flushEvents(outsider, outsiderSocket);

  expect([...new Set(memberSocket.events.map(({ name }) => name))].sort()).toEqual(EVENT_NAMES);
  expect(outsiderSocket.events).toMatchObject([{ payload: { text: 'last event' } }]);
  expect(removedSocket.events).toEqual([]);
});

test.each([undefined, '', 'malformed', 7, { sessionId: 1 }])(
  'a handshake with the token %j is refused',
  async (token) => {
    await expect(connectSocket(server.url, token)).rejects.toThrow('unauthorized');
  },
);

test("a stranger's handshake is refused", async () => {
  await expect(connectUser(await createUser(server))).rejects.toThrow('family_required');
});

test("a removed member's handshake is refused", async () => {
  const owner = await createOwner(server);
  const member = await addMember(server, owner);
  await owner.delete(`/families/current/members/${member.userId}`);
  await expect(connectUser(member)).rejects.toThrow('family_required');
});

test('events that a client sends reach nobody and change nothing', async () => {
  const [owner, outsider] = [await createOwner(server), await createOwner(server)];
  const [ownerSocket, outsiderSocket] = [await connectUser(owner), await connectUser(outsider)];
  const rowsBefore = await hashFamilyRows(server.database, owner.familyId);

  for (const name of [...EVENT_NAMES, 'join', 'error'])
    outsiderSocket.socket.emit(name, `family:${owner.familyId}`);
  await flushEvents(outsider, outsiderSocket);

  expect(await hashFamilyRows(server.database, owner.familyId)).toEqual(rowsBefore);
  expect(ownerSocket.events).toEqual([]);
});

test('a socket whose disconnect order was lost is dropped by the periodic check', async () => {
  const member = await addMember(server, await createOwner(server));
  const memberSocket = await connectUser(member);
  await flushEvents(member, memberSocket);
  await server.database.deleteFrom('memberships').where('userId', '=', member.userId).execute();
  await expect.poll(() => memberSocket.socket.connected).toBe(false);
});
