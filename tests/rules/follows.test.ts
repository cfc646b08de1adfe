import { getFollowId } from '@inkgrove/domain';
import {
  collection,
  deleteDoc,
  doc,
  type Firestore,
  getDoc,
  getDocs,
  limit,
  query,
  serverTimestamp,
  setDoc,
  where,
} from 'firebase/firestore';

import { buildBlock } from '../support/factories';
import { assertFails, assertSucceeds, createRulesUser, seedDocument } from '../support/rules';

const createLinkedUser = () => createRulesUser({ isLinked: true });
let follower: Awaited<ReturnType<typeof createLinkedUser>>;
let followee: typeof follower;

beforeEach(async () => {
  [follower, followee] = await Promise.all([createLinkedUser(), createLinkedUser()]);
});

function getFollowReference(
  firestore: Firestore,
  followerId = follower.uid,
  followeeId = followee.uid,
) {
  return doc(firestore, 'follows', getFollowId(followerId, followeeId));
}

function writeFollow(firestore: Firestore, overrides = {}) {
  const fields = {
    followerId: follower.uid,
    followeeId: followee.uid,
    createdAt: serverTimestamp(),
    ...overrides,
  };
  return setDoc(getFollowReference(firestore, fields.followerId, fields.followeeId), fields);
}

function listFollows(firestore: Firestore, field: string, userId: string) {
  return getDocs(query(collection(firestore, 'follows'), where(field, '==', userId), limit(20)));
}

describe('create', () => {
  test('allows a linked user to follow a linked user', async () => {
    await assertSucceeds(writeFollow(follower.firestore));
  });

  test.each([
    ['an unknown followee', { followeeId: 'missing' }],
    ['a client time', { createdAt: new Date(0) }],
    ['an extra field', { isApproved: true }],
  ])('denies %s', async (_description, overrides) => {
    await assertFails(writeFollow(follower.firestore, overrides));
  });

  test('denies a document id other than {followerId}_{followeeId}', async () => {
    const fields = {
      followerId: follower.uid,
      followeeId: followee.uid,
      createdAt: serverTimestamp(),
    };

    await assertFails(
      setDoc(getFollowReference(follower.firestore, follower.uid, 'other'), fields),
    );
  });

  test('denies following oneself', async () => {
    await assertFails(writeFollow(follower.firestore, { followeeId: follower.uid }));
  });

  test('denies a follow written by the followee', async () => {
    await assertFails(writeFollow(followee.firestore));
  });

  test('denies an anonymous user on either side', async () => {
    const anonymous = await createRulesUser();

    await assertFails(writeFollow(anonymous.firestore, { followerId: anonymous.uid }));
    await assertFails(writeFollow(follower.firestore, { followeeId: anonymous.uid }));
  });

  test('denies both directions across a block', async () => {
    const block = buildBlock(followee.uid, follower.uid);
    await seedDocument(`blocks/${block.id}`, block);

    await assertFails(writeFollow(follower.firestore));
    await assertFails(
      writeFollow(followee.firestore, { followerId: followee.uid, followeeId: follower.uid }),
    );
  });
});

describe('an existing follow', () => {
  beforeEach(() => writeFollow(follower.firestore));

  test('is readable by both sides', async () => {
    await assertSucceeds(getDoc(getFollowReference(follower.firestore)));
    await assertSucceeds(getDoc(getFollowReference(followee.firestore)));
    await assertSucceeds(listFollows(follower.firestore, 'followerId', follower.uid));
    await assertSucceeds(listFollows(followee.firestore, 'followeeId', followee.uid));
  });

  test('is closed to a third user', async () => {
    const { firestore } = await createLinkedUser();

    await assertFails(getDoc(getFollowReference(firestore)));
    await assertFails(listFollows(firestore, 'followerId', follower.uid));
    await assertFails(listFollows(firestore, 'followeeId', followee.uid));
  });

  test('cannot be updated', async () => {
    await assertFails(writeFollow(follower.firestore));
  });

  test('is deleted only by the follower', async () => {
    await assertFails(deleteDoc(getFollowReference(followee.firestore)));
    await assertSucceeds(deleteDoc(getFollowReference(follower.firestore)));
  });
});
