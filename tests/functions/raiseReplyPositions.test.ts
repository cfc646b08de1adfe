import '../support/separateProject';

import { migration } from '../../scripts/migrate/migrations/050-raise-reply-positions';
import { runMigrations } from '../../scripts/migrate/runMigrations';
import { createTestMessage, createTestRoom, readStoredMessages } from '../support/rooms';

test('a chain of replies takes the position of the message that started it', async () => {
  const { id: roomId } = await createTestRoom();
  await createTestMessage(roomId, { id: 'c', sentAt: 1, progressPercent: 60 });
  await createTestMessage(roomId, { id: 'b', sentAt: 2, progressPercent: 30, replyToId: 'c' });
  await createTestMessage(roomId, { id: 'a', sentAt: 3, progressPercent: 10, replyToId: 'b' });
  await createTestMessage(roomId, { id: 'd', sentAt: 4, progressPercent: 80, replyToId: 'a' });

  await runMigrations([migration], () => undefined);

  const messages = await readStoredMessages(roomId);
  expect(messages.map(({ progressPercent }) => progressPercent)).toEqual([60, 60, 60, 80]);
});
