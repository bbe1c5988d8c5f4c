import type { ServerContext } from '../context';

export interface LiveCatalog {
  stop(): Promise<void>;
}

export async function startCatalog(_context: ServerContext): Promise<LiveCatalog> {
  return { stop: async () => {} };
}
