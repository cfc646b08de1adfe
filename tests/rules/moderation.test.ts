import {
  assertFails,
  assertSucceeds,
  createRulesClient,
  createRulesUser,
  type RulesClient,
  type RulesUser,
  seedDocument,
} from '../support/rules';

let moderator: RulesUser;
let reporter: RulesUser;

beforeAll(async () => {
  moderator = await createRulesUser({ isLinked: true, role: 'moderator' });
  reporter = await createRulesUser({ isLinked: true });
});

describe.each(['reports', 'moderationCases', 'moderationActions', 'hiddenContent'])(
  '%s',
  (collectionId) => {
    const documentPath = `${collectionId}/record1`;

    function listRecords(client: RulesClient) {
      return client.listDocuments(collectionId, { 'content.authorId': 'author1' });
    }

    beforeAll(() =>
      seedDocument(documentPath, { reporterId: reporter.uid, content: { authorId: 'author1' } }),
    );

    test('a moderator gets and lists', async () => {
      await assertSucceeds(moderator.getDocument(documentPath));
      await assertSucceeds(listRecords(moderator));
    });

    test('the reporter neither gets nor lists', async () => {
      await assertFails(reporter.getDocument(documentPath));
      await assertFails(listRecords(reporter));
    });

    test('an unauthenticated client cannot read', async () => {
      await assertFails(createRulesClient(null).getDocument(documentPath));
    });

    test('the claim without the stored role cannot read', async () => {
      await assertFails(
        createRulesClient(reporter.uid, { role: 'moderator' }).getDocument(documentPath),
      );
    });

    test('the stored role without the claim cannot read', async () => {
      await assertFails(createRulesClient(moderator.uid).getDocument(documentPath));
    });

    test('a moderator cannot write', async () => {
      await assertFails(
        moderator.setDocument(`${collectionId}/record2`, { reporterId: moderator.uid }),
      );
      await assertFails(moderator.updateDocument(documentPath, { status: 'dismissed' }));
      await assertFails(moderator.deleteDocument(documentPath));
    });
  },
);

test('a moderator cannot read a report about their own content', async () => {
  await seedDocument('reports/record3', {
    reporterId: reporter.uid,
    content: { authorId: moderator.uid },
  });

  await assertFails(moderator.getDocument('reports/record3'));
});
