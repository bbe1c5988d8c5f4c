import { randomUUID } from 'node:crypto';
import {
  LIMITS,
  type HumTakeRequest,
  type PitchLine,
  type Take,
  type TakeList,
} from '@anouta/core';
import { hasTune } from '@anouta/melody';
import type { Member } from '../accounts/caller';
import { requireSong } from '../catalog/song-rules';
import type { ServerContext } from '../context';
import { runFamilyTransaction } from '../families/family-transaction';
import { ApiError } from '../http/api-error';
import type { Media } from '../http/send-media';
import type { Recognizer } from '../search/recognizer';
import { rejectDeletedId } from '../talk/authorship-rules';
import { hasTombstone, insertTombstones } from '../talk/tombstone-queries';
import { signRecordingUrl } from './recording-rules';
import {
  deleteTakeRow,
  findTake,
  getTakeUsage,
  insertTake,
  listSongTakes,
  type TakeRow,
  type TakeUsage,
} from './take-queries';

interface SungTakeRequest {
  songId: string;
  clip: Buffer;
  takeId?: string;
  keepRecording: boolean;
}

interface NewTake extends Pick<Take, 'songId' | 'source' | 'pitchLine'> {
  id?: string;
  recording?: Media;
}

export async function listTakes(
  context: ServerContext,
  member: Member,
  songId: string,
): Promise<TakeList> {
  await requireSong(context.database, member, songId);
  const rows = await listSongTakes(context.database, member.familyId, songId);
  return { takes: await Promise.all(rows.map((row) => convertToTake(context, member, row))) };
}

export async function analyzeTake(
  recognizer: Recognizer,
  member: Member,
  clip: Buffer,
): Promise<{ pitchLine: PitchLine; mediaType: string }> {
  const { pitchLine, mediaType } = await recognizer.analyzeTake(clip, member.familyId);
  if (!pitchLine) throw createNoTuneError();
  return { pitchLine, mediaType };
}

export async function addSungTake(
  context: ServerContext,
  recognizer: Recognizer,
  member: Member,
  { songId, clip, takeId, keepRecording }: SungTakeRequest,
): Promise<Take> {
  const { pitchLine, mediaType } = await analyzeTake(recognizer, member, clip);
  const recording = keepRecording ? { bytes: clip, mediaType } : undefined;
  return storeTake(context, member, { id: takeId, songId, source: 'sung', pitchLine, recording });
}

export async function addHumTake(
  context: ServerContext,
  member: Member,
  songId: string,
  { id, pitchLine }: HumTakeRequest,
): Promise<Take> {
  if (!hasTune(pitchLine)) throw createNoTuneError();
  return storeTake(context, member, { id, songId, source: 'hum', pitchLine });
}

/** A repeated request succeeds. */
export async function deleteTake(
  context: ServerContext,
  member: Member,
  id: string,
): Promise<void> {
  const { familyId } = member;
  const songId = await runFamilyTransaction(context.database, member, async (transaction) => {
    const take = await findTake(transaction, familyId, id);
    if (!take && (await hasTombstone(transaction, familyId, id))) return null;
    if (!take) throw new ApiError('not_found', `The family has no take with the id ${id}.`);
    if (member.role !== 'owner' && take.singer?.id !== member.userId) {
      throw new ApiError('forbidden', 'Only the singer or the owner can delete a take.');
    }
    await deleteTakeRow(transaction, id);
    await insertTombstones(transaction, familyId, [id], context.getNow());
    return take.songId;
  });
  if (songId) context.realtime.emitToFamily(familyId, 'song:changed', { songId });
}

/** A repeated request replaces its take, so the singer's latest choice about the recording holds. */
async function storeTake(
  context: ServerContext,
  member: Member,
  { id = randomUUID(), songId, source, pitchLine, recording }: NewTake,
): Promise<Take> {
  const { familyId, userId } = member;
  const row = await runFamilyTransaction(context.database, member, async (transaction) => {
    await requireSong(transaction, member, songId);
    await rejectDeletedId(transaction, familyId, id);
    const existing = await findTake(transaction, familyId, id);
    if (existing && (existing.songId !== songId || existing.singer?.id !== userId)) {
      throw new ApiError(
        'id_conflict',
        `The id ${id} belongs to a take of another song or singer.`,
      );
    }
    if (existing) await deleteTakeRow(transaction, id);
    enforceTakeLimits(await getTakeUsage(transaction, familyId, songId), recording);
    return insertTake(transaction, {
      id,
      familyId,
      songId,
      singerId: userId,
      source,
      pitchLine: JSON.stringify(pitchLine),
      recording: recording?.bytes,
      recordingMediaType: recording?.mediaType,
      createdAt: existing?.createdAt ?? context.getNow(),
    });
  });
  context.realtime.emitToFamily(familyId, 'song:changed', { songId });
  return convertToTake(context, member, row);
}

function enforceTakeLimits(usage: TakeUsage, recording: Media | undefined): void {
  if (usage.songTakeCount >= LIMITS.maxTakesPerSong) {
    throw new ApiError(
      'song_take_limit_reached',
      `A song has at most ${LIMITS.maxTakesPerSong} takes.`,
    );
  }
  if (usage.familyTakeCount >= LIMITS.maxTakesPerFamily) {
    throw new ApiError(
      'family_take_limit_reached',
      `A family has at most ${LIMITS.maxTakesPerFamily} takes.`,
    );
  }
  if (
    recording &&
    usage.recordingBytes + recording.bytes.length > LIMITS.maxRecordingBytesPerFamily
  ) {
    throw new ApiError(
      'recording_storage_full',
      `A family's recordings take at most ${LIMITS.maxRecordingBytesPerFamily} bytes.`,
    );
  }
}

async function convertToTake(
  context: ServerContext,
  member: Member,
  { hasRecording, createdAt, ...take }: TakeRow,
): Promise<Take> {
  const recordingUrl = hasRecording ? await signRecordingUrl(context, member, take.id) : null;
  return { ...take, recordingUrl, createdAt: createdAt.toISOString() };
}

function createNoTuneError(): ApiError {
  return new ApiError('take_without_tune', 'The take holds too little tune to be matched.');
}
