import { randomUUID } from 'node:crypto';
import type { CreateFamilyRequest } from '@anouta/core';
import { openSession } from '@anouta/server/accounts/session-rules';
import { upsertUser } from '@anouta/server/accounts/user-queries';
import { grantPremium } from '@anouta/server/plans/purchase-rules';
import { createApiClient } from './api-client';
import type { TestServer } from './test-server';

export type TestUser = Awaited<ReturnType<typeof createUser>>;
export type TestMember = Awaited<ReturnType<typeof createOwner>>;

export const TEST_PERSON = { name: 'お母さん', birthYear: 1945, hometownRegion: 'JP-27' } as const;

/** A signed-in user without a family. With an existing `email`, a new session of that user. */
export async function createUser(server: TestServer, email = `${randomUUID()}@example.com`) {
  const userId = await upsertUser(server.database, 'email', email);
  const tokens = await openSession(server.context, userId);
  return { userId, email, tokens, ...createApiClient(server.url, tokens.accessToken) };
}

interface OwnerOptions {
  person?: Partial<CreateFamilyRequest['person']>;
  displayName?: string;
  isPremium?: boolean;
}

/** The owner of a new family in Asia/Tokyo. */
export async function createOwner(
  server: TestServer,
  { person, displayName = '長女', isPremium }: OwnerOptions = {},
) {
  const user = await createUser(server);
  const { body } = await user.post('/families', {
    person: { ...TEST_PERSON, ...person },
    timeZone: 'Asia/Tokyo',
    displayName,
  });
  if (isPremium) await grantPremium(server.database, user.userId, 30, server.clock.getNow());
  return { ...user, familyId: body.id as string, inviteCode: body.inviteCode as string };
}

export async function addMember(
  server: TestServer,
  { familyId, inviteCode }: TestMember,
  displayName = '長男',
): Promise<TestMember> {
  const user = await createUser(server);
  await user.post('/families/join', { code: inviteCode, displayName });
  return { ...user, familyId, inviteCode };
}

export async function expirePremium(server: TestServer, { userId }: TestUser) {
  await server.database
    .updateTable('subscriptions')
    .set({ expiresAt: new Date(0) })
    .where('userId', '=', userId)
    .execute();
}

export async function exhaustSearchQuota(server: TestServer, { familyId }: TestMember) {
  await server.database
    .updateTable('families')
    .set({ quotaSearchCount: 3 })
    .where('id', '=', familyId)
    .execute();
}

export async function expireInviteCode(server: TestServer, { familyId }: TestMember) {
  await server.database
    .updateTable('families')
    .set({ inviteCodeExpiresAt: new Date(0) })
    .where('id', '=', familyId)
    .execute();
  server.context.realtime.emitToFamily(familyId, 'family:changed');
}
