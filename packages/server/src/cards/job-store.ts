import { CompiledQuery, sql } from 'kysely';
import PgBoss from 'pg-boss';
import type { ServerContext } from '../context';
import { QUERY_TIMEOUT_CONFIG, type Database } from '../database/connection';
import {
  countPendingCards,
  LEASE_SECONDS,
  reassignExpiredLeases,
  updateLease,
  type PendingCard,
} from './job-queries';

const QUEUE_NAME = 'memory-cards';

/** Invariant: a pending card has either a job in pg-boss or a lease. Each change is a transaction. */
export interface JobStore {
  addJob(transaction: Database, card: PendingCard): Promise<void>;
  /** Replaces the next job with a lease on its card. */
  claimNextCard(): Promise<PendingCard | undefined>;
  requeueExpiredLeases(): Promise<void>;
  stop(): Promise<void>;
}

export async function startJobStore({
  settings,
  database,
  logger,
}: ServerContext): Promise<JobStore> {
  // Jobs are deleted when they are claimed, so pg-boss has nothing to supervise or archive.
  const boss = new PgBoss({
    ...QUERY_TIMEOUT_CONFIG,
    connectionString: settings.databaseUrl,
    max: 1,
    supervise: false,
    schedule: false,
  });
  boss.on('error', (err) => logger.warn({ err }, 'card queue connection lost'));
  await database.transaction().execute(async (transaction) => {
    // Two servers that create the same queue at once can deadlock in PostgreSQL.
    await sql`select pg_advisory_xact_lock(hashtext(${QUEUE_NAME}))`.execute(transaction);
    await boss.start();
    await boss.createQueue(QUEUE_NAME);
  });

  async function addJob(transaction: Database, { jobId, familyId }: PendingCard): Promise<void> {
    // A family that opens many songs must not delay another family's first card.
    const priority = -(await countPendingCards(transaction, familyId));
    await boss.send(QUEUE_NAME, {}, { id: jobId, priority, db: adaptTransaction(transaction) });
  }

  async function claimNextCard(transaction: Database): Promise<PendingCard | undefined> {
    const db = adaptTransaction(transaction);
    const [job] = await boss.fetch(QUEUE_NAME, { db });
    if (!job) return undefined;
    await boss.deleteJob(QUEUE_NAME, job.id, { db });
    return (await updateLease(transaction, job.id, LEASE_SECONDS)) ?? claimNextCard(transaction);
  }

  async function requeueExpiredLeases(transaction: Database): Promise<void> {
    for (const card of await reassignExpiredLeases(transaction)) await addJob(transaction, card);
  }

  return {
    addJob,
    claimNextCard: () => database.transaction().execute(claimNextCard),
    requeueExpiredLeases: () => database.transaction().execute(requeueExpiredLeases),
    stop: () => boss.stop({ graceful: false }),
  };
}

function adaptTransaction(transaction: Database): PgBoss.Db {
  return {
    executeSql: (text, values) => transaction.executeQuery(CompiledQuery.raw(text, values)),
  };
}
