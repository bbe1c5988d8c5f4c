import { randomInt } from 'node:crypto';
import { INVITE_CODE_ALPHABET, LIMITS } from '@anouta/core';
import type { Database } from '../database/connection';
import { addDays } from '../time';
import { findFamilyByInviteCode, type Invitation } from './family-queries';

export async function generateInvitation(database: Database, now: Date): Promise<Invitation> {
  const pickCharacter = (): string => INVITE_CODE_ALPHABET[randomInt(INVITE_CODE_ALPHABET.length)];
  let code: string;
  do {
    code = Array.from({ length: LIMITS.inviteCodeLength }, pickCharacter).join('');
  } while (await findFamilyByInviteCode(database, code));
  return { inviteCode: code, inviteCodeExpiresAt: addDays(now, LIMITS.inviteCodeDays) };
}
