import {
  type Message,
  messageSchema,
  type Room,
  type RoomFields,
  roomSchema,
} from '@inkgrove/domain';
import { type DocumentData, FieldValue, GrpcStatus } from 'firebase-admin/firestore';

import { getCollection, getMessageCollection, readDocument } from '../lib/documents';

export function findRoom(roomId: string): Promise<Room | null> {
  return readDocument(getCollection('rooms').doc(roomId), roomSchema);
}

export function findMessage(roomId: string, messageId: string): Promise<Message | null> {
  return readDocument(getMessageCollection(roomId).doc(messageId), messageSchema);
}

export function createRoomDocument(fields: RoomFields): DocumentData {
  return {
    ...fields,
    memberCount: 0,
    lastMessageAt: null,
    createdAt: FieldValue.serverTimestamp(),
  };
}

export function createMemberDocument(roomId: string, userId: string): DocumentData {
  return { roomId, userId, joinedAt: FieldValue.serverTimestamp(), lastReadAt: null };
}

/** A room's id derives from its subject, so a concurrent request has created the same room. */
export function ignoreAlreadyExistsError(error: { code?: unknown }): void {
  if (error.code !== GrpcStatus.ALREADY_EXISTS) {
    throw error;
  }
}
