import { DAY_MS, type Event, EVENT_ROOM_RETENTION_DAYS, getEventRoomId } from '@inkgrove/domain';
import {
  type DocumentData,
  FieldValue,
  type Query,
  Timestamp,
  type Transaction,
} from 'firebase-admin/firestore';

import { firestore } from '../lib/admin';
import { getCollection } from '../lib/documents';
import {
  addPrivateRoomMember,
  createPrivateRoom,
  deletePrivateRoom,
  removePrivateRoomMember,
  updatePrivateRoom,
} from '../rooms/privateRooms';
import { readClubMemberIds } from './eventAudience';
import { findEvent, getEventReference, readParticipants } from './eventDocuments';

// An event's conversation is a room whose members are its host and attendees.

export function createEventRoom(transaction: Transaction, event: Event): void {
  const { id, title, book, hostId } = event;
  createPrivateRoom(transaction, { kind: 'event', id, name: title, book });
  if (hostId !== null) {
    addPrivateRoomMember(transaction, getEventRoomId(id), hostId);
  }
}

export function updateEventRoom(transaction: Transaction, { id, title, book }: Event): void {
  updatePrivateRoom(transaction, { kind: 'event', id, name: title, book });
}

export async function hasEventRoom(transaction: Transaction, eventId: string): Promise<boolean> {
  return (await transaction.get(getCollection('rooms').doc(getEventRoomId(eventId)))).exists;
}

/**
 * Makes the room agree with the event: its name, book and members. A hidden event's room has no
 * members, so nobody reads or writes in it. An open event gets a room if it has none.
 */
export async function syncEventRoom(eventId: string): Promise<void> {
  await firestore.runTransaction((transaction) => writeEventRoom(transaction, eventId));
}

export async function writeEventRoom(transaction: Transaction, eventId: string): Promise<void> {
  const roomId = getEventRoomId(eventId);
  const event = await findEvent(eventId, transaction);
  const hasRoom = await hasEventRoom(transaction, eventId);
  if (event === null || (!hasRoom && event.status !== 'scheduled')) {
    return;
  }
  const attendances = await readParticipants(transaction, 'attendances', eventId);
  const members = await transaction.get(getCollection('roomMembers').where('roomId', '==', roomId));
  const clubMemberIds = await readClubMemberIds(event, transaction);

  const storedIds = members.docs.map((member) => String(member.get('userId')));
  const expectedIds = attendances
    .map(({ userId }) => userId)
    .concat(event.hostId ?? [])
    .filter((userId) => !event.hidden && (clubMemberIds?.includes(userId) ?? true));
  const writeRoom = hasRoom ? updatePrivateRoom : createPrivateRoom;
  writeRoom(transaction, { kind: 'event', id: eventId, name: event.title, book: event.book });
  for (const userId of expectedIds.filter((id) => !storedIds.includes(id))) {
    addPrivateRoomMember(transaction, roomId, userId);
  }
  for (const userId of storedIds.filter((id) => !expectedIds.includes(id))) {
    removePrivateRoomMember(transaction, roomId, userId);
  }
}

/** The event's fields that schedule its room's deletion. */
export function createRoomExpiryFields(now: number): DocumentData {
  return { roomExpiresAt: Timestamp.fromMillis(now + EVENT_ROOM_RETENTION_DAYS * DAY_MS) };
}

export function queryEventsWithExpiredRoom(now: number): Query {
  return getCollection('events').where('roomExpiresAt', '<=', Timestamp.fromMillis(now));
}

export async function deleteEventRoom(eventId: string): Promise<void> {
  await deletePrivateRoom(getEventRoomId(eventId));
  await getEventReference(eventId).update({ roomExpiresAt: FieldValue.delete() });
}
