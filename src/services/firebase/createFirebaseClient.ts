import AsyncStorage from '@react-native-async-storage/async-storage';
import { type FirebaseOptions, initializeApp } from 'firebase/app';
import { getReactNativePersistence, initializeAuth, type Persistence } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';

import type { FirebaseClient } from '@/lib/firebase/FirebaseClient';

export function createFirebaseClient(
  options: FirebaseOptions,
  persistence: Persistence = getReactNativePersistence(AsyncStorage),
): FirebaseClient {
  const app = initializeApp(options);
  return {
    auth: initializeAuth(app, { persistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app),
  };
}
