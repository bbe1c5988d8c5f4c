// JavaScript, because a worker thread does not inherit the main thread's TypeScript loader.
import { workerData } from 'piscina';
import { register } from 'tsx/esm/api';

register();
const tasks = await import(workerData.moduleUrl);

export default function runTask({ name, parameters }) {
  return tasks[name](...parameters);
}
