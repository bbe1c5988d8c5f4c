import type { Generated } from 'kysely';

export interface AccountTables {
  users: {
    id: Generated<string>;
    email: string | null;
    appleSubject: string | null;
    displayName: Generated<string>;
    hasUsedTrial: Generated<boolean>;
    createdAt: Generated<Date>;
  };
  signInCodes: { email: string; codeHash: string; attemptCount: number; expiresAt: Date };
  sessions: {
    id: Generated<string>;
    userId: string;
    generation: Generated<number>;
    expiresAt: Date;
  };
  /** `expire` is in milliseconds since the epoch. */
  rateLimits: { key: string; points: number; expire: string | null };
}
