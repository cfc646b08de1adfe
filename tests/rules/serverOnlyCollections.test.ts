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

import { assertFails, createRulesUser, seedDocument } from '../support/rules';

// The client is a moderator and the document carries its uid: the most access any client has.
describe.each([
  'handles',
  'emailAccounts',
  'signInCodes',
  'rateLimits',
  'deletionRequests',
  'activities',
  'eventRemovals',
])('%s', (collectionId) => {
  const createModerator = () => createRulesUser({ isLinked: true, role: 'moderator' });
  let user: Awaited<ReturnType<typeof createModerator>>;

  beforeAll(async () => {
    user = await createModerator();
    await seedDocument(`${collectionId}/${user.uid}`, { userId: user.uid });
  });

  test('denies get', async () => {
    await assertFails(getDoc(doc(user.firestore, collectionId, user.uid)));
  });

  test('denies list', async () => {
    const documents = collection(user.firestore, collectionId);

    await assertFails(getDocs(query(documents, where('userId', '==', user.uid), limit(1))));
  });

  test('denies create', async () => {
    const { uid, firestore } = await createModerator();

    await assertFails(setDoc(doc(firestore, collectionId, uid), { userId: uid }));
  });

  test('denies update', async () => {
    await assertFails(updateDoc(doc(user.firestore, collectionId, user.uid), { count: 0 }));
  });

  test('denies delete', async () => {
    await assertFails(deleteDoc(doc(user.firestore, collectionId, user.uid)));
  });
});
