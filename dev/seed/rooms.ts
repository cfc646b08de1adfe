import {
  createBookRoomFields,
  createGenreRoomFields,
  DAY_MS,
  getRoomMemberId,
  MINUTE_MS,
  type Room,
  type RoomMember,
} from '@inkgrove/domain';

import { getCollection } from '../../functions/src/lib/documents';
import { ensureGenreRooms } from '../../functions/src/rooms/ensureGenreRooms';
import { getCatalogBook } from './catalogBooks';
import { type Conversation, CONVERSATIONS } from './conversations';
import { seedMessages } from './messages';
import { getReaderId } from './readers';
import { seedStars } from './stars';
import { writeDocuments } from './writeDocuments';

const ROOM_AGE_MS = 9 * DAY_MS;

/** Stores a room, its authors as its members, and their messages. */
async function seedConversation(
  { room: subject, minutesSinceLastMessage, messages }: Conversation,
  now: number,
): Promise<void> {
  const fields =
    'genre' in subject
      ? createGenreRoomFields(subject.genre)
      : createBookRoomFields(getCatalogBook(subject.title));
  const roomId = fields.conversationId;
  const lastMessageAt = now - minutesSinceLastMessage * MINUTE_MS;
  const createdAt = lastMessageAt - ROOM_AGE_MS;
  const memberIds = [...new Set(messages.map(([authorName]) => getReaderId(authorName)))];
  const room: Room = {
    ...fields,
    id: roomId,
    memberCount: memberIds.length,
    lastMessageAt,
    createdAt,
  };
  const members = memberIds.map((userId): RoomMember => ({
    id: getRoomMemberId(roomId, userId),
    roomId,
    userId,
    joinedAt: createdAt,
    lastReadAt: null,
  }));

  await writeDocuments(getCollection('rooms'), [room]);
  await writeDocuments(getCollection('roomMembers'), members);
  await seedStars(
    memberIds.map((userId) => ({
      userId,
      action: 'join_room',
      targetId: roomId,
      targetTitle: room.name,
      occurredAt: createdAt,
    })),
  );
  await seedMessages(room, messages, lastMessageAt);
}

export async function seedRooms(now: number): Promise<void> {
  for (const conversation of CONVERSATIONS) {
    await seedConversation(conversation, now);
  }
  await ensureGenreRooms();
}
