import { z } from 'zod';

import { DAY_MS } from '../durations';
import { containsSlur } from '../moderation/slurs';
import type { User } from './user';

export const MIN_HANDLE_LENGTH = 3;
export const MAX_HANDLE_LENGTH = 20;
export const HANDLE_CHANGE_INTERVAL_DAYS = 7;

const GENERATED_HANDLE_PATTERN = /^reader[._-]*\d+$/i;
/** Matched anywhere in the handle, with separators removed. */
const RESERVED_SUBSTRING_PATTERN = /inkgrove|moderator|administrator|deleted(reader|user)/;
/** Matched as a whole word, so "badminton" and "modern" stay available. */
const RESERVED_WORD_PATTERN =
  /^(the)?(admin|mod|moderation|staff|support|helpdesk|official|system|security)(s|team)?$/;
const LETTERS_BY_DIGIT: Record<string, string> = { 0: 'o', 1: 'i', 3: 'e', 4: 'a', 5: 's', 7: 't' };

function replaceLookalikeDigits(text: string): string {
  return text.replace(/\d/g, (digit) => LETTERS_BY_DIGIT[digit] ?? digit);
}

function containsReservedName(text: string): boolean {
  const words = text.split(/[^a-z]+/);
  const letters = words.join('');
  return (
    RESERVED_SUBSTRING_PATTERN.test(letters) ||
    [...words, letters].some((word) => RESERVED_WORD_PATTERN.test(word))
  );
}

export function isGeneratedHandle(handle: string): boolean {
  return GENERATED_HANDLE_PATTERN.test(handle);
}

function isReservedHandle(handle: string): boolean {
  const text = handle.replace(/([a-z])([A-Z])/g, '$1 $2').toLowerCase();
  return (
    isGeneratedHandle(handle) ||
    containsReservedName(text) ||
    containsReservedName(replaceLookalikeDigits(text))
  );
}

/** A chosen handle. ASCII only, so a look-alike letter of another script cannot imitate one. */
export const handleSchema = z
  .string()
  .trim()
  .min(MIN_HANDLE_LENGTH, `Use at least ${MIN_HANDLE_LENGTH} characters`)
  .max(MAX_HANDLE_LENGTH, `Use at most ${MAX_HANDLE_LENGTH} characters`)
  .regex(/^[\w.-]*$/, 'Use only letters A to Z, digits, dots, hyphens and underscores')
  .regex(/^[a-z\d](.*[a-z\d])?$/i, 'Start and end with a letter or digit')
  .pipe(
    z
      .string()
      .refine((handle) => !isReservedHandle(handle), 'This handle is reserved')
      .refine((handle) => !containsSlur(handle), 'Our community rules don’t allow this handle'),
  );

/** The id in `handles`, which makes a handle unique ignoring case. */
export function getHandleId(handle: string): string {
  return handle.toLowerCase();
}

/** Returns the time from which the handle can change again, or null when it can change at `now`. */
export function getHandleLockedUntil(
  { handleChangedAt }: Pick<User, 'handleChangedAt'>,
  now: number,
): number | null {
  if (handleChangedAt === null) {
    return null;
  }
  const lockedUntil = handleChangedAt + HANDLE_CHANGE_INTERVAL_DAYS * DAY_MS;
  return lockedUntil > now ? lockedUntil : null;
}
