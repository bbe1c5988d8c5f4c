import { expect, test } from 'vitest';
import { joinLines, wrapText } from './wrap-text';

test('Japanese lines break between phrases', () => {
  expect(wrapText('夕焼け小焼けの赤とんぼ', 9)).toEqual(['夕焼け小焼けの', '赤とんぼ']);
});

test('closing punctuation does not start a line', () => {
  expect(wrapText('ありがとうね。', 6)).toEqual(['ありがとう', 'ね。']);
});

test('blank lines take no room', () => {
  expect(joinLines(wrapText('Hello\r\n\r\n \nMum', 20))).toBe('Hello\nMum');
});

test('an honorific prefix stays with its word', () => {
  expect(wrapText('プレミアムでご利用中', 8)).toEqual(['プレミアムで', 'ご利用中']);
});

test('a compound word stays on one line', () => {
  expect(wrapText('家族の思い出', 5)).toEqual(['家族の', '思い出']);
});

test('a phrase that is longer than a line breaks between its words', () => {
  expect(wrapText('インターネット接続が', 8.5)).toEqual(['インターネット', '接続が']);
});

test('a year stays with its unit', () => {
  expect(wrapText('文部省唱歌・1914年', 9)).toEqual(['文部省唱歌・', '1914年']);
});

test('a word that is longer than a line does not end in a lone character', () => {
  expect(wrapText('プロフィール', 5)).toEqual(['プロ', 'フィール']);
});
