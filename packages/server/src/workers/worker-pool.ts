import { randomUUID } from 'node:crypto';
import pTimeout from 'p-timeout';
import { Piscina } from 'piscina';

const IDLE_TIMEOUT_MS = 60_000;

/** The exports of a worker's module. Parameters and results must survive a structured clone. */
type TaskModule = Record<string, (...parameters: never[]) => unknown>;

export interface WorkerPoolOptions {
  /** The TypeScript module whose exported functions are the tasks. */
  moduleUrl: URL;
  /** Threads above this number start on demand and end when idle. */
  minThreads: number;
  maxThreads: number;
  /**
   * For the caller it counts from submission. For the thread it counts from the task's start, so
   * that a task which waited in the queue does not terminate a healthy or starting thread.
   */
  timeoutMs: number;
  /** Receives the errors of threads that had no task. */
  onError: (error: unknown) => void;
}

export interface WorkerPool<Tasks extends TaskModule> {
  /** Rejects if the task throws or times out, or its thread crashes. A lost thread is replaced. */
  runTask<Name extends keyof Tasks>(
    name: Name,
    ...parameters: Parameters<Tasks[Name]>
  ): Promise<Awaited<ReturnType<Tasks[Name]>>>;
  stop(): Promise<void>;
}

export function createWorkerPool<Tasks extends TaskModule>({
  moduleUrl,
  minThreads,
  maxThreads,
  timeoutMs,
  onError,
}: WorkerPoolOptions): WorkerPool<Tasks> {
  const pool = new Piscina({
    filename: new URL('./worker-entry.js', import.meta.url).href,
    workerData: { moduleUrl: moduleUrl.href },
    execArgv: [],
    minThreads,
    maxThreads,
    idleTimeout: IDLE_TIMEOUT_MS,
    // Without it, a waiting task that has an abort signal is moved to the back of the queue.
    stricterFIFO: true,
  });
  pool.on('error', onError);
  const startListeners = new Map<string, () => void>();
  pool.on('message', ({ startedTaskId }) => startListeners.get(startedTaskId)?.());

  async function runWithThreadTimeout<Result>(task: object): Promise<Result> {
    const taskId = randomUUID();
    const controller = new AbortController();
    let timer: NodeJS.Timeout | undefined;
    startListeners.set(taskId, () => (timer = setTimeout(() => controller.abort(), timeoutMs)));
    try {
      return await pool.run({ ...task, taskId }, { signal: controller.signal });
    } finally {
      startListeners.delete(taskId);
      clearTimeout(timer);
    }
  }

  return {
    runTask(name, ...parameters) {
      const task = { name, parameters, deadlineMs: Date.now() + timeoutMs };
      return pTimeout(runWithThreadTimeout(task), { milliseconds: timeoutMs });
    },
    stop: () => pool.destroy(),
  };
}
