import { z } from 'zod';

import { AppError } from '../errors';
import { cleanLine } from '../moderation/cleanText';
import { countSchema, documentIdSchema, percentSchema, timestampSchema } from '../schemas';

export const MAX_TAGS = 200;
export const MAX_TAGS_PER_BOOK = 50;
export const MAX_TAG_LENGTH = 40;
export const MAX_UP_NEXT_BOOKS = 5;
export const MAX_TOTAL_MINUTES = 60_000;

export const BOOK_FORMATS = ['print', 'ebook', 'audio'] as const;
export type BookFormat = (typeof BOOK_FORMATS)[number];

export const BOOK_FORMAT_LABELS: Record<BookFormat, string> = {
  print: 'Print',
  ebook: 'E-book',
  audio: 'Audio',
};

export const tagSchema = z
  .string()
  .transform(cleanLine)
  .pipe(
    z
      .string()
      .min(1, 'Enter a name')
      .max(MAX_TAG_LENGTH, `Use at most ${MAX_TAG_LENGTH} characters`),
  );

export const tagFormSchema = z.object({ tag: tagSchema });

const markFieldsSchema = z.object({
  format: z.enum(BOOK_FORMATS).nullable(),
  /** The length of the audiobook. */
  totalMinutes: z.number().int().min(1).max(MAX_TOTAL_MINUTES).nullable(),
  /** Refines the entry's whole percent, and is ignored once the two disagree. */
  listenedMinutes: countSchema.max(MAX_TOTAL_MINUTES).nullable(),
  isOwned: z.boolean(),
  isPaused: z.boolean(),
  /** True when the reader does not want the book suggested. */
  isDismissed: z.boolean().default(false),
  /** Where the reader said in a room that they are, for a book that is not on their list. */
  statedPercent: percentSchema.nullable().default(null),
  /** Orders Up next, lowest first; null for a book that is not in it. */
  upNextRank: z.number().nullable(),
});

/** What only its owner knows about a book. A list entry is read whole by others, so it holds none. */
export const bookMarksDocumentSchema = markFieldsSchema.extend({
  bookId: z.string(),
  tags: z.array(z.string()),
  /** Increases with each write, so it orders the document's versions. */
  updatedAt: timestampSchema,
  syncedAt: timestampSchema.nullable(),
});
export type BookMarksDocument = z.infer<typeof bookMarksDocumentSchema>;
export type BookMarks = Omit<BookMarksDocument, 'bookId' | 'updatedAt' | 'syncedAt'>;

export const NO_BOOK_MARKS: BookMarks = {
  tags: [],
  format: null,
  totalMinutes: null,
  listenedMinutes: null,
  isOwned: false,
  isPaused: false,
  isDismissed: false,
  statedPercent: null,
  upNextRank: null,
};

/** Names only what changes, so that two devices' edits of different tags or fields both apply. */
export const marksEditSchema = z.object({
  bookId: documentIdSchema,
  addedTags: z.array(tagSchema).optional(),
  removedTags: z.array(z.string()).optional(),
  fields: markFieldsSchema.partial().optional(),
  /** Like `fields`, but only for those that are still empty. */
  defaults: markFieldsSchema.partial().optional(),
});
export type MarksEdit = z.infer<typeof marksEditSchema>;

export function getTagKey(tag: string): string {
  return tag.toLowerCase();
}

function applyMarkChanges(marks: BookMarks, edit: MarksEdit): BookMarks {
  const { addedTags = [], removedTags = [], fields, defaults = {} } = edit;
  const currentValues: Record<string, unknown> = marks;
  const filledFields = Object.entries(defaults).filter(
    ([field]) => currentValues[field] === null || currentValues[field] === false,
  );
  const tags = new Set([...marks.tags.filter((tag) => !removedTags.includes(tag)), ...addedTags]);
  return { ...marks, ...Object.fromEntries(filledFields), ...fields, tags: [...tags] };
}

