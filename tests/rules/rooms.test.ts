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
} from 'firebase/firestore';

import { buildRoom } from '../support/factories';
import {
  assertFails,
  assertSucceeds,
  createRulesUser,
  getFirestoreAs,
  seedDocument,
  toStoredFields,
} from '../support/rules';

const room = buildRoom();
const roomPath = `rooms/${room.id}`;

beforeAll(() => seedDocument(roomPath, room));

test('an anonymous user gets and lists rooms', async () => {
  const { firestore } = await createRulesUser();

  await assertSucceeds(getDoc(doc(firestore, roomPath)));
  await assertSucceeds(getDocs(query(collection(firestore, 'rooms'), limit(10))));
});

test('a signed-out client cannot get a room', async () => {
  await assertFails(getDoc(doc(getFirestoreAs(null), roomPath)));
});

test('a user cannot create a room', async () => {
  const { firestore } = await createRulesUser({ isLinked: true });
  const newRoom = buildRoom();

  await assertFails(setDoc(doc(firestore, 'rooms', newRoom.id), toStoredFields(newRoom)));
});

test.each([{ memberCount: 99 }, { lastMessageAt: new Date(0) }, { name: 'Renamed' }])(
  'a user cannot write %j to a room',
  async (fields) => {
    const { firestore } = await createRulesUser({ isLinked: true });

    await assertFails(updateDoc(doc(firestore, roomPath), fields));
  },
);

test('a moderator cannot delete a room', async () => {
  const { firestore } = await createRulesUser({ isLinked: true, role: 'moderator' });

  await assertFails(deleteDoc(doc(firestore, roomPath)));
});
