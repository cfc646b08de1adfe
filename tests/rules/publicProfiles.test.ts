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

import { buildPublicProfile } from '../support/factories';
import {
  assertFails,
  assertSucceeds,
  createRulesUser,
  getFirestoreAs,
  toStoredFields,
} from '../support/rules';

test('an anonymous user reads a public profile', async () => {
  const owner = await createRulesUser({ isLinked: true });
  const user = await createRulesUser();

  await assertSucceeds(getDoc(doc(user.firestore, 'publicProfiles', owner.uid)));
});

test('an anonymous user searches public profiles by handle', async () => {
  const user = await createRulesUser();
  const profiles = collection(user.firestore, 'publicProfiles');

  await assertSucceeds(getDocs(query(profiles, where('handleKey', '>=', 'ana'), limit(20))));
});

test('a signed-out client cannot read a public profile', async () => {
  const owner = await createRulesUser({ isLinked: true });

  await assertFails(getDoc(doc(getFirestoreAs(null), 'publicProfiles', owner.uid)));
});

test.each([{ stars: 2500 }, { handle: 'admin' }, { followerCount: 1000 }])(
  'the owner cannot write %j to the public profile',
  async (fields) => {
    const owner = await createRulesUser({ isLinked: true });

    await assertFails(updateDoc(doc(owner.firestore, 'publicProfiles', owner.uid), fields));
  },
);

test('an anonymous user cannot create a public profile', async () => {
  const user = await createRulesUser();
  const fields = toStoredFields(buildPublicProfile(user));

  await assertFails(setDoc(doc(user.firestore, 'publicProfiles', user.uid), fields));
});

test('the owner cannot delete the public profile', async () => {
  const owner = await createRulesUser({ isLinked: true });

  await assertFails(deleteDoc(doc(owner.firestore, 'publicProfiles', owner.uid)));
});
