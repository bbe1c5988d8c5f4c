/** Omits 0, O, Q, 1, I and L, and the letters Z, S, B and U, which resemble 2, 5, 8 and V. */
export const INVITE_CODE_ALPHABET = 'ACDEFGHJKMNPRTVWXY23456789';

/** Normalises a typed invite or sign-in code: width, case, spaces and dashes. */
export function normalizeCode(input: string): string {
  return input
    .normalize('NFKC')
    .replace(/[\s\-‐–—−ー]/g, '')
    .toUpperCase();
}
