import {
  clubReadingSchema,
  DAY_MS,
  formatLocalDate,
  getPrivateRoomId,
  MINUTE_MS,
  proposeMilestones,
} from '@inkgrove/domain';
import { Timestamp } from 'firebase-admin/firestore';

import { getClubReference, getJoinRequestReference } from '../../functions/src/clubs/clubDocuments';
import { syncClubProgress } from '../../functions/src/clubs/memberProgress';
import {
  createMember,
  createMemberFields,
  grantAccess,
} from '../../functions/src/clubs/membership';
import { firestore } from '../../functions/src/lib/admin';
import { getCollection } from '../../functions/src/lib/documents';
import { requireUser } from '../../functions/src/lib/users';
import { createPrivateRoom } from '../../functions/src/rooms/privateRooms';
import { getCatalogBook } from './catalogBooks';
import type { Conversation } from './conversations';
import { seedMessages } from './messages';
import { getReaderId, type ReaderName } from './readers';

export const SEED_CLUB_ID = 'seed-lanterns';
const NAME = 'Tuesday Lanterns';
const MEMBER_NAMES: ReaderName[] = ['mira', 'ana', 'theo', 'deniz', 'kenji'];
const REQUESTER_NAMES: ReaderName[] = ['priya', 'kwame'];

const MESSAGES: Conversation['messages'] = [
  ['mira', 'Welcome, everyone. A quarter a week, and no shame in falling behind.'],
  ['theo', 'I did not expect to start on a ship in the ice.', { progressPercent: 8 }],
  ['deniz', 'He works for two years and then simply goes to bed?', { progressPercent: 24 }],
  ['mira', 'The family in the cottage has undone me.', { progressPercent: 58 }],
];

export async function seedClub(now: number): Promise<void> {
  const book = getCatalogBook('Frankenstein');
  const pollBooks = ['Kindred', 'Circe', 'Piranesi'].map(getCatalogBook);
  const milestones = proposeMilestones(
    formatLocalDate(now - 10 * DAY_MS),
    formatLocalDate(now + 18 * DAY_MS),
  );
  const members = await Promise.all(MEMBER_NAMES.map((name) => requireUser(getReaderId(name))));
  const requesters = await Promise.all(
    REQUESTER_NAMES.map((name) => requireUser(getReaderId(name))),
  );
  const candidateIds = pollBooks.map(({ id }) => id);

  await firestore.runTransaction((transaction) => {
    transaction.set(getClubReference(SEED_CLUB_ID), {
      ...clubReadingSchema.parse({ currentBook: book, milestones }),
      bookIds: [book, ...pollBooks].map(({ id }) => id),
      name: NAME,
      ownerId: getReaderId('mira'),
      ...createMemberFields(
        members.map((user, index) => ({
          ...createMember(user),
          // The first two members have not voted.
          votedIds: candidateIds.slice(0, Math.max(0, index - 1)),
        })),
      ),
      poll: {
        id: 'seed-poll',
        candidates: pollBooks.map((pollBook) => ({ id: pollBook.id, book: pollBook })),
        closesAt: now + 4 * DAY_MS,
        tiedIds: [],
      },
      hidden: false,
      createdAt: Timestamp.fromMillis(now - 30 * DAY_MS),
    });
    createPrivateRoom(transaction, { kind: 'club', id: SEED_CLUB_ID, name: NAME, book });
    members.forEach(({ id }) => grantAccess(transaction, SEED_CLUB_ID, id));
    for (const { id: userId, handle } of requesters) {
      const request = {
        clubId: SEED_CLUB_ID,
        userId,
        handle,
        createdAt: Timestamp.fromMillis(now),
      };
      transaction.set(getJoinRequestReference(SEED_CLUB_ID, userId), request);
    }
    return Promise.resolve();
  });

  const roomId = getPrivateRoomId('club', SEED_CLUB_ID);
  const lastMessageAt = now - 20 * MINUTE_MS;
  await seedMessages({ id: roomId, name: NAME, bookId: book.id }, MESSAGES, lastMessageAt);
  await getCollection('rooms')
    .doc(roomId)
    .update({ memberCount: members.length, lastMessageAt: Timestamp.fromMillis(lastMessageAt) });
  await syncClubProgress(SEED_CLUB_ID);
}
