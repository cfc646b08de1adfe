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

import {
  assertFails,
  assertSucceeds,
  createRulesUser,
  getFirestoreAs,
  seedDocument,
} from '../support/rules';

let moderator: Awaited<ReturnType<typeof createRulesUser>>;
let reporter: typeof moderator;

beforeAll(async () => {
  moderator = await createRulesUser({ isLinked: true, role: 'moderator' });
  reporter = await createRulesUser({ isLinked: true });
});

describe.each(['reports', 'moderationCases', 'moderationActions', 'hiddenContent'])(
  '%s',
  (collectionId) => {
    const documentPath = `${collectionId}/record1`;

    function listRecords({ firestore }: typeof moderator) {
      return getDocs(
        query(
          collection(firestore, collectionId),
          where('content.authorId', '==', 'author1'),
          limit(10),
        ),
      );
    }

    beforeAll(() =>
      seedDocument(documentPath, { reporterId: reporter.uid, content: { authorId: 'author1' } }),
    );

    test('a moderator gets and lists', async () => {
      await assertSucceeds(getDoc(doc(moderator.firestore, documentPath)));
      await assertSucceeds(listRecords(moderator));
    });

    test('the reporter neither gets nor lists', async () => {
      await assertFails(getDoc(doc(reporter.firestore, documentPath)));
      await assertFails(listRecords(reporter));
    });

    test('an unauthenticated client cannot read', async () => {
      await assertFails(getDoc(doc(getFirestoreAs(null), documentPath)));
    });

    test('the claim without the stored role cannot read', async () => {
      await assertFails(
        getDoc(doc(getFirestoreAs(reporter.uid, { role: 'moderator' }), documentPath)),
      );
    });

    test('the stored role without the claim cannot read', async () => {
      await assertFails(getDoc(doc(getFirestoreAs(moderator.uid), documentPath)));
    });

    test('a moderator cannot write', async () => {
      await assertFails(
        setDoc(doc(moderator.firestore, collectionId, 'record2'), { reporterId: moderator.uid }),
      );
      await assertFails(updateDoc(doc(moderator.firestore, documentPath), { status: 'dismissed' }));
      await assertFails(deleteDoc(doc(moderator.firestore, documentPath)));
    });
  },
);

test('a moderator cannot read a report about their own content', async () => {
  await seedDocument('reports/record3', {
    reporterId: reporter.uid,
    content: { authorId: moderator.uid },
  });

  await assertFails(getDoc(doc(moderator.firestore, 'reports/record3')));
});
