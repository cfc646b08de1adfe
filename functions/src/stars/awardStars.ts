import {
  calculateLevel,
  formatUtcDate,
  getStarEventId,
  getTimeZoneOffsetMs,
  MAX_MESSAGE_STARS_PER_DAY,
  STAR_POINTS,
  type StarAction,
} from '@inkgrove/domain';
import { FieldValue } from 'firebase-admin/firestore';

import { firestore } from '../lib/admin';
import { countDocuments, getCollection } from '../lib/documents';
import { findUser } from '../lib/users';

export interface StarAward {
  userId: string;
  action: StarAction;
  /** The book, room, message or event; each is awarded once per user and action. */
  targetId: string;
  targetTitle: string;
  /** Epoch milliseconds of the action, such as a message's `sentAt`. Defaults to now. */
  occurredAt?: number;
}

/** Returns the user's calendar date at `time`, as YYYY-MM-DD, or null for a deleted user. */
async function readLocalDate(userId: string, time: number): Promise<string | null> {
  const user = await findUser(userId);
  return user && formatUtcDate(time + getTimeZoneOffsetMs(time, user.timeZone));
}

/** Counts by date, not since midnight, so that a change of time zone starts no extra day. */
async function isAtDailyCap({ userId, action }: StarAward, localDate: string): Promise<boolean> {
  if (action !== 'send_message') {
    return false;
  }
  const query = getCollection('starEvents')
    .where('userId', '==', userId)
    .where('action', '==', action)
    .where('localDate', '==', localDate)
    .limit(MAX_MESSAGE_STARS_PER_DAY);
  return (await countDocuments(query)) >= MAX_MESSAGE_STARS_PER_DAY;
}

/** Creates the StarEvent and updates stars and level in one transaction. Safe to repeat. */
export async function awardStars(award: StarAward): Promise<void> {
  const { userId, action, targetId, targetTitle, occurredAt = Date.now() } = award;
  const localDate = await readLocalDate(userId, occurredAt);
  // Messages past the cap skip the transaction, so they do not contend for the user document.
  if (localDate === null || (await isAtDailyCap(award, localDate))) {
    return;
  }

  const starEventReference = getCollection('starEvents').doc(
    getStarEventId(userId, action, targetId),
  );
  await firestore.runTransaction(async (transaction) => {
    const user = await findUser(userId, transaction);
    const starEvent = await transaction.get(starEventReference);
    // Every award writes the user document, so reading it serializes this count without a query lock.
    if (user === null || starEvent.exists || (await isAtDailyCap(award, localDate))) {
      return;
    }

    const points = STAR_POINTS[action];
    const totals = { stars: user.stars + points, level: calculateLevel(user.stars + points) };
    transaction.create(starEventReference, {
      userId,
      action,
      points,
      targetId,
      targetTitle,
      localDate,
      createdAt: FieldValue.serverTimestamp(),
    });
    transaction.update(getCollection('users').doc(userId), totals);
    if (!user.isAnonymous) {
      transaction.update(getCollection('publicProfiles').doc(userId), totals);
    }
  });
}
