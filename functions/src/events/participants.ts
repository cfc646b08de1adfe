import type { Event } from '@inkgrove/domain';
import {
  type DocumentData,
  FieldValue,
  Timestamp,
  type Transaction,
} from 'firebase-admin/firestore';

import { hasBlocked } from '../lib/blocks';
import { createNotification, type NotificationInput } from '../notifications/createNotification';

/** Returns the fields that a waitlist entry and an attendance share. */
export function createParticipantFields(
  event: Event,
  userId: string,
  handle: string,
): DocumentData {
  return {
    eventId: event.id,
    userId,
    handle,
    hostId: event.hostId,
    eventEndsAt: Timestamp.fromMillis(event.endsAt),
    joinedAt: FieldValue.serverTimestamp(),
  };
}

/** False when the host is deleted, or when either user has blocked the other. */
export async function canAttend(
  { hostId }: Event,
  userId: string,
  transaction?: Transaction,
): Promise<boolean> {
  return (
    hostId !== null &&
    !(await hasBlocked(hostId, userId, transaction)) &&
    !(await hasBlocked(userId, hostId, transaction))
  );
}

export async function notifyParticipants(
  event: Event,
  participants: { userId: string }[],
  fields: Pick<NotificationInput, 'type' | 'sourceId' | 'changedFields'>,
): Promise<void> {
  const subject = { subjectId: event.id, subjectTitle: event.title, actorId: event.hostId };
  await Promise.all(
    participants.map(({ userId }) => createNotification({ userId, ...subject, ...fields })),
  );
}
