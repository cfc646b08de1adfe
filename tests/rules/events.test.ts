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

import { buildEvent } from '../support/factories';
import {
  assertFails,
  assertSucceeds,
  createRulesUser,
  getFirestoreAs,
  seedDocument,
  toStoredFields,
} from '../support/rules';

const event = buildEvent({ id: 'visible', hostId: 'host' });

beforeAll(async () => {
  await createRulesUser({ id: 'host', isLinked: true });
  await createRulesUser({ id: 'reader' });
  await seedDocument('events/visible', event);
  await seedDocument('events/hidden', { ...event, hidden: true });
});

test('an anonymous user reads and lists visible events', async () => {
  const events = collection(getFirestoreAs('reader'), 'events');

  await assertSucceeds(getDoc(doc(events, 'visible')));
  await assertSucceeds(getDocs(query(events, where('hidden', '==', false), limit(20))));
});

test('a signed-out client cannot read an event', async () => {
  await assertFails(getDoc(doc(getFirestoreAs(null), 'events/visible')));
});

test('only a signed-in user gets an event that does not exist', async () => {
  await assertSucceeds(getDoc(doc(getFirestoreAs('reader'), 'events/missing')));
  await assertFails(getDoc(doc(getFirestoreAs(null), 'events/missing')));
});

test('a hidden event can be neither read nor listed', async () => {
  const events = collection(getFirestoreAs('reader'), 'events');

  await assertFails(getDoc(doc(events, 'hidden')));
  await assertFails(getDocs(query(events, limit(20))));
});

test.each(['host', 'reader'])('the %s cannot write an event directly', async (uid) => {
  const events = collection(getFirestoreAs(uid), 'events');

  await assertFails(setDoc(doc(events, 'new'), toStoredFields({ ...event, hostId: uid })));
  await assertFails(updateDoc(doc(events, 'visible'), { attendeeCount: 2 }));
  await assertFails(updateDoc(doc(events, 'visible'), { title: 'Another title' }));
  await assertFails(deleteDoc(doc(events, 'visible')));
});

test.each(['host', 'reader'])('the %s can neither read nor delete a removal', async (uid) => {
  await seedDocument('eventRemovals/visible_reader', { eventId: 'visible', userId: 'reader' });
  const removal = doc(getFirestoreAs(uid), 'eventRemovals/visible_reader');

  await assertFails(getDoc(removal));
  await assertFails(deleteDoc(removal));
});
