import { errorResponseSchema } from '@anouta/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createFamilyRecords } from '../support/family-records';
import { createMutationArbitrary, listFieldMutations } from '../support/malformed-requests';
import {
  listAccountRequests,
  listFamilyRequests,
  listPublicRequests,
} from '../support/route-requests';
import { startSuiteServer } from '../support/suite-server';
import { createOwner, createUser } from '../support/test-users';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 30, endOnFailure: true };
const UNSTORABLE_TEXTS = ['a\0b', 'a\ud800b'];

const server = await startSuiteServer({ environment: { TRUSTED_PROXIES: 'loopback' } });
const owner = await createOwner(server, { isPremium: true });
const records = await createFamilyRecords(owner);
const requests = [
  ...listPublicRequests(records),
  ...listFamilyRequests(records),
  ...listAccountRequests(owner.inviteCode),
];

async function expectNoServerError(accessToken, { headers, ...options }) {
  // A rate limit would refuse the request before the code under test.
  await server.database.deleteFrom('rateLimits').execute();
  const { statusCode, body } = await server.app.inject({
    ...options,
    headers: { authorization: `Bearer ${accessToken}`, ...headers },
  });
  expect(statusCode, body).toBeLessThan(500);
  if (statusCode >= 400 && statusCode !== 416) errorResponseSchema.parse(JSON.parse(body));
}

test.each(requests)('$route answers malformed input without a server error', async (request) => {
  const { accessToken } = (await createUser(server, owner.email)).tokens;
  const examples = UNSTORABLE_TEXTS.flatMap((text) => listFieldMutations(request, text)).map(
    (mutation) => [mutation],
  );
  await fc.assert(
    fc.asyncProperty(createMutationArbitrary(request), (mutation) =>
      expectNoServerError(accessToken, mutation),
    ),
    { ...PROPERTY_OPTIONS, examples, numRuns: PROPERTY_OPTIONS.numRuns + examples.length },
  );
});
