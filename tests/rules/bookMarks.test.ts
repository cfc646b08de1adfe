import { NO_BOOK_MARKS } from '@inkgrove/domain';
import { serverTimestamp } from 'firebase/firestore';

import {
  assertFails,
  assertSucceeds,
  createRulesUser,
  type RulesClient,
  type RulesUser,
} from '../support/rules';

let owner: RulesUser;

beforeAll(async () => {
  owner = await createRulesUser({ isLinked: true, listVisibility: 'public' });
});

function writeMarks(client: RulesClient, fields: object = {}) {
  return client.setDocument(`bookMarks/${owner.uid}_dune`, {
    ...NO_BOOK_MARKS,
    userId: owner.uid,
    bookId: 'dune',
    updatedAt: 1,
    syncedAt: serverTimestamp(),
    ...fields,
  });
}

test.each([
  ['no marks', {}],
  ['200 tags of 40 characters', { tags: Array(200).fill('ü'.repeat(40)) }],
  ['an edit time', { editedAt: { format: Date.now() } }],
  ['200,000 characters of displaced reviews', { displacedReviews: ['a'.repeat(200_000)] }],
  ['every mark', { format: 'audio', totalMinutes: 60_000, listenedMinutes: 0, upNextRank: 1 }],
])('allows the owner %s', async (_description, fields) => {
  await assertSucceeds(writeMarks(owner, fields));
});

test.each([
  ['201 tags', { tags: Array(201).fill('a') }],
  ['an edit time of an unknown field', { editedAt: { note: 1 } }],
  ['text as an edit time', { editedAt: { format: 'Any text.' } }],
  ['200,001 characters of displaced reviews', { displacedReviews: ['a'.repeat(200_001)] }],
  ['a map as a displaced review', { displacedReviews: [{ review: 'Any text.' }] }],
  ['a tag of 41 characters', { tags: ['a'.repeat(41), 'b'] }],
  ['an unknown format', { format: 'scroll' }],
  ['60,001 minutes', { totalMinutes: 60_001 }],
  ['an unlisted field', { note: 'Any text.' }],
  ['another book id', { bookId: 'emma' }],
])('denies %s', async (_description, fields) => {
  await assertFails(writeMarks(owner, fields));
});

test('denies another user any access, though the list is public', async () => {
  await writeMarks(owner);
  const otherUser = await createRulesUser({ isLinked: true });

  await assertFails(otherUser.getDocument(`bookMarks/${owner.uid}_dune`));
  await assertFails(otherUser.listDocuments('bookMarks', { userId: owner.uid }));
  await assertFails(writeMarks(otherUser));
});
