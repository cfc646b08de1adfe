import {
  calculateLevel,
  formatUtcDate,
  getStarEventId,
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

async function isAtDailyCap({ userId, action }: StarAward, utcDate: string): Promise<boolean> {
  if (action !== 'send_message') {
    return false;
  }
  const query = getCollection('starEvents')
    .where('userId', '==', userId)
    .where('action', '==', action)
    .where('utcDate', '==', utcDate)
    .limit(MAX_MESSAGE_STARS_PER_DAY);
  return (await countDocuments(query)) >= MAX_MESSAGE_STARS_PER_DAY;
}

/** Creates the StarEvent and updates stars and level in one transaction. Safe to repeat. */
export async function awardStars(award: StarAward): Promise<void> {
  const { userId, action, targetId, targetTitle, occurredAt = Date.now() } = award;
  const utcDate = formatUtcDate(occurredAt);
  // Messages past the cap skip the transaction, so they do not contend for the user document.
  if (await isAtDailyCap(award, utcDate)) {
    return;
  }

  const starEventReference = getCollection('starEvents').doc(
    getStarEventId(userId, action, targetId),
  );
  await firestore.runTransaction(async (transaction) => {
    const user = await findUser(userId, transaction);
    const starEvent = await transaction.get(starEventReference);
    // Every award writes the user document, so reading it serializes this count without a query lock.
    if (user === null || starEvent.exists || (await isAtDailyCap(award, utcDate))) {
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
      utcDate,
      createdAt: FieldValue.serverTimestamp(),
    });
    transaction.update(getCollection('users').doc(userId), totals);
    if (!user.isAnonymous) {
      transaction.update(getCollection('publicProfiles').doc(userId), totals);
    }
  });
}
