import { buildEvent } from '../support/factories';
import {
  assertFails,
  assertSucceeds,
  createRulesClient,
  createRulesUser,
  seedDocument,
  toStoredFields,
} from '../support/rules';

const event = buildEvent({ id: 'visible', hostId: 'host' });

beforeAll(async () => {
  await createRulesUser({ id: 'host', isLinked: true });
  await createRulesUser({ id: 'reader' });
  await seedDocument('events/visible', event);
  await seedDocument('events/hidden', { ...event, hidden: true });
});

test('an anonymous user reads and lists visible events', async () => {
  const client = createRulesClient('reader');

  await assertSucceeds(client.getDocument('events/visible'));
  await assertSucceeds(client.listDocuments('events', { hidden: false, clubId: null }));
});

test('a signed-out client cannot read an event', async () => {
  await assertFails(createRulesClient(null).getDocument('events/visible'));
});

test('only a signed-in user gets an event that does not exist', async () => {
  await assertSucceeds(createRulesClient('reader').getDocument('events/missing'));
  await assertFails(createRulesClient(null).getDocument('events/missing'));
});

test('a hidden event can be neither read nor listed', async () => {
  const client = createRulesClient('reader');

  await assertFails(client.getDocument('events/hidden'));
  await assertFails(client.listDocuments('events'));
});

test.each(['host', 'reader'])('the %s cannot write an event directly', async (uid) => {
  const client = createRulesClient(uid);

  await assertFails(client.setDocument('events/new', toStoredFields({ ...event, hostId: uid })));
  await assertFails(client.updateDocument('events/visible', { attendeeCount: 2 }));
  await assertFails(client.updateDocument('events/visible', { title: 'Another title' }));
  await assertFails(client.deleteDocument('events/visible'));
});
