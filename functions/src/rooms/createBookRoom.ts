import {
  createBookRoomContract,
  createBookRoomFields,
  DAY_MS,
  getBookRoomId,
  MAX_NEW_ROOMS_PER_DAY,
} from '@inkgrove/domain';

import { publishBook } from '../books/publishBook';
import { requireBook } from '../books/resolveBook';
import { firestore } from '../lib/admin';
import { createCallable } from '../lib/createCallable';
import { createError } from '../lib/createError';
import { getCollection } from '../lib/documents';
import { type RateLimit, requireWithinRateLimit } from '../lib/rateLimits';
import { requireNotSuspended, requireUser } from '../lib/users';
import { createRoomDocument, findRoom, ignoreAlreadyExistsError } from './roomDocuments';

const NEW_ROOM_RATE_LIMIT: RateLimit = {
  name: 'createBookRoom',
  maxCount: MAX_NEW_ROOMS_PER_DAY,
  windowMs: DAY_MS,
  reason: 'room_limit',
};

async function insertBookRoom(bookId: string, uid: string): Promise<void> {
  requireNotSuspended(await requireUser(uid));
  await firestore.runTransaction(async (transaction) => {
    const book = await requireBook(bookId, transaction);
    const counter = await requireWithinRateLimit(transaction, NEW_ROOM_RATE_LIMIT, uid);
    counter.increment();
    transaction.create(
      getCollection('rooms').doc(getBookRoomId(bookId)),
      createRoomDocument(createBookRoomFields(book)),
    );
  });
}

export const createBookRoom = createCallable(createBookRoomContract, async (request, uid) => {
  const { id: bookId } = await publishBook(uid, request.bookId, request.unsyncedBook);
  const roomId = getBookRoomId(bookId);
  const existingRoom = await findRoom(roomId);
  if (existingRoom !== null) {
    return { room: existingRoom };
  }

  await insertBookRoom(bookId, uid).catch(ignoreAlreadyExistsError);
  const room = await findRoom(roomId);
  if (room === null) {
    throw createError(
      'not-found',
      'room_not_found',
      `rooms/${roomId} was deleted after its creation`,
    );
  }
  return { room };
});
