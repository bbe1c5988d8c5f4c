import { startCardQueue } from '@anouta/server/cards/card-queue';
import { createChatTextGenerator } from '@anouta/server/cards/text-generator';
import { afterAll, beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { dropPostgresDatabase } from '../../dev/server/database-admin';
import { createApiClient } from '../support/api-client';
import { startDatabaseRelay } from '../support/database-relay';
import {
  replyWithValidDraft,
  startScriptedModelServer,
  withholdReply,
} from '../support/scripted-model-server';
import { CARD_SONG_ID, createCardClient } from '../support/test-cards';
import { createTestDatabase } from '../support/test-database';
import { startTestServer, type TestServer } from '../support/test-server';
import { createOwner } from '../support/test-users';

const model = await startScriptedModelServer();
const databaseUrl = await createTestDatabase();
const serverOptions = { databaseUrl, services: { textGenerator: createChatTextGenerator(model) } };
beforeEach(() => model.setScript(replyWithValidDraft));
afterAll(model.stop);
afterAll(() => dropPostgresDatabase(databaseUrl));

async function startServerForTest(options: Parameters<typeof startTestServer>[0] = serverOptions) {
  const server = await startTestServer(options);
  onTestFinished(server.stop);
  return server;
}

/** Opens a card whose model request gets no reply. Later requests get valid drafts. */
async function startStalledCard(server: TestServer) {
  const owner = await createOwner(server, { isPremium: true });
  model.setScript(withholdReply);
  await createCardClient(owner).open();
  await expect.poll(() => model.requests.length).toBe(1);
  model.setScript(replyWithValidDraft);
  return owner;
}

test('a card in progress when its server stops is finished by the next server', async () => {
  const firstServer = await startTestServer(serverOptions);
  const owner = await startStalledCard(firstServer);
  await firstServer.stop();
  const nextServer = await startServerForTest();
  const card = await createCardClient(
    createApiClient(nextServer.url, owner.tokens.accessToken),
  ).waitUntilSettled();
  expect(card).toMatchObject({ status: 'ready', regenerationsLeft: 3 });
});

test('a card whose lease expires, as after a crash, is generated again', async () => {
  const server = await startServerForTest();
  const owner = await startStalledCard(server);
  // A job id that no worker holds keeps the heartbeat from renewing the lease.
  await server.database
    .updateTable('memoryCards')
    .set({ jobId: crypto.randomUUID(), leaseExpiresAt: new Date(0) })
    .where('familyId', '=', owner.familyId)
    .execute();
  expect((await createCardClient(owner).waitUntilSettled()).status).toBe('ready');
});

test('a card that is pending past the time limit fails', async () => {
  const server = await startServerForTest();
  const owner = await startStalledCard(server);
  await server.database
    .updateTable('memoryCards')
    .set({ requestedAt: new Date(0) })
    .where('familyId', '=', owner.familyId)
    .execute();
  expect((await createCardClient(owner).waitUntilSettled()).status).toBe('failed');
});

test('a card whose draft arrives during a database outage is generated again afterwards', async () => {
  const relay = await startDatabaseRelay(databaseUrl);
  onTestFinished(relay.stop);
  const server = await startServerForTest({ ...serverOptions, databaseUrl: relay.databaseUrl });
  const client = createCardClient(await createOwner(server, { isPremium: true }));
  const logWarning = vi.spyOn(server.context.logger, 'warn');
  const resumeReplies = model.pauseReplies();
  await client.open();
  await expect.poll(() => model.requests.length).toBe(1);

  relay.disconnect();
  resumeReplies();
  await expect.poll(() => logWarning.mock.calls.flat()).toContain('storing a card failed');
  relay.restore();
  // Skips the rest of the lease.
  await server.database
    .updateTable('memoryCards')
    .set({ leaseExpiresAt: new Date(0) })
    .where('status', '=', 'pending')
    .execute();

  expect((await client.waitUntilSettled()).status).toBe('ready');
});

test('without a text generator a card fails', async () => {
  const server = await startServerForTest({ databaseUrl, services: { textGenerator: undefined } });
  const card = await createCardClient(await createOwner(server, { isPremium: true })).openAndWait();
  expect(card).toMatchObject({ status: 'failed', story: null, regenerationsLeft: 3 });
});

test.each([
  { isPremium: true, expectedStatus: 200 },
  { isPremium: false, expectedStatus: 404 },
])(
  'a match starts a card only with a plan (isPremium: $isPremium)',
  async ({ isPremium, expectedStatus }) => {
    const server = await startServerForTest();
    const owner = await createOwner(server, { isPremium });
    const cardQueue = await startCardQueue(server.context);
    const member = {
      ...owner,
      role: 'owner',
      sessionId: '',
      timeZone: undefined,
      baseUrl: server.url,
    } as const;
    await cardQueue.startCardForMatch(member, CARD_SONG_ID, 'ja');
    await cardQueue.stop();
    expect((await createCardClient(owner).get()).status).toBe(expectedStatus);
  },
);
