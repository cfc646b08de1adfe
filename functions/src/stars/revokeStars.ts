import { calculateLevel, getStarEventId, starEventSchema, type User } from '@inkgrove/domain';
import type { DocumentReference, Transaction } from 'firebase-admin/firestore';

import { getCollection, readDocument } from '../lib/documents';
import { findUser } from '../lib/users';
import type { StarAward } from './awardStars';

interface StarRevocation {
  user: User;
  starEventReference: DocumentReference;
  points: number;
}

/** Reads what `applyStarRevocations` needs. `awards` holds at most one award for each user. */
export async function planStarRevocations(
  transaction: Transaction,
  awards: Pick<StarAward, 'userId' | 'action' | 'targetId'>[],
): Promise<StarRevocation[]> {
  const revocations = await Promise.all(
    awards.map(async ({ userId, action, targetId }) => {
      const starEventId = getStarEventId(userId, action, targetId);
      const starEventReference = getCollection('starEvents').doc(starEventId);
      const user = await findUser(userId, transaction);
      const starEvent = await readDocument(starEventReference, starEventSchema, transaction);
      return user && starEvent && { user, starEventReference, points: starEvent.points };
    }),
  );
  return revocations.filter((revocation) => revocation !== null);
}

/** Deletes the StarEvents, so that each can be awarded again, and lowers stars and level. */
export function applyStarRevocations(
  transaction: Transaction,
  revocations: StarRevocation[],
): void {
  for (const { user, starEventReference, points } of revocations) {
    const stars = Math.max(0, user.stars - points);
    const totals = { stars, level: calculateLevel(stars) };
    transaction.delete(starEventReference);
    transaction.update(getCollection('users').doc(user.id), totals);
    if (!user.isAnonymous) {
      transaction.update(getCollection('publicProfiles').doc(user.id), totals);
    }
  }
}
