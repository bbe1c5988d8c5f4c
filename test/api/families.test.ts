import { expect, test } from 'vitest';
import { startSuiteServer } from '../support/suite-server';
import { connectSocket } from '../support/test-socket';
import { addMember, createOwner, createUser, TEST_PERSON } from '../support/test-users';

const server = await startSuiteServer();

const getFamily = async (user) => (await user.get('/me')).body.family;
const joinFamily = (user, code) => user.post('/families/join', { code });
const removeMember = (caller, { userId }) => caller.delete(`/families/current/members/${userId}`);

test('the creator owns a new family, which has three free searches', async () => {
  const owner = await createOwner(server);
  expect(await getFamily(owner)).toMatchObject({
    inviteCode: expect.stringMatching(/^[^0O1IL]{6}$/),
    person: { ...TEST_PERSON, youthRegion: null, textScale: 'large' },
    members: [{ id: owner.userId, displayName: '長女', role: 'owner' }],
    entitlement: { plan: 'free', searchesLeft: 3, isTrialAvailable: true },
  });
});

test.each([{ birthYear: 1919 }, { birthYear: 1971 }, { hometownRegion: 'JP-48' }, { name: ' ' }])(
  'a profile with %j is refused, naming the field',
  async (overrides) => {
    const user = await createUser(server);
    const { status, body } = await user.post('/families', {
      person: { ...TEST_PERSON, ...overrides },
      timeZone: 'Asia/Tokyo',
    });
    expect([status, body.message]).toEqual([
      400,
      expect.stringContaining(Object.keys(overrides)[0]),
    ]);
  },
);

test('parallel requests create one family', async () => {
  const user = await createUser(server);
  const responses = await Promise.all(
    [1, 2].map(() => user.post('/families', { person: TEST_PERSON, timeZone: 'UTC' })),
  );
  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
});

test('an invite code is accepted in lower case, full width and with spaces', async () => {
  const owner = await createOwner(server);
  const typedCode = [...owner.inviteCode.toLowerCase()]
    .map((character) => String.fromCharCode(character.charCodeAt(0) + 0xfee0))
    .join('　');
  expect((await joinFamily(await createUser(server), typedCode)).body.id).toBe(owner.familyId);
});

test("joining does not overwrite the family's profile", async () => {
  const owner = await createOwner(server);
  const user = await createUser(server);
  const { body } = await user.post('/families/join', {
    code: owner.inviteCode,
    person: { ...TEST_PERSON, birthYear: 1930 },
  });
  expect(body.person.birthYear).toBe(1945);
});

test("a repeated join posts the member's arrival once", async () => {
  const owner = await createOwner(server);
  const member = await addMember(server, owner);
  expect((await joinFamily(member, owner.inviteCode)).status).toBe(200);
  expect((await owner.get('/talk')).body.posts).toMatchObject([
    { kind: 'member_joined', author: { displayName: '長男' } },
  ]);
});

test('a wrong invite code is 404', async () => {
  const { status, body } = await joinFamily(await createUser(server), '000000');
  expect([status, body.code]).toEqual([404, 'invite_code_not_found']);
});

test('after ten wrong invite codes even a correct one is throttled', async () => {
  const owner = await createOwner(server);
  const user = await createUser(server);
  await Promise.all(Array.from({ length: 10 }, () => joinFamily(user, '000000')));
  expect((await joinFamily(user, owner.inviteCode)).status).toBe(429);
});

test('an invite code is refused after seven days', async () => {
  const owner = await createOwner(server);
  server.clock.advanceSeconds(7 * 86_400 + 1);
  expect((await joinFamily(await createUser(server), owner.inviteCode)).status).toBe(404);
});

test('an expired invite code is not shown to the family', async () => {
  const owner = await createOwner(server);
  server.clock.advanceSeconds(7 * 86_400 + 1);
  expect((await getFamily(await createUser(server, owner.email))).inviteCode).toBeNull();
});

test('renewing the invite code invalidates the old one', async () => {
  const owner = await createOwner(server);
  const { body } = await owner.post('/families/current/invite-code');
  const user = await createUser(server);
  expect((await joinFamily(user, owner.inviteCode)).status).toBe(404);
  expect((await joinFamily(user, body.inviteCode)).status).toBe(200);
});

test('a profile update changes only the given fields', async () => {
  const owner = await createOwner(server, { person: { youthRegion: 'JP-13' } });
  const { body } = await owner.patch('/families/current/person', { birthYear: 1950 });
  expect(body.person).toMatchObject({ ...TEST_PERSON, birthYear: 1950, youthRegion: 'JP-13' });
});

test('a member cannot remove the owner', async () => {
  const owner = await createOwner(server);
  expect((await removeMember(await addMember(server, owner), owner)).status).toBe(403);
});

test("a removed member's socket is disconnected", async () => {
  const owner = await createOwner(server);
  const member = await addMember(server, owner);
  const { socket } = await connectSocket(server.url, member.tokens.accessToken);
  await removeMember(owner, member);
  await expect.poll(() => socket.connected).toBe(false);
});

test('a removed member cannot join again with the code that they know', async () => {
  const owner = await createOwner(server);
  const member = await addMember(server, owner);
  await removeMember(owner, member);
  expect((await joinFamily(member, owner.inviteCode)).status).toBe(404);
});

test('when the owner leaves, the earliest member becomes the owner', async () => {
  const owner = await createOwner(server);
  const firstMember = await addMember(server, owner);
  const secondMember = await addMember(server, owner);
  await removeMember(owner, owner);
  expect((await getFamily(secondMember)).members).toMatchObject([
    { id: firstMember.userId, role: 'owner' },
    { id: secondMember.userId, role: 'member' },
  ]);
});

test('the family is deleted when its last members leave at the same time', async () => {
  const owner = await createOwner(server);
  const member = await addMember(server, owner);
  await Promise.all([removeMember(owner, owner), removeMember(member, member)]);
  expect(
    await server.database
      .selectFrom('families')
      .select('id')
      .where('id', '=', owner.familyId)
      .execute(),
  ).toEqual([]);
});

test('parallel joins of one user all succeed', async () => {
  const { inviteCode: code } = await createOwner(server);
  const user = await createUser(server);
  const responses = await Promise.all([1, 2, 3].map(() => user.post('/families/join', { code })));
  expect(responses.map(({ status }) => status)).toEqual([200, 200, 200]);
});
