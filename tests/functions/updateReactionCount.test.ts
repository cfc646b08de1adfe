import { getReactionId, type Message, type ReactionType } from '@inkgrove/domain';

import { updateReactionCount } from '../../functions/src/chat/updateReactionCount';
import { adminFirestore, readFields, writeDocument } from '../support/admin';
import { createTestUser } from '../support/createTestUser';
import { createUniqueId } from '../support/factories';
import { createTestMessage } from '../support/rooms';
import { waitUntilPasses } from '../support/waitUntil';

const roomId = createUniqueId('room');

function getReactionPath(message: Message, userId: string) {
  return `reactions/${getReactionId(roomId, message.id, userId)}`;
}

function writeReaction(message: Message, userId: string, type: ReactionType) {
  return writeDocument(getReactionPath(message, userId), {
    roomId,
    messageId: message.id,
    userId,
    type,
    createdAt: Date.now(),
  });
}

function readMessage(messageId: string) {
  return readFields(`rooms/${roomId}/messages/${messageId}`);
}

function waitUntilCountsMatch(message: Message, reactionCounts: Message['reactionCounts']) {
  return waitUntilPasses(async () =>
    expect(await readMessage(message.id)).toMatchObject({ reactionCounts }),
  );
}

test('the counts follow added, changed and removed reactions', async () => {
  const message = await createTestMessage(roomId);

  await Promise.all([
    writeReaction(message, 'first', 'love'),
    writeReaction(message, 'second', 'love'),
  ]);
  await waitUntilCountsMatch(message, { love: 2 });

  await writeReaction(message, 'first', 'laugh');
  await waitUntilCountsMatch(message, { love: 1, laugh: 1 });

  await adminFirestore.doc(getReactionPath(message, 'second')).delete();
  await waitUntilCountsMatch(message, { love: 0, laugh: 1 });
});

test('a reaction awards no stars', async () => {
  const [message, user] = await Promise.all([createTestMessage(roomId), createTestUser()]);

  await writeReaction(message, user.uid, 'like');

  await waitUntilCountsMatch(message, { like: 1 });
  expect(await readFields(`users/${user.uid}`)).toMatchObject({ stars: 0 });
});

test('a creation event that arrives twice and after the removal counts nothing', async () => {
  const message = await createTestMessage(roomId, { reactionCounts: { love: 1 } });

  await updateReactionCount({ roomId, messageId: message.id, type: 'love' });
  await updateReactionCount({ roomId, messageId: message.id, type: 'love' });

  expect(await readMessage(message.id)).toMatchObject({ reactionCounts: { love: 0 } });
});

test('an event for an erased message creates no document', async () => {
  await updateReactionCount({ roomId, messageId: 'erased', type: 'love' });

  expect(await readMessage('erased')).toBeNull();
});
