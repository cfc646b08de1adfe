import { DAY_MS, type ListEntry, type ListVisibility } from '@inkgrove/domain';

import { buildBlock, buildFollow, buildListEntry } from '../support/factories';
import {
  assertFails,
  assertSucceeds,
  createRulesClient,
  createRulesUser,
  type RulesClient,
  seedDocument,
} from '../support/rules';

const VIEWERS = [
  'owner',
  'follower',
  'followee',
  'stranger',
  'anonymous',
  'blocked',
  'blocker',
  'signed-out',
] as const;
type Viewer = (typeof VIEWERS)[number];

const ALLOWED_VIEWERS: [ListVisibility, Viewer[]][] = [
  ['public', ['owner', 'follower', 'followee', 'stranger', 'anonymous']],
  ['followers', ['owner', 'follower']],
  ['private', ['owner']],
];

async function seedList(
  listVisibility: ListVisibility,
  { isLinked = true, deletedAt = null as number | null, isPrivate = false } = {},
) {
  const owner = await createRulesUser({ isLinked, listVisibility });
  const entry = buildListEntry({ userId: owner.uid, deletedAt, isPrivate });
  await seedDocument(`listEntries/${entry.id}`, entry);
  return entry;
}

async function createViewerClients(ownerId: string): Promise<Record<Viewer, RulesClient>> {
  const createLinkedUser = () => createRulesUser({ isLinked: true });
  const [follower, followee, stranger, blocked, blocker, anonymous] = await Promise.all([
    createLinkedUser(),
    createLinkedUser(),
    createLinkedUser(),
    createLinkedUser(),
    createLinkedUser(),
    createRulesUser(),
  ]);
  // Both sides of a block still follow the owner, as they do until the block's trigger has run.
  const follows = [
    ...[follower, blocked, blocker].map(({ uid }) => buildFollow(uid, ownerId)),
    buildFollow(ownerId, followee.uid),
  ];
  const blocks = [buildBlock(ownerId, blocked.uid), buildBlock(blocker.uid, ownerId)];
  await Promise.all([
    ...follows.map((follow) => seedDocument(`follows/${follow.id}`, follow)),
    ...blocks.map((block) => seedDocument(`blocks/${block.id}`, block)),
  ]);
  return {
    owner: createRulesClient(ownerId),
    follower,
    followee,
    stranger,
    anonymous,
    blocked,
    blocker,
    'signed-out': createRulesClient(null),
  };
}

describe.each(ALLOWED_VIEWERS)('listVisibility %s', (listVisibility, allowedViewers) => {
  let entry: ListEntry;
  let clients: Record<Viewer, RulesClient>;

  beforeAll(async () => {
    entry = await seedList(listVisibility);
    clients = await createViewerClients(entry.userId);
  });

  describe.each(VIEWERS)('%s', (viewer) => {
    const isAllowed = allowedViewers.includes(viewer);
    const outcome = isAllowed ? 'allowed' : 'denied';
    const assertOutcome = isAllowed ? assertSucceeds : assertFails;

    test(`get is ${outcome}`, async () => {
      await assertOutcome(clients[viewer].getDocument(`listEntries/${entry.id}`));
    });

    test(`list is ${outcome}`, async () => {
      await assertOutcome(
        clients[viewer].listDocuments('listEntries', {
          userId: entry.userId,
          deletedAt: null,
          isPrivate: false,
        }),
      );
    });
  });
});

test("an anonymous owner's list is closed even when set to public", async () => {
  const { id, userId } = await seedList('public', { isLinked: false });
  const user = await createRulesUser({ isLinked: true });

  await assertFails(user.getDocument(`listEntries/${id}`));
  await assertFails(
    user.listDocuments('listEntries', { userId, deletedAt: null, isPrivate: false }),
  );
});

test('the tombstones of a public list are closed', async () => {
  const { id, userId } = await seedList('public', { deletedAt: Date.now() });
  const user = await createRulesUser({ isLinked: true });

  await assertFails(user.getDocument(`listEntries/${id}`));
  await assertFails(user.listDocuments('listEntries', { userId, isPrivate: false }));
});

test('a private entry of a public list is open only to its owner', async () => {
  const { id, userId } = await seedList('public', { isPrivate: true });
  const user = await createRulesUser({ isLinked: true });

  await assertFails(user.getDocument(`listEntries/${id}`));
  await assertFails(user.listDocuments('listEntries', { userId, deletedAt: null }));
  await assertSucceeds(createRulesClient(userId).getDocument(`listEntries/${id}`));
});

test.each([
  ['closed during', DAY_MS, assertFails],
  ['open after', -DAY_MS, assertSucceeds],
])("a public list is %s its owner's suspension", async (_description, offsetMs, assertOutcome) => {
  const suspendedUntil = Date.now() + offsetMs;
  const owner = await createRulesUser({ isLinked: true, listVisibility: 'public', suspendedUntil });
  const user = await createRulesUser();
  const filters = { userId: owner.uid, deletedAt: null, isPrivate: false };

  await assertOutcome(user.listDocuments('listEntries', filters));
});

test('a query across owners is denied', async () => {
  const { bookId } = await seedList('public');
  const user = await createRulesUser({ isLinked: true });

  await assertFails(
    user.listDocuments('listEntries', { bookId, deletedAt: null, isPrivate: false }),
  );
});
