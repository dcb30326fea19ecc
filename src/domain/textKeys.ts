import { deburr } from 'lodash-es';

const SEPARATORS = /[\s\u200b\u2010-\u2015\u2212_.,:;/·'’-]/g;
const NATURAL_SORT_DIGITS = 20;

/** Upper case merges more variants than lower case does: ß and ss, σ and ς. */
function foldCase(text: string): string {
  return text.toLowerCase().toUpperCase();
}

/** Codes and names are duplicates when their keys are equal. */
export function createUniquenessKey(text: string): string {
  return foldCase(text.trim().normalize('NFC'));
}

/** Removes case, accents and separators. Other characters stay literal. */
export function createSearchKey(text: string): string {
  return foldCase(deburr(text.normalize('NFKD'))).replace(SEPARATORS, '');
}

/** Returns a key that sorts "A2" before "A10" under plain string comparison. */
export function createNaturalSortKey(text: string): string {
  return createSearchKey(
    text.replace(/\d+/g, (digits) => digits.padStart(NATURAL_SORT_DIGITS, '0')),
  );
}
