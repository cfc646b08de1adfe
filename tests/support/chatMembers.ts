import { type ListEntry, MINUTE_MS } from '@inkgrove/domain';

import { createTestUser } from './createTestUser';
import { buildBook, type UserOptions } from './factories';
import { createTestListEntry } from './listEntries';
import { addRoomMember, createTestRoom } from './rooms';

/** Creates a book's room with a member who joined a minute ago. `percent` lists the book for them. */
export async function createMemberInRoom(percent?: number, userOptions?: UserOptions) {
  const book = buildBook({ totalPages: 300 });
  const room = await createTestRoom(book);
  const member = { book, roomId: room.id, path: `/room/${room.id}` };
  return { ...member, ...(await addReadingMember(member, percent, userOptions)) };
}

export async function addReadingMember(
  { book, roomId }: { book: ListEntry['book']; roomId: string },
  percent?: number,
  userOptions?: UserOptions,
) {
  const user = await createTestUser(userOptions);
  await addRoomMember(roomId, user.uid, Date.now() - MINUTE_MS);
  if (percent !== undefined) {
    const status = percent === 100 ? 'read' : 'reading';
    await createTestListEntry(user, { book, status, percent, currentPage: percent * 3 });
  }
  return { user };
}
