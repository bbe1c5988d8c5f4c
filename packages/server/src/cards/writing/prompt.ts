import type { Language } from '@anouta/core';
import type { Rule, Violation } from '../check/violation';
import type { ChatMessage } from '../text-generator';
import type { CardInput } from './card-input';
import { createOpeningSentence } from './opening-sentence';
import { ENGLISH_PROMPT } from './prompt-en';
import { JAPANESE_PROMPT } from './prompt-ja';

export interface PromptText {
  instructions: string;
  neutralTopicsInstruction: string;
  correctionsHeading: string;
  corrections: Record<Rule, string>;
}

const PROMPTS: Record<Language, PromptText> = { ja: JAPANESE_PROMPT, en: ENGLISH_PROMPT };

/**
 * The system message holds only fixed text, and the user message only JSON data, so a song title
 * cannot become an instruction. A retry gives the reasons without the refused draft or its words,
 * because small models tend to copy what they are shown.
 */
export function createMessages(input: CardInput, pastViolations: Violation[]): ChatMessage[] {
  const prompt = PROMPTS[input.language];
  const sections = [prompt.instructions];
  if (input.hasNeutralTopicsOnly) sections.push(prompt.neutralTopicsInstruction);
  if (pastViolations.length > 0) {
    const corrections = new Set(pastViolations.map(({ rule }) => `- ${prompt.corrections[rule]}`));
    sections.push([prompt.correctionsHeading, ...corrections].join('\n'));
  }
  const data = {
    opening: createOpeningSentence(input),
    timeFacts: input.yearFacts.map(({ text }) => text),
    place: input.placeName ?? undefined,
    placeFacts: input.placeFacts.map(({ text }) => text),
  };
  return [
    { role: 'system', content: sections.join('\n\n') },
    { role: 'user', content: JSON.stringify(data, null, 1) },
  ];
}
