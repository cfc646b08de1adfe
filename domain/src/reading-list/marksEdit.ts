import { z } from 'zod';

import { AppError } from '../errors';
import { documentIdSchema } from '../schemas';
import {
  type BookMarks,
  type BookMarksDocument,
  countTags,
  createEmptyMarks,
  getTagKey,
  listDisplacedReviews,
  markFieldsSchema,
  MAX_TAGS,
  MAX_TAGS_PER_BOOK,
  NO_BOOK_MARKS,
  tagSchema,
} from './bookMarks';
import { type ClockReading, clockReadingSchema, estimateEditTime } from './editTime';
import { writtenReviewSchema } from './listEntry';

/** Names only what changes, so that two devices' edits of different tags or fields both apply. */
export const marksEditSchema = z.object({
  bookId: documentIdSchema,
  addedTags: z.array(tagSchema).optional(),
  removedTags: z.array(z.string()).optional(),
  fields: markFieldsSchema.partial().optional(),
  /** Like `fields`, but only for those that are still empty. */
  defaults: markFieldsSchema.partial().optional(),
  /** The marks that the reader saw, and when. Without it, `fields` always apply. */
  base: z.object({ fields: markFieldsSchema, clockReading: clockReadingSchema }).optional(),
  addedReviews: z.array(writtenReviewSchema).optional(),
  removedReviews: z.array(z.string()).optional(),
});
export type MarksEdit = z.infer<typeof marksEditSchema>;

/** Adds what `applyMarksEdit` needs to order `edit` against another device's edit of a field. */
export function addMarksEditBase(
  edit: MarksEdit,
  marks: BookMarks,
  clockReading: ClockReading,
): MarksEdit {
  return edit.fields === undefined
    ? edit
    : { ...edit, base: { fields: markFieldsSchema.parse(marks), clockReading } };
}

/** Returns `edit` with the time that the clock measurement at sending implies. */
export function correctMarksEditTime(edit: MarksEdit, atSend: ClockReading): MarksEdit {
  if (edit.base === undefined) {
    return edit;
  }
  const time = estimateEditTime(edit.base.clockReading, atSend) ?? atSend.time;
  return { ...edit, base: { ...edit.base, clockReading: { ...atSend, time } } };
}

/** Last-write-wins for each field. Times are compared only when both devices changed the field. */
function selectAcceptedFields(
  document: BookMarksDocument,
  { fields = {}, base }: MarksEdit,
): Pick<MarksEdit, 'fields'> & Pick<BookMarksDocument, 'editedAt'> {
  if (base === undefined) {
    return { fields, editedAt: document.editedAt };
  }
  const time = Math.floor(base.clockReading.time);
  const storedValues: Record<string, unknown> = document;
  const baseValues: Record<string, unknown> = base.fields;
  const editedAt = { ...document.editedAt };
  const acceptedFields = Object.entries(fields).filter(
    ([field]) => storedValues[field] === baseValues[field] || time >= (editedAt[field] ?? 0),
  );
  for (const [field] of acceptedFields) {
    editedAt[field] = Math.max(time, editedAt[field] ?? 0);
  }
  return { fields: Object.fromEntries(acceptedFields), editedAt };
}

function applyReviewChanges(
  marks: BookMarks,
  { addedReviews = [], removedReviews = [] }: MarksEdit,
): Pick<BookMarks, 'displacedReviews' | 'hasDisplacedSpoilers'> {
  const keptTexts = marks.displacedReviews.filter((text) => !removedReviews.includes(text));
  return {
    displacedReviews: [...new Set([...keptTexts, ...addedReviews.map(({ review }) => review)])],
    hasDisplacedSpoilers:
      (marks.hasDisplacedSpoilers && keptTexts.length > 0) ||
      addedReviews.some(({ hasSpoilers }) => hasSpoilers),
  };
}

function applyMarkChanges(marks: BookMarks, edit: MarksEdit): BookMarks {
  const { addedTags = [], removedTags = [], fields, defaults = {} } = edit;
  const currentValues: Record<string, unknown> = marks;
  const filledFields = Object.entries(defaults).filter(
    ([field]) => currentValues[field] === null || currentValues[field] === false,
  );
  const tags = new Set([...marks.tags.filter((tag) => !removedTags.includes(tag)), ...addedTags]);
  return {
    ...marks,
    ...Object.fromEntries(filledFields),
    ...fields,
    ...applyReviewChanges(marks, edit),
    tags: [...tags],
  };
}

/** Returns `stored` itself when the edit changes nothing. */
export function applyMarksEdit(
  stored: BookMarksDocument | null,
  edit: MarksEdit,
): BookMarksDocument {
  const document = stored ?? createEmptyMarks(edit.bookId);
  const { fields, editedAt } = selectAcceptedFields(document, edit);
  const marks = applyMarkChanges(document, { ...edit, fields });
  // Two devices can together exceed `MAX_TAGS_PER_BOOK`, so a document holds up to `MAX_TAGS`.
  const editedDocument = { ...document, ...marks, editedAt, tags: marks.tags.slice(0, MAX_TAGS) };
  return JSON.stringify(editedDocument) === JSON.stringify(document)
    ? document
    : { ...editedDocument, updatedAt: Math.floor(document.updatedAt) + 1 };
}

/** Returns the edit that gives `bookId` the tags and texts of `source`, and each mark that it lacks. */
export function createMarksCopyEdit(source: BookMarks, bookId: string): MarksEdit {
  return {
    bookId,
    addedTags: source.tags,
    addedReviews: listDisplacedReviews(source),
    defaults: markFieldsSchema.parse(source),
  };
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
    if (nextMarks.tags.length > Math.max(MAX_TAGS_PER_BOOK, marks.tags.length)) {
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

/** Returns the edit that empties the marks of `bookId`. */
export function createMarksEraseEdit(marks: BookMarks, bookId: string): MarksEdit {
  return {
    bookId,
    removedTags: marks.tags,
    removedReviews: marks.displacedReviews,
    fields: markFieldsSchema.parse(NO_BOOK_MARKS),
  };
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
