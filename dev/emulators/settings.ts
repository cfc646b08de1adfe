import firebaseConfig from '../../firebase.json';

/** The `demo-` prefix makes the Firebase CLI refuse to reach any real project. */
export const EMULATOR_PROJECT_ID = 'demo-inkgrove';

export const LOOPBACK_HOST = '127.0.0.1';

export const EMULATOR_PORTS = {
  auth: firebaseConfig.emulators.auth.port,
  firestore: firebaseConfig.emulators.firestore.port,
  functions: firebaseConfig.emulators.functions.port,
};

/** The Auth emulator accepts any API key. */
export const EMULATOR_FIREBASE_OPTIONS = { projectId: EMULATOR_PROJECT_ID, apiKey: 'emulator' };
