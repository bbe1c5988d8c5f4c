import { expect, test } from 'vitest';
import {
  ENGLISH_DRAFT,
  ENGLISH_INPUT,
  JAPANESE_DRAFT,
  JAPANESE_INPUT,
} from '../../../../../test/support/sample-cards';
import type { CardDraft } from '../writing/card-draft';
import type { CardInput } from '../writing/card-input';
import { checkCard } from './check-card';

function checkJapanese(draft: Partial<CardDraft>, input: Partial<CardInput> = {}) {
  return checkCard({ ...JAPANESE_DRAFT, ...draft }, { ...JAPANESE_INPUT, ...input }).map(
    ({ rule }) => rule,
  );
}

function checkEnglish(draft: Partial<CardDraft>, input: Partial<CardInput> = {}) {
  return checkCard({ ...ENGLISH_DRAFT, ...draft }, { ...ENGLISH_INPUT, ...input }).map(
    ({ rule }) => rule,
  );
}

const { story, questions } = JAPANESE_DRAFT;

test.each([
  [400, []],
  [401, ['story_length']],
])('a story of %i characters gives %j', (length, expected) => {
  expect(checkJapanese({ story: story.padStart(length, 'あ') })).toEqual(expected);
});

test.each([
  ['2 questions', questions.slice(1)],
  ['4 questions', [...questions, 'どんな花がお好きですか。']],
  ['a repeated question', [questions[0], questions[0], questions[1]]],
])('refuses %s', (_name, invalidQuestions) => {
  expect(checkJapanese({ questions: invalidQuestions })).toEqual(['question_count']);
});

test.each([
  ['昭和39年のことです。', []],
  ['昭和30年代のことです。', []],
  ['1960年代のことです。', []],
  ['１９７０年のことです。', ['unknown_year']],
  ['昭和45年のことです。', ['unknown_year']],
  ['昭和四十五年のことです。', ['unknown_year']],
  ['25歳の頃です。', ['wrong_age']],
])('for 1964 at age 19, %s gives %j', (sentence, expected) => {
  expect(checkJapanese({ story: story + sentence })).toEqual(expected);
});

test.each([
  ['It was the 1960s.', []],
  ['It was the ’70s.', ['unknown_year']],
  ['The Expo came in 1970.', ['unknown_year']],
  ['It suited a 25-year-old.', ['wrong_age']],
])('for 1964 at age 19, "%s" gives %j', (sentence, expected) => {
  expect(checkEnglish({ story: `${ENGLISH_DRAFT.story} ${sentence}` })).toEqual(expected);
});

test('a card without a time may state no year and no age', () => {
  expect(checkJapanese({}, { time: null })).toEqual(['unknown_year', 'wrong_age']);
});

test.each([
  ['新幹線', 'year_fact_unused'],
  ['たこ焼き', 'place_fact_unused'],
])('a story without the keyword %s gives %s', (keyword, rule) => {
  expect(checkJapanese({ story: story.replace(keyword, '何か') })).toEqual([rule]);
});

test.each(['「戦争を知らない子供たち」', '戦争を知らない子供たち'])(
  'the title %s is exempt in the story',
  (mention) => {
    expect(
      checkJapanese(
        { story: `${mention}が流れていました。${story}` },
        { title: '戦争を知らない子供たち' },
      ),
    ).toEqual([]);
  },
);

test('a quoted title is exempt in a question, with the question mark inside the quotes', () => {
  const draft = {
    questions: ENGLISH_DRAFT.questions.with(0, 'What do you like about “Try to Remember?”'),
  };
  expect(checkEnglish(draft, { title: 'Try to Remember' })).toEqual([]);
});

test("a title's words are not exempt outside the title", () => {
  expect(
    checkJapanese({ story: `「戦争」という歌です。戦争の頃でした。${story}` }, { title: '戦争' }),
  ).toEqual(['war']);
});

test.each(['\0', '\ud800'])('refuses the unstorable character %j', (character) => {
  expect(checkJapanese({ story: character + story })).toEqual(['markup']);
});
