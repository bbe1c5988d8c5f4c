import { countCharacters, LIMITS, type Language } from '@anouta/core';
import type { CardDraft } from '../writing/card-draft';
import type { CardInput, Fact } from '../writing/card-input';
import { checkDates } from './check-dates';
import { checkQuestionWording, checkStoryWording, normalizeText } from './check-wording';
import type { Violation } from './violation';

const MIN_STORY_LENGTH = 30;
/** Without quotes, a shorter title cannot be told from an ordinary use of the same word. */
const MIN_UNQUOTED_TITLE_LENGTH = 6;
const TITLE_PLACEHOLDERS: Record<Language, string> = { ja: 'この歌', en: 'this song' };

/** Returns every rule that `draft` breaks. The song's own title is exempt from the wording rules. */
export function checkCard(draft: CardDraft, input: CardInput): Violation[] {
  const { language } = input;
  const title = normalizeText(input.title);
  const story = maskTitleInStory(normalizeText(draft.story), title, language);
  const questions = draft.questions.map((question) =>
    maskQuotedTitle(normalizeText(question), title, language),
  );

  const violations = [
    ...checkStoryWording(story, language),
    ...questions.flatMap((question) => checkQuestionWording(question, language)),
    ...checkDates([story, ...questions].join('\n'), input.time),
  ];
  const storyLength = countCharacters(draft.story);
  if (storyLength < MIN_STORY_LENGTH || storyLength > LIMITS.maxStoryLength)
    violations.push({ rule: 'story_length' });
  if (questions.length !== LIMITS.cardQuestionCount || new Set(questions).size < questions.length)
    violations.push({ rule: 'question_count' });
  // A fact may name a film of the same title, so only the song's own mention is left out here.
  const factText = draft.story.replace(input.title, '');
  if (!usesAnyFact(factText, input.yearFacts)) violations.push({ rule: 'year_fact_unused' });
  if (!usesAnyFact(factText, input.placeFacts)) violations.push({ rule: 'place_fact_unused' });
  return violations;
}

function usesAnyFact(story: string, facts: Fact[]): boolean {
  const foldText = (text: string): string => normalizeText(text).toLowerCase().replaceAll('-', ' ');
  return facts
    .flatMap(({ keywords }) => keywords)
    .some((keyword) => foldText(story).includes(foldText(keyword)));
}

/** Keeps the comma, full stop or question mark that English style puts inside the closing quote. */
function maskQuotedTitle(text: string, title: string, language: Language): string {
  const escapedTitle = title.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');
  return text.replace(
    new RegExp(`[「『"']${escapedTitle}([,.?]?)[」』"']`, 'gi'),
    `${TITLE_PLACEHOLDERS[language]}$1`,
  );
}

/** A story that never quotes the title may name it once without quotes. */
function maskTitleInStory(story: string, title: string, language: Language): string {
  const maskedStory = maskQuotedTitle(story, title, language);
  if (maskedStory !== story || title.length < MIN_UNQUOTED_TITLE_LENGTH) return maskedStory;
  return story.replace(title, TITLE_PLACEHOLDERS[language]);
}
