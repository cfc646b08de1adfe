/** Letters that Unicode decomposition does not reduce to a base letter. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ı: 'i',
  ø: 'o',
  ł: 'l',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ħ: 'h',
  ς: 'σ',
};
const REPLACED_LETTERS = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join('')}]`, 'g');
const NON_ASCII_CHARACTER = /[^ -~]/;
// Latin, Greek and Cyrillic only: Japanese voicing marks and Indic vowel signs change the word.
const DIACRITICS = /[\u0300-\u036f]/g;
const UNICODE_APOSTROPHES = /[‘’ʼʻ´]/g;
const UNICODE_SEPARATORS = /[^\p{L}\p{N}\p{M}]+/gu;
const ASCII_SEPARATORS = /[^a-z0-9]+/g;
const DOT_BETWEEN_INITIALS = /\b([a-z])\. ?(?=[a-z]\b)/g;

function foldLetters(text: string): string {
  return text
    .replace(UNICODE_APOSTROPHES, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(DIACRITICS, '')
    .normalize('NFC')
    .replace(REPLACED_LETTERS, (letter) => LETTER_REPLACEMENTS[letter] ?? letter);
}

/**
 * Returns lower-case words separated by single spaces, without diacritics, apostrophes or
 * punctuation. Dotted initials become one word: "J. R. R. Tolkien" gives "jrr tolkien".
 */
export function normalizeSearchText(text: string): string {
  // Most text is ASCII, and the Unicode steps are slow without a JIT.
  const isAscii = !NON_ASCII_CHARACTER.test(text);
  return (isAscii ? text.toLowerCase() : foldLetters(text))
    .replace(/['`]/g, '')
    .replace(/&/g, ' and ')
    .replace(DOT_BETWEEN_INITIALS, '$1')
    .replace(isAscii ? ASCII_SEPARATORS : UNICODE_SEPARATORS, ' ')
    .trim();
}
