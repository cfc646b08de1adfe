import { z } from 'zod';

import { countSchema, documentIdSchema, localDateSchema } from '../schemas';
import { tokenizeSearchText } from '../search/tokenizeSearchText';

export const MAX_JOURNAL_ENTRIES = 50_000;
export const MAX_NOTE_LENGTH = 5000;
/** The largest page or minute that an entry can name. */
export const MAX_JOURNAL_POSITION = 60_000;

const positionSchema = countSchema.max(MAX_JOURNAL_POSITION);
const commonShape = { bookId: documentIdSchema, date: localDateSchema };
const identityShape = { id: documentIdSchema, createdAt: z.number() };

const noteContentSchema = z.object({
  ...commonShape,
  kind: z.enum(['note', 'quote']),
  text: z.string().max(MAX_NOTE_LENGTH),
  page: positionSchema.nullable(),
});

/** A range and not an amount, so that two devices' records of the same pages count once. */
const recordContentSchema = z.object({
  ...commonShape,
  kind: z.literal('progress'),
  /** The list entry's `rereadCount`. */
  readNumber: countSchema,
  unit: z.enum(['pages', 'minutes', 'percent']),
  start: positionSchema,
  end: positionSchema,
});
export type RecordContent = z.infer<typeof recordContentSchema>;

export const journalContentSchema = z.union([noteContentSchema, recordContentSchema]);
export type JournalContent = z.infer<typeof journalContentSchema>;

export const journalEntrySchema = z.union([
  noteContentSchema.extend(identityShape),
  recordContentSchema.extend(identityShape),
]);
export type JournalEntry = z.infer<typeof journalEntrySchema>;
export type ProgressRecord = Extract<JournalEntry, { kind: 'progress' }>;
export type JournalNote = Exclude<JournalEntry, ProgressRecord>;

/** One write. An entry's `date` never changes, and its deletion is final. */
export const journalChangeSchema = z.object({ entry: journalEntrySchema, isDeleted: z.boolean() });
export type JournalChange = z.infer<typeof journalChangeSchema>;

/** A change of a book's position; `end` is below `start` when the reader went back. */
export type ProgressUpdate = Omit<RecordContent, 'kind' | 'date'>;

export function getJournalDocumentId(userId: string, entryId: string): string {
  return `${userId}_${entryId}`;
}

/** Returns YYYY-MM. */
export function getJournalMonth(date: string): string {
  return date.slice(0, 7);
}

export function isJournalNote(entry: JournalEntry): entry is JournalNote {
  return entry.kind !== 'progress';
}

export function isProgressRecord(entry: JournalEntry): entry is ProgressRecord {
  return entry.kind === 'progress';
}

/** The tombstone keeps no text. */
export function createJournalDeletion(entry: JournalEntry): JournalChange {
  return { entry: isJournalNote(entry) ? { ...entry, text: '' } : entry, isDeleted: true };
}

export function applyJournalChanges(
  entries: readonly JournalEntry[],
  changes: readonly JournalChange[],
): JournalEntry[] {
  const entriesById = new Map(entries.map((entry) => [entry.id, entry]));
  for (const { entry, isDeleted } of changes) {
    if (isDeleted) {
      entriesById.delete(entry.id);
    } else {
      entriesById.set(entry.id, entry);
    }
  }
  return [...entriesById.values()];
}

/** Leaves out a note's date, which another tracker's file does not hold. */
function getContentKey(content: JournalContent): string {
  return JSON.stringify(
    content.kind === 'progress'
      ? [content.bookId, content.date, content.readNumber, content.unit, content.start, content.end]
      : [content.bookId, content.kind, content.page, content.text],
  );
}

/** Returns the `contents` that are not among `entries`, each once. */
export function listNewJournalContents(
  entries: readonly JournalEntry[],
  contents: readonly JournalContent[],
): JournalContent[] {
  const contentsByKey = new Map(contents.map((content) => [getContentKey(content), content]));
  entries.forEach((entry) => contentsByKey.delete(getContentKey(entry)));
  return [...contentsByKey.values()];
}

/** True when each term of `queryText` occurs in `text`, whatever its case and accents. */
export function matchesJournalQuery(text: string, queryText: string): boolean {
  const searchableText = tokenizeSearchText(text).join(' ');
  return tokenizeSearchText(queryText).every((term) => searchableText.includes(term));
}
