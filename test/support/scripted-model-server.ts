import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import type { ChatMessage } from '@anouta/server/cards/text-generator';

export interface ChatRequest {
  model: string;
  messages: ChatMessage[];
}

export interface ScriptedReply {
  status?: number;
  content?: string;
  finishReason?: string;
  /** Sent in place of a chat completion. */
  rawBody?: string;
}

export type ModelScript = (request: ChatRequest) => ScriptedReply | Promise<ScriptedReply>;

const QUESTIONS = {
  ja: ['どんな景色が浮かびますか。', 'どんな季節がお好きですか。', 'どんな音がお好きですか。'],
  en: ['What comes to mind?', 'What season do you like best?', 'What sounds do you enjoy?'],
};

/** A draft that passes the check: the prompt's own opening and facts, with fixed questions. */
export function createValidDraft({ messages }: ChatRequest) {
  const { opening, timeFacts, placeFacts } = JSON.parse(messages[1].content);
  return {
    story: [opening, ...timeFacts, ...placeFacts].join(' '),
    questions: QUESTIONS[opening.endsWith('。') ? 'ja' : 'en'],
  };
}

export const replyWithValidDraft = (request: ChatRequest) => ({
  content: JSON.stringify(createValidDraft(request)),
});
export const withholdReply: ModelScript = () => new Promise(() => {});

/** An OpenAI-compatible chat endpoint on a loopback port, which answers as its script says. */
export async function startScriptedModelServer() {
  const requests: ChatRequest[] = [];
  let script: ModelScript = replyWithValidDraft;
  const server = createServer(async (request, response) => {
    if (request.url !== '/v1/chat/completions') return response.writeHead(404).end();
    const body = (await json(request)) as ChatRequest;
    requests.push(body);
    const { status = 200, content, finishReason = 'stop', rawBody } = await script(body);
    const completion = {
      choices: [{ message: { role: 'assistant', content }, finish_reason: finishReason }],
    };
    response
      .writeHead(status, { 'content-type': 'application/json' })
      .end(rawBody ?? JSON.stringify(completion));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/v1`,
    name: 'scripted-model',
    requests,
    /** Also clears `requests`. */
    setScript(nextScript: ModelScript) {
      script = nextScript;
      requests.length = 0;
    },
    /** Delays every reply until the returned function is called, then replies with valid drafts. */
    pauseReplies() {
      let resumeReplies = () => {};
      const resumed = new Promise<void>((resolve) => (resumeReplies = resolve));
      this.setScript((request) => resumed.then(() => replyWithValidDraft(request)));
      return resumeReplies;
    },
    async stop() {
      server.closeAllConnections();
      await once(server.close(), 'close');
    },
  };
}
