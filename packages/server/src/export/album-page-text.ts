import type { Language, ReactionType } from '@anouta/core';

interface AlbumPageText {
  formatTitle(personName: string): string;
  formatSinger(singerName: string): string;
  messagesHeading: string;
  deletedAuthor: string;
  reactions: Record<ReactionType, string>;
}

export const ALBUM_PAGE_TEXT: Record<Language, AlbumPageText> = {
  ja: {
    formatTitle: (personName) => `${personName}の歌のアルバム`,
    formatSinger: (singerName) => `歌：${singerName}`,
    messagesHeading: '家族のメッセージ',
    deletedAuthor: '退会したメンバー',
    reactions: {
      smiled: '笑顔になった',
      sang_along: '一緒に歌った',
      teared_up: '涙ぐんだ',
      calm: '穏やかだった',
      no_response: '反応なし',
    },
  },
  en: {
    formatTitle: (personName) => `${personName}'s music album`,
    formatSinger: (singerName) => `Sung by ${singerName}`,
    messagesHeading: 'Family messages',
    deletedAuthor: 'A former member',
    reactions: {
      smiled: 'Smiled',
      sang_along: 'Sang along',
      teared_up: 'Teared up',
      calm: 'Calm',
      no_response: 'No response',
    },
  },
};
