import { countCharacters, LIMITS } from '@anouta/core';
import type { TextGenerator } from '@anouta/server/cards/text-generator';
import type { CardDraft } from '@anouta/server/cards/writing/card-draft';
import type { CardInput } from '@anouta/server/cards/writing/card-input';
import { createOpeningSentence } from '@anouta/server/cards/writing/opening-sentence';
import { TEMPLATE_TEXT } from './template-card-text';

/** The stand-in for a text model: a fixed card filled with the real age, place and almanac facts. */
export const templateTextGenerator: TextGenerator = {
  generateText: async ({ input }) => ({
    text: JSON.stringify(createTemplateDraft(input)),
    isTruncated: false,
  }),
};

export function createTemplateDraft(input: CardInput): CardDraft {
  return { story: createStory(input), questions: createQuestions(input) };
}

function createStory(input: CardInput): string {
  const { sentenceSeparator, introducePlace, closings } = TEMPLATE_TEXT[input.language];
  const body = [
    createOpeningSentence(input),
    ...input.yearFacts.map(({ text }) => text),
    ...(input.placeName ? [introducePlace(input.placeName)] : []),
    ...input.placeFacts.map(({ text }) => text),
  ].join(sentenceSeparator);
  const story = body + sentenceSeparator + closings[input.version];
  return countCharacters(story) <= LIMITS.maxStoryLength ? story : body;
}

function createQuestions({ language, version, yearFacts, placeFacts }: CardInput): string[] {
  const { songQuestions, topicQuestions } = TEMPLATE_TEXT[language];
  const [yearQuestion] = topicQuestions[yearFacts[0].topic];
  const [generalQuestion, placeQuestion = generalQuestion] = topicQuestions[placeFacts[0].topic];
  return [songQuestions[version], yearQuestion, placeQuestion];
}
