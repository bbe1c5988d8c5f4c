import { foldText } from '../catalog/fold-text';
import { listTypoKeys } from './typo-keys';

/** What stands between the names of a joint credit. */
const NAME_SEPARATOR = /[,&/、;]|\s(?:and|with|featuring|feat\.?|ft\.?)\s/;
/** Words that many credits share, or that a list may leave out. */
const COMMON_WORDS = /\b(?:the|his|her|orchestra)\b|^ザ・/g;
/** Shorter names that differ by one character are often different people. */
const MIN_TYPO_KEY_LENGTH = 8;

/** Whether two credits name a common artist, in any word order: "Misora Hibari", "Hibari Misora". */
export function isSameArtist(firstCredit: string, secondCredit: string): boolean {
  return (
    containsAnyName(firstCredit, secondCredit) ||
    containsAnyName(secondCredit, firstCredit) ||
    isMisspelling(firstCredit, secondCredit)
  );
}

function isMisspelling(credit: string, otherCredit: string): boolean {
  const otherKeys = listTypoKeys(foldText(otherCredit), MIN_TYPO_KEY_LENGTH);
  return listTypoKeys(foldText(credit), MIN_TYPO_KEY_LENGTH).some((key) => otherKeys.includes(key));
}

function containsAnyName(credit: string, otherCredit: string): boolean {
  const foldedCredit = foldText(credit);
  return listNames(otherCredit).some((words) => words.every((word) => foldedCredit.includes(word)));
}

/** Returns the folded words of each name in `credit`. */
function listNames(credit: string): string[][] {
  return credit
    .normalize('NFKC')
    .toLowerCase()
    .split(NAME_SEPARATOR)
    .map((name) => name.replace(COMMON_WORDS, '').split(/\s/).map(foldText).filter(Boolean))
    .filter((words) => words.length > 0);
}
