import { z } from 'zod';

import { containsInvitationCode } from '../clubs/invitationCode';
import { DAY_MS } from '../durations';
import { getHandleSkeleton, listWordSequences, listWordSplits } from './handleWords';
import { isOffensiveHandle } from './isOffensiveHandle';
import type { User } from './user';

export const MIN_HANDLE_LENGTH = 3;
export const MAX_HANDLE_LENGTH = 20;
export const HANDLE_CHANGE_INTERVAL_DAYS = 7;

const GENERATED_HANDLE_PATTERN = /^reader[._-]*\d+$/i;
/** The generated form with a look-alike letter among its digits, as in "Reader-482l". */
const GENERATED_SKELETON_PATTERN = /^reader[._-]*[\dlo]+$/;
/** Matched anywhere in the handle, with separators removed. */
const RESERVED_SUBSTRING_PATTERN = new RegExp(
  getHandleSkeleton('inkgrove|moderator|administrator|deleted(reader|user)'),
);
/** Matched as a whole word, so "badminton" and "modern" stay available. */
const RESERVED_WORD_PATTERN = new RegExp(
  getHandleSkeleton(
    '^(the)?(admin|mod|moderation|staff|support|helpdesk|official|system|security)(s|team)?$',
  ),
);

function containsReservedName(words: string[]): boolean {
  return listWordSequences(words)
    .map(getHandleSkeleton)
    .some((text) => RESERVED_SUBSTRING_PATTERN.test(text) || RESERVED_WORD_PATTERN.test(text));
}

export function isGeneratedHandle(handle: string): boolean {
  return GENERATED_HANDLE_PATTERN.test(handle);
}

function isReservedHandle(handle: string): boolean {
  const looksGenerated =
    /\d/.test(handle) && GENERATED_SKELETON_PATTERN.test(getHandleSkeleton(handle));
  return looksGenerated || listWordSplits(handle).some(containsReservedName);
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
      .refine(
        (handle) => !isOffensiveHandle(handle) && !containsInvitationCode(handle),
        'Our community rules don’t allow this handle',
      ),
  );

/** The id in `handles`, and the key that reader search uses. */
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
