import type { Persistence } from 'firebase/auth';

import type { FirebaseClient } from '@/lib/firebase/FirebaseClient';
import { createFirebaseClient } from '@/services/firebase/createFirebaseClient';

import { connectToEmulators } from './emulators/connectToEmulators';
import { EMULATOR_FIREBASE_OPTIONS } from './emulators/settings';
import { getEmulatorHost } from './getEmulatorHost';

export function createEmulatorFirebaseClient(persistence?: Persistence): FirebaseClient {
  const firebase = createFirebaseClient(EMULATOR_FIREBASE_OPTIONS, persistence);
  connectToEmulators(firebase, getEmulatorHost());
  return firebase;
}
