import type { User } from '@inkgrove/domain';

import { createNotification } from '../../functions/src/notifications/createNotification';
import { adminFirestore } from '../support/admin';
import { createTestUser } from '../support/createTestUser';
import { createTestBlock } from '../support/social';
import { listNotifications } from '../support/users';

async function createParticipants(recipientFields: Partial<User> = {}) {
  const [recipient, actor] = await Promise.all([
    createTestUser(recipientFields),
    createTestUser({ isLinked: true }),
  ]);
  const input = {
    userId: recipient.uid,
    actorId: actor.uid,
    subjectId: 'subject1',
    subjectTitle: 'Dune',
  };
  return { recipient, actor, input };
}

test('createNotification stores an unread notification with the actor’s handle', async () => {
  const { recipient, actor, input } = await createParticipants();

  await createNotification({ ...input, type: 'message_reply' });

  const [notification] = await listNotifications(recipient.uid);
  expect(notification).toMatchObject({
    type: 'message_reply',
    actorHandle: actor.handle,
    subjectId: 'subject1',
    subjectTitle: 'Dune',
    readAt: null,
  });
});

test('a repeated createNotification neither duplicates nor marks unread', async () => {
  const { recipient, input } = await createParticipants();
  await createNotification({ ...input, type: 'message_reply' });
  await adminFirestore
    .doc(`notifications/${recipient.uid}_message_reply_subject1`)
    .update({ readAt: new Date(1000) });

  await createNotification({ ...input, type: 'message_reply' });

  const notifications = await listNotifications(recipient.uid);
  expect(notifications.map((notification) => notification.readAt?.toMillis())).toEqual([1000]);
});

test('createNotification creates one notification per sourceId', async () => {
  const { recipient, input } = await createParticipants();

  await createNotification({ ...input, type: 'message_reply', sourceId: 'message1' });
  await createNotification({ ...input, type: 'message_reply', sourceId: 'message2' });

  expect(await listNotifications(recipient.uid)).toHaveLength(2);
});

test.each([
  ['new_follower', 0],
  ['message_reply', 0],
  ['event_hidden', 1],
] as const)('with notifications off, %s creates %i', async (type, expectedCount) => {
  const { recipient, input } = await createParticipants({ notificationsEnabled: false });

  await createNotification({ ...input, type });

  expect(await listNotifications(recipient.uid)).toHaveLength(expectedCount);
});

test('a blocked actor creates no notification', async () => {
  const { recipient, actor, input } = await createParticipants();
  await createTestBlock(recipient, actor);

  await createNotification({ ...input, type: 'message_reply' });

  expect(await listNotifications(recipient.uid)).toEqual([]);
});

test.each(['recipient', 'actor'] as const)(
  'createNotification does nothing for a deleted %s',
  async (participant) => {
    const participants = await createParticipants();
    await adminFirestore.doc(`users/${participants[participant].uid}`).delete();

    await createNotification({ ...participants.input, type: 'new_follower' });

    expect(await listNotifications(participants.recipient.uid)).toHaveLength(0);
  },
);

test('createNotification does nothing for the recipient’s own action', async () => {
  const { recipient, input } = await createParticipants();

  await createNotification({ ...input, actorId: recipient.uid, type: 'message_reply' });

  expect(await listNotifications(recipient.uid)).toHaveLength(0);
});
