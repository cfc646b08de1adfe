import '../../dev/emulators/environment';

import { toStoredFields } from '../../dev/seed/toStoredFields';
import { auth, firestore } from '../../functions/src/lib/admin';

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
