import { expect, test } from 'vitest';
import { joinLines, wrapText } from './wrap-text';

test('Japanese lines break between phrases', () => {
  expect(wrapText('夕焼け小焼けの赤とんぼ', 9)).toEqual(['夕焼け小焼けの', '赤とんぼ']);
});

test('closing punctuation does not start a line', () => {
  expect(wrapText('はい。', 2)).toEqual(['は', 'い。']);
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

test('a line ends with its sentence although another phrase would fit', () => {
  expect(wrapText('会いに行きます。また一緒に歌おう。', 11)).toEqual([
    '会いに行きます。',
    'また一緒に歌おう。',
  ]);
});

test('the lines of a verse have even lengths', () => {
  expect(wrapText('負われて見たのはいつの日か', 11.5)).toEqual(['負われて見たのは', 'いつの日か']);
});
