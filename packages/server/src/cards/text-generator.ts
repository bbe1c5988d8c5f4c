import { z } from 'zod';
import { CARD_JSON_SCHEMA } from './writing/card-draft';
import type { CardInput } from './writing/card-input';

const REQUEST_TIMEOUT_MS = 120_000;
/** Holds the longest card that passes the check, at about one token a Japanese character. */
const MAX_OUTPUT_TOKENS = 800;

export interface ChatMessage {
  role: 'system' | 'user' | 'assistant';
  content: string;
}

export interface GenerationRequest {
  messages: ChatMessage[];
  /** The data that `messages` was built from. */
  input: CardInput;
  signal?: AbortSignal;
}

export interface GeneratedText {
  /** Expected to be the JSON `{story, questions}`, and not yet validated. */
  text: string;
  isTruncated: boolean;
}

export interface TextGenerator {
  generateText(request: GenerationRequest): Promise<GeneratedText>;
}

/** The logger keeps `code` and drops messages, so `code` names the cause and holds no user text. */
export class GenerationError extends Error {
  constructor(
    readonly code: string,
    options?: ErrorOptions,
  ) {
    super(`Card generation failed: ${code}.`, options);
  }
}

const completionSchema = z.object({
  choices: z
    .array(
      z.object({
        message: z.object({ content: z.string().nullish() }),
        finish_reason: z.string().nullish(),
      }),
    )
    .min(1),
});

/** A client of the OpenAI-compatible chat API. `model.url` ends in /v1. */
export function createChatTextGenerator(
  model: { url: string; name: string },
  timeoutMs = REQUEST_TIMEOUT_MS,
): TextGenerator {
  const endpoint = `${model.url.replace(/\/+$/, '')}/chat/completions`;
  return {
    async generateText({ messages, signal }) {
      const timeoutSignal = AbortSignal.timeout(timeoutMs);
      try {
        const response = await fetch(endpoint, {
          method: 'POST',
          headers: { 'content-type': 'application/json' },
          body: JSON.stringify(createRequestBody(model.name, messages)),
          signal: signal ? AbortSignal.any([signal, timeoutSignal]) : timeoutSignal,
        });
        return await readCompletion(response);
      } catch (cause) {
        if (cause instanceof GenerationError) throw cause;
        if (timeoutSignal.aborted) throw new GenerationError('model_timeout', { cause });
        // fetch reports every network failure as a TypeError.
        throw new GenerationError(
          cause instanceof TypeError ? 'model_unreachable' : 'model_response_invalid',
          { cause },
        );
      }
    },
  };
}

function createRequestBody(modelName: string, messages: ChatMessage[]): object {
  return {
    model: modelName,
    messages,
    temperature: 0.7,
    top_p: 0.8,
    max_tokens: MAX_OUTPUT_TOKENS,
    response_format: {
      type: 'json_schema',
      json_schema: { name: 'memory_card', strict: true, schema: CARD_JSON_SCHEMA },
    },
    // Thinking would use up max_tokens. Ollama reads the first field, llama.cpp and vLLM the second.
    reasoning_effort: 'none',
    chat_template_kwargs: { enable_thinking: false },
  };
}

async function readCompletion(response: Response): Promise<GeneratedText> {
  const body = await response.text();
  if (!response.ok) throw new GenerationError(`model_http_${response.status}`);
  const [choice] = completionSchema.parse(JSON.parse(body)).choices;
  return { text: choice.message.content ?? '', isTruncated: choice.finish_reason === 'length' };
}
