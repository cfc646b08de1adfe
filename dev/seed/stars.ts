import { calculateLevel, getStarEventId, STAR_POINTS, type StarEvent } from '@inkgrove/domain';
import { AggregateField } from 'firebase-admin/firestore';

import { getCollection } from '../../functions/src/lib/documents';
import { requireUser } from '../../functions/src/lib/users';
import type { StarAward } from '../../functions/src/stars/awardStars';
import { writeDocuments } from './writeDocuments';

export type DatedStarAward = Required<StarAward>;

function createStarEvent({ occurredAt, ...award }: DatedStarAward): StarEvent {
  return {
    ...award,
    id: getStarEventId(award.userId, award.action, award.targetId),
    points: STAR_POINTS[award.action],
    createdAt: occurredAt,
  };
}

async function recalculateStars(userId: string): Promise<void> {
  const snapshot = await getCollection('starEvents')
    .where('userId', '==', userId)
    .aggregate({ stars: AggregateField.sum('points') })
    .get();
  const { stars } = snapshot.data();
  const totals = { stars, level: calculateLevel(stars) };

  await getCollection('users').doc(userId).update(totals);
  if (!(await requireUser(userId)).isAnonymous) {
    await getCollection('publicProfiles').doc(userId).update(totals);
  }
}

/** Stores StarEvents dated in the past, which `awardStars` cannot, and updates each user's total. */
export async function seedStars(awards: DatedStarAward[]): Promise<void> {
  await writeDocuments(getCollection('starEvents'), awards.map(createStarEvent));
  const userIds = new Set(awards.map(({ userId }) => userId));
  await Promise.all([...userIds].map(recalculateStars));
}
