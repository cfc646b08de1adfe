// The functions write these documents, and the user in `userId` reads them.

import { buildFeedItem, buildNotification, buildStarEvent } from '../support/factories';
import {
  assertFails,
  assertSucceeds,
  createRulesClient,
  createRulesUser,
  seedDocument,
  toStoredFields,
} from '../support/rules';

beforeAll(() => Promise.all(['owner', 'actor', 'stranger'].map((id) => createRulesUser({ id }))));

describe.each([
  ['feedItems', buildFeedItem({ userId: 'owner', actorId: 'actor' }), { review: 'Edited.' }],
  [
    'notifications',
    buildNotification({ userId: 'owner', actorId: 'actor' }),
    { subjectTitle: 'Changed' },
  ],
  ['starEvents', buildStarEvent({ userId: 'owner' }), { points: 15 }],
])('%s', (collectionId, document, changes) => {
  const documentPath = `${collectionId}/${document.id}`;

  beforeAll(() => seedDocument(documentPath, document));

  test('the owner gets and lists', async () => {
    const client = createRulesClient('owner');

    await assertSucceeds(client.getDocument(documentPath));
    await assertSucceeds(client.listDocuments(collectionId, { userId: 'owner' }));
  });

  test.each(['actor', 'stranger', null])('the uid %s neither gets nor lists', async (uid) => {
    const client = createRulesClient(uid);

    await assertFails(client.getDocument(documentPath));
    await assertFails(client.listDocuments(collectionId, { userId: 'owner' }));
  });

  test.each(['owner', 'actor'])('the %s cannot create, edit or delete', async (uid) => {
    const client = createRulesClient(uid);

    await assertFails(client.setDocument(`${collectionId}/new`, toStoredFields(document)));
    await assertFails(client.updateDocument(documentPath, changes));
    await assertFails(client.deleteDocument(documentPath));
  });
});
