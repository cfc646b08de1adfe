import { type DeletionRequest, getPrivateRoomId } from '@inkgrove/domain';
import type { Transaction } from 'firebase-admin/firestore';
import { onDocumentDeleted, onDocumentWritten } from 'firebase-functions/firestore';

import { cancelClubEvents, releaseClubSeats } from '../events/clubEvents';
import { firestore } from '../lib/admin';
import { deleteDocuments } from '../lib/batches';
import { getCollection } from '../lib/documents';
import { findUser } from '../lib/users';
import { addPrivateRoomMember, deletePrivateRoom } from '../rooms/privateRooms';
import {
  findClub,
  findClubMember,
  getClubMemberReference,
  getClubReference,
  readClubMembers,
} from './clubDocuments';
import { deleteMemberVotes } from './clubPolls';
import { deleteMember, writeNewOwner } from './membership';

/** The rules grant access by membership, so a closed club's memberships move out of their reach. */
export async function closeClub(transaction: Transaction, clubId: string): Promise<void> {
  const { docs } = await transaction.get(
    getCollection('clubMembers').where('clubId', '==', clubId),
  );
  for (const member of docs) {
    transaction.set(getCollection('closedClubMembers').doc(member.id), member.data());
    deleteMember(transaction, clubId, member.get('userId'));
  }
  transaction.update(getClubReference(clubId), { hidden: true });
}

export async function reopenClub(transaction: Transaction, clubId: string): Promise<void> {
  const query = getCollection('closedClubMembers').where('clubId', '==', clubId);
  const { docs } = await transaction.get(query);
  const users = await Promise.all(
    docs.map((member) => findUser(member.get('userId'), transaction)),
  );
  docs.forEach((member, index) => {
    const user = users[index];
    transaction.delete(member.ref);
    if (user) {
      transaction.set(getClubMemberReference(clubId, user.id), {
        ...member.data(),
        handle: user.handle,
      });
      addPrivateRoomMember(transaction, getPrivateRoomId('club', clubId), user.id);
    }
  });
  transaction.update(getClubReference(clubId), {
    hidden: false,
    memberCount: users.filter(Boolean).length,
  });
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
    await deleteDocuments(getCollection('closedClubMembers').where('clubId', '==', clubId));
    await deletePrivateRoom(getPrivateRoomId('club', clubId));
    await firestore.recursiveDelete(getClubReference(clubId));
  }
}

/** The longest-standing member takes over from an owner. A club with nobody left is deleted. */
function removeDeletedUser(clubId: string, userId: string): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const club = await findClub(clubId, transaction);
    const members = await readClubMembers(clubId, transaction);
    const remainingMembers = members.filter((member) => member.userId !== userId);
    const [successor] = remainingMembers;

    deleteMember(transaction, clubId, userId);
    if (club === null || successor === undefined) {
      transaction.delete(getClubReference(clubId));
      return;
    }
    transaction.update(getClubReference(clubId), { memberCount: remainingMembers.length });
    if (club.ownerId === userId) {
      writeNewOwner(transaction, club, successor.userId);
    }
  });
}

async function listClubIds(
  collectionId: 'clubMembers' | 'closedClubMembers',
  userId: string,
): Promise<string[]> {
  const { docs } = await getCollection(collectionId).where('userId', '==', userId).get();
  return docs.map((member) => String(member.get('clubId')));
}

/** Takes a deleted user out of their clubs. A closed club that they own has no members, so it is deleted. */
export async function leaveAllClubs({ userId }: DeletionRequest): Promise<void> {
  for (const clubId of await listClubIds('closedClubMembers', userId)) {
    await deleteMemberVotes(clubId, userId);
  }
  for (const clubId of await listClubIds('clubMembers', userId)) {
    await deleteMemberVotes(clubId, userId);
    await removeDeletedUser(clubId, userId);
  }
  await deleteDocuments(getCollection('clubs').where('ownerId', '==', userId));
}

export const onClubWritten = onDocumentWritten(
  { document: 'clubs/{clubId}', retry: true, timeoutSeconds: 540 },
  async ({ data, params }) => {
    if (data?.after.get('hidden') !== false) {
      await cleanUpClub(params.clubId);
    }
  },
);

export const onClubMemberDeleted = onDocumentDeleted(
  { document: 'clubMembers/{memberId}', retry: true },
  async ({ params }) => {
    const [clubId = '', userId = ''] = params.memberId.split('_');
    const club = await findClub(clubId);
    // `cleanUpClub` handles a closed or deleted club, and the user may have joined again.
    if (club?.hidden === false && (await findClubMember(clubId, userId)) === null) {
      await releaseClubSeats(clubId, userId);
      await deleteMemberVotes(clubId, userId);
    }
  },
);
