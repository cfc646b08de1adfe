import { clubMemberSchema, clubPollSchema } from '@inkgrove/domain';
import { type DocumentSnapshot, FieldValue, type Transaction } from 'firebase-admin/firestore';

import { createMemberFields } from '../../../functions/src/clubs/membership';
import { firestore } from '../../../functions/src/lib/admin';
import { getCollection, parseSnapshot } from '../../../functions/src/lib/documents';
import type { Migration } from '../Migration';

async function embedMembersAndPoll(
  club: DocumentSnapshot,
  transaction: Transaction,
): Promise<void> {
  const isClosed = club.get('hidden') === true;
  const memberCollection = firestore.collection(isClosed ? 'closedClubMembers' : 'clubMembers');
  const memberships = await transaction.get(memberCollection.where('clubId', '==', club.id));
  const [poll] = (await transaction.get(club.ref.collection('polls'))).docs;
  const votes = poll ? (await transaction.get(poll.ref.collection('votes'))).docs : [];

  const members = memberships.docs
    .map((membership) => {
      const vote = votes.find(({ id }) => id === membership.get('userId'));
      return clubMemberSchema.parse({ ...membership.data(), votedIds: vote?.get('candidateIds') });
    })
    .sort((first, second) => first.joinedAt - second.joinedAt);
  transaction.update(club.ref, {
    ...createMemberFields(members),
    poll: poll ? parseSnapshot(poll, clubPollSchema) : null,
    memberCount: FieldValue.delete(),
    pollId: FieldValue.delete(),
  });
  for (const membership of memberships.docs) {
    if (isClosed) {
      transaction.delete(membership.ref);
    } else {
      transaction.set(membership.ref, { clubId: club.id, userId: membership.get('userId') });
    }
  }
  [...votes, ...(poll ? [poll] : [])].forEach(({ ref }) => transaction.delete(ref));
}

export const migration: Migration = {
  description: 'Move each club’s members, poll and votes into its document',
  query: getCollection('clubs'),
  isOutdated: (document) => document.get('members') === undefined,
  migrateDocument: embedMembersAndPoll,
};
