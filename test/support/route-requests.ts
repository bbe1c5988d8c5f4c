import { randomUUID } from 'node:crypto';
import { createClipForm, type ApiClient } from './api-client';
import { PRIVATE_TEXT, TAKE_CLIP, type FamilyRecords } from './family-records';
import { createTuneClip } from './test-clips';

export interface RouteRequest {
  /** The method and the path pattern, such as 'GET /songs/:id'. */
  route: string;
  id?: string;
  query?: Record<string, string>;
  body?: Record<string, unknown>;
  clip?: Uint8Array;
}

const HUM_CLIP = createTuneClip('furusato');
const PERSON = { name: 'お父さん', birthYear: 1940, hometownRegion: 'JP-01', youthRegion: 'JP-13' };
const language = 'ja';

/** Routes that need no access token. The two tokens are malformed, so Apple is never called. */
export function listPublicRequests({
  songId,
  takeId,
  recordingToken,
}: FamilyRecords): RouteRequest[] {
  return [
    { route: 'GET /health' },
    { route: 'GET /ready' },
    { route: 'GET /openapi.json' },
    {
      route: 'POST /auth/email',
      body: { email: `${randomUUID()}@example.com`, language, code: undefined },
    },
    {
      route: 'POST /auth/apple',
      body: { identityToken: 'malformed', nonce: 'nonce', displayName: '次女' },
    },
    { route: 'POST /auth/refresh', body: { refreshToken: 'malformed' } },
    { route: 'GET /songs/:id/preview', id: songId },
    { route: 'GET /songs/:id/artwork', id: songId },
    { route: 'GET /takes/:id/recording', id: takeId, query: { token: recordingToken } },
  ];
}

/** Routes that act on the caller's own account. */
export function listAccountRequests(inviteCode: string): RouteRequest[] {
  const displayName = '次女';
  return [
    { route: 'GET /me' },
    { route: 'PATCH /me', body: { displayName } },
    { route: 'POST /families/join', body: { code: inviteCode, displayName } },
    { route: 'POST /families', body: { person: PERSON, timeZone: 'Asia/Tokyo', displayName } },
    { route: 'POST /auth/sign-out' },
    { route: 'DELETE /me' },
  ];
}

/**
 * Routes that need a family. In this order, each succeeds for an owner who wrote `records`.
 * The last one takes the author out of the family.
 */
export function listFamilyRequests(records: FamilyRecords): RouteRequest[] {
  const { songId: id, reactionId, pitchLine } = records;
  const pageQuery = { cursor: '999999999999999', limit: '30' };
  const offsetQuery = { cursor: '0', limit: '30' };
  const receipt = JSON.stringify({
    transactionId: randomUUID(),
    plan: 'premium',
    expiresAt: '2100-01-01T00:00:00Z',
  });
  const reaction = {
    id: randomUUID(),
    type: 'calm',
    at: '2026-01-01T09:00:00+09:00',
    note: 'メモ',
  };
  return [
    { route: 'GET /plans/current' },
    { route: 'GET /families/current/export', query: { language } },
    { route: 'GET /songs', query: { q: PRIVATE_TEXT.slice(0, 4) } },
    { route: 'GET /songs/era', query: { from: '1955', to: '1975' } },
    { route: 'GET /songs/hummable', query: { ...offsetQuery, language } },
    { route: 'GET /songs/playlist', query: { language } },
    { route: 'GET /songs/:id', id },
    { route: 'GET /songs/:id/card', id, query: { language } },
    { route: 'GET /songs/:id/takes', id },
    { route: 'GET /cards', query: { ...pageQuery, language } },
    { route: 'GET /hidden-songs' },
    { route: 'GET /albums', query: { ...pageQuery, reaction: 'smiled' } },
    { route: 'GET /albums/:id', id },
    { route: 'GET /albums/:id/reactions', id, query: offsetQuery },
    { route: 'GET /talk', query: { ...pageQuery, forPersonMode: 'false' } },
    { route: 'POST /search/hum', query: { type: 'hum', language }, clip: HUM_CLIP },
    { route: 'POST /takes/analysis', clip: TAKE_CLIP },
    {
      route: 'POST /songs/:id/takes',
      id,
      query: { takeId: randomUUID(), keepRecording: 'true' },
      clip: TAKE_CLIP,
    },
    { route: 'POST /songs/:id/takes/from-hum', id, body: { id: randomUUID(), pitchLine } },
    { route: 'POST /songs', body: { id: randomUUID(), title: '校歌', artist: '母校', year: 1950 } },
    { route: 'POST /songs/:id/card', id, body: { language } },
    { route: 'POST /songs/:id/card/regenerate', id, body: { language } },
    { route: 'PUT /hidden-songs/:id', id },
    { route: 'PUT /albums/:id', id },
    { route: 'POST /albums/:id/reactions', id, body: reaction },
    { route: 'PATCH /reactions/:id', id: reactionId, body: { note: '別のメモ' } },
    { route: 'POST /talk', body: { id: randomUUID(), text: 'こんにちは', forPersonMode: false } },
    { route: 'POST /plans/receipts', body: { receipt } },
    { route: 'PATCH /families/current/person', body: { ...PERSON, textScale: 'xlarge' } },
    { route: 'POST /families/current/invite-code' },
    { route: 'DELETE /reactions/:id', id: reactionId },
    { route: 'DELETE /talk/:id', id: records.messageId },
    { route: 'DELETE /takes/:id', id: records.takeId },
    { route: 'DELETE /hidden-songs/:id', id },
    { route: 'DELETE /albums/:id', id },
    { route: 'DELETE /songs/:id', id },
    { route: 'DELETE /families/current/members/:id', id: records.authorId },
  ];
}

export function formatRequestLine({ route, id = '', query }: RouteRequest) {
  const [method, pattern] = route.split(' ');
  const path = pattern.replace(':id', () => id);
  return { method, url: query ? `${path}?${new URLSearchParams(query)}` : path };
}

export function sendRequest(
  client: ApiClient,
  request: RouteRequest,
  headers?: Record<string, string>,
) {
  const { method, url } = formatRequestLine(request);
  return client.request(
    method,
    url,
    request.clip ? createClipForm(request.clip) : request.body,
    headers,
  );
}

/** Sends the requests one after another. */
export async function sendRequests(client: ApiClient, requests: RouteRequest[]) {
  const results = [];
  for (const request of requests)
    results.push({ request, ...(await sendRequest(client, request)) });
  return results;
}
