import { getRoomSubjectId } from '../rooms/room';
import { isMessageRemoved, type Message } from './message';

export const END_PERCENT = 100;
const QUARTER_PERCENTS = [0, 25, 50, 75, END_PERCENT];

/** The fields that say from where a message is safe to read. */
export type MessagePosition = Pick<Message, 'bookId' | 'progressPercent' | 'isSpoiler'>;
type PositionedMessage = MessagePosition & Pick<Message, 'roomId'>;

/** A book room's id decides, because format version 1 stored no `bookId` and a merge changes it. */
export function getMessageBookId(message: PositionedMessage): string | null {
  return getRoomSubjectId(message.roomId, 'book') ?? message.bookId;
}

/**
 * Returns null for a message about no book. Format version 1 stored no position for an author with
 * a private list, who could be anywhere in the book, so such a message is safe only at the end.
 */
export function getSafePercent(message: PositionedMessage): number | null {
  return getMessageBookId(message) === null ? null : (message.progressPercent ?? END_PERCENT);
}

/** `getReadPercent` returns how much of a book the viewer has read. */
export function isSpoilerFor(
  message: PositionedMessage & Pick<Message, 'authorId' | 'hidden' | 'isDeleted'>,
  viewerId: string,
  getReadPercent: (bookId: string) => number,
): boolean {
  if (message.authorId === viewerId || isMessageRemoved(message)) {
    return false;
  }
  const bookId = getMessageBookId(message);
  return (
    message.isSpoiler ||
    (bookId !== null && (getSafePercent(message) ?? 0) > getReadPercent(bookId))
  );
}

/** Returns the position of `reply`, raised to that of the message it answers. */
export function inheritPosition(
  reply: PositionedMessage,
  quotedMessage: PositionedMessage,
): MessagePosition {
  const isSpoiler = reply.isSpoiler || quotedMessage.isSpoiler;
  const bookId = getMessageBookId(quotedMessage);
  if (bookId === null) {
    return { bookId: reply.bookId, progressPercent: reply.progressPercent, isSpoiler };
  }
  const ownPercent = getMessageBookId(reply) === bookId ? getSafePercent(reply) : null;
  const progressPercent = Math.max(ownPercent ?? END_PERCENT, getSafePercent(quotedMessage) ?? 0);
  return { bookId, progressPercent, isSpoiler };
}

export function isQuarterPercent(percent: number): boolean {
  return QUARTER_PERCENTS.includes(percent);
}

export function roundUpToQuarter(percent: number): number {
  return QUARTER_PERCENTS.find((quarter) => quarter >= percent) ?? END_PERCENT;
}

/**
 * Returns the positions that an author can choose, in ascending order. The last is the default.
 * `presetPercents` are the ones on offer between the two bounds, such as a club's milestones.
 */
export function listPositionChoices(
  authorPercent: number,
  minPercent: number,
  presetPercents = QUARTER_PERCENTS,
): number[] {
  const presets = presetPercents.filter(
    (percent) => percent > minPercent && percent < authorPercent,
  );
  return authorPercent > minPercent ? [minPercent, ...presets, authorPercent] : [minPercent];
}
