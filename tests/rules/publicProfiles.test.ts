import { buildPublicProfile } from '../support/factories';
import {
  assertFails,
  assertSucceeds,
  createRulesClient,
  createRulesUser,
  toStoredFields,
} from '../support/rules';

test('an anonymous user reads a public profile', async () => {
  const owner = await createRulesUser({ isLinked: true });
  const user = await createRulesUser();

  await assertSucceeds(user.getDocument(`publicProfiles/${owner.uid}`));
});

test('an anonymous user searches public profiles by handle', async () => {
  const user = await createRulesUser();

  await assertSucceeds(user.listDocuments('publicProfiles', { handleKey: 'ana' }));
});

test('a signed-out client cannot read a public profile', async () => {
  const owner = await createRulesUser({ isLinked: true });

  await assertFails(createRulesClient(null).getDocument(`publicProfiles/${owner.uid}`));
});

test.each([{ stars: 2500 }, { handle: 'admin' }, { followerCount: 1000 }])(
  'the owner cannot write %j to the public profile',
  async (fields) => {
    const owner = await createRulesUser({ isLinked: true });

    await assertFails(owner.updateDocument(`publicProfiles/${owner.uid}`, fields));
  },
);

test('an anonymous user cannot create a public profile', async () => {
  const user = await createRulesUser();
  const fields = toStoredFields(buildPublicProfile(user));

  await assertFails(user.setDocument(`publicProfiles/${user.uid}`, fields));
});

test('the owner cannot delete the public profile', async () => {
  const owner = await createRulesUser({ isLinked: true });

  await assertFails(owner.deleteDocument(`publicProfiles/${owner.uid}`));
});
