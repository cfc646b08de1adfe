export const NO_BREAK_SPACE = '\u00a0';

/** Cuts `text` after `maxLength` code points, so that no surrogate pair is split, and adds "…". */
export function truncateText(text: string, maxLength: number): string {
  // A code point has at most 2 code units, so the rest of a very long text is never read.
  const codePoints = Array.from(text.slice(0, 2 * maxLength + 1));
  return codePoints.length > maxLength ? `${codePoints.slice(0, maxLength).join('')}…` : text;
}
