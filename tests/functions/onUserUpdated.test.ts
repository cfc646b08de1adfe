import { doc, updateDoc } from 'firebase/firestore';

import { syncHandleCopies } from '../../functions/src/accounts/syncHandleCopies';
import { adminFirestore, readFields, writeDocument } from '../support/admin';
import { createTestUser } from '../support/createTestUser';
import {
  buildAttendance,
  buildBlock,
  buildEvent,
  buildFeedItem,
  buildMessage,
  buildNotification,
  buildWaitlistEntry,
  createUniqueHandle,
  createUniqueId,
} from '../support/factories';
import { waitUntilPasses } from '../support/waitUntil';

test('a visibility change reaches the public profile', async () => {
  const user = await createTestUser({ isLinked: true });

  await updateDoc(doc(user.firestore, 'users', user.uid), { listVisibility: 'private' });

  await waitUntilPasses(async () => {
    expect(await readFields(`publicProfiles/${user.uid}`)).toMatchObject({
      listVisibility: 'private',
    });
  });
});

test('a handle change reaches every embedded copy', async () => {
  const [{ uid, handle, callFunction }, otherUser] = await Promise.all([
    createTestUser({ isLinked: true }),
    createTestUser(),
  ]);
  const message = buildMessage(createUniqueId('room'), { authorId: uid, authorHandle: handle });
  const event = buildEvent({ hostId: uid, hostHandle: handle, status: 'ended' });
  const attendance = buildAttendance(buildEvent(), uid, handle);
  const waitlistEntry = buildWaitlistEntry(buildEvent(), uid, handle);
  const block = buildBlock(otherUser.uid, uid);
  const activity = { userId: createUniqueId('user'), actorId: uid, actorHandle: handle };
  const copies = [
    {
      path: `rooms/${message.roomId}/messages/${message.id}`,
      document: message,
      field: 'authorHandle',
    },
    { path: `events/${event.id}`, document: event, field: 'hostHandle' },
    { path: `attendances/${attendance.id}`, document: attendance, field: 'handle' },
    { path: `waitlistEntries/${waitlistEntry.id}`, document: waitlistEntry, field: 'handle' },
    { path: `blocks/${block.id}`, document: block, field: 'blockedHandle' },
    {
      path: `feedItems/${createUniqueId()}`,
      document: buildFeedItem(activity),
      field: 'actorHandle',
    },
    {
      path: `notifications/${createUniqueId()}`,
      document: buildNotification(activity),
      field: 'actorHandle',
    },
  ];
  await Promise.all(copies.map(({ path, document }) => writeDocument(path, document)));
  const expectedHandle = createUniqueHandle();

  await callFunction('changeHandle', { handle: expectedHandle });

  for (const { path, field } of copies) {
    await waitUntilPasses(async () =>
      expect(await readFields(path)).toMatchObject({ [field]: expectedHandle }),
    );
  }
});

test('syncHandleCopies writes nothing for a user under deletion', async () => {
  const user = await createTestUser({ isLinked: true });
  const notification = buildNotification({
    userId: createUniqueId('user'),
    actorId: user.uid,
    actorHandle: 'previous',
  });
  await writeDocument(`notifications/${notification.id}`, notification);
  await adminFirestore.doc(`users/${user.uid}`).delete();

  await syncHandleCopies(user.uid);

  expect(await readFields(`notifications/${notification.id}`)).toMatchObject({
    actorHandle: 'previous',
  });
});
