import type { Author } from '@anouta/core';
import type { Member } from '../accounts/caller';
import { signToken, verifyToken } from '../accounts/signing';
import type { ServerContext } from '../context';
import { ApiError } from '../http/api-error';
import type { Media } from '../http/send-media';
import { findRecording, listLatestRecordedTakes } from './recording-queries';

/** Longer than person mode takes to play its whole list. */
export const RECORDING_URL_LIFETIME_SECONDS = 4 * 60 * 60;

interface RecordingClaims {
  takeId: string;
  userId: string;
}

export interface SongRecording {
  url: string;
  singer: Author | null;
}

export async function signRecordingUrl(
  context: ServerContext,
  { baseUrl, userId }: Member,
  takeId: string,
): Promise<string> {
  const token = await signToken(
    context,
    'recording',
    { takeId, userId },
    RECORDING_URL_LIFETIME_SECONDS,
  );
  return `${baseUrl}/takes/${takeId}/recording?token=${token}`;
}

/** The latest recording of each song that has one, by song id. */
export async function findSongRecordings(
  context: ServerContext,
  member: Member,
  songIds: string[],
): Promise<Map<string, SongRecording>> {
  const takes = await listLatestRecordedTakes(context.database, member.familyId, songIds);
  const entries = takes.map(
    async ({ id, songId, singer }) =>
      [songId, { url: await signRecordingUrl(context, member, id), singer }] as const,
  );
  return new Map(await Promise.all(entries));
}

export async function getRecording(
  context: ServerContext,
  takeId: string,
  token: string,
): Promise<Media> {
  const claims = await verifyToken<RecordingClaims>(context, 'recording', token);
  if (claims?.takeId !== takeId)
    throw new ApiError('forbidden', 'The recording token is missing, invalid or expired.');
  const recording = await findRecording(context.database, takeId, claims.userId);
  if (!recording)
    throw new ApiError('not_found', `The family has no recording of the take ${takeId}.`);
  return recording;
}
