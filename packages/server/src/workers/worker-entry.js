// JavaScript, because a worker thread does not inherit the main thread's TypeScript loader.
import { constants, getPriority, setPriority } from 'node:os';
import { parentPort } from 'node:worker_threads';
import { workerData } from 'piscina';
import { register } from 'tsx/esm/api';

/** Lets the event loop and PostgreSQL run first while every core is busy. */
const NICE_INCREMENT = 5;

register();
const tasks = await import(workerData.moduleUrl);

// Only Linux has a nice value for each thread. Elsewhere this would slow the whole process.
if (process.platform === 'linux') {
  setPriority(Math.min(getPriority() + NICE_INCREMENT, constants.priority.PRIORITY_LOW));
}

export default function runTask({ taskId, name, parameters, deadlineMs }) {
  if (Date.now() > deadlineMs) throw new Error(`The task ${name} timed out before it started.`);
  parentPort.postMessage({ startedTaskId: taskId });
  return tasks[name](...parameters);
}
