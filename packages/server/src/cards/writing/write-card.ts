import { checkCard } from '../check/check-card';
import type { Violation } from '../check/violation';
import { GenerationError, type TextGenerator } from '../text-generator';
import { parseCardDraft, type CardDraft } from './card-draft';
import type { CardInput } from './card-input';
import { createMessages } from './prompt';

export const MAX_ATTEMPTS = 4;

export interface Attempt {
  text: string;
  violations: Violation[];
}

interface WriteOptions {
  signal?: AbortSignal;
  onAttempt?: (attempt: Attempt) => void;
}

/** Retries a refused draft with the reasons. An error from `generator` is not retried. */
export async function writeCard(
  generator: TextGenerator,
  input: CardInput,
  { signal, onAttempt }: WriteOptions = {},
): Promise<CardDraft> {
  const pastViolations: Violation[] = [];
  let fallbackDraft: CardDraft | undefined;
  for (let attemptCount = 0; attemptCount < MAX_ATTEMPTS; attemptCount++) {
    const messages = createMessages(input, pastViolations);
    const { text, isTruncated } = await generator.generateText({ messages, input, signal });
    const draft = isTruncated ? undefined : parseCardDraft(text);
    const violations: Violation[] = draft ? checkCard(draft, input) : [{ rule: 'format' }];
    onAttempt?.({ text, violations });
    if (draft && violations.length === 0) return draft;
    if (lacksOnlyOneFact(violations)) fallbackDraft = draft;
    pastViolations.push(...violations);
  }
  if (fallbackDraft) return fallbackDraft;
  const rules = new Set(pastViolations.map(({ rule }) => rule));
  throw new GenerationError(`drafts_refused:${[...rules].join(',')}`);
}

/** A safe draft with a fact of only the year, or only the place, is better than a failed card. */
function lacksOnlyOneFact(violations: Violation[]): boolean {
  return (
    violations.length === 1 &&
    ['year_fact_unused', 'place_fact_unused'].includes(violations[0].rule)
  );
}
