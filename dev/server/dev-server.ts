import { createProductionServices } from '@anouta/server/production-services';
import { createServer } from '@anouta/server/server';
import { getDatabaseUrl, readSettings, type Settings } from '@anouta/server/settings';
import { createPostgresDatabaseIfMissing } from './database-admin';
import { registerDevRoutes } from './dev-routes';
import { createLocalAppleIssuer } from './local-apple-issuer';
import { localReceiptVerifier } from './local-receipt-verifier';
import { createSampleFamilies } from './sample-families';
import { startSmtpInbox } from './smtp-inbox';
import { templateTextGenerator } from './template-text-generator';

export interface DevServer {
  settings: Settings;
  stop(): Promise<void>;
}

/** The real server, with stand-ins for SMTP, Apple, the store and, unless one is set, the model. */
export async function startDevServer(appOrigins: string[]): Promise<DevServer> {
  const databaseUrl = getDatabaseUrl();
  await createPostgresDatabaseIfMissing(databaseUrl);
  const inbox = await startSmtpInbox(({ to, signInCode }) =>
    console.log(`Sign-in code for ${to}: ${signInCode}`),
  );
  const settings = readSettings({
    TOKEN_SECRET: 'token-secret-for-local-development-only',
    CORS_ORIGINS: appOrigins.join(','),
    LOG_LEVEL: 'warn',
    ...process.env,
    DATABASE_URL: databaseUrl,
    SMTP_URL: inbox.url,
  });

  const productionServices = createProductionServices(settings);
  const appleIssuer = await createLocalAppleIssuer(settings.appleBundleId);
  const server = await createServer(settings, {
    ...productionServices,
    getAppleKey: appleIssuer.getAppleKey,
    receiptVerifier: localReceiptVerifier,
    textGenerator: productionServices.textGenerator ?? templateTextGenerator,
  });
  registerDevRoutes(server.app, appleIssuer);
  await createSampleFamilies(server.context);
  await server.listen();

  return {
    settings,
    async stop() {
      await server.stop();
      await inbox.stop();
    },
  };
}
