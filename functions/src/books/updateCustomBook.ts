import {
  type Book,
  type BookCover,
  bookCoverSchema,
  type BookDetails,
  createBookId,
  createEmbeddedBook,
  type CustomBook,
  DAY_MS,
  isBookCorrection,
  MAX_BOOK_EDITS_PER_DAY,
  updateCustomBookContract,
  type User,
} from '@inkgrove/domain';

import { firestore } from '../lib/admin';
import { createCallable } from '../lib/createCallable';
import { createError } from '../lib/createError';
import { readDocument } from '../lib/documents';
import { type RateLimit, requireWithinRateLimit } from '../lib/rateLimits';
import { requireNotSuspended, requireUser } from '../lib/users';
import {
  createBookQueryFields,
  getBookReference,
  getCoverReference,
  requireCreator,
  requireCustomBook,
  writeBookCover,
} from './bookRecords';
import { logBookEdit } from './logBookEdit';
import { moveBookUses } from './moveBookUses';
import { insertBook } from './publishBook';
import { sanitizeCover } from './sanitizeCover';
import { deleteBookRecord, isBookUsedByOthers } from './withdrawCustomBook';

interface BookEdit {
  details: BookDetails;
  /** Null removes the cover. */
  cover: BookCover | null | 'keep';
}

const BOOK_EDIT_RATE_LIMIT: RateLimit = {
  name: 'updateCustomBook',
  maxCount: MAX_BOOK_EDITS_PER_DAY,
  windowMs: DAY_MS,
  reason: 'book_edit_limit',
};

/** Changes the record in place; `onBookWritten` then updates its copies. */
function correctBook(user: User, bookId: string, { details, cover }: BookEdit): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const record = await requireCustomBook(bookId, transaction);
    const isModerator = user.role === 'moderator';
    if (isModerator) {
      const hasCover = cover === 'keep' ? record.hasCover : cover !== null;
      const after = { ...record, ...details, hasCover };
      logBookEdit(transaction, { resolution: 'correct', moderator: user, before: record, after });
    } else {
      (await requireWithinRateLimit(transaction, BOOK_EDIT_RATE_LIMIT, user.id)).increment();
    }
    const originalName = record.originalName ?? { title: record.title, author: record.author };
    transaction.update(getBookReference(bookId), {
      ...details,
      ...createBookQueryFields({ ...record, ...details }),
      ...(isModerator ? { isLocked: true, originalName: null } : { originalName }),
    });
    if (cover !== 'keep') {
      writeBookCover(transaction, record, cover);
    }
  });
}

/** The old id derives from the old name, so it is left free for the book that has that name. */
async function replaceBook(
  uid: string,
  record: CustomBook,
  { details, cover }: BookEdit,
): Promise<Book> {
  if (await isBookUsedByOthers(record.id, uid)) {
    throw createError(
      'failed-precondition',
      'book_needs_moderator',
      `the edit makes books/${record.id}, which others use, a different book`,
    );
  }
  const id = createBookId(details.title, details.author);
  const book = await insertBook(
    uid,
    { ...createEmbeddedBook(record), ...details, id, isbns: [] },
    cover === 'keep' ? await readDocument(getCoverReference(record.id), bookCoverSchema) : cover,
  );
  if (book.id !== record.id) {
    await moveBookUses(record.id, book);
    await deleteBookRecord(record.id);
  }
  return book;
}

function parseCoverEdit(cover: BookCover | 'keep' | 'remove'): BookEdit['cover'] {
  if (cover === 'remove') {
    return null;
  }
  return cover === 'keep' ? cover : sanitizeCover(cover);
}

export const updateCustomBook = createCallable(updateCustomBookContract, async (request, uid) => {
  const { bookId, details } = request;
  const edit = { details, cover: parseCoverEdit(request.cover) };
  const user = await requireUser(uid);
  requireNotSuspended(user);
  const record = await requireCustomBook(bookId);

  if (user.role !== 'moderator') {
    await requireCreator(record, uid);
    if (!isBookCorrection({ ...record, ...record.originalName }, { ...record, ...details })) {
      const book = await replaceBook(uid, record, edit);
      if (book.id !== bookId) {
        return { bookId: book.id };
      }
    }
  }
  await correctBook(user, bookId, edit);
  return { bookId };
});
