import { getBlockId } from '@inkgrove/domain';
import { serverTimestamp } from 'firebase/firestore';

import { buildEvent } from '../support/factories';
import {
  assertFails,
  assertSucceeds,
  createRulesClient,
  createRulesUser,
  type RulesClient,
  type RulesUser,
  seedDocument,
} from '../support/rules';

let blocker: RulesUser;
let blocked: RulesUser;
let blockPath: string;

beforeEach(async () => {
  [blocker, blocked] = await Promise.all([createRulesUser(), createRulesUser()]);
  blockPath = `blocks/${getBlockId(blocker.uid, blocked.uid)}`;
});

function buildBlockFields() {
  return {
    blockerId: blocker.uid,
    blockedId: blocked.uid,
    blockedHandle: blocked.handle,
    createdAt: serverTimestamp(),
  };
}

function writeBlock(client: RulesClient, overrides = {}) {
  const fields = { ...buildBlockFields(), ...overrides };
  return client.setDocument(`blocks/${getBlockId(fields.blockerId, fields.blockedId)}`, fields);
}

describe('create', () => {
  test('allows a block between anonymous users', async () => {
    await assertSucceeds(writeBlock(blocker));
  });

  test.each([
    ['an unknown user', { blockedId: 'missing' }],
    ['a handle of 2 characters', { blockedHandle: 'ab' }],
    ['a handle of 21 characters', { blockedHandle: 'a'.repeat(21) }],
    ['a client time', { createdAt: new Date(0) }],
    ['an extra field', { note: 'spam' }],
  ])('denies %s', async (_description, overrides) => {
    await assertFails(writeBlock(blocker, overrides));
  });

  test('denies a document id other than {blockerId}_{blockedId}', async () => {
    await assertFails(blocker.setDocument(`blocks/${blocked.uid}_other`, buildBlockFields()));
  });

  test('denies blocking oneself', async () => {
    await assertFails(writeBlock(blocker, { blockedId: blocker.uid }));
  });

  test("denies a block in another user's name", async () => {
    await assertFails(writeBlock(blocked));
  });

  test('denies a user under deletion', async () => {
    await assertFails(writeBlock(createRulesClient('deleted'), { blockerId: 'deleted' }));
  });
});

describe('an existing block', () => {
  beforeEach(() => writeBlock(blocker));

  test('can be resent by the outbox', async () => {
    await assertSucceeds(writeBlock(blocker));
  });

  test('is readable by the blocker', async () => {
    await assertSucceeds(blocker.getDocument(blockPath));
    await assertSucceeds(blocker.listDocuments('blocks', { blockerId: blocker.uid }));
  });

  test('is closed to the blocked user', async () => {
    await assertFails(blocked.getDocument(blockPath));
    await assertFails(blocked.listDocuments('blocks', { blockedId: blocked.uid }));
    await assertFails(blocked.listDocuments('blocks', { blockerId: blocker.uid }));
  });

  test('is deleted only by the blocker', async () => {
    await assertFails(blocked.deleteDocument(blockPath));
    await assertSucceeds(blocker.deleteDocument(blockPath));
  });
});

test("a block denies the blocked user the blocker's event", async () => {
  const event = buildEvent({ hostId: blocker.uid });
  await seedDocument(`events/${event.id}`, event);
  await assertSucceeds(blocked.getDocument(`events/${event.id}`));

  await writeBlock(blocker);

  await assertFails(blocked.getDocument(`events/${event.id}`));
});

describe('hiddenHosts', () => {
  test('is listed only by the blocked user', async () => {
    await assertSucceeds(blocked.listDocuments('hiddenHosts', { userId: blocked.uid }));
    await assertFails(blocker.listDocuments('hiddenHosts', { userId: blocked.uid }));
  });

  test('cannot be written or deleted', async () => {
    const path = `hiddenHosts/${getBlockId(blocker.uid, blocked.uid)}`;
    const fields = { userId: blocked.uid, hostId: blocker.uid };
    await seedDocument(path, fields);

    await assertFails(blocker.setDocument(path, fields));
    await assertFails(blocked.deleteDocument(path));
  });
});
