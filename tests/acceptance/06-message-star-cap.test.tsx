import { DAY_MS, MINUTE_MS } from '@inkgrove/domain';
import { fireEvent, screen } from '@testing-library/react-native';

import { processNewMessage } from '../../functions/src/chat/processNewMessage';
import { renderRoom, submitMessage } from '../support/chatScreen';
import {
  createTestMember,
  createTestMessage,
  createTestRoom,
  readStoredMessages,
} from '../support/rooms';
import { readStars, waitUntilStarsEqual } from '../support/users';
import { waitUntil } from '../support/waitUntil';

const JOIN_STARS = 2;
const TEST_TIMEOUT_MS = 2 * MINUTE_MS;

// The cap resets at midnight UTC by the server's clock, so the test must not span that time.
beforeAll(
  () =>
    waitUntil(() => DAY_MS - (Date.now() % DAY_MS) > TEST_TIMEOUT_MS, {
      timeoutMs: 2 * TEST_TIMEOUT_MS,
    }),
  2 * TEST_TIMEOUT_MS,
);

test('the 11th message of a day leaves the stars unchanged', async () => {
  const room = await createTestRoom();
  const user = await createTestMember(room.id);
  for (let messageCount = 1; messageCount <= 10; messageCount++) {
    await createTestMessage(room.id, { author: user, body: `Message ${messageCount}` });
    await waitUntilStarsEqual(user, JOIN_STARS + messageCount);
  }
  await renderRoom(user, room.id);

  await submitMessage('Message 11');

  await screen.findByLabelText(/^You: Message 11, .*, Sent$/);
  // An absent award emits no event to wait for, so the test also runs the trigger's handler itself.
  await Promise.all(
    (await readStoredMessages(room.id)).map(({ id }) => processNewMessage(room.id, id)),
  );
  expect(await readStars(user)).toBe(12);
  fireEvent.press(screen.getByLabelText('Back'));
  fireEvent.press(await screen.findByRole('tab', { name: 'Profile' }));
  expect(await screen.findByLabelText('Level 1, 12 stars')).toBeOnTheScreen();
});
