import { createHash } from 'node:crypto';
import {
  CONFIDENT_MATCH_PERCENT,
  type Candidate,
  type HumSearchQuery,
  type HumSearchResult,
  type Language,
} from '@anouta/core';
import type { Member } from '../accounts/caller';
import type { ServerContext, Subsystems } from '../context';
import type { Database } from '../database/connection';
import { runFamilyTransaction } from '../families/family-transaction';
import { ApiError } from '../http/api-error';
import { chargeSearch, getEntitlement, requireSearchQuota } from '../plans/entitlement-rules';
import { addDays } from '../time';
import { listCandidates } from './candidate-rules';
import { hasSearchedClip, insertSearchEvent } from './event-queries';

/** For this long after a search, another upload of the same bytes is a free retry. */
const RETRY_PERIOD_DAYS = 1;

export interface HumSearchRequest extends HumSearchQuery {
  clip: Buffer;
  isClientConnected(): boolean;
}

/** The quota is charged last, with the event, so that a search which fails earlier costs nothing. */
export async function searchByHum(
  context: ServerContext,
  subsystems: Subsystems,
  member: Member,
  request: HumSearchRequest,
): Promise<HumSearchResult> {
  const { database } = context;
  const { type, clip } = request;
  const now = context.getNow();
  const clipDigest = createHash('sha256').update(clip).digest('base64url');
  const isRetry = (transaction: Database): Promise<boolean> =>
    hasSearchedClip(transaction, member.familyId, clipDigest, addDays(now, -RETRY_PERIOD_DAYS));

  // Under the lock, the first upload of this clip cannot commit between the two checks.
  await runFamilyTransaction(database, member, async (transaction) => {
    if (!(await isRetry(transaction))) await requireSearchQuota(transaction, member, now);
  });

  const { pitchLine, tunes } = await subsystems.recognizer
    .recognizeHum(clip, member.familyId)
    .catch(async (error: unknown) => {
      // An overloaded server has not searched, and must not add a write to its load.
      if (error instanceof ApiError && error.code === 'server_busy') throw error;
      await insertSearchEvent(database, member, {
        type,
        status: 'failed',
        candidates: [],
        createdAt: now,
      });
      throw error;
    });
  const candidates = await listCandidates(context, member, tunes);
  const status = candidates.length > 0 ? 'matched' : 'no_match';

  const { entitlement, isCharged } = await runFamilyTransaction(
    database,
    member,
    async (transaction) => {
      const isCharged =
        pitchLine !== null && request.isClientConnected() && !(await isRetry(transaction));
      if (isCharged) await chargeSearch(transaction, member, now);
      await insertSearchEvent(transaction, member, {
        type,
        status,
        candidates: candidates.map(({ songId, confidence }) => ({ songId, confidence })),
        clipDigest: isCharged ? clipDigest : null,
        createdAt: now,
      });
      return { entitlement: await getEntitlement(transaction, member, now), isCharged };
    },
  );

  if (isCharged && entitlement.plan === 'free')
    context.realtime.emitToFamily(member.familyId, 'family:changed');
  if (status === 'matched') prepareSong(subsystems, member, candidates[0], request.language);
  return { status, candidates, pitchLine, entitlement };
}

/** Starts, in the background, what the family is likely to open next. */
function prepareSong(
  { previews, cardQueue }: Subsystems,
  member: Member,
  candidate: Candidate,
  language: Language,
): void {
  const { songId, hasMelody, confidence, isHidden } = candidate;
  if (hasMelody) previews.prerenderPreview(songId);
  if (confidence >= CONFIDENT_MATCH_PERCENT && !isHidden) {
    void cardQueue.startCardForMatch(member, songId, language);
  }
}
