import '../../dev/emulators/environment';
import '../../dev/emulators/retryClosedTransactions';

import assert from 'node:assert/strict';

import { toStoredFields } from '../../dev/seed/toStoredFields';
import { auth, firestore } from '../../functions/src/lib/admin';
import { waitUntilPasses } from './waitUntil';

export { auth as adminAuth, firestore as adminFirestore };

/** Writes a parsed document, bypassing the rules. Triggers fire. */
export async function writeDocument(documentPath: string, document: object) {
  await firestore.doc(documentPath).set(toStoredFields(document));
}

/** Returns the stored fields, or null when the document does not exist. */
export async function readFields(documentPath: string) {
  const snapshot = await firestore.doc(documentPath).get();
  return snapshot.data() ?? null;
}

/** Waits until each of `expectedFields` equals the stored field. Works without Jest's `expect`. */
export function waitUntilFieldsMatch(documentPath: string, expectedFields: object) {
  return waitUntilPasses(async () => {
    const fields = await readFields(documentPath);
    assert.deepEqual(fields, { ...fields, ...expectedFields });
  });
}
