/** What a family types. Some names and titles are long, so that they must wrap. */
export const SAMPLE_TEXT = {
  ja: {
    personName: 'お母さん',
    ownerName: '恵子',
    email: 'keiko.kawakami@example.jp',
    memberName: 'ひだまりデイサービス 佐々木',
    birthYear: '昭和20',
    note: '歌詞を見ずに、三番まで歌っていました。',
    message: '夕方に聴くと、気持ちが落ち着くようです。',
    shortPersonMessage: '日曜日に会いに行きます。また一緒に歌いましょう。',
    longPersonMessage:
      'おはようございます。中庭の梅が、今年もきれいに咲きました。木曜日の歌の会では、みなさんで春の歌を歌います。お茶と桜もちをご用意して、お待ちしています。',
    searchQuery: 'ふるさと',
    familySongTitle: '信濃川上第二小学校 創立五十周年記念の歌',
  },
  en: {
    personName: 'Mother',
    ownerName: 'Keiko',
    email: 'keiko.kawakami@example.com',
    memberName: 'Sasaki at Hidamari Day Centre',
    birthYear: '1945',
    note: 'She sang all three verses without the words.',
    message: 'Listening in the evening seems to settle her.',
    shortPersonMessage: "See you on Sunday. Let's sing together again.",
    longPersonMessage:
      'Good morning. The plum tree in the courtyard is in bloom again. On Thursday we will all sing songs of spring, and there will be tea and cakes. We look forward to seeing you.',
    searchQuery: 'home',
    familySongTitle: 'Kawakami Primary School Fiftieth Jubilee Song',
  },
};
