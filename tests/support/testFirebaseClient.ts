import { deleteApp, initializeApp } from 'firebase/app';
import { initializeAuth, inMemoryPersistence, signInWithCustomToken } from 'firebase/auth';
import { doc, getDocFromServer, initializeFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';

import type { FirebaseClient } from '@/lib/firebase/FirebaseClient';
import { createFirestoreSettings } from '@/services/firebase/createFirestoreSettings';

import { connectToEmulators } from '../../dev/emulators/connectToEmulators';
import {
  EMULATOR_FIREBASE_OPTIONS,
  EMULATOR_PORTS,
  EMULATOR_PROJECT_ID,
  LOOPBACK_HOST,
} from '../../dev/emulators/settings';
import { adminAuth } from './admin';
import { createUniqueId } from './factories';

// Makes the React Native build of Firestore stream over Node's fetch.
const FIRESTORE_SETTINGS = { useFetchStreams: true, experimentalAutoDetectLongPolling: false };
const FUNCTIONS_URL = `http://${LOOPBACK_HOST}:${EMULATOR_PORTS.functions}/${EMULATOR_PROJECT_ID}/us-central1`;

/** Uses the Admin SDK's project. Callables go to the one project that the emulator serves. */
export function createTestFirebaseClient(
  appName = createUniqueId('app'),
  persistence = inMemoryPersistence,
): FirebaseClient {
  const projectId = process.env.GCLOUD_PROJECT;
  const app = initializeApp({ ...EMULATOR_FIREBASE_OPTIONS, projectId }, appName);
  const firebase = {
    auth: initializeAuth(app, { persistence }),
    firestore: initializeFirestore(app, { ...createFirestoreSettings(), ...FIRESTORE_SETTINGS }),
    functions: getFunctions(app),
  };
  connectToEmulators(firebase, LOOPBACK_HOST);
  return projectId === EMULATOR_PROJECT_ID
    ? firebase
    : {
        ...firebase,
        functions: getFunctions(app, process.env.TEST_FUNCTIONS_URL ?? FUNCTIONS_URL),
      };
}

export async function signInAs(firebase: FirebaseClient, uid: string) {
  await signInWithCustomToken(firebase.auth, await adminAuth.createCustomToken(uid));
}

export function closeFirebaseClient(firebase: FirebaseClient) {
  return deleteApp(firebase.auth.app);
}

/**
 * Closes the client once the emulator has removed the listeners that were stopped before this call.
 * It keeps evaluating those of a connection that closed first, which slows every later write. The
 * rules deny the read, so it leaves no listener of its own.
 */
export async function flushAndCloseFirebaseClient(firebase: FirebaseClient) {
  await Promise.allSettled([getDocFromServer(doc(firebase.firestore, 'rateLimits/denied'))]);
  await closeFirebaseClient(firebase);
}
