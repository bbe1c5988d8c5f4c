import { afterAll, expect, test, vi } from 'vitest';
import { createWorkerPool } from './worker-pool';

const pool = createWorkerPool({
  moduleUrl: new URL('../../../../test/support/faulty-worker-tasks.ts', import.meta.url),
  minThreads: 1,
  maxThreads: 1,
  timeoutMs: 60_000,
  onError: (error) => expect.unreachable(String(error)),
});
afterAll(pool.stop);

test('a crash fails only its own task, and the next runs on a new thread', async () => {
  const results = await Promise.allSettled([
    pool.runTask('exitThread'),
    pool.runTask('addNumbers', 1, 2),
  ]);
  expect(results).toMatchObject([{ status: 'rejected' }, { value: 3 }]);
});

test('a timeout fails only the hung task, and the next runs on a new thread', async () => {
  vi.spyOn(AbortSignal, 'timeout').mockReturnValueOnce(AbortSignal.timeout(200));
  const results = await Promise.allSettled([
    pool.runTask('blockThread'),
    pool.runTask('addNumbers', 1, 2),
  ]);
  expect(results).toMatchObject([{ reason: { name: 'AbortError' } }, { value: 3 }]);
});
