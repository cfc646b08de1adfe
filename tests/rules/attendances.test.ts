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

import { buildAttendance, buildEvent, buildWaitlistEntry } from '../support/factories';
import {
  assertFails,
  assertSucceeds,
  createRulesUser,
  getFirestoreAs,
  seedDocument,
  toStoredFields,
} from '../support/rules';

const event = buildEvent({ id: 'event', hostId: 'host' });

beforeAll(async () => {
  for (const id of ['host', 'owner', 'peer', 'stranger']) {
    await createRulesUser({ id });
  }
  await seedDocument('events/event', event);
});

describe.each([
  ['attendances', buildAttendance],
  ['waitlistEntries', buildWaitlistEntry],
])('%s', (collectionId, buildDocument) => {
  function getReference(uid: string | null, ownerId: string) {
    return doc(getFirestoreAs(uid), collectionId, `event_${ownerId}`);
  }

  function listDocuments(uid: string, field: string, value: string) {
    return getDocs(
      query(collection(getFirestoreAs(uid), collectionId), where(field, '==', value), limit(200)),
    );
  }

  beforeAll(async () => {
    await seedDocument(`${collectionId}/event_owner`, buildDocument(event, 'owner'));
    await seedDocument(`${collectionId}/event_peer`, buildDocument(event, 'peer'));
  });

  test.each(['owner', 'host'])('the %s reads a document', async (uid) => {
    await assertSucceeds(getDoc(getReference(uid, 'owner')));
  });

  test.each(['peer', 'stranger', null])(
    "the uid %s cannot read another user's document",
    async (uid) => {
      await assertFails(getDoc(getReference(uid, 'owner')));
    },
  );

  test('a user learns that their own document is absent, and nobody else does', async () => {
    await assertSucceeds(getDoc(getReference('stranger', 'stranger')));
    await assertFails(getDoc(getReference('peer', 'stranger')));
  });

  test('a user lists their own documents only', async () => {
    await assertSucceeds(listDocuments('owner', 'userId', 'owner'));
    await assertFails(listDocuments('peer', 'userId', 'owner'));
  });

  test("only the host lists an event's documents", async () => {
    await assertSucceeds(listDocuments('host', 'hostId', 'host'));
    await assertFails(listDocuments('peer', 'hostId', 'host'));
    await assertFails(listDocuments('peer', 'eventId', 'event'));
  });

  test('a user cannot create their own document', async () => {
    await assertFails(
      setDoc(
        getReference('stranger', 'stranger'),
        toStoredFields(buildDocument(event, 'stranger')),
      ),
    );
  });

  test.each(['owner', 'host'])('the %s can neither update nor delete a document', async (uid) => {
    await assertFails(updateDoc(getReference(uid, 'owner'), { checkedIn: true }));
    await assertFails(updateDoc(getReference(uid, 'owner'), { joinedAt: new Date(0) }));
    await assertFails(deleteDoc(getReference(uid, 'owner')));
  });
});
