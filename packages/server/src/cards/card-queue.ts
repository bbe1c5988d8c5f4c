import type { ServerContext } from '../context';

export interface CardQueue {
  stop(): Promise<void>;
}

export async function startCardQueue(_context: ServerContext): Promise<CardQueue> {
  return { stop: async () => {} };
}
