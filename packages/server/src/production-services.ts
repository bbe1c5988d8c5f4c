import { createRemoteJWKSet } from 'jose';
import { APPLE_ISSUER } from './accounts/apple-sign-in-rules';
import { createChatTextGenerator } from './cards/text-generator';
import type { ServerServices } from './context';
import { createLogger } from './logger';
import { createSmtpMailer } from './mail/mailer';
import type { Settings } from './settings';

/** There is no receipt verifier until store billing is added: see docs/phones.md. */
export function createProductionServices(settings: Settings): ServerServices {
  return {
    logger: createLogger(settings.logLevel),
    getNow: () => new Date(),
    mailer: createSmtpMailer(settings.smtpUrl, settings.mailFrom),
    getAppleKey: createRemoteJWKSet(new URL('/auth/keys', APPLE_ISSUER)),
    textGenerator: settings.textModel && createChatTextGenerator(settings.textModel),
  };
}
