import { once } from 'node:events';
import { request } from 'node:http';
import { expect, onTestFinished, test } from 'vitest';
import { startSuiteServer } from '../support/suite-server';
import { exhaustRateLimit } from '../support/test-rate-limits';
import { addMember, createOwner } from '../support/test-users';

const server = await startSuiteServer();

test('a JSON body over 64 KiB is refused as too large', async () => {
  const { body } = await server.anonymous.post('/auth/email', { email: 'a'.repeat(65_536) });
  expect(body.code).toBe('body_too_large');
});

test('an oversized upload is refused before its body is sent', async () => {
  const { tokens } = await createOwner(server);
  const headers = {
    authorization: `Bearer ${tokens.accessToken}`,
    'content-type': 'multipart/form-data; boundary=b',
    'content-length': 1e9,
  };
  const upload = request(`${server.url}/search/hum`, { method: 'POST', headers });
  onTestFinished(() => void upload.destroy());
  upload.flushHeaders();
  const [response] = await once(upload, 'response');
  expect(response.statusCode).toBe(413);
});

test.each(['requestsPerUser', 'messagesPerUser'])(
  '%s throttles one member and not the family',
  async (limitName) => {
    const owner = await createOwner(server);
    const member = await addMember(server, owner);
    await exhaustRateLimit(server, limitName, owner.userId);
    const responses = await Promise.all(
      [owner, member].map((user) => user.post('/talk', { text: 'a' })),
    );
    expect(responses.map(({ status }) => status)).toEqual([429, 200]);
  },
);
