import { setTimeout } from 'node:timers/promises';
import type { ServerContext } from '../context';
import { createWorkerPool } from '../workers/worker-pool';
import { buildCatalogSnapshot, type CatalogSnapshot } from './catalog-snapshot';
import { getCatalogState } from './catalog-state-queries';
import type * as snapshotTasks from './catalog-snapshot';

/** Polling, unlike LISTEN, misses nothing while PostgreSQL restarts. */
const POLL_INTERVAL_MS = 1000;
const REBUILD_TIMEOUT_MS = 10 * 60_000;

export interface LiveCatalog {
  /** The latest finished snapshot. */
  getSnapshot(): CatalogSnapshot;
  /** Checks for a change now, and waits up to `timeoutMs` for the snapshot that includes it. */
  waitForCurrentSnapshot(timeoutMs: number): Promise<CatalogSnapshot>;
  stop(): Promise<void>;
}

/** Keeps a snapshot of the catalog up to date with changes from any process. */
export async function startCatalog({
  database,
  settings,
  logger,
}: ServerContext): Promise<LiveCatalog> {
  let snapshot = await buildCatalogSnapshot(settings.databaseUrl);
  let pendingRefresh: Promise<void> | undefined;
  let isStopped = false;

  const logError = (err: unknown): void => {
    if (!isStopped) logger.warn({ err }, 'refreshing the catalog failed');
  };
  const workers = createWorkerPool<typeof snapshotTasks>({
    moduleUrl: new URL('./catalog-snapshot.ts', import.meta.url),
    minThreads: 0,
    maxThreads: 1,
    timeoutMs: REBUILD_TIMEOUT_MS,
    onError: logError,
  });

  async function rebuildIfChanged(): Promise<void> {
    const { revision } = await getCatalogState(database);
    if (revision === snapshot.revision || isStopped) return;
    snapshot = await workers.runTask('buildCatalogSnapshot', settings.databaseUrl);
  }

  function refreshSnapshot(): Promise<void> {
    pendingRefresh ??= rebuildIfChanged()
      .catch(logError)
      .finally(() => (pendingRefresh = undefined));
    return pendingRefresh;
  }

  const timer = setInterval(refreshSnapshot, POLL_INTERVAL_MS);
  return {
    getSnapshot: () => snapshot,
    async waitForCurrentSnapshot(timeoutMs) {
      await Promise.race([refreshSnapshot(), setTimeout(timeoutMs, undefined, { ref: false })]);
      return snapshot;
    },
    async stop() {
      isStopped = true;
      clearInterval(timer);
      await workers.stop();
      await pendingRefresh;
    },
  };
}
