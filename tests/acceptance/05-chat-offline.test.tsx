import { act, screen } from '@testing-library/react-native';

import { connectToRoom, getHistoryBodies } from '../support/chatDevices';
import { renderRoom, submitMessage } from '../support/chatScreen';
import { openTestDevice } from '../support/openTestDevice';
import { createTestMember, createTestRoom } from '../support/rooms';
import { waitUntilPasses } from '../support/waitUntil';

test('a message sent offline is pending, then sent and seen by another member after reconnecting', async () => {
  const room = await createTestRoom();
  const [sender, otherMember] = await Promise.all([
    createTestMember(room.id),
    createTestMember(room.id),
  ]);
  const otherDevice = await openTestDevice(otherMember);
  await connectToRoom(otherDevice, room.id);
  const app = await renderRoom(sender, room.id);
  await screen.findByLabelText('Message');

  act(() => app.connectivity.setOnline(false));
  await submitMessage('Written on the train');

  expect(await screen.findByText('Pending')).toBeOnTheScreen();
  expect(getHistoryBodies(otherDevice, room.id)).toEqual([]);

  act(() => app.connectivity.setOnline(true));

  expect(await screen.findByLabelText(/^You: Written on the train, .*, Sent$/)).toBeOnTheScreen();
  expect(screen.queryByText('Pending')).toBeNull();
  await waitUntilPasses(() =>
    expect(getHistoryBodies(otherDevice, room.id)).toEqual(['Written on the train']),
  );
});
