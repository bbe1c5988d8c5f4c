import { afterAll, expect, test } from 'vitest';
import { JAPANESE_INPUT } from '../../../../test/support/sample-cards';
import {
  startScriptedModelServer,
  withholdReply,
} from '../../../../test/support/scripted-model-server';
import { createChatTextGenerator, type GenerationRequest } from './text-generator';

const model = await startScriptedModelServer();
afterAll(model.stop);

const generator = createChatTextGenerator(model);
const REQUEST: GenerationRequest = {
  messages: [{ role: 'user', content: '{}' }],
  input: JAPANESE_INPUT,
};

test('the request names the model and holds the output to the JSON schema', async () => {
  model.setScript(() => ({ content: '{}' }));
  await generator.generateText(REQUEST);
  expect(model.requests).toMatchObject([
    {
      model: model.name,
      messages: REQUEST.messages,
      response_format: {
        type: 'json_schema',
        json_schema: { schema: { required: ['story', 'questions'] } },
      },
    },
  ]);
});

test('a trailing slash in the URL is accepted', async () => {
  model.setScript(() => ({ content: '{}' }));
  const result = await createChatTextGenerator({ ...model, url: `${model.url}/` }).generateText(
    REQUEST,
  );
  expect(result).toEqual({ text: '{}', isTruncated: false });
});

test('a reply that spent its tokens before any content is reported as truncated', async () => {
  model.setScript(() => ({ finishReason: 'length' }));
  expect(await generator.generateText(REQUEST)).toEqual({ text: '', isTruncated: true });
});

test.each([
  [{ status: 429 }, 'model_http_429'],
  [{ rawBody: '<html>' }, 'model_response_invalid'],
  [{ rawBody: '{"choices": []}' }, 'model_response_invalid'],
])('the reply %j gives %s', async (reply, code) => {
  model.setScript(() => reply);
  await expect(generator.generateText(REQUEST)).rejects.toMatchObject({ code });
});

test('a server that does not reply gives model_timeout', async () => {
  model.setScript(withholdReply);
  await expect(createChatTextGenerator(model, 20).generateText(REQUEST)).rejects.toMatchObject({
    code: 'model_timeout',
  });
});

test('a server that is down gives model_unreachable', async () => {
  const stoppedModel = await startScriptedModelServer();
  await stoppedModel.stop();
  await expect(createChatTextGenerator(stoppedModel).generateText(REQUEST)).rejects.toMatchObject({
    code: 'model_unreachable',
  });
});
