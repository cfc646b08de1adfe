import {
  acceptFollowRequestContract,
  AppError,
  followeeIndexSchema,
  followSchema,
  getFollowId,
  type PublicProfile,
  removeFollowerContract,
} from '@inkgrove/domain';
import {
  deleteDoc,
  type DocumentReference,
  getCountFromServer,
  orderBy,
  type Query,
  query,
  serverTimestamp,
  setDoc,
  where,
} from 'firebase/firestore';

import { callFunction } from '@/lib/firebase/callFunction';
import { fetchPage, type Page, type PageCursor } from '@/lib/firebase/fetchDocuments';
import { getCollection, getDocumentReference } from '@/lib/firebase/references';
import { type Observer, subscribeToQuery, type Unsubscribe } from '@/lib/firebase/subscriptions';
import { getErrorReason } from '@/lib/getErrorReason';
import { requireOnline } from '@/lib/session/requireOnline';
import type { Session } from '@/lib/session/Session';

import { fetchProfiles, PROFILE_PAGE_SIZE } from './profiles';

const FOLLOW_LISTS = {
  followers: { collectionId: 'follows', ownField: 'followeeId', otherField: 'followerId' },
  following: { collectionId: 'follows', ownField: 'followerId', otherField: 'followeeId' },
  requests: { collectionId: 'followRequests', ownField: 'followeeId', otherField: 'followerId' },
} as const;

export type FollowListName = keyof typeof FOLLOW_LISTS;
type FollowCollectionId = 'follows' | 'followRequests';

function getFollowReference(
  { firebase, uid }: Session,
  collectionId: FollowCollectionId,
  followeeId: string,
): DocumentReference {
  return getDocumentReference(firebase, collectionId, getFollowId(uid, followeeId));
}

function queryFollowList({ firebase, uid }: Session, listName: FollowListName): Query {
  const { collectionId, ownField } = FOLLOW_LISTS[listName];
  return query(getCollection(firebase, collectionId), where(ownField, '==', uid));
}

/** Emits whom the user follows. A trigger writes the index, so it lags behind a change. */
export function subscribeToFolloweeIds(
  { firebase, uid }: Session,
  { onData, onError }: Observer<ReadonlySet<string>>,
): Unsubscribe {
  // In the emulator, a listener on a missing document can miss its creation. A query does not.
  const indexQuery = query(getCollection(firebase, 'followeeIndexes'), where('userId', '==', uid));
  return subscribeToQuery(indexQuery, followeeIndexSchema, {
    onData: ([index]) => onData(new Set(index?.followeeIds)),
    onError,
  });
}

/** Emits whom the user has asked to follow, without requests that the rules may still deny. */
export function subscribeToRequestedIds(
  { firebase, uid }: Session,
  { onData, onError }: Observer<ReadonlySet<string>>,
): Unsubscribe {
  const ownQuery = query(getCollection(firebase, 'followRequests'), where('followerId', '==', uid));
  return subscribeToQuery(ownQuery, followSchema, {
    onData: (requests, pendingIds) => {
      const storedRequests = requests.filter(({ id }) => !pendingIds.has(id));
      onData(new Set(storedRequests.map(({ followeeId }) => followeeId)));
    },
    onError,
  });
}

/** Returns false when the rules deny the write. */
async function tryWriteFollow(
  session: Session,
  collectionId: FollowCollectionId,
  followeeId: string,
): Promise<boolean> {
  try {
    await setDoc(getFollowReference(session, collectionId, followeeId), {
      followerId: session.uid,
      followeeId,
      createdAt: serverTimestamp(),
    });
    return true;
  } catch (error) {
    if (getErrorReason(error) === 'permission_denied') {
      return false;
    }
    throw error;
  }
}

/**
 * Only the rules can read whether the followee approves followers, and they allow one of the two
 * writes. Returns the collection that was written.
 */
export async function createFollowOrRequest(
  session: Session,
  followeeId: string,
): Promise<FollowCollectionId> {
  requireOnline(session);
  for (const collectionId of ['follows', 'followRequests'] as const) {
    if (await tryWriteFollow(session, collectionId, followeeId)) {
      return collectionId;
    }
  }
  // This usually means a block, which the user must not be able to tell from a server fault.
  throw new AppError('unknown', `the rules denied a follow of followeeId ${followeeId}`);
}

export async function deleteFollow(session: Session, followeeId: string): Promise<void> {
  requireOnline(session);
  await deleteDoc(getFollowReference(session, 'follows', followeeId));
}

export async function deleteFollowRequest(session: Session, followeeId: string): Promise<void> {
  requireOnline(session);
  await deleteDoc(getFollowReference(session, 'followRequests', followeeId));
}

export async function acceptFollowRequest(session: Session, followerId: string): Promise<void> {
  await callFunction(session.firebase, acceptFollowRequestContract, { followerId });
}

/** Also declines a follow request. */
export async function removeFollower(session: Session, followerId: string): Promise<void> {
  requireOnline(session);
  await callFunction(session.firebase, removeFollowerContract, { followerId });
}

export async function countFollowRequests(session: Session): Promise<number> {
  return (await getCountFromServer(queryFollowList(session, 'requests'))).data().count;
}

/** Lists the user's followers, followees or requesters, latest first. */
export async function fetchFollowProfiles(
  session: Session,
  listName: FollowListName,
  cursor: PageCursor,
): Promise<Page<PublicProfile>> {
  const { otherField } = FOLLOW_LISTS[listName];
  const followQuery = query(queryFollowList(session, listName), orderBy('createdAt', 'desc'));
  const { items, nextCursor } = await fetchPage(
    followQuery,
    followSchema,
    PROFILE_PAGE_SIZE,
    cursor,
  );
  const userIds = items.map((follow) => follow[otherField]);
  return { items: await fetchProfiles(session, userIds), nextCursor };
}
