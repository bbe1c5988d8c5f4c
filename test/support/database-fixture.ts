import type { ApiClient } from './api-client';
import { requireSuccess } from './family-records';

export const DATABASE_FIXTURE_DIRECTORY = new URL('../fixtures/database/', import.meta.url);

/** The JSON file beside each SQL dump. */
export interface FixtureExpectations {
  createdAt: string;
  refreshToken: string;
  familySongId: string;
  recordingByteCount: number;
  /** What the release answered to the family's owner, by path. */
  responses: Record<string, unknown>;
}

/** Omits what a later release may change: URLs, and the catalog's facts about a listed song. */
export async function readStableResponses(client: ApiClient, paths: string[]) {
  const responses = {};
  for (const path of paths) responses[path] = await requireSuccess(client.get(path));
  return JSON.parse(JSON.stringify(responses), (key, value) => {
    if (key.endsWith('Url')) return undefined;
    return key === 'song' && value ? { id: value.id } : value;
  });
}
