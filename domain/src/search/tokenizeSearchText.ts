import { normalizeSearchText } from './normalizeSearchText';

// Thai, kana and Han text has no spaces, so each character is a term.
const UNSPACED_CHARACTER = /[\u0e00-\u0e7f\u3040-\u30ff\u3400-\u9fff]/g;

/** Returns the normalized terms of `text`, in order. */
export function tokenizeSearchText(text: string): string[] {
  return normalizeSearchText(text).replace(UNSPACED_CHARACTER, ' $& ').split(' ').filter(Boolean);
}
