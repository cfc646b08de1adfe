import { DAY_MS, type Follow, getFollowId } from '@inkgrove/domain';

import { getCollection } from '../../functions/src/lib/documents';
import { getReaderId, READER_NAMES, type ReaderName } from './readers';
import { writeDocuments } from './writeDocuments';

const FOLLOWEES_BY_FOLLOWER: Partial<Record<ReaderName, ReaderName[]>> = {
  ana: ['mira', 'theo', 'kenji', 'priya', 'ines'],
  mira: ['ana', 'deniz', 'noor', 'kwame'],
  noor: ['mira', 'deniz'],
  theo: ['mira', 'ana'],
  deniz: ['mira'],
  kenji: ['theo'],
  priya: ['ana', 'kenji'],
  juno: ['theo'],
};

/** Needs the triggers enabled: they fill each feed and update the follower counts. */
export async function seedFollows(now: number): Promise<void> {
  const follows = READER_NAMES.flatMap((followerName) =>
    (FOLLOWEES_BY_FOLLOWER[followerName] ?? []).map((followeeName, index): Follow => {
      const followerId = getReaderId(followerName);
      const followeeId = getReaderId(followeeName);
      const createdAt = now - (index + 1) * 10 * DAY_MS;
      return { id: getFollowId(followerId, followeeId), followerId, followeeId, createdAt };
    }),
  );
  await writeDocuments(getCollection('follows'), follows);

  // Ana approves her followers, and has one request to answer.
  const [followerId, followeeId] = [getReaderId('kwame'), getReaderId('ana')];
  await getCollection('users').doc(followeeId).update({ requiresFollowApproval: true });
  const id = getFollowId(followerId, followeeId);
  const request: Follow = { id, followerId, followeeId, createdAt: now - DAY_MS };
  await writeDocuments(getCollection('followRequests'), [request]);
}
