import { expect, test } from 'vitest';
import { foldText } from './fold-text';

test.each([
  ['ﾌﾞﾙｰ･ﾗｲﾄ', 'ぶるーらいと'],
  ['Ｌｏｖｅ　Me, Tender!', 'lovemetender'],
  ['Arukō', 'aruko'],
  ['Simon & Garfunkel', 'simonandgarfunkel'],
  ['ヴィーナス', 'びーなす'],
  ['濱邊の唄', '浜辺の歌'],
  ['いすゞ', 'いすず'],
  ['人々', '人人'],
  ['100%', '100%'],
  ['♪〜', ''],
])('%s folds to "%s"', (text, expected) => {
  expect(foldText(text)).toBe(expected);
});

test('voiced kana stay distinct from unvoiced ones', () => {
  expect(foldText('バラ')).not.toBe(foldText('ハラ'));
});
