import { randomUUID } from 'node:crypto';
import type { ApiClient } from './api-client';

export function postReaction(
  member: ApiClient,
  { songId = 'furusato', ...fields }: Record<string, unknown> = {},
) {
  return member.post(`/albums/${songId}/reactions`, {
    id: randomUUID(),
    type: 'smiled',
    ...fields,
  });
}

export async function listReactions(member: ApiClient, songId = 'furusato') {
  return (await member.get(`/albums/${songId}/reactions?limit=100`)).body.reactions;
}

/** The newest 100 posts, without those that announce a member. */
export async function listPosts(member: ApiClient) {
  const { body } = await member.get('/talk?limit=100');
  return body.posts.filter(({ kind }) => kind !== 'member_joined');
}
