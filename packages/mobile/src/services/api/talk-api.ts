import { LIMITS, type CreateMessageRequest, type TalkPage, type TalkPost } from '@anouta/core';
import { sendRequest } from './api-client';

export function fetchTalkPage(cursor: string | null, signal: AbortSignal): Promise<TalkPage> {
  return sendRequest({ url: '/talk', params: { cursor, limit: LIMITS.maxPageSize }, signal });
}

export function postMessage(data: CreateMessageRequest): Promise<TalkPost> {
  return sendRequest({ method: 'POST', url: '/talk', data });
}

export function deletePost(postId: string): Promise<void> {
  return sendRequest({ method: 'DELETE', url: `/talk/${postId}` });
}
