import { expect, test, vi } from 'vitest';
import { AppError } from '../errors/app-error';
import { createSyncTask } from './sync-task';

vi.mock('../errors/log-error');
vi.useFakeTimers();

test('a transient failure is retried without any connectivity event', async () => {
  const synchronize = vi
    .fn()
    .mockRejectedValueOnce(new AppError('offline'))
    .mockRejectedValueOnce(new AppError('timeout'));
  createSyncTask(synchronize).requestRun();
  await vi.runAllTimersAsync();
  expect(synchronize).toHaveBeenCalledTimes(3);
});

test('an ended session is not retried', async () => {
  const synchronize = vi.fn().mockRejectedValue(new AppError('session_ended'));
  createSyncTask(synchronize).requestRun();
  await vi.runAllTimersAsync();
  expect(synchronize).toHaveBeenCalledOnce();
});

test('requests during a run lead to one further run', async () => {
  const synchronize = vi.fn();
  const task = createSyncTask(synchronize);
  for (let count = 0; count < 5; count++) task.requestRun();
  await vi.runAllTimersAsync();
  expect(synchronize).toHaveBeenCalledTimes(2);
});
