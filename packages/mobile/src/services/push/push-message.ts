import type { TalkPost } from '@anouta/core';
import i18next from 'i18next';
import type { PushMessage } from './push-service';

interface Reader {
  userId: string | undefined;
  isPersonMode: boolean;
}

/** Words `post` in the app's language. Null when it should not notify this reader. */
export function createPushMessage(
  post: TalkPost,
  { userId, isPersonMode }: Reader,
): PushMessage | null {
  if (post.author?.id === userId || (isPersonMode && !post.forPersonMode)) return null;
  return {
    title: post.author?.displayName || i18next.t('talk:unnamedMember'),
    body: describePost(post),
  };
}

function describePost({ kind, text, reaction, song }: TalkPost): string {
  if (!reaction || !song) return kind === 'member_joined' ? i18next.t('talk:joined') : text;
  return i18next.t('talk:reactionNotification', {
    title: (i18next.language === 'en' && song.titleEn) || song.title,
    reaction: i18next.t(`jot:reactions.${reaction.type}`),
  });
}
