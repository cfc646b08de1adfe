// The code of each format version wrote its fixtures, which never change. Import `separateProject`
// first.
import { Timestamp } from 'firebase-admin/firestore';

import { FakeConnectivityService } from '../../dev/fakes/FakeConnectivityService';
import { FakeDeviceStorage } from '../../dev/fakes/FakeDeviceStorage';
import { loadMigrations, runMigrations } from '../../scripts/migrate/runMigrations';
import version1Database from '../fixtures/format-1/database.json';
import version1Device from '../fixtures/format-1/device.json';
import version2Database from '../fixtures/format-2/database.json';
import version2Device from '../fixtures/format-2/device.json';
import { adminFirestore } from './admin';
import { loadRules } from './loadRules';

export const FRANKENSTEIN_ID = '872a6007-d9dd-5029-b0c0-52e69513f825';
export const JANE_EYRE_ID = '229ef736-bcf0-5054-ae35-20c71d430597';

export const VERSION_1 = {
  version: 1,
  documents: version1Database.documents,
  user: { uid: version1Device.uid },
  deviceValues: version1Device.values,
  covers: version1Device.covers,
};

export const VERSION_2 = {
  version: 2,
  documents: version2Database.documents,
  user: { uid: version2Device.uid },
  deviceValues: version2Device.values,
};

function reviveTimestamp(_key: string, value: { $timestamp?: [number, number] } | null) {
  return value?.$timestamp ? new Timestamp(...value.$timestamp) : value;
}

export async function writeStoredDatabase({ documents }: { documents: object }) {
  await loadRules();
  const batch = adminFirestore.batch();
  for (const [documentPath, fields] of Object.entries(documents)) {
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

/** An offline device with caches, a draft, an unfinished import and unsent operations. */
export function createStoredDevice({ deviceValues }: { deviceValues: object }) {
  const deviceStorage = new FakeDeviceStorage();
  for (const [key, value] of Object.entries(deviceValues)) {
    deviceStorage.valuesByKey.set(key, JSON.stringify(value));
  }
  const connectivity = new FakeConnectivityService();
  connectivity.setOnline(false);
  return { deviceStorage, connectivity };
}
