import {
  collection,
  deleteDoc,
  doc,
  type Firestore,
  getDoc,
  getDocs,
  limit,
  query,
  serverTimestamp,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';

import { buildNotification } from '../support/factories';
import {
  assertFails,
  assertSucceeds,
  createRulesUser,
  seedDocument,
  toStoredFields,
} from '../support/rules';

function fetchNotifications(firestore: Firestore, userId: string) {
  return getDocs(
    query(collection(firestore, 'notifications'), where('userId', '==', userId), limit(30)),
  );
}

async function seedNotification() {
  const recipient = await createRulesUser();
  const notification = buildNotification({ userId: recipient.uid });
  const documentPath = `notifications/${notification.id}`;
  await seedDocument(documentPath, notification);
  return { recipient, documentPath };
}

test('the recipient lists the notifications', async () => {
  const { recipient } = await seedNotification();

  await assertSucceeds(fetchNotifications(recipient.firestore, recipient.uid));
});

test('another user cannot list the notifications', async () => {
  const { recipient } = await seedNotification();
  const otherUser = await createRulesUser();

  await assertFails(fetchNotifications(otherUser.firestore, recipient.uid));
});

test('another user cannot read a notification', async () => {
  const { documentPath } = await seedNotification();
  const otherUser = await createRulesUser();

  await assertFails(getDoc(doc(otherUser.firestore, documentPath)));
});

test('the recipient marks a notification read', async () => {
  const { recipient, documentPath } = await seedNotification();

  await assertSucceeds(
    updateDoc(doc(recipient.firestore, documentPath), { readAt: serverTimestamp() }),
  );
});

test('another user cannot mark a notification read', async () => {
  const { documentPath } = await seedNotification();
  const otherUser = await createRulesUser();

  await assertFails(
    updateDoc(doc(otherUser.firestore, documentPath), { readAt: serverTimestamp() }),
  );
});

test.each([{ userId: 'otherUser' }, { subjectTitle: 'Changed' }, { readAt: 'yesterday' }])(
  'the recipient cannot write %j',
  async (fields) => {
    const { recipient, documentPath } = await seedNotification();

    await assertFails(
      updateDoc(doc(recipient.firestore, documentPath), { readAt: serverTimestamp(), ...fields }),
    );
  },
);

test('a user cannot create a notification', async () => {
  const user = await createRulesUser();
  const notification = buildNotification({ userId: user.uid });

  await assertFails(
    setDoc(doc(user.firestore, 'notifications', notification.id), toStoredFields(notification)),
  );
});

test('the recipient cannot delete a notification', async () => {
  const { recipient, documentPath } = await seedNotification();

  await assertFails(deleteDoc(doc(recipient.firestore, documentPath)));
});
