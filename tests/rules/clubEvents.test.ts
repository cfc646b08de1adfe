import { buildAttendance, buildEvent } from '../support/factories';
import {
  assertFails,
  assertSucceeds,
  createRulesClient,
  createRulesUser,
  type RulesClient,
  seedDocument,
} from '../support/rules';

const event = buildEvent({ id: 'meeting', hostId: 'owner', clubId: 'lanterns' });

const READS: [string, (client: RulesClient) => Promise<unknown>][] = [
  ['get the event', (client) => client.getDocument('events/meeting')],
  [
    "list the club's events",
    (client) => client.listDocuments('events', { hidden: false, clubId: 'lanterns' }),
  ],
  [
    'list who is going',
    (client) => client.listDocuments('attendances', { clubId: 'lanterns', eventId: 'meeting' }),
  ],
  ['get the directions', (client) => client.getDocument('eventDirections/meeting')],
];

beforeAll(async () => {
  await seedDocument('events/meeting', event);
  await seedDocument('eventDirections/meeting', { text: 'The side door' });
  for (const userId of ['owner', 'member', 'requester', 'removed', 'stranger']) {
    await createRulesUser({ id: userId, isLinked: true });
  }
  for (const userId of ['owner', 'member']) {
    await seedDocument(`clubMembers/lanterns_${userId}`, { clubId: 'lanterns', userId });
  }
  for (const userId of ['member', 'removed']) {
    const attendance = { ...buildAttendance(event, userId), clubId: 'lanterns' };
    await seedDocument(`attendances/meeting_${userId}`, attendance);
  }
  await seedDocument('clubJoinRequests/lanterns_requester', {
    clubId: 'lanterns',
    userId: 'requester',
  });
});

describe.each(READS)('a request to %s', (_, read) => {
  test.each(['owner', 'member'])('succeeds for the %s', async (uid) => {
    await assertSucceeds(read(createRulesClient(uid)));
  });

  test.each(['requester', 'removed', 'stranger', null])('fails for the uid %s', async (uid) => {
    await assertFails(read(createRulesClient(uid)));
  });
});

test.each([{ hidden: false }, { hidden: false, hostId: 'owner' }])(
  "a stranger's query %j, which could match a club's event, fails",
  async (filters) => {
    await assertFails(createRulesClient('stranger').listDocuments('events', filters));
  },
);

test("a public event's attendances cannot be listed as a club's", async () => {
  await assertFails(createRulesClient('member').listDocuments('attendances', { clubId: null }));
});
