import { type User, userSchema } from '@inkgrove/domain';
import { createStore } from 'zustand/vanilla';

import { openOutbox } from '../outbox/openOutbox';
import { reportError, runInBackground } from '../reportError';
import { createUserStorage } from '../storage/createUserStorage';
import type { DeviceStorage } from '../storage/DeviceStorage';
import { openServerClock } from './openServerClock';
import type { Session } from './Session';
import { fetchOrCreateUser, fetchUser, isUserDeleted, subscribeToUser } from './userDocument';

export const USER_KEY = 'user';

interface SessionOptions extends Pick<Session, 'uid' | 'firebase' | 'connectivity' | 'covers'> {
  deviceStorage: DeviceStorage;
  onUserDeleted: () => void;
}

/** Needs no network when the user is in the device cache. */
export async function openSession(options: SessionOptions): Promise<Session> {
  const { uid, firebase, deviceStorage, connectivity, covers, onUserDeleted } = options;
  const storage = createUserStorage(deviceStorage, uid);
  const initialUser =
    (await storage.cache.read(USER_KEY, userSchema)) ??
    (await fetchOrCreateUser(firebase, uid, deviceStorage));
  const userStore = createStore(() => initialUser);
  const clock = await openServerClock(firebase, storage.cache);
  const outbox = await openOutbox(storage.data, {
    canSend: () => connectivity.getState().isOnline && firebase.auth.currentUser?.uid === uid,
    fetchAccountStatus: async () => {
      const [user] = await Promise.all([fetchUser(firebase, uid), clock.synchronize()]);
      return { user, serverTime: clock.getTime() };
    },
  });

  function storeUser(user: User): void {
    userStore.setState(user, true);
    runInBackground('cacheUser', storage.cache.write(USER_KEY, user));
  }

  // Ending the session permanently loses an anonymous account, so one snapshot is not enough.
  async function confirmDeletion(): Promise<void> {
    try {
      if ((await isUserDeleted(firebase, uid)) && !isDisposed) {
        onUserDeleted();
      }
    } catch (error) {
      // A sign-out during the read makes the rules deny it.
      if (!isDisposed) {
        throw error;
      }
    }
  }

  function resumeWhenOnline(): void {
    if (connectivity.getState().isOnline) {
      runInBackground('clock.synchronize', clock.synchronize());
      runInBackground('outbox.flush', firebase.auth.authStateReady().then(outbox.flush));
    }
  }

  let isDisposed = false;
  const cleanUps = [
    storage.close,
    outbox.close,
    connectivity.subscribe(resumeWhenOnline),
    subscribeToUser(firebase, uid, {
      onData: (user) =>
        user === null ? runInBackground('confirmDeletion', confirmDeletion()) : storeUser(user),
      onError: (error) => reportError('subscribeToUser', error),
    }),
  ];
  storeUser(initialUser);
  resumeWhenOnline();

  return {
    uid,
    firebase,
    storage,
    covers,
    outbox,
    connectivity,
    clock,
    userStore,
    onDispose: (cleanUp) => {
      if (isDisposed) {
        cleanUp();
      } else {
        cleanUps.push(cleanUp);
      }
    },
    dispose: () => {
      isDisposed = true;
      // Reversed, so that a feature's clean-up can still write to the storage.
      cleanUps
        .splice(0)
        .reverse()
        .forEach((cleanUp) => cleanUp());
    },
  };
}
