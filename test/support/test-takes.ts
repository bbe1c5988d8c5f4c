import { randomUUID } from 'node:crypto';
import { extractPitchLine } from '@anouta/melody';
import { createUnknownTuneClip } from './test-clips';
import type { TestMember } from './test-users';

export const TAKE_CLIP = createUnknownTuneClip({ durationSeconds: 15 });
export const { pitchLine: TAKE_PITCH_LINE } = await extractPitchLine(TAKE_CLIP, 'take');

export async function addFamilySong(member: TestMember, title = '村祭りの歌'): Promise<string> {
  return (await member.post('/songs', { title })).body.id;
}

export function addHumTake(member: TestMember, songId: string, id = randomUUID()) {
  return member.post(`/songs/${songId}/takes/from-hum`, { id, pitchLine: TAKE_PITCH_LINE });
}

export function addRecordedTake(member: TestMember, songId: string) {
  return member.uploadClip(`/songs/${songId}/takes?keepRecording=true`, TAKE_CLIP);
}

export async function listTakes(member: TestMember, songId: string) {
  return (await member.get(`/songs/${songId}/takes`)).body.takes;
}
