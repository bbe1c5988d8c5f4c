import { randomUUID } from 'node:crypto';
import type { CreateFamilyRequest, ReactionType } from '@anouta/core';
import type { Caller, Member } from '@anouta/server/accounts/caller';
import { findUserId, upsertUser } from '@anouta/server/accounts/user-queries';
import { recordReaction } from '@anouta/server/album/reaction-rules';
import type { ServerContext } from '@anouta/server/context';
import { findFamilyByInviteCode, updateInvitation } from '@anouta/server/families/family-queries';
import { createFamily, joinFamily } from '@anouta/server/families/membership-rules';
import { grantPremium } from '@anouta/server/plans/purchase-rules';
import { postMessage } from '@anouta/server/talk/talk-rules';
import { addDays } from '@anouta/server/time';

export const SAMPLE_EMAILS = {
  free: 'free@example.com',
  owner: 'premium@example.com',
  member: 'member@example.com',
};
export const SAMPLE_INVITE_CODE = 'HARP34';

const VALIDITY_DAYS = 3650;

interface SampleReaction {
  daysAgo: number;
  author: 'owner' | 'member';
  songId: string;
  type: ReactionType;
  note?: string;
}

const SAMPLE_REACTIONS: SampleReaction[] = [
  { daysAgo: 20, author: 'owner', songId: 'ringo-no-uta', type: 'smiled' },
  { daysAgo: 16, author: 'member', songId: 'kojo-no-tsuki', type: 'no_response' },
  { daysAgo: 13, author: 'owner', songId: 'hamabe-no-uta', type: 'calm' },
  { daysAgo: 9, author: 'member', songId: 'love-me-tender', type: 'smiled' },
  { daysAgo: 7, author: 'owner', songId: 'furusato', type: 'teared_up' },
  { daysAgo: 5, author: 'owner', songId: 'ue-o-muite-aruko', type: 'sang_along' },
  {
    daysAgo: 2,
    author: 'member',
    songId: 'akatonbo',
    type: 'smiled',
    note: '夕焼けの話をしてくれました。',
  },
  {
    daysAgo: 1,
    author: 'owner',
    songId: 'furusato',
    type: 'sang_along',
    note: '三番まで歌いました。',
  },
];

/** Creates a free family, and a Premium one with two members and an album, on the first run. */
export async function createSampleFamilies(context: ServerContext): Promise<void> {
  const { database } = context;
  const existingRecords = await Promise.all([
    findFamilyByInviteCode(database, SAMPLE_INVITE_CODE),
    ...Object.values(SAMPLE_EMAILS).map((email) => findUserId(database, 'email', email)),
  ]);
  if (existingRecords.some(Boolean)) return;

  await createOwner(context, SAMPLE_EMAILS.free, {
    name: 'お父さん',
    birthYear: 1938,
    hometownRegion: 'JP-02',
  });
  await createPremiumFamily(context);
}

async function createPremiumFamily(context: ServerContext): Promise<void> {
  const createPastContext = (daysAgo: number): ServerContext => ({
    ...context,
    getNow: () => addDays(context.getNow(), -daysAgo),
  });
  const owner = await createOwner(context, SAMPLE_EMAILS.owner, {
    name: 'お母さん',
    birthYear: 1945,
    hometownRegion: 'JP-20',
    youthRegion: 'JP-27',
  });
  await updateInvitation(context.database, owner.familyId, {
    inviteCode: SAMPLE_INVITE_CODE,
    inviteCodeExpiresAt: addDays(context.getNow(), VALIDITY_DAYS),
  });
  await grantPremium(context.database, owner.userId, VALIDITY_DAYS, context.getNow());

  const caller = await createCaller(context, SAMPLE_EMAILS.member);
  await joinFamily(
    createPastContext(21),
    caller,
    { code: SAMPLE_INVITE_CODE, displayName: '長男' },
    '127.0.0.1',
  );
  const member: Member = { ...caller, familyId: owner.familyId, role: 'member' };

  const authors = { owner, member };
  for (const { daysAgo, author, songId, type, note } of SAMPLE_REACTIONS) {
    await recordReaction(createPastContext(daysAgo), authors[author], songId, {
      id: randomUUID(),
      type,
      note,
    });
  }
  await postMessage(context, owner, {
    text: '夕方に聴くと、落ち着くようです。',
    forPersonMode: false,
  });
  await postMessage(context, member, {
    text: 'お母さん、日曜日に会いに行きます。また一緒に歌いましょう。',
    forPersonMode: true,
  });
}

async function createOwner(
  context: ServerContext,
  email: string,
  person: CreateFamilyRequest['person'],
): Promise<Member> {
  const caller = await createCaller(context, email);
  const family = await createFamily(context, caller, {
    person,
    timeZone: 'Asia/Tokyo',
    displayName: '長女',
  });
  return { ...caller, familyId: family.id, role: 'owner' };
}

async function createCaller(context: ServerContext, email: string): Promise<Caller> {
  const userId = await upsertUser(context.database, 'email', email);
  return { userId, sessionId: randomUUID(), timeZone: undefined, baseUrl: '' };
}
