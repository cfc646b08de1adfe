import { getListEntryId, type ListEntry, listEntrySchema } from '@inkgrove/domain';

import { adminFirestore, readFields } from './admin';
// After ./admin, which points the Admin SDK at the emulators.
import { writeListEntry } from '../../functions/src/lib/writeListEntry';
import { buildListEntry } from './factories';

/** Writes the entries in one commit, bypassing the rules. The list trigger fires for each. */
export async function writeListEntries(entries: ListEntry[]) {
  if (entries.length === 0) {
    return;
  }
  const snapshots = await adminFirestore.getAll(
    ...entries.map(({ id }) => adminFirestore.doc(`listEntries/${id}`)),
  );
  const batch = adminFirestore.batch();
  snapshots.forEach((snapshot, index) => writeListEntry(batch, snapshot, entries[index] ?? {}));
  await batch.commit();
}

/** Bypasses the rules. The list trigger fires. */
export function updateListEntry(entryId: string, fields: Partial<ListEntry>) {
  return adminFirestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(adminFirestore.doc(`listEntries/${entryId}`));
    writeListEntry(transaction, snapshot, fields);
  });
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
