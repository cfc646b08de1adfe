const ISBN_TEXT = /^(?:isbn(?:1[03])?:?)?(\d{9}[\dx]|97[89]\d{10})$/;
/** Hyphens and spaces, and the `="…"` in which Goodreads wraps an ISBN. */
const IGNORED_CHARACTERS = /[\s="'\u2010-\u2015-]/g;

function sumDigits(digits: string, getWeight: (index: number) => number): number {
  return Array.from(digits).reduce(
    (sum, digit, index) => sum + (digit === 'x' ? 10 : Number(digit)) * getWeight(index),
    0,
  );
}

function appendCheckDigit(twelveDigits: string): string {
  const sum = sumDigits(twelveDigits, (index) => (index % 2 === 0 ? 1 : 3));
  return `${twelveDigits}${(10 - (sum % 10)) % 10}`;
}

/** Returns the 13 digits of an ISBN-10 or ISBN-13, or null when `text` is none or fails its checksum. */
export function parseIsbn(text: string): string | null {
  const compactText = text.normalize('NFKC').toLowerCase().replace(IGNORED_CHARACTERS, '');
  const digits = ISBN_TEXT.exec(compactText)?.[1];
  if (digits === undefined) {
    return null;
  }
  if (digits.length === 13) {
    return appendCheckDigit(digits.slice(0, 12)) === digits ? digits : null;
  }
  const isValid = sumDigits(digits, (index) => 10 - index) % 11 === 0;
  return isValid ? appendCheckDigit(`978${digits.slice(0, 9)}`) : null;
}
