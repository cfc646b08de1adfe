import {
  getListEntryId,
  type ListEntry,
  listEntrySchema,
  serializeListEntry,
} from '@inkgrove/domain';
import { FieldValue } from 'firebase-admin/firestore';

import { adminFirestore, readFields } from './admin';
import { buildListEntry } from './factories';

/** Writes the entries in one batch, bypassing the rules. Triggers fire. */
export async function writeListEntries(entries: ListEntry[]) {
  const batch = adminFirestore.batch();
  for (const entry of entries) {
    batch.set(
      adminFirestore.doc(`listEntries/${entry.id}`),
      serializeListEntry(entry, FieldValue.serverTimestamp()),
    );
  }
  await batch.commit();
}

export async function createTestListEntry(
  user: { uid: string },
  overrides: Partial<ListEntry> = {},
) {
  const entry = buildListEntry({ userId: user.uid, ...overrides });
  await writeListEntries([entry]);
  return entry;
}

/** Returns the stored entry or tombstone, or null. */
export async function readListEntry(user: { uid: string }, bookId: string) {
  const id = getListEntryId(user.uid, bookId);
  const fields = await readFields(`listEntries/${id}`);
  return fields && listEntrySchema.parse({ ...fields, id });
}
