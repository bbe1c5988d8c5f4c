import { randomUUID } from 'node:crypto';
import type { CreateMessageRequest, TalkPost } from '@anouta/core';
import type { Member } from '../accounts/caller';
import { deleteReaction } from '../album/reaction-rules';
import type { ServerContext } from '../context';
import { runFamilyTransaction } from '../families/family-transaction';
import { ApiError } from '../http/api-error';
import { rejectDeletedId, requireAuthor } from './authorship-rules';
import { deletePostRow, findPost, insertPost } from './post-queries';
import { hasTombstone, insertTombstones } from './tombstone-queries';

export async function postMessage(
  context: ServerContext,
  member: Member,
  { id = randomUUID(), text, forPersonMode }: CreateMessageRequest,
): Promise<TalkPost> {
  const { familyId, userId } = member;
  await context.rateLimiter.consume('messagesPerUser', userId);
  const { post, isNew } = await runFamilyTransaction(
    context.database,
    member,
    async (transaction) => {
      const existing = await findPost(transaction, familyId, id);
      if (existing) {
        requireAuthor(member, existing.author);
        return { post: existing, isNew: false };
      }
      await rejectDeletedId(transaction, familyId, id);
      const values = {
        id,
        familyId,
        authorId: userId,
        text,
        forPersonMode,
        createdAt: context.getNow(),
      };
      return { post: await insertPost(transaction, { ...values, kind: 'message' }), isNew: true };
    },
  );
  if (isNew) context.realtime.emitToFamily(familyId, 'talk:posted', post);
  return post;
}

export async function deletePost(
  context: ServerContext,
  member: Member,
  id: string,
): Promise<void> {
  const { familyId } = member;
  const post = await findPost(context.database, familyId, id);
  if (!post) {
    if (await hasTombstone(context.database, familyId, id)) return;
    throw new ApiError('not_found', `The family has no post with the id ${id}.`);
  }
  requireAuthor(member, post.author);
  if (post.reaction) return deleteReaction(context, member, post.reaction.id);

  await runFamilyTransaction(context.database, member, async (transaction) => {
    await deletePostRow(transaction, id);
    await insertTombstones(transaction, familyId, [id], context.getNow());
  });
  context.realtime.emitToFamily(familyId, 'talk:deleted', { postIds: [id] });
}
