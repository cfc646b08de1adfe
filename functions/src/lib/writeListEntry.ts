// No trigger listens to `listEntries`, because it would fire once for each book of an import or an
// account deletion. Every write of an entry instead creates a `listChanges` record in its commit.
import { createListChange, type ListEntry, serializeListEntry } from '@inkgrove/domain';
import {
  type DocumentData,
  type DocumentReference,
  type DocumentSnapshot,
  FieldValue,
} from 'firebase-admin/firestore';

import { getCollection } from './documents';

/** A Transaction or a WriteBatch. */
interface Writer {
  set: (reference: DocumentReference, data: DocumentData) => unknown;
}

/** Sets `fields` on the entry that `snapshot` read. For a missing entry, pass every field. */
export function writeListEntry(
  writer: Writer,
  snapshot: DocumentSnapshot,
  fields: Partial<ListEntry>,
): void {
  const change = createListChange(
    snapshot.id,
    snapshot.data() ?? null,
    serializeListEntry(fields, FieldValue.serverTimestamp()),
  );
  writer.set(snapshot.ref, change.after);
  writer.set(getCollection('listChanges').doc(), change);
}

/** Replaces up to 500 entries of `userId`, for one trigger invocation. Records no feed activity. */
export function writeListEntryBatch(writer: Writer, userId: string, entries: ListEntry[]): void {
  if (entries.length === 0) {
    return;
  }
  for (const entry of entries) {
    writer.set(
      getCollection('listEntries').doc(entry.id),
      serializeListEntry(entry, FieldValue.serverTimestamp()),
    );
  }
  writer.set(getCollection('listChanges').doc(), { userId, entryIds: entries.map(({ id }) => id) });
}
