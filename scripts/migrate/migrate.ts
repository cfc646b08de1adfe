// Usage: GCLOUD_PROJECT=<project id> [FIRESTORE_EMULATOR_HOST=<host:port>] npm run migrate
import { runScript } from '../lib/runScript';
import { loadMigrations, runMigrations } from './runMigrations';

async function migrateDatabase(): Promise<void> {
  const projectId = process.env.GCLOUD_PROJECT;
  const emulatorHost = process.env.FIRESTORE_EMULATOR_HOST;
  if (!projectId) {
    throw new Error('Set GCLOUD_PROJECT to the id of the Firebase project to migrate.');
  }
  if (emulatorHost) {
    // The emulator needs no credentials, so the Admin SDK need not look for a metadata server.
    process.env.METADATA_SERVER_DETECTION = 'none';
  }
  console.log(`Migrating ${projectId}${emulatorHost ? ` at ${emulatorHost}` : ''}`);
  const changedCount = await runMigrations(loadMigrations(), console.log);
  console.log(`The database is up to date; documents changed: ${changedCount}`);
}

runScript(migrateDatabase);
