import { randomInt } from 'node:crypto';

import {
  type Club,
  DAY_MS,
  findInvitationCode,
  generateInvitationCode,
  getClubInvitationContract,
  HOUR_MS,
  INVITATION_LIFETIME_DAYS,
  MAX_INCORRECT_INVITATIONS_PER_HOUR,
  MAX_JOIN_REQUESTS_PER_CLUB,
  previewInvitationContract,
  requestToJoinClubContract,
  timestampSchema,
  type User,
} from '@inkgrove/domain';
import { FieldValue, Timestamp, type Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';

import { firestore } from '../lib/admin';
import { hasBlockBetween } from '../lib/blocks';
import { createCallable } from '../lib/createCallable';
import { createError } from '../lib/createError';
import { countDocuments, getCollection, readDocument, readDocuments } from '../lib/documents';
import { type RateLimit, requireWithinRateLimit } from '../lib/rateLimits';
import { findUser, requireLinkedAccount, requireNotSuspended, requireUser } from '../lib/users';
import { createNotification } from '../notifications/createNotification';
import { findClub, getJoinRequestReference, isClubMember, requireClubOwner } from './clubDocuments';
import { requireBelowClubLimit, requireBelowMemberLimit } from './membership';

/** The id is the code. */
const invitationSchema = z.object({
  id: z.string(),
  clubId: z.string(),
  expiresAt: timestampSchema,
});

const INCORRECT_CODE_LIMIT: RateLimit = {
  name: 'incorrectInvitations',
  maxCount: MAX_INCORRECT_INVITATIONS_PER_HOUR,
  windowMs: HOUR_MS,
  reason: 'invitation_attempt_limit',
};

interface Invitation {
  club: Club;
  owner: User;
}

export const getClubInvitation = createCallable(
  getClubInvitationContract,
  ({ clubId, shouldReplace }, uid) =>
    firestore.runTransaction(async (transaction) => {
      await requireClubOwner(clubId, uid, transaction);
      requireNotSuspended(await requireUser(uid, transaction));
      const invitations = getCollection('clubInvitations');
      const query = invitations.where('clubId', '==', clubId);
      const [current] = await readDocuments(query, invitationSchema, transaction);
      if (current !== undefined && current.expiresAt > Date.now() && !shouldReplace) {
        return { code: current.id, expiresAt: current.expiresAt };
      }

      if (current !== undefined) {
        transaction.delete(invitations.doc(current.id));
      }
      const code = generateInvitationCode((length) => randomInt(length));
      const expiresAt = Date.now() + INVITATION_LIFETIME_DAYS * DAY_MS;
      transaction.create(invitations.doc(code), {
        clubId,
        expiresAt: Timestamp.fromMillis(expiresAt),
      });
      return { code, expiresAt };
    }),
);

async function findInvitation(
  transaction: Transaction,
  text: string,
  userId: string,
): Promise<Invitation | null> {
  const code = findInvitationCode(text);
  const invitation =
    code === null
      ? null
      : await readDocument(
          getCollection('clubInvitations').doc(code),
          invitationSchema,
          transaction,
        );
  if (invitation === null || invitation.expiresAt <= Date.now()) {
    return null;
  }
  const club = await findClub(invitation.clubId, transaction);
  const owner = club && (await findUser(club.ownerId, transaction));
  if (club === null || club.hidden || owner === null) {
    return null;
  }
  return (await hasBlockBetween(owner.id, userId, transaction)) ? null : { club, owner };
}

/**
 * Only a linked user can try a code, since anonymous accounts would each have a new limit. An
 * expired code and a block with the owner look like an incorrect code.
 */
async function requireInvitation(code: string, userId: string): Promise<Invitation> {
  const invitation = await firestore.runTransaction(async (transaction) => {
    requireLinkedAccount(await requireUser(userId, transaction));
    const counter = await requireWithinRateLimit(transaction, INCORRECT_CODE_LIMIT, userId);
    const result = await findInvitation(transaction, code, userId);
    if (result === null) {
      counter.increment();
    }
    return result;
  });
  // Thrown outside the transaction, which would otherwise roll back the count.
  if (invitation === null) {
    throw createError('not-found', 'invitation_not_found', 'code has no valid invitation');
  }
  return invitation;
}

export const previewInvitation = createCallable(
  previewInvitationContract,
  async ({ code }, uid) => {
    const { club, owner } = await requireInvitation(code, uid);
    return {
      clubId: club.id,
      name: club.name,
      ownerHandle: owner.handle,
      memberCount: club.members.length,
    };
  },
);

export const requestToJoinClub = createCallable(
  requestToJoinClubContract,
  async ({ code }, uid) => {
    const { club } = await requireInvitation(code, uid);
    const reference = getJoinRequestReference(club.id, uid);
    const isWaiting = await firestore.runTransaction(async (transaction) => {
      const user = await requireUser(uid, transaction);
      requireNotSuspended(user);
      if (await isClubMember(club.id, uid, transaction)) {
        return false;
      }
      if ((await transaction.get(reference)).exists) {
        return true;
      }
      requireBelowMemberLimit(club);
      await requireBelowClubLimit(transaction, uid);
      const requests = getCollection('clubJoinRequests').where('clubId', '==', club.id);
      if ((await countDocuments(requests, transaction)) >= MAX_JOIN_REQUESTS_PER_CLUB) {
        const message = `club ${club.id} has ${MAX_JOIN_REQUESTS_PER_CLUB} join requests`;
        throw createError('resource-exhausted', 'join_request_limit', message);
      }
      transaction.create(reference, {
        clubId: club.id,
        userId: uid,
        handle: user.handle,
        createdAt: FieldValue.serverTimestamp(),
      });
      return true;
    });

    if (isWaiting) {
      // One for each reader and club, so that asking again after a decline does not notify again.
      await createNotification({
        userId: club.ownerId,
        type: 'club_join_requested',
        actorId: uid,
        subjectId: club.id,
        subjectTitle: club.name,
        sourceId: reference.id,
      });
    }
    return {};
  },
);
