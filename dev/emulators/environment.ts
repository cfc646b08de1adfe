// Import this first: it points the Admin SDK of this process at the emulators, never a real project.
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parseEnv } from 'node:util';

import { EMULATOR_PORTS, EMULATOR_PROJECT_ID, LOOPBACK_HOST } from './settings';

// Function code that runs in this process reads its parameters and secrets from the environment.
for (const fileName of ['parameters.env', 'secrets.env']) {
  Object.assign(process.env, parseEnv(readFileSync(path.join(__dirname, fileName), 'utf8')));
}

Object.assign(process.env, {
  GCLOUD_PROJECT: EMULATOR_PROJECT_ID,
  FIREBASE_CONFIG: JSON.stringify({ projectId: EMULATOR_PROJECT_ID }),
  FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${EMULATOR_PORTS.auth}`,
  FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${EMULATOR_PORTS.firestore}`,
  METADATA_SERVER_DETECTION: 'none',
});
