import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import type { MemoryCard, PitchLine } from '@anouta/core';
import type { ApiClient, ApiResponse } from './api-client';
import { createUnknownTuneClip } from './test-clips';

/** The title, note and message of the records. It must reach no outsider and no log. */
export const PRIVATE_TEXT = 'ないしょの話';
export const TAKE_CLIP = createUnknownTuneClip({ durationSeconds: 12 });

const CARD_POLL_INTERVAL_MS = 50;
const CARD_TIMEOUT_MS = 60_000;

export type FamilyRecords = Awaited<ReturnType<typeof createFamilyRecords>>;

/** Resolves to the body of a 2xx response, and rejects on any other. */
export async function requireSuccess(request: Promise<ApiResponse>) {
  const { status, body } = await request;
  if (status >= 300)
    throw new Error(`Expected status 2xx, received ${status}: ${JSON.stringify(body)}`);
  return body;
}

/** Resolves to the song's card once it is ready or has failed. */
export async function waitForCard(member: ApiClient, songId: string): Promise<MemoryCard> {
  const signal = AbortSignal.timeout(CARD_TIMEOUT_MS);
  for (;;) {
    const { status, body } = await member.get(`/songs/${songId}/card`);
    if (status === 200 && body.status !== 'pending') return body;
    await setTimeout(CARD_POLL_INTERVAL_MS, undefined, { signal });
  }
}

/** Creates one record of each kind, on a catalog song or else on a new family song. Needs a plan. */
export async function createFamilyRecords(
  author: ApiClient,
  { catalogSongId, clip = TAKE_CLIP }: { catalogSongId?: string; clip?: Uint8Array } = {},
) {
  const songId: string =
    catalogSongId ?? (await requireSuccess(author.post('/songs', { title: PRIVATE_TEXT }))).id;
  const card = await requireSuccess(author.post(`/songs/${songId}/card`, { language: 'ja' }));
  const take = await requireSuccess(
    author.uploadClip(`/songs/${songId}/takes?keepRecording=true`, clip),
  );
  const reaction = await requireSuccess(
    author.post(`/albums/${songId}/reactions`, {
      id: randomUUID(),
      type: 'smiled',
      note: PRIVATE_TEXT,
    }),
  );
  const message = await requireSuccess(
    author.post('/talk', { text: PRIVATE_TEXT, forPersonMode: true }),
  );
  await requireSuccess(author.put(`/hidden-songs/${songId}`));
  await waitForCard(author, songId);
  return {
    songId,
    authorId: message.author.id as string,
    cardId: card.id as string,
    takeId: take.id as string,
    reactionId: reaction.id as string,
    messageId: message.id as string,
    pitchLine: take.pitchLine as PitchLine,
    recordingToken: new URL(take.recordingUrl).searchParams.get('token') ?? '',
  };
}
