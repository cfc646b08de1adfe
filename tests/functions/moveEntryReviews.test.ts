import '../support/separateProject';

import { moveEntry } from '../../functions/src/books/moveEntry';
import { adminFirestore } from '../support/admin';
import { createTestListEntry, readListEntry } from '../support/listEntries';
import { createStoredUser } from '../support/users';

test('a book merge keeps a review that is too long to append in the journal', async () => {
  const user = await createStoredUser();
  const longReview = 'a'.repeat(19_999);
  const duplicate = await createTestListEntry(user, { review: 'Second thoughts' });
  const { book } = await createTestListEntry(user, { review: longReview });

  await moveEntry(duplicate.id, book);

  const { docs } = await adminFirestore.collection('journalEntries').get();
  expect(docs.map((note) => note.get('entry'))).toMatchObject([
    { bookId: book.id, text: 'Second thoughts' },
  ]);
  expect(await readListEntry(user, book.id)).toMatchObject({ review: longReview });
});
