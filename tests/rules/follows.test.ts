import { getFollowId } from '@inkgrove/domain';
import { serverTimestamp } from 'firebase/firestore';

import { buildBlock } from '../support/factories';
import {
  assertFails,
  assertSucceeds,
  createRulesUser,
  type RulesClient,
  type RulesUser,
  seedDocument,
} from '../support/rules';

const createLinkedUser = () => createRulesUser({ isLinked: true });
let follower: RulesUser;
let followee: RulesUser;
let followPath: string;

beforeEach(async () => {
  [follower, followee] = await Promise.all([createLinkedUser(), createLinkedUser()]);
  followPath = `follows/${getFollowId(follower.uid, followee.uid)}`;
});

function buildFollowFields() {
  return { followerId: follower.uid, followeeId: followee.uid, createdAt: serverTimestamp() };
}

function writeFollow(client: RulesClient, overrides = {}) {
  const fields = { ...buildFollowFields(), ...overrides };
  return client.setDocument(`follows/${getFollowId(fields.followerId, fields.followeeId)}`, fields);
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
    await assertFails(follower.setDocument(`follows/${follower.uid}_other`, buildFollowFields()));
  });

  test('denies following oneself', async () => {
    await assertFails(writeFollow(follower, { followeeId: follower.uid }));
  });

  test('denies a follow written by the followee', async () => {
    await assertFails(writeFollow(followee));
  });

  test('denies an anonymous user on either side', async () => {
    const anonymous = await createRulesUser();

    await assertFails(writeFollow(anonymous, { followerId: anonymous.uid }));
    await assertFails(writeFollow(follower, { followeeId: anonymous.uid }));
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

describe('an existing follow', () => {
  beforeEach(() => writeFollow(follower));

  test('is readable by both sides', async () => {
    await assertSucceeds(follower.getDocument(followPath));
    await assertSucceeds(followee.getDocument(followPath));
    await assertSucceeds(follower.listDocuments('follows', { followerId: follower.uid }));
    await assertSucceeds(followee.listDocuments('follows', { followeeId: followee.uid }));
  });

  test('is closed to a third user', async () => {
    const user = await createLinkedUser();

    await assertFails(user.getDocument(followPath));
    await assertFails(user.listDocuments('follows', { followerId: follower.uid }));
    await assertFails(user.listDocuments('follows', { followeeId: followee.uid }));
  });

  test('cannot be updated', async () => {
    await assertFails(writeFollow(follower));
  });

  test('is deleted only by the follower', async () => {
    await assertFails(followee.deleteDocument(followPath));
    await assertSucceeds(follower.deleteDocument(followPath));
  });
});
