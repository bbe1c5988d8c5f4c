import { randomInt } from 'node:crypto';
import { INVITE_CODE_ALPHABET, LIMITS } from '@anouta/core';
import type { Database } from '../database/connection';
import { findFamilyIdByInviteCode } from './family-queries';

export async function generateUnusedInviteCode(database: Database): Promise<string> {
  const pickCharacter = (): string => INVITE_CODE_ALPHABET[randomInt(INVITE_CODE_ALPHABET.length)];
  let code: string;
  do {
    code = Array.from({ length: LIMITS.inviteCodeLength }, pickCharacter).join('');
  } while (await findFamilyIdByInviteCode(database, code));
  return code;
}
