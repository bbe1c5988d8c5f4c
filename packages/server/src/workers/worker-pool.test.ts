import { expect, onTestFinished, test } from 'vitest';
import { createWorkerPool } from './worker-pool';

/** Shorter than a thread takes to start. */
const SHORT_TIMEOUT_MS = 50;

function createPool(timeoutMs) {
  const pool = createWorkerPool({
    moduleUrl: new URL('../../../../test/support/faulty-worker-tasks.ts', import.meta.url),
    minThreads: 1,
    maxThreads: 1,
    timeoutMs,
    onError: (error) => expect.unreachable(String(error)),
  });
  onTestFinished(pool.stop);
  return pool;
}

const expectTaskToSucceedOnRetry = (pool) =>
  expect.poll(() => pool.runTask('addNumbers', 1, 2)).toBe(3);

test('a crash fails only its own task, and the next runs on a new thread', async () => {
  const pool = createPool(60_000);
  const results = await Promise.allSettled([
    pool.runTask('exitThread'),
    pool.runTask('addNumbers', 1, 2),
  ]);
  expect(results).toMatchObject([{ status: 'rejected' }, { value: 3 }]);
});

test('tasks that time out in the queue do not terminate a starting thread', async () => {
  await expectTaskToSucceedOnRetry(createPool(SHORT_TIMEOUT_MS));
});

test('a hung task times out, and its thread is replaced', async () => {
  const pool = createPool(SHORT_TIMEOUT_MS);
  await expectTaskToSucceedOnRetry(pool);
  await expect(pool.runTask('blockThread')).rejects.toThrow('timed out');
  await expectTaskToSucceedOnRetry(pool);
});
