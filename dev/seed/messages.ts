import { getReactionId, type Message, MINUTE_MS, type Reaction, type Room } from '@inkgrove/domain';

import { getCollection, getMessageCollection } from '../../functions/src/lib/documents';
import { requireUser } from '../../functions/src/lib/users';
import type { Conversation, MessageOptions } from './conversations';
import { getReaderId, READER_NAMES } from './readers';
import { type DatedStarAward, seedStars } from './stars';
import { writeDocuments } from './writeDocuments';

const MESSAGE_INTERVAL_MS = 7 * MINUTE_MS;

function getMessageId(roomId: string, index: number): string {
  return `${roomId}-message-${index}`;
}

function countReactions({ reactions = {} }: MessageOptions): Message['reactionCounts'] {
  const reactionCounts: Message['reactionCounts'] = {};
  for (const type of Object.values(reactions)) {
    reactionCounts[type] = (reactionCounts[type] ?? 0) + 1;
  }
  return reactionCounts;
}

function createReactions(
  { id: messageId, roomId, sentAt }: Message,
  { reactions = {} }: MessageOptions,
): Reaction[] {
  return READER_NAMES.flatMap((name) => {
    const type = reactions[name];
    const userId = getReaderId(name);
    const id = getReactionId(roomId, messageId, userId);
    return type ? [{ id, roomId, messageId, userId, type, createdAt: sentAt + MINUTE_MS }] : [];
  });
}

export async function seedMessages(
  room: Pick<Room, 'id' | 'name' | 'bookId'>,
  messages: Conversation['messages'],
  lastMessageAt: number,
): Promise<void> {
  const awards: DatedStarAward[] = [];
  for (const [index, [authorName, body, options = {}]] of messages.entries()) {
    const author = await requireUser(getReaderId(authorName));
    const { replyToIndex, isSpoiler = false } = options;
    const quotedOptions = replyToIndex === undefined ? undefined : messages[replyToIndex]?.[2];
    const progressPercent = options.progressPercent ?? quotedOptions?.progressPercent ?? 0;
    const message: Message = {
      id: getMessageId(room.id, index),
      roomId: room.id,
      authorId: author.id,
      authorHandle: author.handle,
      authorLevel: author.level,
      body,
      sentAt: lastMessageAt - (messages.length - 1 - index) * MESSAGE_INTERVAL_MS,
      hidden: false,
      isDeleted: false,
      replyToId: replyToIndex === undefined ? null : getMessageId(room.id, replyToIndex),
      bookId: room.bookId,
      progressPercent: room.bookId === null ? null : progressPercent,
      isSpoiler,
      reactionCounts: countReactions(options),
    };
    await writeDocuments(getMessageCollection(room.id), [message]);
    await writeDocuments(getCollection('reactions'), createReactions(message, options));
    awards.push({
      userId: author.id,
      action: 'send_message',
      targetId: message.id,
      targetTitle: room.name,
      occurredAt: message.sentAt,
    });
  }
  await seedStars(awards);
}
