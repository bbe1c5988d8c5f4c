import { randomUUID } from 'node:crypto';
import { deleteExpiredRecords, scheduleCleanup } from '@anouta/server/retention';
import { addDays, SECONDS_PER_DAY } from '@anouta/server/time';
import { expect, test } from 'vitest';
import { createFamilyRecords } from '../support/family-records';
import { hashFamilyRows } from '../support/family-snapshot';
import { startSuiteServer } from '../support/suite-server';
import { createOwner } from '../support/test-users';

const server = await startSuiteServer();
const { database } = server;

const countRows = async (table) => (await database.selectFrom(table).selectAll().execute()).length;
const runCleanupAfter = (days) => deleteExpiredRecords(database, addDays(new Date(), days));

async function createExpiringRecords() {
  const owner = await createOwner(server);
  await owner.post('/auth/email', { email: owner.email });
  await owner.get('/songs?q=ふるさと');
  await owner.delete(`/reactions/${randomUUID()}`);
}

test.each([
  ['signInCodes', 0, 1],
  ['rateLimits', 0, 2],
  ['searchEvents', 89, 91],
  ['tombstones', 89, 91],
  ['sessions', 364, 366],
])('%s are kept after %i days and deleted after %i', async (table, keptDays, deletedDays) => {
  await createExpiringRecords();
  await runCleanupAfter(keptDays);
  expect(await countRows(table)).toBeGreaterThan(0);
  await runCleanupAfter(deletedDays);
  expect(await countRows(table)).toBe(0);
});

test("a family's own records never expire", async () => {
  const owner = await createOwner(server, { isPremium: true });
  await createFamilyRecords(owner);
  const rowsBefore = await hashFamilyRows(database, owner.familyId);
  await runCleanupAfter(3650);
  expect(await hashFamilyRows(database, owner.familyId)).toEqual({ ...rowsBefore, sessions: [] });
});

test('the cleanup runs at start, so frequent restarts cannot skip it', async () => {
  await createExpiringRecords();
  server.clock.advanceSeconds(SECONDS_PER_DAY);
  const stopCleanup = scheduleCleanup(server.context);
  await stopCleanup();
  expect(await countRows('signInCodes')).toBe(0);
});
