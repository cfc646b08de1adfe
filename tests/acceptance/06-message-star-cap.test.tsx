import { fireEvent, screen } from '@testing-library/react-native';

import { processNewMessage } from '../../functions/src/chat/processNewMessage';
import { renderRoom, submitMessage } from '../support/chatScreen';
import { delayTestsNearUtcMidnight } from '../support/chatStarCap';
import {
  createTestMember,
  createTestMessage,
  createTestRoom,
  readStoredMessages,
} from '../support/rooms';
import { readStars, waitUntilStarsEqual } from '../support/users';

const JOIN_STARS = 2;

delayTestsNearUtcMidnight();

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
