import type { LiveCatalog } from '../catalog/live-catalog';
import type { ServerContext } from '../context';

export interface Recognizer {
  stop(): Promise<void>;
}

export async function startRecognizer(
  _context: ServerContext,
  _catalog: LiveCatalog,
): Promise<Recognizer> {
  return { stop: async () => {} };
}
