import { bookSchema, createCustomBookContract } from '@inkgrove/domain';

import { firestore } from '../lib/admin';
import { createCallable } from '../lib/createCallable';
import { requireNotSuspended, requireUser } from '../lib/users';
import { findCreatorId, findCustomBook, getBookReference, getCoverReference } from './bookRecords';
import { insertBook } from './publishBook';
import { sanitizeCover } from './sanitizeCover';

export const createCustomBook = createCallable(createCustomBookContract, async (request, uid) => {
  const { bookId, cover, ...fields } = request;
  const sanitizedCover = cover && sanitizeCover(cover);
  const typedBook = bookSchema.parse({
    ...fields,
    id: bookId,
    source: 'custom',
    genre: null,
    hasCover: false,
  });
  const book = await insertBook(uid, typedBook, sanitizedCover, { isCreatorPublic: true });

  // Opening the room can publish the book without its cover before this request arrives.
  const isCoverUsed = await firestore.runTransaction(async (transaction) => {
    const record = await findCustomBook(book.id, transaction);
    if (
      sanitizedCover === null ||
      record === null ||
      (await findCreatorId(record, transaction)) !== uid
    ) {
      return false;
    }
    // A later version means an edit, which a resend must not undo.
    if (!record.hasCover && record.coverVersion === 0) {
      requireNotSuspended(await requireUser(uid, transaction));
      transaction.update(getBookReference(book.id), { hasCover: true });
      transaction.set(getCoverReference(book.id), sanitizedCover);
    }
    return true;
  });
  return { bookId: book.id, isCoverUsed };
});
