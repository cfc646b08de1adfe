// The fixtures were written by release 1.0.0, and never change. Import `separateProject` first.
import { Timestamp } from 'firebase-admin/firestore';

import { FakeDeviceStorage } from '../../dev/fakes/FakeDeviceStorage';
import { loadMigrations, runMigrations } from '../../scripts/migrate/runMigrations';
import database from '../fixtures/format-1/database.json';
import device from '../fixtures/format-1/device.json';
import { adminFirestore } from './admin';
import { loadRules } from './loadRules';

export const VERSION_1_USER = { uid: device.uid };
export const VERSION_1_DOCUMENT_PATHS = Object.keys(database.documents);
export const VERSION_1_COVERS = Object.entries(device.covers);
export const FRANKENSTEIN_ID = '872a6007-d9dd-5029-b0c0-52e69513f825';

function reviveTimestamp(_key: string, value: { $timestamp?: [number, number] } | null) {
  return value?.$timestamp ? new Timestamp(...value.$timestamp) : value;
}

export async function writeVersion1Database() {
  await loadRules();
  const batch = adminFirestore.batch();
  for (const [documentPath, fields] of Object.entries(database.documents)) {
    batch.set(
      adminFirestore.doc(documentPath),
      JSON.parse(JSON.stringify(fields), reviveTimestamp),
    );
  }
  await batch.commit();
}

/** Resolves to the number of changed documents. */
export function runAllMigrations() {
  return runMigrations(loadMigrations(), () => undefined);
}

/** Caches, a draft, an unfinished import, and unsent operations of every kind. */
export function createVersion1DeviceStorage() {
  const deviceStorage = new FakeDeviceStorage();
  for (const [key, value] of Object.entries(device.values)) {
    deviceStorage.valuesByKey.set(key, JSON.stringify(value));
  }
  return deviceStorage;
}
