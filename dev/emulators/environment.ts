// Import this first: it points the Admin SDK of this process at the emulators, never a real project.
import { EMULATOR_PORTS, EMULATOR_PROJECT_ID, LOOPBACK_HOST } from './settings';

Object.assign(process.env, {
  GCLOUD_PROJECT: EMULATOR_PROJECT_ID,
  FIREBASE_CONFIG: JSON.stringify({ projectId: EMULATOR_PROJECT_ID }),
  FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${EMULATOR_PORTS.auth}`,
  FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${EMULATOR_PORTS.firestore}`,
  METADATA_SERVER_DETECTION: 'none',
});
