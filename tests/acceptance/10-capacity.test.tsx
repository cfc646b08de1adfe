import { fireEvent, screen } from '@testing-library/react-native';

import { createTestUser } from '../support/createTestUser';
import { createTestEvent, listParticipantIds } from '../support/events';
import { buildUser } from '../support/factories';
import { renderApp } from '../support/renderApp';

test('a third user sees "Full" at capacity 2, and gets no attendance', async () => {
  const attendees = [buildUser(), buildUser()];
  const event = await createTestEvent({ capacity: 2, attendees });
  const user = await createTestUser();
  await renderApp({ user, initialUrl: `/meetup/${event.id}` });

  const fullButton = await screen.findByLabelText('Full');
  fireEvent.press(fullButton);
  // The request that Join sends from a screen that has not yet received the second attendee.
  const joinEventPromise = user.callFunction('joinEvent', { eventId: event.id });

  await expect(joinEventPromise).rejects.toMatchObject({ details: { reason: 'event_full' } });
  expect(fullButton).toBeDisabled();
  expect(screen.queryByRole('button', { name: 'Join' })).toBeNull();
  expect(await listParticipantIds('attendances', event.id)).toEqual(attendees.map(({ id }) => id));
});
