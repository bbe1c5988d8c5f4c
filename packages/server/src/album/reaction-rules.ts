import type { CreateReactionRequest, Reaction } from '@anouta/core';
import type { Member } from '../accounts/caller';
import { requireSong } from '../catalog/song-rules';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { runFamilyTransaction } from '../families/family-transaction';
import { ApiError } from '../http/api-error';
import { requirePlan } from '../plans/entitlement-rules';
import { rejectDeletedId, requireAuthor } from '../talk/authorship-rules';
import { findPost, insertPost } from '../talk/post-queries';
import { insertTombstones } from '../talk/tombstone-queries';
import { upsertEntry } from './entry-queries';
import { deleteReactionRow, findReaction, insertReaction, updateNote } from './reaction-queries';

const EARLIEST_TAP_TIME = new Date('2020-01-01');

/**
 * Writes the album entry, the reaction and its post, which shares the reaction's id.
 * A repeated request returns the stored reaction, even after the plan has lapsed.
 */
export async function recordReaction(
  context: ServerContext,
  member: Member,
  songId: string,
  request: CreateReactionRequest,
): Promise<Reaction> {
  const { familyId, userId: authorId } = member;
  const { id, type } = request;
  const now = context.getNow();
  const { reaction, post } = await runFamilyTransaction(
    context.database,
    member,
    async (transaction) => {
      const existing = await findOwnReaction(transaction, member, id);
      if (existing && (existing.songId !== songId || existing.type !== type)) {
        throw new ApiError(
          'id_conflict',
          `The id ${id} belongs to a reaction of another song or type.`,
        );
      }
      if (existing) return { reaction: existing, post: null };
      await rejectDeletedId(transaction, familyId, id);
      await requireSong(transaction, member, songId);
      await requirePlan(transaction, member, now);

      const at = resolveTapTime(request.at, now);
      await upsertEntry(transaction, member, songId, at);
      await insertReaction(transaction, {
        id,
        familyId,
        songId,
        type,
        note: request.note || null,
        authorId,
        at,
      });
      return {
        post: await insertPost(transaction, {
          id,
          reactionId: id,
          familyId,
          authorId,
          kind: 'reaction',
          createdAt: now,
        }),
        reaction: await requireOwnReaction(transaction, member, id),
      };
    },
  );
  if (post) {
    context.realtime.emitToFamily(familyId, 'talk:posted', post);
    context.realtime.emitToFamily(familyId, 'album:changed', { songId });
  }
  return reaction;
}

export async function changeNote(
  context: ServerContext,
  member: Member,
  id: string,
  note: string | null,
): Promise<Reaction> {
  const { familyId } = member;
  const { reaction, post } = await runFamilyTransaction(
    context.database,
    member,
    async (transaction) => {
      await rejectDeletedId(transaction, familyId, id);
      const existing = await requireOwnReaction(transaction, member, id);
      // After a lapse a note can still be removed.
      if (note && note !== existing.note) await requirePlan(transaction, member, context.getNow());
      await updateNote(transaction, id, note);
      return { reaction: { ...existing, note }, post: await findPost(transaction, familyId, id) };
    },
  );
  if (post) context.realtime.emitToFamily(familyId, 'talk:updated', post);
  context.realtime.emitToFamily(familyId, 'album:changed', { songId: reaction.songId });
  return reaction;
}

/** An unknown id also gets a tombstone, because an undo can overtake the request that it undoes. */
export async function deleteReaction(
  context: ServerContext,
  member: Member,
  id: string,
): Promise<void> {
  const { familyId } = member;
  const reaction = await runFamilyTransaction(context.database, member, async (transaction) => {
    const existing = await findOwnReaction(transaction, member, id);
    if (existing) await deleteReactionRow(transaction, id);
    await insertTombstones(transaction, familyId, [id], context.getNow());
    return existing;
  });
  if (!reaction) return;
  context.realtime.emitToFamily(familyId, 'talk:deleted', { postIds: [id] });
  context.realtime.emitToFamily(familyId, 'album:changed', { songId: reaction.songId });
}

/** Undefined when no reaction has the id. Throws when it is someone else's. */
async function findOwnReaction(
  database: Database,
  member: Member,
  id: string,
): Promise<Reaction | undefined> {
  const reaction = await findReaction(database, id);
  if (!reaction) return undefined;
  if (reaction.familyId !== member.familyId) throw createNotFoundError(id);
  requireAuthor(member, reaction.author);
  return reaction;
}

async function requireOwnReaction(
  database: Database,
  member: Member,
  id: string,
): Promise<Reaction> {
  const reaction = await findOwnReaction(database, member, id);
  if (!reaction) throw createNotFoundError(id);
  return reaction;
}

function createNotFoundError(id: string): ApiError {
  return new ApiError('not_found', `The family has no reaction with the id ${id}.`);
}

/** A phone with a wrong clock can report a time in the future, or near the epoch. */
function resolveTapTime(reportedTime: string | undefined, now: Date): Date {
  const tapTime = new Date(reportedTime ?? now);
  return tapTime > now || tapTime < EARLIEST_TAP_TIME ? now : tapTime;
}
