import {
  type Book,
  createBookRoomContract,
  type Genre,
  listQueryPrefixes,
  PUBLIC_ROOM_KINDS,
  type Room,
  roomSchema,
} from '@inkgrove/domain';
import { FieldPath, limit, orderBy, query, where } from 'firebase/firestore';

import { callFunction } from '@/lib/firebase/callFunction';
import {
  fetchDocuments,
  fetchPage,
  type Page,
  type PageCursor,
} from '@/lib/firebase/fetchDocuments';
import { getCollection, getDocumentReference } from '@/lib/firebase/references';
import { type Observer, subscribeToDocument, type Unsubscribe } from '@/lib/firebase/subscriptions';
import { requireOnline } from '@/lib/session/requireOnline';
import type { Session } from '@/lib/session/Session';

export const MAX_ROOM_SEARCH_RESULTS = 20;

/** The first element of the key of every room query. */
export const ROOMS_QUERY_KEY = 'rooms';

export function subscribeToRoom(
  session: Session,
  roomId: string,
  observer: Observer<Room | null>,
): Unsubscribe {
  return subscribeToDocument(
    getDocumentReference(session.firebase, 'rooms', roomId),
    roomSchema,
    observer,
  );
}

export async function fetchGenreRooms(session: Session, genres: readonly Genre[]): Promise<Room[]> {
  if (genres.length === 0) {
    return [];
  }
  const rooms = getCollection(session.firebase, 'rooms');
  return fetchDocuments(
    query(rooms, where('kind', '==', 'genre'), where('genre', 'in', genres), limit(genres.length)),
    roomSchema,
  );
}

/** Orders by the last message, with rooms that have none at the end. */
export function fetchBookRoomPage(
  session: Session,
  pageSize: number,
  cursor: PageCursor,
): Promise<Page<Room>> {
  const rooms = getCollection(session.firebase, 'rooms');
  const orderedQuery = query(rooms, where('kind', '==', 'book'), orderBy('lastMessageAt', 'desc'));
  return fetchPage(orderedQuery, roomSchema, pageSize, cursor);
}

/** Returns rooms whose name or author has a word that starts with each word of `queryText`. */
export async function fetchRoomsByPrefix(session: Session, queryText: string): Promise<Room[]> {
  const filters = listQueryPrefixes(queryText).map((prefix) =>
    where(new FieldPath('searchPrefixes', prefix), '==', true),
  );
  if (filters.length === 0) {
    return [];
  }
  const rooms = getCollection(session.firebase, 'rooms');
  const publicRooms = query(rooms, where('kind', 'in', PUBLIC_ROOM_KINDS));
  return fetchDocuments(query(publicRooms, ...filters, limit(MAX_ROOM_SEARCH_RESULTS)), roomSchema);
}

/**
 * Takes at most 30 ids, the limit of an `in` filter. It filters by a field, because the rules deny
 * a filter by document id that names a missing room.
 */
export async function fetchBookRooms(session: Session, bookIds: string[]): Promise<Room[]> {
  if (bookIds.length === 0) {
    return [];
  }
  const rooms = getCollection(session.firebase, 'rooms');
  return fetchDocuments(
    query(
      rooms,
      where('kind', '==', 'book'),
      where('bookId', 'in', bookIds),
      limit(bookIds.length),
    ),
    roomSchema,
  );
}

export async function createBookRoom(session: Session, book: Book): Promise<Room> {
  requireOnline(session);
  const { room } = await callFunction(session.firebase, createBookRoomContract, {
    bookId: book.id,
    unsyncedBook: book,
  });
  return room;
}
