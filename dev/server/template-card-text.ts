import type { Language } from '@anouta/core';
import type { Topic } from '@anouta/server/cards/writing/almanac';

interface TemplateText {
  sentenceSeparator: string;
  introducePlace(placeName: string): string;
  /** `closings` and `songQuestions` have one item for each version of a card. */
  closings: string[];
  songQuestions: string[];
  /** The first question follows a fact of the year, the second a fact of the place. */
  topicQuestions: Record<Topic, [string, string?]>;
}

export const TEMPLATE_TEXT: Record<Language, TemplateText> = {
  ja: {
    sentenceSeparator: '',
    introducePlace: (placeName) => `${placeName}にも、土地ならではの楽しみがありました。`,
    closings: [
      '歌を聴きながら、ゆっくりお話を聞かせてください。',
      '懐かしいメロディーと一緒に、のんびり過ごしましょう。',
      'ひとつの歌から、いろいろな景色が広がりますね。',
      'よろしければ、一緒に口ずさんでみましょう。',
    ],
    songQuestions: [
      'この歌を聴くと、どんな景色が浮かびますか。',
      'この歌を聴くと、どんな気持ちになりますか。',
      'この歌の、どんなところがお好きですか。',
      'この歌は、どんなときに聴きたくなりますか。',
    ],
    topicQuestions: {
      food: ['どんな食べものがお好きでしたか。', '懐かしい味といえば、どんなものが浮かびますか。'],
      play: ['どんな遊びがお好きでしたか。', 'みんなで楽しむなら、どんなことをしてみたいですか。'],
      fashion: ['お出かけには、どんな装いがお好きでしたか。'],
      radio: ['ラジオでは、どんなものを聴くのがお好きでしたか。'],
      television: ['テレビでは、どんな番組がお好きでしたか。'],
      cinema: ['どんな映画がお好きでしたか。'],
      music: ['どんな音楽を聴くと、心がはずみますか。', '歌や踊りの、どんなところがお好きですか。'],
      reading: ['どんな読みものがお好きでしたか。'],
      sport: [
        'どんなスポーツを見ると、わくわくしますか。',
        '応援の声を聞くと、どんな気持ちになりますか。',
      ],
      travel: [
        '旅に出るなら、どんなところへ行きたいですか。',
        '乗りものの窓から、どんな景色を眺めるのがお好きですか。',
      ],
      home: ['おうちでは、どんな時間がお好きでしたか。'],
      town: [
        '町へ出かけるときは、どんなことが楽しみでしたか。',
        'どんなところを歩くのがお好きでしたか。',
      ],
      festival: [
        'にぎやかな催しでは、どんなことが楽しみですか。',
        'お祭りと聞くと、どんな音が聞こえてきそうですか。',
      ],
      season: [
        'どんな季節がいちばんお好きですか。',
        '季節の移り変わりを、どんなところに感じますか。',
      ],
      nature: ['どんな空を眺めるのがお好きですか。', 'どんな自然の中にいると、ほっとしますか。'],
    },
  },
  en: {
    sentenceSeparator: ' ',
    introducePlace: (placeName) => `${placeName} had pleasures of its own.`,
    closings: [
      'Let’s enjoy the song together.',
      'There is plenty of time to listen and talk.',
      'One song can hold so many scenes.',
      'Hum along, if you like.',
    ],
    songQuestions: [
      'What comes to mind when you hear this song?',
      'How does this song make you feel?',
      'What do you like most about this song?',
      'Where would be a lovely place to hear this song?',
    ],
    topicQuestions: {
      food: [
        'What kinds of treats have you always enjoyed?',
        'What flavours feel most like home to you?',
      ],
      play: ['What kinds of games did you enjoy?', 'What is your idea of a fun afternoon?'],
      fashion: ['What did you like to wear for a day out?'],
      radio: ['What did you enjoy hearing on the radio?'],
      television: ['What kinds of programmes did you enjoy?'],
      cinema: ['What kinds of films do you enjoy?'],
      music: [
        'What kind of music lifts your spirits?',
        'What do you enjoy about watching people dance?',
      ],
      reading: ['What kinds of stories do you enjoy?'],
      sport: ['What sports do you find most exciting?', 'How does a cheering crowd make you feel?'],
      travel: [
        'What sort of place would you love to travel to?',
        'What do you like to see from the window on a journey?',
      ],
      home: ['What was your favourite way to spend time at home?'],
      town: [
        'What did you enjoy about a trip into town?',
        'What sort of place do you like for a stroll?',
      ],
      festival: [
        'What do you enjoy about a big celebration?',
        'What sounds make you think of a festival?',
      ],
      season: [
        'What do you love about your favourite season?',
        'What tells you that a new season is coming?',
      ],
      nature: [
        'What do you enjoy about being outdoors?',
        'What kind of scenery makes you feel at ease?',
      ],
    },
  },
};
