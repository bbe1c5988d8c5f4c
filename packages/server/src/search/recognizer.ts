import type { ClipAnalysis, ClipKind, MelodyIndex } from '@anouta/melody';
import type { LiveCatalog } from '../catalog/live-catalog';
import type { ServerContext } from '../context';
import { ApiError } from '../http/api-error';
import { createTakeIndexCache } from '../takes/take-index-cache';
import { createWorkerPool } from '../workers/worker-pool';
import { createClipAdmission, RETRY_AFTER_SECONDS } from './clip-admission';
import type * as recognitionTasks from './recognition-tasks';
import type { Recognition } from './recognition-tasks';

/** The two timeouts together end a search before the app gives up on it. */
const CATALOG_REBUILD_TIMEOUT_MS = 4000;
const TASK_TIMEOUT_MS = 15_000;

/** Its methods throw an `ApiError` for an unusable clip, a full queue or a failed worker. */
export interface Recognizer {
  /** Ranks the catalog's tunes and the family's takes together. */
  recognizeHum(clip: Uint8Array, familyId: string): Promise<Recognition>;
  analyzeTake(clip: Uint8Array, familyId: string): Promise<ClipAnalysis>;
  /** Indexes the family's takes in the background, so that its next hum does not wait for that. */
  prepareTakeIndex(familyId: string): void;
  stop(): Promise<void>;
}

export async function startRecognizer(
  { database, settings, logger }: ServerContext,
  catalog: LiveCatalog,
): Promise<Recognizer> {
  const workerCount = settings.recognitionWorkerCount;
  const logError = (err: unknown): void => logger.error({ err }, 'recognition worker failed');
  const admitClip = createClipAdmission(workerCount);
  const workers = createWorkerPool<typeof recognitionTasks>({
    moduleUrl: new URL('./recognition-tasks.ts', import.meta.url),
    minThreads: workerCount,
    maxThreads: workerCount,
    timeoutMs: TASK_TIMEOUT_MS,
    onError: logError,
  });
  const takeIndexes = createTakeIndexCache(database, (melodies) =>
    workers.runTask('buildMelodyIndex', melodies).catch(throwWorkerFailure),
  );
  let preparation: Promise<unknown> | undefined;

  function throwWorkerFailure(error: unknown): never {
    logError(error);
    throw new ApiError(
      'service_unavailable',
      'The recognition worker failed or timed out.',
      RETRY_AFTER_SECONDS,
    );
  }

  async function getFamilyIndexes(familyId: string): Promise<MelodyIndex[]> {
    // A hum that misses a song which was just imported would still spend a free search.
    const { melodyIndex, revision } = await catalog.waitForCurrentSnapshot(
      CATALOG_REBUILD_TIMEOUT_MS,
    );
    const takeIndex = await takeIndexes.getIndex(familyId, revision);
    return takeIndex ? [melodyIndex, takeIndex] : [melodyIndex];
  }

  async function recognizeClip(
    clip: Uint8Array,
    kind: ClipKind,
    indexes: MelodyIndex[],
  ): Promise<Recognition> {
    const result = await workers
      .runTask('recognizeClip', clip, kind, indexes)
      .catch(throwWorkerFailure);
    if ('reason' in result) throw new ApiError(`clip_${result.reason}`, result.message);
    return result;
  }

  return {
    recognizeHum: (clip, familyId) =>
      admitClip(familyId, async () => recognizeClip(clip, 'hum', await getFamilyIndexes(familyId))),
    analyzeTake: (clip, familyId) => admitClip(familyId, () => recognizeClip(clip, 'take', [])),
    prepareTakeIndex(familyId) {
      // One at a time, so that this work cannot fill the queue ahead of the searches.
      preparation ??= takeIndexes
        .getIndex(familyId, catalog.getSnapshot().revision)
        .catch((err: unknown) => logger.warn({ err }, 'preparing a take index failed'))
        .finally(() => (preparation = undefined));
    },
    async stop() {
      await preparation;
      await workers.stop();
    },
  };
}
