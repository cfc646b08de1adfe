import type { CollectionReference } from 'firebase-admin/firestore';

import { toStoredFields } from './toStoredFields';

/** Stores parsed documents under their ids, in one batch. */
export async function writeDocuments(
  collection: CollectionReference,
  documents: { id: string }[],
): Promise<void> {
  const batch = collection.firestore.batch();
  for (const document of documents) {
    batch.set(collection.doc(document.id), toStoredFields(document));
  }
  await batch.commit();
}
