import {
  collection,
  deleteDoc,
  doc,
  type Firestore,
  getDoc,
  getDocs,
  limit,
  orderBy,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';

import { buildStarEvent } from '../support/factories';
import {
  assertFails,
  assertSucceeds,
  createRulesUser,
  seedDocument,
  toStoredFields,
} from '../support/rules';

function fetchStarEvents(firestore: Firestore, userId: string) {
  const starEvents = collection(firestore, 'starEvents');
  return getDocs(
    query(starEvents, where('userId', '==', userId), orderBy('createdAt', 'desc'), limit(30)),
  );
}

async function seedStarEvent() {
  const owner = await createRulesUser();
  const starEvent = buildStarEvent({ userId: owner.uid });
  const documentPath = `starEvents/${starEvent.id}`;
  await seedDocument(documentPath, starEvent);
  return { owner, documentPath };
}

test('the owner lists the star events', async () => {
  const { owner } = await seedStarEvent();

  await assertSucceeds(fetchStarEvents(owner.firestore, owner.uid));
});

test('another user cannot list the star events', async () => {
  const { owner } = await seedStarEvent();
  const otherUser = await createRulesUser();

  await assertFails(fetchStarEvents(otherUser.firestore, owner.uid));
});

test('another user cannot read a star event', async () => {
  const { documentPath } = await seedStarEvent();
  const otherUser = await createRulesUser();

  await assertFails(getDoc(doc(otherUser.firestore, documentPath)));
});

test('a user cannot create a star event', async () => {
  const user = await createRulesUser();
  const starEvent = buildStarEvent({ userId: user.uid });

  await assertFails(
    setDoc(doc(user.firestore, 'starEvents', starEvent.id), toStoredFields(starEvent)),
  );
});

test('the owner cannot change the points', async () => {
  const { owner, documentPath } = await seedStarEvent();

  await assertFails(updateDoc(doc(owner.firestore, documentPath), { points: 15 }));
});

test('the owner cannot delete a star event to earn it again', async () => {
  const { owner, documentPath } = await seedStarEvent();

  await assertFails(deleteDoc(doc(owner.firestore, documentPath)));
});
