import { z } from 'zod';

import { publicProfileSchema } from '../accounts/publicProfile';
import { maskBook } from '../moderation/sharedBook';
import type { ListEntry } from '../reading-list/listEntry';
import { isEntryShared, publicEntrySchema } from '../reviews/publicEntry';
import { documentIdSchema } from '../schemas';

/** One `in` filter holds this many values. */
export const MAX_SUGGESTION_BOOKS = 30;
export const MAX_SUGGESTION_ROOMS = 5;
const LOVED_RATING = 4.5;

const readerSuggestionSchema = z.object({
  profile: publicProfileSchema,
  /** The books in common or, without any, the reader's latest. */
  entries: z.array(publicEntrySchema),
  commonBookCount: z.number(),
  /** One of the requested rooms in which the reader has recently written. */
  roomId: z.string().nullable(),
});
export type ReaderSuggestion = z.infer<typeof readerSuggestionSchema>;

export const suggestReadersContract = {
  name: 'suggestReaders',
  requestSchema: z.object({
    bookIds: z.array(documentIdSchema).max(MAX_SUGGESTION_BOOKS),
    roomIds: z.array(documentIdSchema).max(MAX_SUGGESTION_ROOMS),
  }),
  responseSchema: z.object({ suggestions: z.array(readerSuggestionSchema) }),
};
export type SuggestReadersRequest = z.infer<typeof suggestReadersContract.requestSchema>;

function scoreEntry({ status, rating }: ListEntry): number {
  return status === 'reading' ? 6 : (rating ?? (status === 'read' ? 3 : 2));
}

/** Returns the books that say most about the user's taste: current ones, then the best rated. */
export function selectSuggestionBookIds(entries: readonly ListEntry[]): string[] {
  return entries
    .filter(isEntryShared)
    .sort(
      (first, second) => scoreEntry(second) - scoreEntry(first) || second.addedAt - first.addedAt,
    )
    .slice(0, MAX_SUGGESTION_BOOKS)
    .map(({ bookId }) => bookId);
}

export function scoreSuggestion({ commonBookCount, roomId }: ReaderSuggestion): number {
  return commonBookCount + (roomId === null ? 0 : 2);
}

function isLoved(entry: Pick<ListEntry, 'rating'> | undefined): boolean {
  return (entry?.rating ?? 0) >= LOVED_RATING;
}

/** Returns the reason shown to the user. `roomName` is the name of the suggestion's room. */
export function describeSuggestion(
  { entries, commonBookCount }: ReaderSuggestion,
  ownEntriesByBookId: ReadonlyMap<string, ListEntry>,
  roomName: string | null,
): string {
  const countText = `${commonBookCount} ${commonBookCount === 1 ? 'book' : 'books'} in common`;
  const currentEntry = entries.find(
    ({ bookId, status }) =>
      status === 'reading' && ownEntriesByBookId.get(bookId)?.status === status,
  );
  const lovedEntry = entries.find(
    (entry) => isLoved(entry) && isLoved(ownEntriesByBookId.get(entry.bookId)),
  );
  const reasons = [
    currentEntry && `Also reading ${maskBook(currentEntry.book).title}`,
    lovedEntry && `You both loved ${maskBook(lovedEntry.book).title}`,
    roomName && `In your ${roomName} room`,
  ];
  const parts = [reasons.find(Boolean), commonBookCount > 0 && countText].filter(Boolean);
  return parts.length > 0 ? parts.join(' · ') : 'Recently joined with a public list';
}
