import { type DeletionRequest, getPrivateRoomId } from '@inkgrove/domain';
import type { Transaction } from 'firebase-admin/firestore';
import { onDocumentDeleted } from 'firebase-functions/firestore';

import { cancelClubEvents, releaseClubSeats } from '../events/clubEvents';
import { firestore } from '../lib/admin';
import { deleteDocuments } from '../lib/batches';
import { getCollection } from '../lib/documents';
import { deletePrivateRoom } from '../rooms/privateRooms';
import { findClub, getClubReference, isClubMember, readClubsOfUser } from './clubDocuments';
import { deleteMember, grantAccess, revokeAccess, writeNewOwner } from './membership';

/** The club keeps its `members`, so that `reopenClub` can give their access back. */
export async function closeClub(transaction: Transaction, clubId: string): Promise<void> {
  const club = await findClub(clubId, transaction);
  club?.members.forEach(({ userId }) => revokeAccess(transaction, clubId, userId));
  transaction.update(getClubReference(clubId), { hidden: true });
}

export async function reopenClub(transaction: Transaction, clubId: string): Promise<void> {
  const club = await findClub(clubId, transaction);
  club?.members.forEach(({ userId }) => grantAccess(transaction, clubId, userId));
  transaction.update(getClubReference(clubId), { hidden: false });
}

/** Removes what a closed or deleted club leaves behind. Does nothing for an open one. Safe to repeat. */
export async function cleanUpClub(clubId: string): Promise<void> {
  const club = await findClub(clubId);
  if (club !== null && !club.hidden) {
    return;
  }
  await cancelClubEvents(clubId);
  await deleteDocuments(getCollection('clubInvitations').where('clubId', '==', clubId));
  await deleteDocuments(getCollection('clubJoinRequests').where('clubId', '==', clubId));
  if (club === null) {
    await deletePrivateRoom(getPrivateRoomId('club', clubId));
  }
}

/** The longest-standing member takes over from an owner. A closed or empty club is deleted instead. */
function removeDeletedUser(clubId: string, userId: string): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const club = await findClub(clubId, transaction);
    if (club === null) return;
    deleteMember(transaction, club, userId);
    if (club.ownerId !== userId) return;

    const successor = club.members.find((member) => member.userId !== userId);
    if (successor === undefined || club.hidden) {
      transaction.delete(getClubReference(clubId));
    } else {
      writeNewOwner(transaction, club, successor.userId);
    }
  });
}

/** Takes a deleted user out of their clubs. Safe to repeat. */
export async function leaveAllClubs({ userId }: DeletionRequest): Promise<void> {
  for (const { id } of await readClubsOfUser(userId)) {
    await removeDeletedUser(id, userId);
  }
}

export const onClubDeleted = onDocumentDeleted(
  { document: 'clubs/{clubId}', retry: true, timeoutSeconds: 540 },
  ({ params }) => cleanUpClub(params.clubId),
);

export const onClubMemberDeleted = onDocumentDeleted(
  { document: 'clubMembers/{memberId}', retry: true, timeoutSeconds: 540 },
  async ({ params }) => {
    const [clubId = '', userId = ''] = params.memberId.split('_');
    const club = await findClub(clubId);
    // `onClubDeleted` handles a deleted club, and the user may have joined again.
    if (club === null || (await isClubMember(clubId, userId))) return;
    if (!club.hidden) {
      await releaseClubSeats(clubId, userId);
    } else if (club.ownerId === userId) {
      // Closing deletes every membership, and one clean-up covers them all.
      await cleanUpClub(clubId);
    }
  },
);
