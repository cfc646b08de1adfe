import { type Book, createCustomBookContract } from '@inkgrove/domain';

import { callFunction } from '@/lib/firebase/callFunction';
import type { Session } from '@/lib/session/Session';

/** Sends a custom book with the cover saved under its id. Safe to repeat. */
export async function uploadCustomBook(session: Session, book: Book): Promise<void> {
  const { id: bookId, title, author, year, totalPages } = book;
  const jpegBase64 = book.hasCover ? await session.covers.readCover(bookId) : null;
  await callFunction(session.firebase, createCustomBookContract, {
    bookId,
    title,
    author,
    year,
    totalPages,
    cover: jpegBase64 === null ? null : { jpegBase64 },
  });
}
