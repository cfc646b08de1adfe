import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  limit,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';

import { buildBook } from '../support/factories';
import {
  assertFails,
  assertSucceeds,
  createRulesUser,
  getFirestoreAs,
  seedDocument,
} from '../support/rules';

async function seedCustomBook({ createdBy = 'creator', hidden = false } = {}) {
  const book = buildBook({ source: 'custom', hasCover: true });
  await seedDocument(`books/${book.id}`, { ...book, createdBy, createdAt: Date.now(), hidden });
  await seedDocument(`bookCovers/${book.id}`, { jpegBase64: 'AAAA' });
  return book.id;
}

describe.each(['books', 'bookCovers'])('%s', (collectionId) => {
  test('any user reads the document of a visible book', async () => {
    const { firestore } = await createRulesUser();

    await assertSucceeds(getDoc(doc(firestore, collectionId, await seedCustomBook())));
  });

  test('a user cannot read the document of a hidden book', async () => {
    const { firestore } = await createRulesUser();

    await assertFails(getDoc(doc(firestore, collectionId, await seedCustomBook({ hidden: true }))));
  });

  test('a signed-out client cannot read', async () => {
    await assertFails(getDoc(doc(getFirestoreAs(null), collectionId, await seedCustomBook())));
  });

  test('only a signed-in user gets a document that does not exist', async () => {
    const { firestore } = await createRulesUser();

    await assertSucceeds(getDoc(doc(firestore, collectionId, 'missing')));
    await assertFails(getDoc(doc(getFirestoreAs(null), collectionId, 'missing')));
  });

  test('not even the creator writes directly', async () => {
    const { firestore, uid } = await createRulesUser();
    const reference = doc(firestore, collectionId, await seedCustomBook({ createdBy: uid }));

    await assertFails(setDoc(doc(firestore, collectionId, 'new'), { createdBy: uid }));
    await assertFails(updateDoc(reference, { title: 'Other' }));
    await assertFails(deleteDoc(reference));
  });
});

test('a query on books must exclude hidden ones', async () => {
  const books = collection((await createRulesUser()).firestore, 'books');

  await assertSucceeds(getDocs(query(books, where('hidden', '==', false), limit(10))));
  await assertFails(getDocs(query(books, limit(10))));
});

test('a moderator reads the cover of a hidden book', async () => {
  const { firestore } = await createRulesUser({ isLinked: true, role: 'moderator' });

  await assertSucceeds(
    getDoc(doc(firestore, 'bookCovers', await seedCustomBook({ hidden: true }))),
  );
});
