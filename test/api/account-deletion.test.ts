import { expect, test } from 'vitest';
import { startSuiteServer } from '../support/suite-server';
import { listPosts, listReactions, postReaction } from '../support/test-reactions';
import { addMember, createOwner, createUser } from '../support/test-users';

const server = await startSuiteServer();

test('deleting an account ends its sessions', async () => {
  const user = await createUser(server);
  expect((await user.delete('/me')).status).toBe(204);
  expect((await user.get('/me')).body.code).toBe('session_ended');
});

test("a deleted account's messages are removed", async () => {
  const owner = await createOwner(server);
  const member = await addMember(server, owner);
  await member.post('/talk', { text: 'こんにちは' });
  await member.delete('/me');
  expect(await listPosts(owner)).toEqual([]);
});

test("the family keeps a deleted account's reactions, without author or note", async () => {
  const owner = await createOwner(server, { isPremium: true });
  const member = await addMember(server, owner);
  await postReaction(member, { note: '手拍子をしていました' });
  await member.delete('/me');
  expect(await listReactions(owner)).toMatchObject([{ type: 'smiled', author: null, note: null }]);
});

test("deleting the owner's account passes ownership on", async () => {
  const owner = await createOwner(server);
  const member = await addMember(server, owner);
  await owner.delete('/me');
  expect((await member.get('/me')).body.user.role).toBe('owner');
});

test.each(['personProfiles', 'albumEntries', 'reactions', 'talkPosts'])(
  "deleting the last member's account leaves no row in %s",
  async (table) => {
    const owner = await createOwner(server, { isPremium: true });
    await postReaction(owner);
    const selectRows = () =>
      server.database
        .selectFrom(table)
        .selectAll()
        .where('familyId', '=', owner.familyId)
        .execute();
    expect(await selectRows()).toHaveLength(1);
    await owner.delete('/me');
    expect(await selectRows()).toEqual([]);
  },
);
