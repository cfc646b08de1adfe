import type { ListVisibility } from '@inkgrove/domain';
import {
  collection,
  doc,
  type Firestore,
  getDoc,
  getDocs,
  limit,
  query,
  where,
} from 'firebase/firestore';

import { buildBlock, buildFollow, buildListEntry } from '../support/factories';
import {
  assertFails,
  assertSucceeds,
  createRulesUser,
  getFirestoreAs,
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
  { isLinked = true, deletedAt = null as number | null } = {},
) {
  const owner = await createRulesUser({ isLinked, listVisibility });
  const entry = buildListEntry({ userId: owner.uid, deletedAt });
  await seedDocument(`listEntries/${entry.id}`, entry);
  return entry;
}

async function createViewerClients(ownerId: string): Promise<Record<Viewer, Firestore>> {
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
    owner: getFirestoreAs(ownerId),
    follower: follower.firestore,
    followee: followee.firestore,
    stranger: stranger.firestore,
    anonymous: anonymous.firestore,
    blocked: blocked.firestore,
    blocker: blocker.firestore,
    'signed-out': getFirestoreAs(null),
  };
}

function listEntries(firestore: Firestore, filters: Record<string, unknown>) {
  const constraints = Object.entries(filters).map(([field, value]) => where(field, '==', value));
  return getDocs(query(collection(firestore, 'listEntries'), ...constraints, limit(20)));
}

describe.each(ALLOWED_VIEWERS)('listVisibility %s', (listVisibility, allowedViewers) => {
  let entry: Awaited<ReturnType<typeof seedList>>;
  let clients: Record<Viewer, Firestore>;

  beforeAll(async () => {
    entry = await seedList(listVisibility);
    clients = await createViewerClients(entry.userId);
  });

  describe.each(VIEWERS)('%s', (viewer) => {
    const isAllowed = allowedViewers.includes(viewer);
    const outcome = isAllowed ? 'allowed' : 'denied';
    const assertOutcome = isAllowed ? assertSucceeds : assertFails;

    test(`get is ${outcome}`, async () => {
      await assertOutcome(getDoc(doc(clients[viewer], 'listEntries', entry.id)));
    });

    test(`list is ${outcome}`, async () => {
      await assertOutcome(listEntries(clients[viewer], { userId: entry.userId, deletedAt: null }));
    });
  });
});

test("an anonymous owner's list is closed even when set to public", async () => {
  const { id, userId } = await seedList('public', { isLinked: false });
  const { firestore } = await createRulesUser({ isLinked: true });

  await assertFails(getDoc(doc(firestore, 'listEntries', id)));
  await assertFails(listEntries(firestore, { userId, deletedAt: null }));
});

test('the tombstones of a public list are closed', async () => {
  const { id, userId } = await seedList('public', { deletedAt: Date.now() });
  const { firestore } = await createRulesUser({ isLinked: true });

  await assertFails(getDoc(doc(firestore, 'listEntries', id)));
  await assertFails(listEntries(firestore, { userId }));
});

test('a query across owners is denied', async () => {
  const { bookId } = await seedList('public');
  const { firestore } = await createRulesUser({ isLinked: true });

  await assertFails(listEntries(firestore, { bookId, deletedAt: null }));
});
