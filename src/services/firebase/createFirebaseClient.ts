import AsyncStorage from '@react-native-async-storage/async-storage';
import { type FirebaseOptions, initializeApp } from 'firebase/app';
import { getReactNativePersistence, initializeAuth, type Persistence } from 'firebase/auth';
import { initializeFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';

import type { FirebaseClient } from '@/lib/firebase/FirebaseClient';

import { createAuthFetch } from './createAuthFetch';
import { createFirestoreSettings } from './createFirestoreSettings';

export function createFirebaseClient(
  options: FirebaseOptions,
  persistence: Persistence = getReactNativePersistence(AsyncStorage),
): FirebaseClient {
  // Firebase Auth takes no `fetch` option, and reads the global one for each request.
  globalThis.fetch = createAuthFetch(globalThis.fetch);
  const app = initializeApp(options);
  return {
    auth: initializeAuth(app, { persistence }),
    firestore: initializeFirestore(app, createFirestoreSettings()),
    functions: getFunctions(app),
  };
}
