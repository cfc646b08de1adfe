import {
  acceptFollowRequestContract,
  followSchema,
  getFollowId,
  removeFollowerContract,
} from '@inkgrove/domain';
import { FieldValue } from 'firebase-admin/firestore';
import { onDocumentCreated } from 'firebase-functions/firestore';

import { firestore } from '../lib/admin';
import { hasBlockBetween } from '../lib/blocks';
import { createCallable } from '../lib/createCallable';
import { createError } from '../lib/createError';
import { getCollection, parseSnapshot } from '../lib/documents';
import { findUser, requireUser } from '../lib/users';
import { createNotification } from '../notifications/createNotification';
import { addFolloweeId } from './followeeIndex';

/** The notification's id derives from the requester, so asking again sends no second one. */
export const onFollowRequestCreated = onDocumentCreated(
  { document: 'followRequests/{requestId}', retry: true },
  async ({ data }) => {
    if (data?.exists) {
      const { followerId, followeeId } = parseSnapshot(data, followSchema);
      await createNotification({
        userId: followeeId,
        type: 'follow_requested',
        subjectId: followerId,
        actorId: followerId,
      });
    }
  },
);

export const acceptFollowRequest = createCallable(
  acceptFollowRequestContract,
  async ({ followerId }, uid) => {
    const followId = getFollowId(followerId, uid);
    const requestReference = getCollection('followRequests').doc(followId);
    await firestore.runTransaction(async (transaction) => {
      await requireUser(uid, transaction);
      if (
        !(await transaction.get(requestReference)).exists ||
        (await findUser(followerId, transaction)) === null ||
        (await hasBlockBetween(followerId, uid, transaction))
      ) {
        const message = `followerId ${followerId} has no open request to user ${uid}`;
        throw createError('not-found', 'follow_request_not_found', message);
      }
      transaction.delete(requestReference);
      transaction.set(getCollection('follows').doc(followId), {
        followerId,
        followeeId: uid,
        createdAt: FieldValue.serverTimestamp(),
      });
      // With the request's deletion, or the follower would see neither until the trigger runs.
      addFolloweeId(transaction, { followerId, followeeId: uid });
    });
    await createNotification({
      userId: followerId,
      type: 'follow_accepted',
      subjectId: uid,
      actorId: uid,
    });
    return {};
  },
);

/** Ends a follow of the caller, or declines the request for one. The follower is not told. */
export const removeFollower = createCallable(
  removeFollowerContract,
  async ({ followerId }, uid) => {
    const followId = getFollowId(followerId, uid);
    await firestore
      .batch()
      .delete(getCollection('follows').doc(followId))
      .delete(getCollection('followRequests').doc(followId))
      .commit();
    return {};
  },
);
