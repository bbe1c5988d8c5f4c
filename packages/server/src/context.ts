import type { JWTVerifyGetKey } from 'jose';
import type { CardQueue } from './cards/card-queue';
import type { TextGenerator } from './cards/text-generator';
import type { LiveCatalog } from './catalog/live-catalog';
import type { Database } from './database/connection';
import type { RateLimiter } from './http/rate-limiter';
import type { Logger } from './logger';
import type { Mailer } from './mail/mailer';
import type { ReceiptVerifier } from './plans/receipt-verifier';
import type { Previews } from './previews/preview-service';
import type { Realtime } from './realtime/realtime';
import type { Recognizer } from './search/recognizer';
import type { Settings } from './settings';

/** The outside services that an entry point passes to `createServer`. */
export interface ServerServices {
  logger: Logger;
  getNow: () => Date;
  mailer: Mailer;
  getAppleKey: JWTVerifyGetKey;
  /** Without it, every card fails. */
  textGenerator?: TextGenerator;
  /** Without it, no request can obtain a plan. */
  receiptVerifier?: ReceiptVerifier;
}

export interface ServerContext extends ServerServices {
  settings: Settings;
  database: Database;
  rateLimiter: RateLimiter;
  realtime: Realtime;
}

/** The parts of a running server that own worker threads, caches or jobs. */
export interface Subsystems {
  catalog: LiveCatalog;
  recognizer: Recognizer;
  previews: Previews;
  cardQueue: CardQueue;
}
