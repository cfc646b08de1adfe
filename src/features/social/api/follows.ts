import { AppError, followSchema, getFollowId, type PublicProfile } from '@inkgrove/domain';
import {
  deleteDoc,
  type DocumentReference,
  limit,
  orderBy,
  query,
  serverTimestamp,
  setDoc,
  where,
} from 'firebase/firestore';

import { fetchPage, type Page, type PageCursor } from '@/lib/firebase/fetchDocuments';
import { getCollection, getDocumentReference } from '@/lib/firebase/references';
import { type Observer, subscribeToQuery, type Unsubscribe } from '@/lib/firebase/subscriptions';
import { getErrorReason } from '@/lib/getErrorReason';
import { requireOnline } from '@/lib/session/requireOnline';
import type { Session } from '@/lib/session/Session';

import { fetchProfiles, PROFILE_PAGE_SIZE } from './profiles';

const FIELDS_BY_DIRECTION = {
  followers: { ownField: 'followeeId', otherField: 'followerId' },
  following: { ownField: 'followerId', otherField: 'followeeId' },
} as const;

export type FollowDirection = keyof typeof FIELDS_BY_DIRECTION;

function getFollowReference({ firebase, uid }: Session, followeeId: string): DocumentReference {
  return getDocumentReference(firebase, 'follows', getFollowId(uid, followeeId));
}

/** Emits true only once the server holds the follow, since the rules open a list from then on. */
export function subscribeToIsFollowing(
  { firebase, uid }: Session,
  followeeId: string,
  { onData, onError }: Observer<boolean>,
): Unsubscribe {
  const followQuery = query(
    getCollection(firebase, 'follows'),
    where('followerId', '==', uid),
    where('followeeId', '==', followeeId),
    limit(1),
  );
  return subscribeToQuery(followQuery, followSchema, {
    onData: (follows, pendingIds) => onData(follows.some(({ id }) => !pendingIds.has(id))),
    onError,
  });
}

export async function createFollow(session: Session, followeeId: string): Promise<void> {
  requireOnline(session);
  try {
    await setDoc(getFollowReference(session, followeeId), {
      followerId: session.uid,
      followeeId,
      createdAt: serverTimestamp(),
    });
  } catch (error) {
    // A denial usually means a block, which the user must not be able to tell from a server fault.
    throw getErrorReason(error) === 'permission_denied'
      ? new AppError('unknown', `the rules denied a follow of followeeId ${followeeId}`)
      : error;
  }
}

export async function deleteFollow(session: Session, followeeId: string): Promise<void> {
  requireOnline(session);
  await deleteDoc(getFollowReference(session, followeeId));
}

/** Lists the user's followers or followees, latest follow first. */
export async function fetchFollowProfiles(
  session: Session,
  direction: FollowDirection,
  cursor: PageCursor,
): Promise<Page<PublicProfile>> {
  const { ownField, otherField } = FIELDS_BY_DIRECTION[direction];
  const followQuery = query(
    getCollection(session.firebase, 'follows'),
    where(ownField, '==', session.uid),
    orderBy('createdAt', 'desc'),
  );
  const { items, nextCursor } = await fetchPage(
    followQuery,
    followSchema,
    PROFILE_PAGE_SIZE,
    cursor,
  );
  const userIds = items.map((follow) => follow[otherField]);
  return { items: await fetchProfiles(session, userIds), nextCursor };
}
