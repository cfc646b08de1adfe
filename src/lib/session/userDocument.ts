import {
  AppError,
  createUserContract,
  type User,
  userSchema,
  type UserSettings,
} from '@inkgrove/domain';
import { runTransaction, updateDoc } from 'firebase/firestore';

import { callFunction } from '../firebase/callFunction';
import { fetchDocument } from '../firebase/fetchDocuments';
import type { FirebaseClient } from '../firebase/FirebaseClient';
import { getDocumentReference } from '../firebase/references';
import { type Observer, subscribeToDocument, type Unsubscribe } from '../firebase/subscriptions';
import type { DeviceStorage } from '../storage/DeviceStorage';
import { getInstallationId } from '../storage/installationId';
import { withTimeout } from '../withTimeout';
import { requireOnline } from './requireOnline';
import type { Session } from './Session';

export function fetchUser(firebase: FirebaseClient, uid: string): Promise<User | null> {
  return fetchDocument(getDocumentReference(firebase, 'users', uid), userSchema);
}

export async function fetchOrCreateUser(
  firebase: FirebaseClient,
  uid: string,
  deviceStorage: DeviceStorage,
): Promise<User> {
  const existingUser = await fetchUser(firebase, uid);
  if (existingUser !== null) {
    return existingUser;
  }
  const installationId = await getInstallationId(deviceStorage);
  await callFunction(firebase, createUserContract, { installationId });
  const createdUser = await fetchUser(firebase, uid);
  if (createdUser === null) {
    throw new AppError('user_not_found', `users/${uid} does not exist after createUser`);
  }
  return createdUser;
}

/** A transaction reads past the SDK's cache, which can report a document with a local write as missing. */
export function isUserDeleted(firebase: FirebaseClient, uid: string): Promise<boolean> {
  return runTransaction(firebase.firestore, async (transaction) => {
    const snapshot = await transaction.get(getDocumentReference(firebase, 'users', uid));
    return !snapshot.exists();
  });
}

export function subscribeToUser(
  firebase: FirebaseClient,
  uid: string,
  observer: Observer<User | null>,
): Unsubscribe {
  return subscribeToDocument(getDocumentReference(firebase, 'users', uid), userSchema, observer);
}

/** `userStore` shows the change at once, and reverts it when the server rejects it. */
export async function updateUserSettings(
  session: Session,
  settings: Partial<UserSettings>,
): Promise<void> {
  requireOnline(session);
  await withTimeout(
    updateDoc(getDocumentReference(session.firebase, 'users', session.uid), settings),
  );
}
