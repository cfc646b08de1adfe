import { HOUR_MS, MINUTE_MS } from '@inkgrove/domain';
import { deleteField, Timestamp } from 'firebase/firestore';

import { buildUser } from '../support/factories';
import {
  assertFails,
  assertSucceeds,
  createRulesClient,
  createRulesUser,
  seedDocument,
  toStoredFields,
} from '../support/rules';

test('the owner reads the user document', async () => {
  const user = await createRulesUser();

  await assertSucceeds(user.getDocument(`users/${user.uid}`));
});

test.each(['reader', 'moderator'] as const)(
  'another %s cannot read the user document',
  async (role) => {
    const owner = await createRulesUser();
    const otherUser = await createRulesUser({ isLinked: true, role });

    await assertFails(otherUser.getDocument(`users/${owner.uid}`));
  },
);

test('a signed-out client cannot read a user document', async () => {
  const owner = await createRulesUser();

  await assertFails(createRulesClient(null).getDocument(`users/${owner.uid}`));
});

test('a user cannot list users', async () => {
  const user = await createRulesUser();

  await assertFails(user.listDocuments('users'));
});

test.each([
  { listVisibility: 'public' },
  { listVisibility: 'private' },
  { notificationsEnabled: false },
  { readingGoals: { 2026: 24, 2027: 9999 } },
  { locationEnabled: true, approxLat: 41.01, approxLng: 28.98 },
  { locationEnabled: true, approxLat: -33.87, approxLng: -0.07 },
  { locationEnabled: true, approxLat: -90, approxLng: 180 },
])('the owner writes the settings %j', async (settings) => {
  const user = await createRulesUser();

  await assertSucceeds(user.updateDocument(`users/${user.uid}`, settings));
});

test.each([
  { stars: 2500 },
  { level: 6 },
  { role: 'moderator' },
  { handle: 'new.handle' },
  { isAnonymous: false },
  { createdAt: Timestamp.fromMillis(0) },
  { installationHashes: ['other'] },
  { mergedIntoId: 'other' },
  { timeZone: 'Asia/Tokyo' },
  { isPremium: true },
])('the owner cannot write the server field %j', async (fields) => {
  const user = await createRulesUser();

  await assertFails(user.updateDocument(`users/${user.uid}`, fields));
});

test.each(['suspendedUntil', 'handleChangedAt'])('the owner cannot clear %s', async (field) => {
  const user = await createRulesUser({ [field]: Date.now() + MINUTE_MS });

  await assertFails(user.updateDocument(`users/${user.uid}`, { [field]: null }));
});

test.each([
  { listVisibility: 'everyone' },
  { listVisibility: deleteField() },
  { notificationsEnabled: 'yes' },
  { readingGoals: 24 },
  { readingGoals: { 2026: '12' } },
  { readingGoals: { 2026: 0 } },
  { readingGoals: { 2026: 10_000 } },
  { readingGoals: { next: 12 } },
  { locationEnabled: 'yes' },
  { locationEnabled: true, approxLat: 41.01234, approxLng: 28.98 },
  { locationEnabled: true, approxLat: 41.01, approxLng: 28.979 },
  { locationEnabled: true, approxLat: 91, approxLng: 28.98 },
  { locationEnabled: true, approxLat: -91, approxLng: 28.98 },
  { locationEnabled: true, approxLat: 41.01, approxLng: 181 },
  { locationEnabled: true, approxLat: null, approxLng: 28.97891 },
  { locationEnabled: false, approxLat: 41.01, approxLng: 28.98 },
])('the owner cannot write the invalid settings %j', async (settings) => {
  const user = await createRulesUser();

  await assertFails(user.updateDocument(`users/${user.uid}`, settings));
});

test('the owner writes at most 100 reading goals', async () => {
  const user = await createRulesUser();
  const writeGoals = (goalCount: number) =>
    user.updateDocument(`users/${user.uid}`, {
      readingGoals: Object.fromEntries(
        Array.from({ length: goalCount }, (_, index) => [2000 + index, 12]),
      ),
    });

  await assertSucceeds(writeGoals(100));
  await assertFails(writeGoals(101));
});

test('the owner cannot turn location off and keep the coordinates', async () => {
  const user = await createRulesUser({ locationEnabled: true, approxLat: 41.01, approxLng: 28.98 });

  await assertFails(user.updateDocument(`users/${user.uid}`, { locationEnabled: false }));
});

test('a suspended owner writes settings', async () => {
  const user = await createRulesUser({ suspendedUntil: Date.now() + HOUR_MS });

  await assertSucceeds(user.updateDocument(`users/${user.uid}`, { listVisibility: 'private' }));
});

test.each(['reader', 'moderator'] as const)(
  'another %s cannot write the settings',
  async (role) => {
    const owner = await createRulesUser();
    const otherUser = await createRulesUser({ isLinked: true, role });

    await assertFails(otherUser.updateDocument(`users/${owner.uid}`, { listVisibility: 'public' }));
  },
);

test('a client cannot create its user document', async () => {
  const user = buildUser();

  await assertFails(
    createRulesClient(user.id).setDocument(`users/${user.id}`, toStoredFields(user)),
  );
});

test('the owner cannot delete the user document', async () => {
  const user = await createRulesUser();

  await assertFails(user.deleteDocument(`users/${user.uid}`));
});

describe('emailAccounts', () => {
  async function createLinkedOwner() {
    const owner = await createRulesUser({ isLinked: true });
    const path = `emailAccounts/${owner.uid}`;
    await seedDocument(path, { userId: owner.uid, email: 'ana@example.com' });
    return { owner, path };
  }

  test('the owner finds their address', async () => {
    const { owner } = await createLinkedOwner();

    await assertSucceeds(owner.listDocuments('emailAccounts', { userId: owner.uid }));
  });

  test('a moderator cannot find an address, or the owner of one', async () => {
    const { owner, path } = await createLinkedOwner();
    const moderator = await createRulesUser({ isLinked: true, role: 'moderator' });

    await assertFails(moderator.listDocuments('emailAccounts', { userId: owner.uid }));
    await assertFails(moderator.listDocuments('emailAccounts', { email: 'ana@example.com' }));
    await assertFails(moderator.getDocument(path));
  });

  test('the owner cannot write one', async () => {
    const { owner, path } = await createLinkedOwner();

    await assertFails(owner.setDocument('emailAccounts/other', { userId: owner.uid }));
    await assertFails(owner.updateDocument(path, { email: 'ben@example.com' }));
    await assertFails(owner.deleteDocument(path));
  });
});
