import type { ServerServices } from '@anouta/server/context';
import { createProductionServices } from '@anouta/server/production-services';
import { createServer } from '@anouta/server/server';
import { dropPostgresDatabase } from '../../dev/server/database-admin';
import { registerDevRoutes } from '../../dev/server/dev-routes';
import { createLocalAppleIssuer } from '../../dev/server/local-apple-issuer';
import { localReceiptVerifier } from '../../dev/server/local-receipt-verifier';
import { startSmtpInbox, type ReceivedMail } from '../../dev/server/smtp-inbox';
import { templateTextGenerator } from '../../dev/server/template-text-generator';
import { createApiClient } from './api-client';
import { createTestDatabase, createTestSettings } from './test-database';

export interface TestServerOptions {
  /** Shares another server's database. By default the server has its own, dropped on stop. */
  databaseUrl?: string;
  environment?: NodeJS.ProcessEnv;
  services?: Partial<ServerServices>;
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** The real server on a loopback port, with PostgreSQL, SMTP, the dev stand-ins and a clock. */
export async function startTestServer(options: TestServerOptions = {}) {
  const databaseUrl = options.databaseUrl ?? (await createTestDatabase());
  const mails: ReceivedMail[] = [];
  const inbox = await startSmtpInbox((mail) => mails.push(mail));
  const settings = createTestSettings({
    DATABASE_URL: databaseUrl,
    SMTP_URL: inbox.url,
    ...options.environment,
  });
  const appleIssuer = await createLocalAppleIssuer(settings.appleBundleId);
  const clock = createClock();
  const server = await createServer(settings, {
    ...createProductionServices(settings),
    getNow: clock.getNow,
    getAppleKey: appleIssuer.getAppleKey,
    receiptVerifier: localReceiptVerifier,
    textGenerator: templateTextGenerator,
    ...options.services,
  });
  registerDevRoutes(server.app, appleIssuer);
  const url = await server.listen();

  return {
    url,
    databaseUrl,
    app: server.app,
    context: server.context,
    database: server.context.database,
    anonymous: createApiClient(url),
    appleIssuer,
    clock,
    mails,
    getSignInCode: (email: string) => mails.findLast(({ to }) => to === email)?.signInCode ?? '',
    async stop() {
      await server.stop();
      await inbox.stop();
      if (!options.databaseUrl) await dropPostgresDatabase(databaseUrl);
    },
  };
}

/** Runs at normal speed from wherever it is set. */
function createClock() {
  let offsetMs = 0;
  return {
    getNow: () => new Date(Date.now() + offsetMs),
    setTime(isoTime: string) {
      offsetMs = Date.parse(isoTime) - Date.now();
    },
    advanceSeconds(seconds: number) {
      offsetMs += seconds * 1000;
    },
    reset() {
      offsetMs = 0;
    },
  };
}
