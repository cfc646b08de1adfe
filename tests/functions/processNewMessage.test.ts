import { DAY_MS, type Message, MESSAGE_TOMBSTONE_FIELDS } from '@inkgrove/domain';

import { processNewMessage } from '../../functions/src/chat/processNewMessage';
import { requireUser } from '../../functions/src/lib/users';
import { findRoom } from '../../functions/src/rooms/roomDocuments';
import { adminFirestore } from '../support/admin';
import { createTestUser } from '../support/createTestUser';
import { createTestMessage, createTestPrivateRoom, createTestRoom } from '../support/rooms';
import { listNotifications, waitUntilStarsEqual } from '../support/users';
import { waitUntilPasses } from '../support/waitUntil';

async function processInOrder(messages: Message[]) {
  for (const { roomId, id } of messages) {
    await processNewMessage(roomId, id);
  }
}

test('a new message awards 1 star', async () => {
  const [room, author] = await Promise.all([createTestRoom(), createTestUser()]);

  await createTestMessage(room.id, { author });

  await waitUntilPasses(async () =>
    expect(await requireUser(author.uid)).toMatchObject({ stars: 1 }),
  );
});

test('events that arrive twice and out of order leave the same stars and room time', async () => {
  const [room, author] = await Promise.all([createTestRoom(), createTestUser()]);
  const earlier = await createTestMessage(room.id, {
    author,
    sentAt: Date.parse('2026-03-01T10:00:30Z'),
  });
  const later = await createTestMessage(room.id, {
    author,
    sentAt: Date.parse('2026-03-01T10:05:45Z'),
  });

  await processInOrder([later, earlier, later, earlier]);

  expect(await requireUser(author.uid)).toMatchObject({ stars: 2 });
  await waitUntilPasses(async () =>
    expect(await findRoom(room.id)).toMatchObject({
      lastMessageAt: Date.parse('2026-03-01T10:05:00Z'),
    }),
  );
});

test('the star cap starts again on the next UTC day', async () => {
  const [room, author] = await Promise.all([createTestRoom(), createTestUser()]);
  for (let index = 1; index <= 10; index++) {
    await createTestMessage(room.id, { author, sentAt: Date.now() - DAY_MS });
    await waitUntilStarsEqual(author, index);
  }

  await processInOrder([await createTestMessage(room.id, { author })]);

  expect(await requireUser(author.uid)).toMatchObject({ stars: 11 });
});

test('a reply notifies the quoted author once, without its text', async () => {
  const [room, quotedAuthor, author] = await Promise.all([
    createTestRoom(),
    createTestUser(),
    createTestUser(),
  ]);
  const quotedMessage = await createTestMessage(room.id, { author: quotedAuthor });
  const reply = await createTestMessage(room.id, {
    author,
    replyToId: quotedMessage.id,
    body: 'The gardener did it',
  });

  await processInOrder([reply, reply]);

  const notifications = await listNotifications(quotedAuthor.uid);
  expect(notifications).toMatchObject([
    { type: 'message_reply', actorId: author.uid, subjectId: room.id, subjectTitle: room.name },
  ]);
  expect(JSON.stringify(notifications)).not.toContain('gardener');
});

test('a reply to an own message notifies nobody', async () => {
  const [room, author] = await Promise.all([createTestRoom(), createTestUser()]);
  const quotedMessage = await createTestMessage(room.id, { author });

  await processInOrder([await createTestMessage(room.id, { author, replyToId: quotedMessage.id })]);

  expect(await listNotifications(author.uid)).toEqual([]);
});

test.each([
  ['deleted', MESSAGE_TOMBSTONE_FIELDS],
  ['hidden', { hidden: true, body: '' }],
])("a %s reply's notification is removed", async (_description, changes) => {
  const [room, quotedAuthor, author] = await Promise.all([
    createTestRoom(),
    createTestUser(),
    createTestUser(),
  ]);
  const quotedMessage = await createTestMessage(room.id, { author: quotedAuthor });
  const reply = await createTestMessage(room.id, { author, replyToId: quotedMessage.id });
  await waitUntilPasses(async () =>
    expect(await listNotifications(quotedAuthor.uid)).toHaveLength(1),
  );

  await adminFirestore.doc(`rooms/${room.id}/messages/${reply.id}`).update(changes);

  await waitUntilPasses(async () => expect(await listNotifications(quotedAuthor.uid)).toEqual([]));
});

test('a reply in a member-only room does not notify a former member', async () => {
  const [room, formerMember, author] = await Promise.all([
    createTestPrivateRoom(),
    createTestUser(),
    createTestUser(),
  ]);
  const quotedMessage = await createTestMessage(room.id, { author: formerMember });

  await processInOrder([await createTestMessage(room.id, { author, replyToId: quotedMessage.id })]);

  expect(await listNotifications(formerMember.uid)).toEqual([]);
});
