import { getJapaneseEraYear } from '@anouta/core';
import type { CardInput } from './card-input';

/** Relates the song to the person's age, so that the model has no dates to calculate or phrase. */
export function createOpeningSentence(input: CardInput): string {
  return input.language === 'ja' ? createJapaneseOpening(input) : createEnglishOpening(input);
}

function createJapaneseOpening({ title, time, placeName }: CardInput): string {
  const song = `「${title}」`;
  if (!time) return `${song}を聴きながら、季節や自然のお話をしましょう。`;
  const eraYear = placeName && getJapaneseEraYear(time.year);
  const year = eraYear ? `${time.year}年（${eraYear.label}）` : `${time.year}年`;
  switch (time.framing) {
    case 'release':
      return `${song}が世に出た${year}は、${time.age}歳の頃ですね。`;
    case 'childhood':
      return `${song}は、子どもの頃にはもう歌われていた歌です。${year}は、${time.age}歳の頃ですね。`;
    case 'estimated':
      return `${song}を聴きながら、${time.age}歳だった${year}の頃のお話をしましょう。`;
  }
}

function createEnglishOpening({ title, time }: CardInput): string {
  const song = `“${title}”`;
  if (!time) return `Let’s listen to ${song} and talk about the seasons.`;
  switch (time.framing) {
    case 'release':
      return `${song} came out in ${time.year}, when you were about ${time.age}.`;
    case 'childhood':
      return `${song} was already around in your childhood. In ${time.year} you were about ${time.age}.`;
    case 'estimated':
      return `Let’s listen to ${song} and talk about ${time.year}, when you were about ${time.age}.`;
  }
}
