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

function readOnlineUrl(uid: string | null, eventId = 'visible') {
  return createRulesClient(uid).getDocument(`eventOnlineUrls/${eventId}`);
}

beforeAll(async () => {
  for (const id of ['host', 'attendee', 'waitlisted', 'stranger']) {
    await createRulesUser({ id });
  }
  for (const id of ['visible', 'hidden']) {
    const event = buildEvent({ id, hostId: 'host', mode: 'online', hidden: id === 'hidden' });
    await seedDocument(`events/${id}`, event);
    await seedDocument(`eventOnlineUrls/${id}`, { url: TEST_ONLINE_URL });
    await seedDocument(`attendances/${id}_attendee`, buildAttendance(event, 'attendee'));
    await seedDocument(`waitlistEntries/${id}_waitlisted`, buildWaitlistEntry(event, 'waitlisted'));
  }
});

test.each(['host', 'attendee'])('the link is readable by the %s', async (uid) => {
  await assertSucceeds(readOnlineUrl(uid));
});

test.each(['waitlisted', 'stranger', null])('the link is unreadable by the uid %s', async (uid) => {
  await assertFails(readOnlineUrl(uid));
});

test("a hidden event's link is unreadable by an attendee", async () => {
  await assertFails(readOnlineUrl('attendee', 'hidden'));
});

test('links cannot be listed', async () => {
  await assertFails(createRulesClient('host').listDocuments('eventOnlineUrls'));
});

test('the host cannot write a link directly', async () => {
  await assertFails(
    createRulesClient('host').setDocument('eventOnlineUrls/visible', {
      url: 'http://meet.example.com',
    }),
  );
});
