import { createPrivateRoomFields, getPrivateRoomId, type Milestone } from '@inkgrove/domain';

import { adminFirestore } from './admin';
import { startTestClub } from './clubs';
import { createTestUser } from './createTestUser';
import { buildBook } from './factories';
import { createTestListEntry } from './listEntries';

const MILESTONES: Milestone[] = [
  {
    id: 'first',
    name: 'Parts 1–2',
    percent: 33,
    dueDate: '2099-01-10',
    question: 'Why does he trust the Other so completely?',
  },
  {
    id: 'second',
    name: 'Part 3',
    percent: 66,
    dueDate: '2099-01-17',
    question: 'Who is the sixteenth person?',
  },
  { id: 'third', name: 'Part 4', percent: 100, dueDate: '2099-01-24', question: '' },
];

/** Creates a club that has moved on from Circe to Piranesi. Its owner is at 20% of Circe and 46% of Piranesi. */
export async function createReadingClub() {
  const user = await createTestUser({ isLinked: true });
  const { clubId } = await startTestClub(user);
  const book = buildBook({ title: 'Piranesi', author: 'Susanna Clarke' });
  const pastBook = buildBook({ title: 'Circe', author: 'Madeline Miller' });
  const roomId = getPrivateRoomId('club', clubId);
  await Promise.all([
    adminFirestore.doc(`clubs/${clubId}`).update({
      currentBook: book,
      milestones: MILESTONES,
      pastBooks: [{ id: 'past', book: pastBook, finishedAt: new Date() }],
    }),
    adminFirestore.doc(`rooms/${roomId}`).update({
      ...createPrivateRoomFields({ kind: 'club', id: clubId, name: 'Tuesday Lanterns', book }),
    }),
    createTestListEntry(user, { book, status: 'reading', percent: 46, currentPage: null }),
    createTestListEntry(user, {
      book: pastBook,
      status: 'reading',
      percent: 20,
      currentPage: null,
    }),
  ]);
  return { user, clubId, roomId, book, pastBook };
}
