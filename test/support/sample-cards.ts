import type { CardInput } from '@anouta/server/cards/writing/card-input';

export const JAPANESE_INPUT: CardInput = {
  language: 'ja',
  title: '明日があるさ',
  time: { year: 1964, age: 19, framing: 'release' },
  placeName: '大阪府',
  hasNeutralTopicsOnly: false,
  yearFacts: [{ topic: 'travel', text: '新幹線が開業しました。', keywords: ['新幹線'] }],
  placeFacts: [{ topic: 'food', text: 'たこ焼きが人気でした。', keywords: ['たこ焼き'] }],
  version: 0,
};

export const JAPANESE_DRAFT = {
  story:
    '1964年は、19歳の頃ですね。新幹線が走り始めました。町角には、たこ焼きの香りが漂っていました。',
  questions: ['どんな景色が浮かびますか。', 'どんな旅がお好きですか。', 'どんな味がお好きですか。'],
};

export const ENGLISH_INPUT: CardInput = {
  ...JAPANESE_INPUT,
  language: 'en',
  title: 'Ashita ga Aru sa',
  placeName: 'Osaka',
  yearFacts: [
    { topic: 'travel', text: 'The first bullet trains ran.', keywords: ['bullet train'] },
  ],
  placeFacts: [{ topic: 'food', text: 'Stalls sold takoyaki.', keywords: ['takoyaki'] }],
};

export const ENGLISH_DRAFT = {
  story: 'In 1964 you were about 19. Bullet-train rides were new, and Osaka smelled of takoyaki.',
  questions: ['What comes to mind?', 'Where would you like to go?', 'What food do you enjoy?'],
};
