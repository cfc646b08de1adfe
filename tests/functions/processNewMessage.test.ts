import { DAY_MS, type Message, MINUTE_MS } from '@inkgrove/domain';

import { processNewMessage } from '../../functions/src/chat/processNewMessage';
import { requireUser } from '../../functions/src/lib/users';
import { findRoom } from '../../functions/src/rooms/roomDocuments';
import { createTestUser } from '../support/createTestUser';
import { createUniqueId } from '../support/factories';
import { createTestMessage, createTestMessages, createTestRoom } from '../support/rooms';
import { listNotifications, waitUntilStarsEqual } from '../support/users';
import { waitUntil } from '../support/waitUntil';

async function processInOrder(messages: Message[]) {
  for (const { roomId, id } of messages) {
    await processNewMessage(roomId, id);
  }
}

test('a new message awards 1 star', async () => {
  const [room, author] = await Promise.all([createTestRoom(), createTestUser()]);

  await createTestMessage(room.id, { author });

  await waitUntil(async () => expect(await requireUser(author.uid)).toMatchObject({ stars: 1 }));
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
  await waitUntil(async () =>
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

test('the 60th message of a minute, in any room, pauses the author for a minute', async () => {
  const [room, author] = await Promise.all([createTestRoom(), createTestUser()]);
  const startTime = Date.now() - MINUTE_MS;
  // This room has no document, so that 58 star awards do not contend for the user's.
  await createTestMessages(createUniqueId('room'), 58, { author, sentAt: startTime });

  await processInOrder([await createTestMessage(room.id, { author, sentAt: startTime + 40_000 })]);
  expect(await requireUser(author.uid)).toMatchObject({ rateLimitedUntil: null });

  await processInOrder([await createTestMessage(room.id, { author, sentAt: startTime + 50_000 })]);
  expect(await requireUser(author.uid)).toMatchObject({ rateLimitedUntil: startTime + 110_000 });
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
