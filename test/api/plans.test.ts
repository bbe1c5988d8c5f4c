import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';
import { startSuiteServer } from '../support/suite-server';
import {
  addMember,
  createOwner,
  createUser,
  exhaustSearchQuota,
  TEST_PERSON,
} from '../support/test-users';

const server = await startSuiteServer();
const DAY_MS = 86_400_000;

const getEntitlement = async (member, timeZone = 'Asia/Tokyo') =>
  (await member.get('/plans/current', { 'x-time-zone': timeZone })).body;
const getDaysLeft = ({ expiresAt }) => Math.round((Date.parse(expiresAt) - Date.now()) / DAY_MS);

function redeemReceipt(member, plan, { transactionId = randomUUID(), days = 30 } = {}) {
  const expiresAt = new Date(Date.now() + days * DAY_MS);
  return member.post('/plans/receipts', {
    receipt: JSON.stringify({ transactionId, plan, expiresAt }),
  });
}

function runAdminCommand(...commandArguments) {
  const env = { ...process.env, DATABASE_URL: server.databaseUrl };
  return promisify(execFile)('npm', ['run', '-s', 'admin', '--', ...commandArguments], { env });
}

test.each(['trial', 'premium'])("one member's %s covers the whole family", async (plan) => {
  const owner = await createOwner(server);
  await redeemReceipt(await addMember(server, owner), plan);
  expect(await getEntitlement(owner)).toMatchObject({ plan, searchesLeft: null });
});

test('Premium leaves the family with the member who holds it', async () => {
  const owner = await createOwner(server);
  const member = await addMember(server, owner);
  await redeemReceipt(member, 'premium');
  await member.delete(`/families/current/members/${member.userId}`);
  expect((await getEntitlement(owner)).plan).toBe('free');
});

test('a trial ends after seven days, whatever the receipt says', async () => {
  const owner = await createOwner(server);
  await redeemReceipt(owner, 'trial', { days: 365 });
  server.clock.advanceSeconds(7 * 86_400 + 1);
  expect((await getEntitlement(await createUser(server, owner.email))).plan).toBe('free');
});

test('a family gets one trial, even when two members ask at once', async () => {
  const owner = await createOwner(server);
  const member = await addMember(server, owner);
  const responses = await Promise.all([
    redeemReceipt(owner, 'trial'),
    redeemReceipt(member, 'trial'),
  ]);
  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
});

test('creating another family does not give a second trial', async () => {
  const owner = await createOwner(server);
  await redeemReceipt(owner, 'trial');
  await owner.delete(`/families/current/members/${owner.userId}`);
  await owner.post('/families', { person: TEST_PERSON, timeZone: 'UTC' });
  expect((await redeemReceipt(owner, 'trial')).body.code).toBe('trial_used');
});

test('restoring a trial does not extend it', async () => {
  const owner = await createOwner(server);
  const transactionId = randomUUID();
  const { body: original } = await redeemReceipt(owner, 'trial', { transactionId });
  server.clock.advanceSeconds(600);
  expect((await redeemReceipt(owner, 'trial', { transactionId })).body).toEqual(original);
});

test('restoring an expired receipt does not shorten a current subscription', async () => {
  const owner = await createOwner(server);
  await redeemReceipt(owner, 'premium');
  expect(getDaysLeft((await redeemReceipt(owner, 'premium', { days: -5 })).body)).toBe(30);
});

test('a revoked transaction returns the family to the free plan', async () => {
  const owner = await createOwner(server);
  const transactionId = randomUUID();
  await redeemReceipt(owner, 'premium', { transactionId });
  expect((await redeemReceipt(owner, 'free', { transactionId })).body.plan).toBe('free');
});

test('a second account cannot redeem the same receipt', async () => {
  const transactionId = randomUUID();
  await redeemReceipt(await createOwner(server), 'premium', { transactionId });
  expect(
    (await redeemReceipt(await createOwner(server), 'premium', { transactionId })).body.code,
  ).toBe('receipt_used');
});

test('a receipt that the verifier rejects grants nothing', async () => {
  const owner = await createOwner(server);
  expect((await owner.post('/plans/receipts', { receipt: 'premium' })).body.code).toBe(
    'receipt_invalid',
  );
  expect((await getEntitlement(owner)).plan).toBe('free');
});

test.each([
  ['Asia/Tokyo', 3],
  ['America/New_York', 0],
])(
  'at 00:30 on 1 March in Tokyo, a device in %s has %i searches left',
  async (timeZone, expectedCount) => {
    server.clock.setTime('2030-02-28T12:00:00Z');
    const owner = await createOwner(server);
    await exhaustSearchQuota(server, owner);
    server.clock.setTime('2030-02-28T15:30:00Z');
    expect(
      (await getEntitlement(await createUser(server, owner.email), timeZone)).searchesLeft,
    ).toBe(expectedCount);
  },
);

test("an operator's grant adds its days to an earlier grant", async () => {
  const owner = await createOwner(server, { isPremium: true });
  await runAdminCommand('grant', owner.email.toUpperCase(), '--days', '10');
  expect(getDaysLeft(await getEntitlement(owner))).toBe(40);
});

test('a grant for an unknown address fails and names it', async () => {
  await expect(runAdminCommand('grant', 'unknown@example.com', '--days', '10')).rejects.toThrow(
    'No account has the address unknown@example.com',
  );
});
