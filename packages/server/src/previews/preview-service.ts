import { setTimeout } from 'node:timers/promises';
import type { ServerContext } from '../context';
import { ApiError } from '../http/api-error';
import type { Media } from '../http/send-media';
import { createWorkerPool } from '../workers/worker-pool';
import {
  findMedia,
  findMediaSources,
  getScore,
  hasMedia,
  insertMedia,
  PREVIEW_MEDIA_TYPE,
} from './media-queries';
import type * as renderTasks from './rendering/render-preview';

export interface Previews {
  /** Resolves when the worker has loaded its sound bank, or after `WARM_UP_TIMEOUT_MS`. */
  waitUntilReady(): Promise<void>;
  /** Returns the stored rendering. Concurrent calls for a missing one share a single render. */
  getRendering(melodyId: string, renderingId: string): Promise<Media>;
  /** Renders a song's preview in the background if it needs rendering and the worker is idle. */
  prerenderPreview(songId: string): void;
  stop(): Promise<void>;
}

/** The route is public, so the backlog is bounded; a full one clears before a client times out. */
const MAX_QUEUED_RENDERS = 16;
const RETRY_AFTER_SECONDS = 5;
const RENDER_TIMEOUT_MS = 60_000;
const WARM_UP_TIMEOUT_MS = 5000;

export async function startPreviews({ database, logger }: ServerContext): Promise<Previews> {
  const pool = createWorkerPool<typeof renderTasks>({
    moduleUrl: new URL('./rendering/render-preview.ts', import.meta.url),
    minThreads: 1,
    maxThreads: 1,
    timeoutMs: RENDER_TIMEOUT_MS,
    onError: (err) => logger.error({ err }, 'preview worker failed'),
  });
  const warmUp = pool
    .runTask('warmUpRenderer')
    .catch((err) => logger.error({ err }, 'preview warm-up failed'));
  let queuedRenderCount = 0;
  const pendingRenderings = new Map<string, Promise<Media>>();
  let pendingPrerender: Promise<void> | undefined;

  async function findOrRender(melodyId: string, renderingId: string): Promise<Media> {
    const stored = await findMedia(database, renderingId);
    if (stored) return stored;
    const score = await getScore(database, melodyId);
    if (queuedRenderCount >= MAX_QUEUED_RENDERS) {
      throw new ApiError(
        'server_busy',
        `${MAX_QUEUED_RENDERS} previews are waiting to be rendered.`,
        RETRY_AFTER_SECONDS,
      );
    }
    queuedRenderCount++;
    const bytes = await pool.runTask('renderPreview', score).finally(() => queuedRenderCount--);
    const media = { bytes: Buffer.from(bytes), mediaType: PREVIEW_MEDIA_TYPE };
    await insertMedia(database, renderingId, media);
    logger.info({ melodyId }, 'preview rendered');
    return media;
  }

  function getRendering(melodyId: string, renderingId: string): Promise<Media> {
    const rendering =
      pendingRenderings.get(renderingId) ??
      findOrRender(melodyId, renderingId).finally(() => pendingRenderings.delete(renderingId));
    pendingRenderings.set(renderingId, rendering);
    return rendering;
  }

  async function renderIfMissing(songId: string): Promise<void> {
    const { previewUrl, previewMediaId, melodyId, renderingId } =
      (await findMediaSources(database, songId)) ?? {};
    if (previewUrl || previewMediaId || !melodyId || !renderingId) return;
    if (!(await hasMedia(database, renderingId))) await getRendering(melodyId, renderingId);
  }

  return {
    waitUntilReady: () =>
      Promise.race([warmUp, setTimeout(WARM_UP_TIMEOUT_MS, undefined, { ref: false })]),
    getRendering,
    prerenderPreview(songId) {
      if (pendingPrerender || queuedRenderCount > 0) return;
      pendingPrerender = renderIfMissing(songId)
        .catch((err) => logger.warn({ err }, 'preview prerender failed'))
        .finally(() => (pendingPrerender = undefined));
    },
    async stop() {
      await Promise.all([warmUp, pendingPrerender]);
      await pool.stop();
    },
  };
}
