import { buildAttendance, buildEvent, buildWaitlistEntry } from '../support/factories';
import {
  assertFails,
  assertSucceeds,
  createRulesClient,
  createRulesUser,
  seedDocument,
  toStoredFields,
} from '../support/rules';

const event = buildEvent({ id: 'event', hostId: 'host' });

beforeAll(async () => {
  for (const id of ['host', 'owner', 'peer', 'stranger']) {
    await createRulesUser({ id });
  }
  await seedDocument('events/event', event);
});

describe.each([
  ['attendances', buildAttendance],
  ['waitlistEntries', buildWaitlistEntry],
])('%s', (collectionId, buildDocument) => {
  const ownerPath = `${collectionId}/event_owner`;
  const absentPath = `${collectionId}/event_stranger`;

  function listDocumentsAs(uid: string, filters: Record<string, string>) {
    return createRulesClient(uid).listDocuments(collectionId, filters);
  }

  beforeAll(async () => {
    await seedDocument(ownerPath, buildDocument(event, 'owner'));
    await seedDocument(`${collectionId}/event_peer`, buildDocument(event, 'peer'));
  });

  test.each(['owner', 'host'])('the %s reads a document', async (uid) => {
    await assertSucceeds(createRulesClient(uid).getDocument(ownerPath));
  });

  test.each(['peer', 'stranger', null])(
    "the uid %s cannot read another user's document",
    async (uid) => {
      await assertFails(createRulesClient(uid).getDocument(ownerPath));
    },
  );

  test('only its user gets a document that does not exist', async () => {
    await assertSucceeds(createRulesClient('stranger').getDocument(absentPath));
    await assertFails(createRulesClient('peer').getDocument(absentPath));
  });

  test('a user lists their own documents only', async () => {
    await assertSucceeds(listDocumentsAs('owner', { userId: 'owner' }));
    await assertFails(listDocumentsAs('peer', { userId: 'owner' }));
  });

  test("only the host lists an event's documents", async () => {
    await assertSucceeds(listDocumentsAs('host', { hostId: 'host' }));
    await assertFails(listDocumentsAs('peer', { hostId: 'host' }));
    await assertFails(listDocumentsAs('peer', { eventId: 'event' }));
  });

  test('a user cannot create their own document', async () => {
    const fields = toStoredFields(buildDocument(event, 'stranger'));

    await assertFails(createRulesClient('stranger').setDocument(absentPath, fields));
  });

  test.each(['owner', 'host'])('the %s can neither update nor delete a document', async (uid) => {
    const client = createRulesClient(uid);

    await assertFails(client.updateDocument(ownerPath, { checkedIn: true }));
    await assertFails(client.updateDocument(ownerPath, { joinedAt: new Date(0) }));
    await assertFails(client.deleteDocument(ownerPath));
  });
});
