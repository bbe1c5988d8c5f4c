import { countCharacters, type Language } from '@anouta/core';
import { ENGLISH_RULES } from './english-patterns';
import { JAPANESE_RULES } from './japanese-patterns';
import type { LanguageRules, Rule, RulePatterns, Violation } from './violation';

const RULES: Record<Language, LanguageRules> = { ja: JAPANESE_RULES, en: ENGLISH_RULES };

const UNIVERSAL_PATTERNS: RulePatterns = {
  markup: [
    /[<>{}[\]*#_`|\\@]|https?:|www\.|\p{Emoji_Presentation}/u,
    // Control and format characters, lone surrogates and the replacement character.
    /[^\P{C}\n]|\ufffd/u,
    // A placeholder copied from the prompt's question patterns.
    /(^|どんな)[〜~]|(^| )\.\.\.|[○〇]{2}/,
  ],
};

/** Folds character widths and typographic quotes, so that each pattern needs one spelling. */
export function normalizeText(text: string): string {
  return text.normalize('NFKC').replace(/[‘’]/g, "'").replace(/[“”]/g, '"');
}

/** `story` must have passed through `normalizeText`. */
export function checkStoryWording(story: string, language: Language): Violation[] {
  const rules = RULES[language];
  return findViolations(story, { ...UNIVERSAL_PATTERNS, ...rules.anywhere, ...rules.story });
}

/** `question` must have passed through `normalizeText`. */
export function checkQuestionWording(question: string, language: Language): Violation[] {
  const rules = RULES[language];
  const violations = findViolations(question, {
    ...UNIVERSAL_PATTERNS,
    ...rules.anywhere,
    ...rules.question,
  });
  if (!rules.isOpenQuestion(question)) violations.push({ rule: 'closed_question' });
  if (countCharacters(question) > rules.maxQuestionLength)
    violations.push({ rule: 'question_length' });
  return violations;
}

function findViolations(text: string, rulePatterns: RulePatterns): Violation[] {
  return Object.entries(rulePatterns).flatMap(([rule, patterns]) => {
    const match = patterns.map((pattern) => pattern.exec(text)).find(Boolean);
    return match ? [{ rule: rule as Rule, excerpt: match[0] }] : [];
  });
}
