import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';

import type { FirebaseClient } from '@/lib/firebase/FirebaseClient';

import { EMULATOR_PORTS } from './settings';

export function connectToEmulators(firebase: FirebaseClient, host: string): void {
  connectAuthEmulator(firebase.auth, `http://${host}:${EMULATOR_PORTS.auth}`, {
    disableWarnings: true,
  });
  connectFirestoreEmulator(firebase.firestore, host, EMULATOR_PORTS.firestore);
  connectFunctionsEmulator(firebase.functions, host, EMULATOR_PORTS.functions);
}
