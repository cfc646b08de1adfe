import { assertFails, createRulesUser, type RulesUser, seedDocument } from '../support/rules';

// The client is a moderator and the document carries its uid: the most access any client has.
describe.each([
  'handles',
  'suspensionRecords',
  'signInCodes',
  'rateLimits',
  'deletionRequests',
  'activities',
  'eventSeries',
])('%s', (collectionId) => {
  const createModerator = () => createRulesUser({ isLinked: true, role: 'moderator' });
  let user: RulesUser;

  beforeAll(async () => {
    user = await createModerator();
    await seedDocument(`${collectionId}/${user.uid}`, { userId: user.uid, actorId: user.uid });
  });

  test('denies get', async () => {
    await assertFails(user.getDocument(`${collectionId}/${user.uid}`));
  });

  test('denies list', async () => {
    await assertFails(user.listDocuments(collectionId, { userId: user.uid }));
  });

  test('denies create', async () => {
    const otherUser = await createModerator();
    const { uid } = otherUser;

    await assertFails(
      otherUser.setDocument(`${collectionId}/${uid}`, { userId: uid, actorId: uid }),
    );
  });

  test('denies update', async () => {
    await assertFails(user.updateDocument(`${collectionId}/${user.uid}`, { count: 0 }));
  });

  test('denies delete', async () => {
    await assertFails(user.deleteDocument(`${collectionId}/${user.uid}`));
  });
});
