import { expect, test } from 'vitest';
import { startSuiteServer } from '../support/suite-server';
import { createOwner } from '../support/test-users';

const server = await startSuiteServer();
const { body: openApi } = await server.anonymous.get('/openapi.json');

test.each(['/health', '/ready'])('%s answers without a token', async (path) => {
  expect((await server.anonymous.get(path)).status).toBe(200);
});

test('the OpenAPI document takes its limits from the request schemas', () => {
  const { schema } = openApi.paths['/families'].post.requestBody.content['application/json'];
  expect(schema.properties.person.properties.birthYear).toMatchObject({
    minimum: 1920,
    maximum: 1970,
  });
});

test('every operation in the OpenAPI document has a summary and a success response', () => {
  const incompleteOperations = Object.entries(openApi.paths).flatMap(([path, operations]) =>
    Object.entries(operations)
      .filter(([, { summary, responses }]) => !summary || !(responses[200] ?? responses[204]))
      .map(([method]) => `${method} ${path}`),
  );
  expect(incompleteOperations).toEqual([]);
});

test('family data is marked as not cacheable', async () => {
  const owner = await createOwner(server);
  expect((await owner.get('/talk')).headers.get('cache-control')).toBe('no-store');
});
