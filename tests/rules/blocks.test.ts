import { getBlockId } from '@inkgrove/domain';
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

import { assertFails, assertSucceeds, createRulesUser, getFirestoreAs } from '../support/rules';

let blocker: Awaited<ReturnType<typeof createRulesUser>>;
let blocked: typeof blocker;
let blockPath: string;

beforeEach(async () => {
  [blocker, blocked] = await Promise.all([createRulesUser(), createRulesUser()]);
  blockPath = `blocks/${getBlockId(blocker.uid, blocked.uid)}`;
});

function writeBlock(firestore: Firestore, overrides = {}) {
  const fields = {
    blockerId: blocker.uid,
    blockedId: blocked.uid,
    blockedHandle: blocked.handle,
    createdAt: serverTimestamp(),
    ...overrides,
  };
  return setDoc(doc(firestore, 'blocks', getBlockId(fields.blockerId, fields.blockedId)), fields);
}

function listBlocks(firestore: Firestore, field: string, userId: string) {
  return getDocs(query(collection(firestore, 'blocks'), where(field, '==', userId), limit(20)));
}

describe('create', () => {
  test('allows a block between anonymous users', async () => {
    await assertSucceeds(writeBlock(blocker.firestore));
  });

  test.each([
    ['an unknown user', { blockedId: 'missing' }],
    ['a handle of 21 characters', { blockedHandle: 'a'.repeat(21) }],
    ['a client time', { createdAt: new Date(0) }],
    ['an extra field', { note: 'spam' }],
  ])('denies %s', async (_description, overrides) => {
    await assertFails(writeBlock(blocker.firestore, overrides));
  });

  test('denies a document id other than {blockerId}_{blockedId}', async () => {
    await assertFails(
      setDoc(doc(blocker.firestore, 'blocks', getBlockId(blocked.uid, 'other')), {
        blockerId: blocker.uid,
        blockedId: blocked.uid,
        blockedHandle: blocked.handle,
        createdAt: serverTimestamp(),
      }),
    );
  });

  test('denies blocking oneself', async () => {
    await assertFails(writeBlock(blocker.firestore, { blockedId: blocker.uid }));
  });

  test("denies a block in another user's name", async () => {
    await assertFails(writeBlock(blocked.firestore));
  });

  test('denies a user under deletion', async () => {
    await assertFails(writeBlock(getFirestoreAs('deleted'), { blockerId: 'deleted' }));
  });
});

describe('an existing block', () => {
  beforeEach(() => writeBlock(blocker.firestore));

  test('can be resent by the outbox', async () => {
    await assertSucceeds(writeBlock(blocker.firestore));
  });

  test('is readable by the blocker', async () => {
    await assertSucceeds(getDoc(doc(blocker.firestore, blockPath)));
    await assertSucceeds(listBlocks(blocker.firestore, 'blockerId', blocker.uid));
  });

  test('is closed to the blocked user', async () => {
    await assertFails(getDoc(doc(blocked.firestore, blockPath)));
    await assertFails(listBlocks(blocked.firestore, 'blockedId', blocked.uid));
    await assertFails(listBlocks(blocked.firestore, 'blockerId', blocker.uid));
  });

  test('is deleted only by the blocker', async () => {
    await assertFails(deleteDoc(doc(blocked.firestore, blockPath)));
    await assertSucceeds(deleteDoc(doc(blocker.firestore, blockPath)));
  });
});