/** Returns `stored` itself when the edit changes nothing. */
export function applyMarksEdit(
  stored: BookMarksDocument | null,
  edit: MarksEdit,
): BookMarksDocument {
  const document = stored ?? {
    ...NO_BOOK_MARKS,
    bookId: edit.bookId,
    updatedAt: 0,
    syncedAt: null,
  };
  const marks = applyMarkChanges(document, edit);
  // Two devices can each stay within the limit and together exceed it.
  const editedDocument = { ...document, ...marks, tags: marks.tags.slice(0, MAX_TAGS_PER_BOOK) };
  return JSON.stringify(editedDocument) === JSON.stringify(document)
    ? document
    : { ...editedDocument, updatedAt: Math.floor(document.updatedAt) + 1 };
}

/** Returns the edit that gives `bookId` the tags of `source`, and its other marks where it has none. */
export function createMarksCopyEdit(source: BookMarks, bookId: string): MarksEdit {
  return { bookId, addedTags: source.tags, defaults: markFieldsSchema.parse(source) };
}

/** Returns the number of books with each tag, in alphabetical order of the tags. */
export function countTags(allMarks: Iterable<BookMarks>): Map<string, number> {
  const countsByTag = new Map<string, number>();
  for (const tag of [...allMarks].flatMap(({ tags }) => tags)) {
    countsByTag.set(tag, (countsByTag.get(tag) ?? 0) + 1);
  }
  return new Map([...countsByTag].sort(([first], [second]) => first.localeCompare(second)));
}

/**
 * Spells each added tag like an existing one that differs only in case, and leaves out the edits
 * that change nothing. Throws `tag_limit` when the edits would pass a limit.
 */
export function prepareMarksEdits(
  marksByBookId: ReadonlyMap<string, BookMarks>,
  edits: readonly MarksEdit[],
): MarksEdit[] {
  const removedTags = new Set(edits.flatMap((edit) => edit.removedTags ?? []));
  const existingTags = [...countTags(marksByBookId.values()).keys()];
  const tagsByKey = new Map(
    existingTags.filter((tag) => !removedTags.has(tag)).map((tag) => [getTagKey(tag), tag]),
  );
  const editedMarks = new Map(marksByBookId);

  function resolveTag(tag: string): string {
    const resolvedTag = tagsByKey.get(getTagKey(tag)) ?? tag;
    tagsByKey.set(getTagKey(tag), resolvedTag);
    return resolvedTag;
  }

  const preparedEdits = edits.flatMap((edit) => {
    const preparedEdit = { ...edit, addedTags: (edit.addedTags ?? []).map(resolveTag) };
    const marks = editedMarks.get(edit.bookId) ?? NO_BOOK_MARKS;
    const nextMarks = applyMarkChanges(marks, preparedEdit);
    if (nextMarks.tags.length > MAX_TAGS_PER_BOOK) {
      throw new AppError('tag_limit', `book ${edit.bookId} would exceed ${MAX_TAGS_PER_BOOK} tags`);
    }
    editedMarks.set(edit.bookId, nextMarks);
    return JSON.stringify(nextMarks) === JSON.stringify(marks) ? [] : [preparedEdit];
  });
  const tagCount = countTags(editedMarks.values()).size;
  if (tagCount > Math.max(MAX_TAGS, existingTags.length)) {
    throw new AppError('tag_limit', `the edits would give ${tagCount} tags, over ${MAX_TAGS}`);
  }
  return preparedEdits;
}

/** Renames `tag` on every book, or deletes it for a null `newTag`. */
export function createTagReplacementEdits(
  marksByBookId: ReadonlyMap<string, BookMarks>,
  tag: string,
  newTag: string | null,
): MarksEdit[] {
  return [...marksByBookId]
    .filter(([, { tags }]) => tags.includes(tag))
    .map(([bookId]) => ({
      bookId,
      removedTags: [tag],
      addedTags: newTag === null ? [] : [newTag],
    }));
}
