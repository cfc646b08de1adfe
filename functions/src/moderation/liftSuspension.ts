// An inherited suspension is a copy of its end time, so that time finds every account and record
// that has it.
import {
  isSuspended,
  type ModerationAction,
  moderationActionSchema,
  type User,
} from '@inkgrove/domain';
import { type DocumentReference, Timestamp, type Transaction } from 'firebase-admin/firestore';

import { findSuspensionRecords } from '../accounts/suspensionRecords';
import { getCollection, readDocuments } from '../lib/documents';
import { findUser } from '../lib/users';
import { writeNotification } from '../notifications/createNotification';

interface SuspensionLift {
  actionId: string;
  users: { user: User; remainingEndTime: number | null }[];
  records: DocumentReference[];
  /** The end of the author's earlier suspension, which replaces this one in `records`. */
  inheritedEndTime: number | null;
}

/** Returns the ends of the suspensions that other decisions than `actionId` gave the user. */
async function readOtherEndTimes(
  transaction: Transaction,
  userId: string | null,
  actionId: string,
): Promise<number[]> {
  if (userId === null) {
    return [];
  }
  const query = getCollection('moderationActions').where('suspendedUserId', '==', userId);
  return (await readDocuments(query, moderationActionSchema, transaction))
    .filter(({ id, undoneAt }) => id !== actionId && undoneAt === null)
    .flatMap(({ suspendedUntil }) => suspendedUntil ?? []);
}

function findLatestTime(times: number[]): number | null {
  return times.length === 0 ? null : Math.max(...times);
}

/** Reads what `applySuspensionLift` needs. Returns null when `action` suspended nobody. */
export async function planSuspensionLift(
  transaction: Transaction,
  { id: actionId, suspendedUntil: endTime, moderationCase }: ModerationAction,
): Promise<SuspensionLift | null> {
  if (endTime === null) {
    return null;
  }
  const { authorId } = moderationCase.content;
  const authorEndTimes = await readOtherEndTimes(transaction, authorId, actionId);
  const earlierEndTimes = authorEndTimes.filter((time) => time < endTime);

  // Outside the transaction, so that it locks no range of `users`. Each match is read again in it.
  const { docs } = await getCollection('users')
    .where('suspendedUntil', '==', Timestamp.fromMillis(endTime))
    .get();
  const users: SuspensionLift['users'] = [];
  for (const { id } of docs) {
    const user = await findUser(id, transaction);
    if (user?.suspendedUntil === endTime) {
      const ownEndTimes = await readOtherEndTimes(transaction, id, actionId);
      users.push({ user, remainingEndTime: findLatestTime([...earlierEndTimes, ...ownEndTimes]) });
    }
  }
  const records = await findSuspensionRecords(endTime);
  return { actionId, users, records, inheritedEndTime: findLatestTime(earlierEndTimes) };
}

/** Notifies a user only when this ends a suspension that was in force. */
export function applySuspensionLift(
  transaction: Transaction,
  { actionId, users, records, inheritedEndTime }: SuspensionLift,
): void {
  const now = Date.now();
  for (const { user, remainingEndTime } of users) {
    transaction.update(getCollection('users').doc(user.id), {
      suspendedUntil: remainingEndTime && Timestamp.fromMillis(remainingEndTime),
    });
    if (isSuspended(user, now) && !isSuspended({ suspendedUntil: remainingEndTime }, now)) {
      writeNotification(transaction, {
        userId: user.id,
        type: 'account_restored',
        subjectId: user.id,
        sourceId: actionId,
      });
    }
  }
  for (const record of records) {
    if (inheritedEndTime === null) {
      transaction.delete(record);
    } else {
      transaction.update(record, { expiresAt: Timestamp.fromMillis(inheritedEndTime) });
    }
  }
}
