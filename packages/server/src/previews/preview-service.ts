import type { ServerContext } from '../context';

export interface Previews {
  stop(): Promise<void>;
}

export async function startPreviews(_context: ServerContext): Promise<Previews> {
  return { stop: async () => {} };
}
