import { userSchema } from '@inkgrove/domain';
import { onAuthStateChanged } from 'firebase/auth';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Services } from '@/services/Services';

import type { Unsubscribe } from '../firebase/subscriptions';
import { getErrorReason } from '../getErrorReason';
import { reportError, runInBackground } from '../reportError';
import { createUserStorage, KEY_PREFIX } from '../storage/createUserStorage';
import { readStoredUid, writeStoredUid } from '../storage/storedUid';
import { removeStoredValues } from '../storage/storedValues';
import { type ConnectivityStore, watchConnectivity } from './connectivity';
import { openSession, USER_KEY } from './openSession';
import type { Session } from './Session';

/** Auth ended this account's sign-in. Its device data stays until another user signs in. */
export interface ExpiredAccount {
  isAnonymous: boolean;
}

export type SessionState =
  | { status: 'restoring' }
  | { status: 'signed_out'; expiredAccount: ExpiredAccount | null }
  | { status: 'starting' }
  | { status: 'failed'; error: unknown }
  | { status: 'ready'; session: Session };

type SessionServices = Pick<
  Services,
  'firebase' | 'deviceStorage' | 'connectivity' | 'covers' | 'files' | 'reminders'
>;

export interface SessionManager {
  store: StoreApi<SessionState>;
  connectivity: ConnectivityStore;
  start: () => Unsubscribe;
  retry: () => void;
  /** Signs out and removes all of the user's data from the device. */
  signOut: () => Promise<void>;
}

/** Keeps one Session open for the user that Firebase Auth reports. */
export function createSessionManager(services: SessionServices): SessionManager {
  const { firebase, deviceStorage, covers, files, reminders } = services;
  const store = createStore<SessionState>(() => ({ status: 'restoring' }));
  const connectivity = createStore(() => ({ isOnline: true }));
  let lastTransition = Promise.resolve();

  function setState(state: SessionState): void {
    const previousState = store.getState();
    if (previousState.status === 'ready') {
      previousState.session.dispose();
    }
    store.setState(state, true);
  }

  /** Runs transitions one at a time, so that two sessions are never open together. */
  function enqueueTransition(transition: () => Promise<void> | void): Promise<void> {
    lastTransition = lastTransition.then(transition).catch((error: unknown) => {
      reportError('session transition', error);
      setState({ status: 'failed', error });
    });
    return lastTransition;
  }

  async function removeFilesAndReminders(): Promise<void> {
    runInBackground('replaceReminders', reminders.replaceReminders([]));
    files.removeTemporaryFiles();
    await covers.clearCovers();
  }

  async function removeUserData(): Promise<void> {
    await removeFilesAndReminders();
    await removeStoredValues(deviceStorage, (key) => key.startsWith(KEY_PREFIX));
  }

  async function endSession(): Promise<void> {
    setState({ status: 'restoring' });
    await removeUserData();
    await firebase.auth.signOut();
    setState({ status: 'signed_out', expiredAccount: null });
  }

  async function startSession(uid: string): Promise<void> {
    setState({ status: 'starting' });
    if ((await readStoredUid(deviceStorage)) !== uid) {
      await removeStoredValues(deviceStorage, (key) => isOtherUserKey(key, uid));
      await removeFilesAndReminders();
      await writeStoredUid(deviceStorage, uid);
    }
    const onUserDeleted = (): void => void enqueueTransition(endSession);
    try {
      const session = await openSession({
        uid,
        firebase,
        deviceStorage,
        connectivity,
        covers,
        onUserDeleted,
      });
      setState({ status: 'ready', session });
    } catch (error) {
      if (getErrorReason(error) !== 'account_deleted') {
        throw error;
      }
      await endSession();
    }
  }

  // Auth reports its stored user only after a request to the server, so start-up does not wait for it.
  async function restoreSession(): Promise<void> {
    const storedUid = await readStoredUid(deviceStorage);
    if (storedUid !== null) {
      await startSession(storedUid);
    }
  }

  async function readExpiredAccount(): Promise<ExpiredAccount | null> {
    const uid = await readStoredUid(deviceStorage);
    if (uid === null) {
      return null;
    }
    const user = await createUserStorage(deviceStorage, uid).cache.read(USER_KEY, userSchema);
    // Without the cached user, assume the kind of account that a sign-in would lose.
    return { isAnonymous: user?.isAnonymous ?? true };
  }

  async function followAuthUser(): Promise<void> {
    const uid = firebase.auth.currentUser?.uid;
    const state = store.getState();
    if (uid === undefined) {
      setState({ status: 'signed_out', expiredAccount: await readExpiredAccount() });
    } else if (state.status !== 'ready' || state.session.uid !== uid) {
      await startSession(uid);
    }
  }

  return {
    store,
    connectivity,
    start: () => {
      const stopWatchingConnectivity = watchConnectivity(
        services.connectivity,
        connectivity,
        firebase.firestore,
      );
      void enqueueTransition(restoreSession);
      const stopWatchingAuth = onAuthStateChanged(
        firebase.auth,
        () => void enqueueTransition(followAuthUser),
      );
      return () => {
        stopWatchingAuth();
        stopWatchingConnectivity();
        void enqueueTransition(() => setState({ status: 'restoring' }));
      };
    },
    retry: () => void enqueueTransition(followAuthUser),
    signOut: () => enqueueTransition(endSession),
  };
}

function isOtherUserKey(key: string, uid: string): boolean {
  return key.startsWith(KEY_PREFIX) && !key.startsWith(`${KEY_PREFIX}${uid}/`);
}
