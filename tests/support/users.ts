import type { PublicProfile } from '@inkgrove/domain';

import { createAccount } from '../../dev/seed/createAccount';
import { adminFirestore, readFields, waitUntilFieldsMatch } from './admin';
import { buildUser, createUniqueEmail, type UserOptions } from './factories';

export type StoredUserOptions = UserOptions & { email?: string };

/** Creates an account without a client, for a user who calls nothing. */
export async function createStoredUser({
  email = createUniqueEmail(),
  ...options
}: StoredUserOptions = {}) {
  const user = buildUser(options);
  await createAccount(user, email);
  return { ...user, uid: user.id, email };
}

export async function readStars(user: { uid: string }) {
  return (await readFields(`users/${user.uid}`))?.stars;
}

export function waitUntilStarsEqual(user: { uid: string }, expectedStars: number) {
  return waitUntilFieldsMatch(`users/${user.uid}`, { stars: expectedStars });
}

export function waitUntilProfileMatches(
  user: { uid: string },
  expectedFields: Partial<PublicProfile>,
) {
  return waitUntilFieldsMatch(`publicProfiles/${user.uid}`, expectedFields);
}

async function listOwnedDocuments(collectionId: string, userId: string) {
  const { docs } = await adminFirestore
    .collection(collectionId)
    .where('userId', '==', userId)
    .get();
  return docs.map((document) => document.data());
}

export function listNotifications(userId: string) {
  return listOwnedDocuments('notifications', userId);
}

export function listStarEvents(userId: string) {
  return listOwnedDocuments('starEvents', userId);
}
