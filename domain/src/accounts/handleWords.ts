const LETTERS_BY_DIGIT: Record<string, string> = { 0: 'o', 1: 'i', 3: 'e', 4: 'a', 5: 's', 7: 't' };

/**
 * Returns one spelling for all handles that look alike. Case is ignored and "I" looks like "l", so
 * "i", "l" and "1" are one letter. Stored in `handles`: a change here needs a migration.
 */
export function getHandleSkeleton(handle: string): string {
  return handle
    .toLowerCase()
    .replace(/[i1]/g, 'l')
    .replaceAll('0', 'o')
    .replaceAll('rn', 'm')
    .replaceAll('vv', 'w');
}

/**
 * Splits a handle into lower-case words at separators and capitals, in two ways: with each digit as
 * a separator ("Admin2"), and with it as the letter that it resembles ("4dm1n").
 */
export function listWordSplits(handle: string): string[][] {
  const text = handle.replace(/([a-z])([A-Z])/g, '$1 $2').toLowerCase();
  const textWithLetters = text.replace(/\d/g, (digit) => LETTERS_BY_DIGIT[digit] ?? digit);
  return [text, textWithLetters].map((spelling) => spelling.match(/[a-z]+/g) ?? []);
}

/**
 * Joins each sequence of adjacent words: "re-tard" gives "re", "retard" and "tard". A term that
 * equals one of these starts and ends at word boundaries, unlike the slur across "SachinKumar".
 */
export function listWordSequences(words: string[]): string[] {
  return words.flatMap((_word, startIndex) =>
    words
      .slice(startIndex)
      .map((_last, offset) => words.slice(startIndex, startIndex + offset + 1).join('')),
  );
}
