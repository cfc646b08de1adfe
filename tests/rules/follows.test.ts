import { DAY_MS, getFollowId } from '@inkgrove/domain';
import { serverTimestamp } from 'firebase/firestore';

import { buildBlock, buildFollow } from '../support/factories';
import {
  assertFails,
  assertSucceeds,
  createRulesUser,
  type RulesClient,
  type RulesUser,
  seedDocument,
} from '../support/rules';

describe.each([
  ['follows', false],
  ['followRequests', true],
])('%s', (collectionId, requiresFollowApproval) => {
  const createLinkedUser = () => createRulesUser({ isLinked: true, requiresFollowApproval });
  let follower: RulesUser;
  let followee: RulesUser;
  let followPath: string;

  beforeEach(async () => {
    [follower, followee] = await Promise.all([createLinkedUser(), createLinkedUser()]);
    followPath = `${collectionId}/${getFollowId(follower.uid, followee.uid)}`;
  });

  function buildFollowFields() {
    return { followerId: follower.uid, followeeId: followee.uid, createdAt: serverTimestamp() };
  }

  function writeFollow(client: RulesClient, overrides = {}) {
    const fields = { ...buildFollowFields(), ...overrides };
    return client.setDocument(
      `${collectionId}/${getFollowId(fields.followerId, fields.followeeId)}`,
      fields,
    );
  }

  describe('create', () => {
    test('allows a linked user to follow a linked user', async () => {
      await assertSucceeds(writeFollow(follower));
    });

    test.each([
      ['an unknown followee', { followeeId: 'missing' }],
      ['a client time', { createdAt: new Date(0) }],
      ['an extra field', { isApproved: true }],
    ])('denies %s', async (_description, overrides) => {
      await assertFails(writeFollow(follower, overrides));
    });

    test('denies a document id other than {followerId}_{followeeId}', async () => {
      await assertFails(
        follower.setDocument(`${collectionId}/${follower.uid}_other`, buildFollowFields()),
      );
    });

    test('denies following oneself', async () => {
      await assertFails(writeFollow(follower, { followeeId: follower.uid }));
    });

    test('denies a follow written by the followee', async () => {
      await assertFails(writeFollow(followee));
    });

    test('denies an anonymous user on either side', async () => {
      const anonymous = await createRulesUser({ requiresFollowApproval });

      await assertFails(writeFollow(anonymous, { followerId: anonymous.uid }));
      await assertFails(writeFollow(follower, { followeeId: anonymous.uid }));
    });

    test('denies a suspended follower', async () => {
      const user = await createRulesUser({ isLinked: true, suspendedUntil: Date.now() + DAY_MS });

      await assertFails(writeFollow(user, { followerId: user.uid }));
    });

    test('denies a followee with the opposite approval setting', async () => {
      const user = await createRulesUser({
        isLinked: true,
        requiresFollowApproval: !requiresFollowApproval,
      });

      await assertFails(writeFollow(follower, { followeeId: user.uid }));
    });

    test('denies both directions across a block', async () => {
      const block = buildBlock(followee.uid, follower.uid);
      await seedDocument(`blocks/${block.id}`, block);

      await assertFails(writeFollow(follower));
      await assertFails(
        writeFollow(followee, { followerId: followee.uid, followeeId: follower.uid }),
      );
    });
  });

  describe('an existing document', () => {
    beforeEach(() => writeFollow(follower));

    test('is readable by both sides', async () => {
      await assertSucceeds(follower.listDocuments(collectionId, { followerId: follower.uid }));
      await assertSucceeds(followee.listDocuments(collectionId, { followeeId: followee.uid }));
    });

    test('is closed to a third user', async () => {
      const user = await createLinkedUser();

      await assertFails(user.getDocument(followPath));
      await assertFails(user.listDocuments(collectionId, { followerId: follower.uid }));
      await assertFails(user.listDocuments(collectionId, { followeeId: followee.uid }));
    });

    test('cannot be updated', async () => {
      await assertFails(writeFollow(follower));
    });

    test('is deleted only by the follower', async () => {
      await assertFails(followee.deleteDocument(followPath));
      await assertSucceeds(follower.deleteDocument(followPath));
    });
  });
});

describe('a follow of a user who approves followers', () => {
  async function seedFollow() {
    const [follower, followee] = await Promise.all([
      createRulesUser({ isLinked: true }),
      createRulesUser({ isLinked: true, requiresFollowApproval: true }),
    ]);
    const { id, ...fields } = buildFollow(follower.uid, followee.uid);
    await seedDocument(`follows/${id}`, fields);
    return { follower, followee, id, fields };
  }

  test('is fetched by its id by both sides', async () => {
    const { follower, followee, id } = await seedFollow();

    await assertSucceeds(follower.getDocument(`follows/${id}`));
    await assertSucceeds(followee.getDocument(`follows/${id}`));
  });

  test('cannot be requested again', async () => {
    const { follower, id, fields } = await seedFollow();

    await assertFails(
      follower.setDocument(`followRequests/${id}`, { ...fields, createdAt: serverTimestamp() }),
    );
  });
});

describe('followeeIndexes', () => {
  let user: RulesUser;
  let path: string;

  beforeAll(async () => {
    user = await createRulesUser({ isLinked: true });
    path = `followeeIndexes/${user.uid}`;
    await seedDocument(path, { userId: user.uid, followeeIds: ['followee'] });
  });

  test('is read only by its user', async () => {
    await assertSucceeds(user.listDocuments('followeeIndexes', { userId: user.uid }));
    const otherUser = await createRulesUser({ isLinked: true });
    await assertFails(otherUser.listDocuments('followeeIndexes', { userId: user.uid }));
  });

  test('cannot be written or deleted', async () => {
    await assertFails(user.setDocument(path, { followeeIds: [] }));
    await assertFails(user.deleteDocument(path));
  });
});
