/** Omits the look-alike characters 0/O/Q/D, 1/I/L, 2/Z, 5/S, 8/B and U/V. */
export const INVITE_CODE_ALPHABET = 'ACEFGHJKMNPRTWXY34679';

/** Normalises a typed invite or sign-in code: width, case, spaces and dashes. */
export function normalizeCode(input: string): string {
  return input
    .normalize('NFKC')
    .replace(/[\s\-‐–—−ー]/g, '')
    .toUpperCase();
}
