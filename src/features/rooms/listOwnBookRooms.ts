import { getBookRoomId, isHiddenBook, type ListEntry, type Room } from '@inkgrove/domain';

/** The limit of an `in` filter, so that one query finds their rooms. */
const MAX_CANDIDATE_COUNT = 30;

export interface OwnBookRoom {
  /** The book's id. */
  id: string;
  entry: ListEntry;
  /** Null when nobody has opened the book's room yet. */
  room: Room | null;
}

function isOffered({ book }: ListEntry, joinTimes: Record<string, number>): boolean {
  return !isHiddenBook(book) && !(getBookRoomId(book.id) in joinTimes);
}

/** Returns the entries whose rooms to look up: those being read, then the latest edited. */
export function selectCandidateEntries(
  entries: ListEntry[],
  joinTimes: Record<string, number>,
): ListEntry[] {
  const getRank = ({ status }: ListEntry): number => Number(status === 'reading');
  return entries
    .filter((entry) => isOffered(entry, joinTimes))
    .sort((left, right) => getRank(right) - getRank(left) || right.updatedAt - left.updatedAt)
    .slice(0, MAX_CANDIDATE_COUNT);
}

/**
 * Returns the candidates, and any other listed book among `rooms`, without the joined ones. The
 * room with the latest message comes first, then the largest.
 */
export function listOwnBookRooms(
  entries: ListEntry[],
  joinTimes: Record<string, number>,
  rooms: Room[],
): OwnBookRoom[] {
  const roomsByBookId = new Map(rooms.map((room) => [room.bookId, room]));
  const offeredEntries = new Set([
    ...selectCandidateEntries(entries, joinTimes),
    ...entries.filter((entry) => roomsByBookId.has(entry.bookId) && isOffered(entry, joinTimes)),
  ]);
  return [...offeredEntries]
    .map((entry) => ({ id: entry.bookId, entry, room: roomsByBookId.get(entry.bookId) ?? null }))
    .sort(
      (left, right) =>
        (right.room?.lastMessageAt ?? 0) - (left.room?.lastMessageAt ?? 0) ||
        (right.room?.memberCount ?? 0) - (left.room?.memberCount ?? 0),
    );
}
