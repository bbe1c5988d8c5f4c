import { randomUUID } from 'node:crypto';
import { normalizeClientIp } from '@anouta/server/http/client-ip';
import { RATE_LIMITS } from '@anouta/server/http/rate-limiter';
import { expect, test } from 'vitest';
import { startSuiteServer } from '../support/suite-server';
import { exhaustRateLimit } from '../support/test-rate-limits';
import { createOwner } from '../support/test-users';

const PROXY_IP = '10.0.0.5';
const CLIENT_IP = '192.0.2.1';
const OTHER_CLIENT_IP = '192.0.2.2';

// `inject` opens no connection. It only labels the request with a peer address.
const server = await startSuiteServer({ environment: { TRUSTED_PROXIES: '10.0.0.0/24' } });

const exhaustCodeLimit = (clientIp) =>
  exhaustRateLimit(server, 'codesPerIp', normalizeClientIp(clientIp));

async function requestCode(remoteAddress, forwardedFor, email = `${randomUUID()}@example.com`) {
  const headers = { 'x-forwarded-for': forwardedFor };
  const response = await server.app.inject({
    method: 'POST',
    url: '/auth/email',
    remoteAddress,
    headers,
    payload: { email },
  });
  return response.statusCode;
}

test('behind a trusted proxy, a rate limit applies to the forwarded address only', async () => {
  await exhaustCodeLimit(CLIENT_IP);
  expect([
    await requestCode(PROXY_IP, CLIENT_IP),
    await requestCode(PROXY_IP, OTHER_CLIENT_IP),
  ]).toEqual([429, 200]);
});

test('an address that the client put before its own is ignored', async () => {
  await exhaustCodeLimit(CLIENT_IP);
  expect(await requestCode(PROXY_IP, `${OTHER_CLIENT_IP}, ${CLIENT_IP}`)).toBe(429);
});

test('X-Forwarded-For from a peer that is not a trusted proxy is ignored', async () => {
  await exhaustCodeLimit(CLIENT_IP);
  expect(await requestCode(CLIENT_IP, OTHER_CLIENT_IP)).toBe(429);
});

test('the addresses of one IPv6 /64 share a rate limit', async () => {
  await exhaustCodeLimit('2001:db8:0:1::1');
  expect([
    await requestCode(PROXY_IP, '2001:db8:0:1:ffff::2'),
    await requestCode(PROXY_IP, '2001:db8:0:2::1'),
  ]).toEqual([429, 200]);
});

test('retries from a limited IP address do not lock the email address out', async () => {
  const email = 'resident@example.com';
  await exhaustCodeLimit(CLIENT_IP);
  for (let index = 0; index < RATE_LIMITS.codesPerEmail.points; index++)
    await requestCode(PROXY_IP, CLIENT_IP, email);
  expect(await requestCode(PROXY_IP, OTHER_CLIENT_IP, email)).toBe(200);
});

test.each([
  [PROXY_IP, 'https://api.example.com/songs/furusato/preview'],
  [CLIENT_IP, 'http://localhost:80/songs/furusato/preview'],
])('with forwarded headers from %s, the preview URL is %s', async (remoteAddress, expectedUrl) => {
  const { tokens } = await createOwner(server);
  const headers = {
    authorization: `Bearer ${tokens.accessToken}`,
    'x-forwarded-proto': 'https',
    'x-forwarded-host': 'api.example.com',
  };
  const response = await server.app.inject({ url: '/songs/furusato', remoteAddress, headers });
  expect(response.json().previewUrl).toBe(expectedUrl);
});
