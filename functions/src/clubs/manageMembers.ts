import {
  acceptJoinRequestContract,
  deleteClubContract,
  findClubMember,
  removeClubMemberContract,
  transferClubContract,
} from '@inkgrove/domain';

import { firestore } from '../lib/admin';
import { hasBlockBetween } from '../lib/blocks';
import { createCallable } from '../lib/createCallable';
import { createError } from '../lib/createError';
import { findUser, requireNotSuspended, requireUser } from '../lib/users';
import { writeNotification } from '../notifications/createNotification';
import {
  findClub,
  getClubReference,
  getJoinRequestReference,
  requireClubOwner,
} from './clubDocuments';
import { syncMemberProgress } from './memberProgress';
import {
  deleteMember,
  insertMember,
  requireBelowClubLimit,
  requireBelowMemberLimit,
  revokeAccess,
  writeNewOwner,
} from './membership';

export const acceptJoinRequest = createCallable(
  acceptJoinRequestContract,
  async ({ clubId, userId }, uid) => {
    await firestore.runTransaction(async (transaction) => {
      const club = await requireClubOwner(clubId, uid, transaction);
      const owner = await requireUser(uid, transaction);
      requireNotSuspended(owner);
      // A retry after a lost response succeeds.
      if (findClubMember(club, userId) !== null) {
        return;
      }
      const request = await transaction.get(getJoinRequestReference(clubId, userId));
      const user = await findUser(userId, transaction);
      if (!request.exists || user === null || (await hasBlockBetween(uid, userId, transaction))) {
        throw createError(
          'not-found',
          'join_request_not_found',
          `${request.ref.path} cannot be accepted`,
        );
      }
      requireBelowMemberLimit(club);
      await requireBelowClubLimit(transaction, userId);

      transaction.delete(request.ref);
      insertMember(transaction, club, user);
      writeNotification(
        transaction,
        { userId, type: 'club_join_accepted', subjectId: clubId, subjectTitle: club.name },
        owner,
      );
    });
    await syncMemberProgress(clubId, userId);
    return {};
  },
);

export const removeClubMember = createCallable(
  removeClubMemberContract,
  async ({ clubId, userId }, uid) => {
    await firestore.runTransaction(async (transaction) => {
      const club = await (userId === uid
        ? findClub(clubId, transaction)
        : requireClubOwner(clubId, uid, transaction));
      if (club?.ownerId === userId) {
        throw createError(
          'failed-precondition',
          'club_owner_cannot_leave',
          `user ${userId} owns ${clubId}`,
        );
      }

      transaction.delete(getJoinRequestReference(clubId, userId));
      if (club !== null && findClubMember(club, userId) !== null) {
        deleteMember(transaction, club, userId);
      }
    });
    return {};
  },
);

export const transferClub = createCallable(
  transferClubContract,
  async ({ clubId, userId }, uid) => {
    await firestore.runTransaction(async (transaction) => {
      const club = await requireClubOwner(clubId, uid, transaction);
      if (findClubMember(club, userId) === null || (await findUser(userId, transaction)) === null) {
        throw createError('not-found', 'user_not_found', `user ${userId} is not in club ${clubId}`);
      }
      writeNewOwner(transaction, club, userId);
    });
    return {};
  },
);

/** Ends everyone's access at once. `onClubDeleted` deletes the rest. */
export const deleteClub = createCallable(deleteClubContract, async ({ clubId }, uid) => {
  await firestore.runTransaction(async (transaction) => {
    const { members } = await requireClubOwner(clubId, uid, transaction);
    members.forEach(({ userId }) => revokeAccess(transaction, clubId, userId));
    transaction.delete(getClubReference(clubId));
  });
  return {};
});
