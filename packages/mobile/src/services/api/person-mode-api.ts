import { LIMITS, type Language, type Playlist, type TalkPage } from '@anouta/core';
import { sendRequest } from './api-client';

export function fetchPlaylist(language: Language, signal: AbortSignal): Promise<Playlist> {
  return sendRequest({ url: '/songs/playlist', params: { language }, signal });
}

export function fetchPersonMessages(signal: AbortSignal): Promise<TalkPage> {
  return sendRequest({
    url: '/talk',
    params: { forPersonMode: true, limit: LIMITS.maxPageSize },
    signal,
  });
}
