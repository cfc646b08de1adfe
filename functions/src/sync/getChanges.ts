import { CHANGE_PAGE_SIZE, getChangesContract, splitEpochTime } from '@inkgrove/domain';
import { FieldPath, type QueryDocumentSnapshot, Timestamp } from 'firebase-admin/firestore';

import { createCallable } from '../lib/createCallable';
import { getCollection } from '../lib/documents';
import { requireUser } from '../lib/users';

/** Keeps the fraction of a millisecond, which a cursor needs and `toMillis` drops. */
function encodeField(value: unknown): unknown {
  return value instanceof Timestamp ? value.seconds * 1000 + value.nanoseconds / 1e6 : value;
}

function encodeDocument(snapshot: QueryDocumentSnapshot): Record<string, unknown> {
  const fields = Object.entries(snapshot.data()).map(([name, value]) => [name, encodeField(value)]);
  return { ...Object.fromEntries(fields), id: snapshot.id };
}

/** Serves a device that is far behind: parsing JSON takes a fraction of the client SDK's time. */
export const getChanges = createCallable(
  getChangesContract,
  async ({ collectionId, cursor }, uid) => {
    await requireUser(uid);
    const query = getCollection(collectionId)
      .where('userId', '==', uid)
      .orderBy('syncedAt')
      .orderBy(FieldPath.documentId())
      .limit(CHANGE_PAGE_SIZE);
    const pageQuery =
      cursor === null
        ? query
        : query.startAfter(new Timestamp(...splitEpochTime(cursor.syncedAt)), cursor.id);
    return { documents: (await pageQuery.get()).docs.map(encodeDocument) };
  },
  // An instance serves 80 requests at once by default, each of which holds a page.
  { memory: '512MiB', concurrency: 20 },
);
