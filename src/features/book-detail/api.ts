import {
  mergeBooksContract,
  updateCustomBookContract,
  type UpdateCustomBookRequest,
  withdrawCustomBookContract,
} from '@inkgrove/domain';

import { callFunction } from '@/lib/firebase/callFunction';
import type { Session } from '@/lib/session/Session';

/** Returns the book's id, which changes when the edit makes it a different book. */
export async function updateCustomBook(
  session: Session,
  request: UpdateCustomBookRequest,
): Promise<string> {
  return (await callFunction(session.firebase, updateCustomBookContract, request)).bookId;
}

export async function withdrawCustomBook(session: Session, bookId: string): Promise<void> {
  await callFunction(session.firebase, withdrawCustomBookContract, { bookId });
}

export async function mergeBooks(
  session: Session,
  request: { duplicateId: string; bookId: string },
): Promise<void> {
  await callFunction(session.firebase, mergeBooksContract, request);
}
