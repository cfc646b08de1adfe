import AsyncStorage from '@react-native-async-storage/async-storage';
import { type FirebaseOptions, initializeApp } from 'firebase/app';
import { initializeAuth, type Persistence } from 'firebase/auth';
import { initializeFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';

import type { FirebaseClient } from '@/lib/firebase/FirebaseClient';

import { createAuthPersistence } from './createAuthPersistence';
import { createFirestoreSettings } from './createFirestoreSettings';

export function createFirebaseClient(
  options: FirebaseOptions,
  persistence: Persistence = createAuthPersistence(AsyncStorage),
): FirebaseClient {
  const app = initializeApp(options);
  return {
    auth: initializeAuth(app, { persistence }),
    firestore: initializeFirestore(app, createFirestoreSettings()),
    functions: getFunctions(app),
  };
}
