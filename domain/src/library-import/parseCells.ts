import { decodeHTMLStrict } from 'entities/decode';

import { cleanLine, cleanText } from '../moderation/cleanText';
import { MAX_RATING } from '../reading-list/listEntry';
import { LibraryRowError } from './importErrors';

const MAX_QUOTED_LENGTH = 40;
const FORMATTING_TAG =
  /<\/?(a|b|blockquote|del|div|em|h\d|i|img|li|ol|p|pre|s|span|spoiler|strike|strong|u|ul)(\s[^<>]*)?\/?>/gi;

/** Quotes a cell for a rejection reason. */
export function quoteCell(cell: string): string {
  const text = cell.trim();
  return text.length > MAX_QUOTED_LENGTH ? `“${text.slice(0, MAX_QUOTED_LENGTH)}…”` : `“${text}”`;
}

export function requireMaxLength(text: string, fieldName: string, maxLength: number): string {
  if (text.length > maxLength) {
    throw new LibraryRowError(
      `${fieldName} longer than ${maxLength.toLocaleString('en-US')} characters`,
    );
  }
  return text;
}

export function requireText(text: string, fieldName: string, maxLength: number): string {
  if (text === '') {
    throw new LibraryRowError(`${fieldName} missing`);
  }
  return requireMaxLength(text, fieldName, maxLength);
}

/** Accepts "1216", "1,216", "1.216", "1 216" and "1216.0". Returns null for an empty cell. */
export function parseIntegerCell(
  cell: string,
  fieldName: string,
  min: number,
  max: number,
): number | null {
  if (cell.trim() === '') {
    return null;
  }
  const digits = cell
    .normalize('NFKC')
    .trim()
    .replace(/[.,]0{1,2}$/, '')
    .replace(/[\s.,'’](?=\d{3}$)/, '');
  const value = Number(digits);
  if (!/^-?\d+$/.test(digits) || value < min || value > max) {
    throw new LibraryRowError(
      `${fieldName} ${quoteCell(cell)} is not a whole number from ${min} to ${max}`,
    );
  }
  return value;
}

/** Returns null for an empty cell and for 0, which is how Goodreads writes "not rated". */
export function parseRatingCell(cell: string): number | null {
  const rating = Number(cell.normalize('NFKC').replace(',', '.'));
  if (!(rating >= 0 && rating <= MAX_RATING)) {
    throw new LibraryRowError(`rating ${quoteCell(cell)} is not a number from 0 to ${MAX_RATING}`);
  }
  return rating === 0 ? null : rating;
}

/** Any text but a form of "no" is true, so that an unfamiliar spelling never reveals a spoiler. */
export function parseFlagCell(cell: string): boolean {
  return !/^(|0([.,]0+)?|n|no|f|false)$/i.test(cell.normalize('NFKC').trim());
}

/** A control character counts as whitespace: it is invisible, but would prevent a catalog match. */
export function parseLineCell(cell: string): string {
  return cleanLine(
    decodeHTMLStrict(cell)
      .normalize('NFC')
      .replace(/\p{Cc}+/gu, ' '),
  );
}

/** Goodreads and StoryGraph export a review as HTML. Text such as "<3" is kept. */
export function convertReviewHtml(html: string): string {
  const text = html
    .replace(/<br\s*\/?>|<\/(div|li)>/gi, '\n')
    .replace(/<\/(p|blockquote)>/gi, '\n\n')
    .replace(FORMATTING_TAG, '');
  return cleanText(decodeHTMLStrict(text).replace(/\u00a0/g, ' '));
}

/** Splits `text` into parts of at most `maxLength` code units, without splitting a surrogate pair. */
export function splitText(text: string, maxLength: number): string[] {
  return text.match(new RegExp(`[^]{1,${maxLength}}(?![\\udc00-\\udfff])`, 'g')) ?? [];
}
