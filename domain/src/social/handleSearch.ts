import { getHandleId } from '../accounts/handle';

/** A word starts after a separator, at a capital that follows a small letter, and at a number. */
const WORD_PATTERN = /[A-Z]+[a-z]*|[a-z]+|\d+/g;

/** Returns each prefix of the handle from each of its words on: "bob.bookworm" gives "book". */
export function listHandleSearchKeys(handle: string): string[] {
  const keys = Array.from(handle.matchAll(WORD_PATTERN)).flatMap(({ index }) => {
    const remainder = getHandleId(handle.slice(index));
    return Array.from(remainder, (_, endIndex) => remainder.slice(0, endIndex + 1));
  });
  return [...new Set(keys)];
}
