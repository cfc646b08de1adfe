import type { Event } from '@inkgrove/domain';

import {
  buildAttendance,
  buildEvent,
  buildWaitlistEntry,
  TEST_ONLINE_URL,
} from '../support/factories';
import {
  assertFails,
  assertSucceeds,
  createRulesClient,
  createRulesUser,
  seedDocument,
} from '../support/rules';

const OVERRIDES_BY_EVENT_ID: Record<string, Partial<Event>> = {
  visible: {},
  hidden: { hidden: true },
  cancelled: { status: 'cancelled' },
};

beforeAll(async () => {
  for (const id of ['host', 'attendee', 'waitlisted', 'stranger']) {
    await createRulesUser({ id });
  }
  for (const [id, overrides] of Object.entries(OVERRIDES_BY_EVENT_ID)) {
    const event = buildEvent({ id, hostId: 'host', mode: 'online', ...overrides });
    await seedDocument(`events/${id}`, event);
    await seedDocument(`eventOnlineUrls/${id}`, { url: TEST_ONLINE_URL });
    await seedDocument(`eventDirections/${id}`, { text: 'Passcode: 99' });
    await seedDocument(`attendances/${id}_attendee`, buildAttendance(event, 'attendee'));
    await seedDocument(`waitlistEntries/${id}_waitlisted`, buildWaitlistEntry(event, 'waitlisted'));
  }
  await seedDocument('eventRemovals/visible_stranger', { eventId: 'visible', userId: 'stranger' });
});

describe.each(['eventOnlineUrls', 'eventDirections'])('%s', (collectionId) => {
  const readDetails = (uid: string | null, eventId = 'visible') =>
    createRulesClient(uid).getDocument(`${collectionId}/${eventId}`);

  test.each(['host', 'attendee'])('is readable by the %s', async (uid) => {
    await assertSucceeds(readDetails(uid));
  });

  test.each(['waitlisted', 'stranger', null])('is unreadable by the uid %s', async (uid) => {
    await assertFails(readDetails(uid));
  });

  test.each(['hidden', 'cancelled'])('of a %s event is unreadable by an attendee', async (id) => {
    await assertFails(readDetails('attendee', id));
  });

  test('cannot be listed', async () => {
    await assertFails(createRulesClient('host').listDocuments(collectionId));
  });

  test('cannot be written by the host', async () => {
    await assertFails(createRulesClient('host').setDocument(`${collectionId}/visible`, {}));
  });
});

describe('a removal', () => {
  const removalPath = 'eventRemovals/visible_stranger';

  test('is readable by the removed user', async () => {
    await assertSucceeds(createRulesClient('stranger').getDocument(removalPath));
  });

  test('is unreadable by another user', async () => {
    await assertFails(createRulesClient('attendee').getDocument(removalPath));
  });

  test('cannot be deleted by the removed user', async () => {
    await assertFails(createRulesClient('stranger').deleteDocument(removalPath));
  });
});
