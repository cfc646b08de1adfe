import { type Book, createCustomBookContract, saveEntryCoverContract } from '@inkgrove/domain';

import { callFunction } from '@/lib/firebase/callFunction';
import { getErrorReason } from '@/lib/getErrorReason';
import type { Session } from '@/lib/session/Session';

/** Safe to repeat. Returns whether `jpegBase64` is the shared book's cover. */
export async function uploadCustomBook(
  session: Session,
  { id: bookId, title, author, year, totalPages }: Book,
  jpegBase64: string | null,
): Promise<boolean> {
  const cover = jpegBase64 === null ? null : { jpegBase64 };
  const request = { bookId, title, author, year, totalPages, cover };
  try {
    return (await callFunction(session.firebase, createCustomBookContract, request)).isCoverUsed;
  } catch (error) {
    // A moderator has hidden the book, which the reader's entry shows; no retry can change that.
    if (getErrorReason(error) === 'book_not_found') {
      return false;
    }
    throw error;
  }
}

export async function uploadEntryCover(
  session: Session,
  request: { bookId: string; coverId: string; jpegBase64: string },
): Promise<void> {
  await callFunction(session.firebase, saveEntryCoverContract, request);
}
