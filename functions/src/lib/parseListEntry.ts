import { type ListEntry, listEntrySchema } from '@inkgrove/domain';
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { warn } from 'firebase-functions/logger';

/** Treats an invalid entry as missing: a client wrote it, and throwing would retry for days. */
export function parseListEntry(snapshot: DocumentSnapshot | undefined): ListEntry | null {
  if (!snapshot?.exists) {
    return null;
  }
  const result = listEntrySchema.safeParse({ ...snapshot.data(), id: snapshot.id });
  if (!result.success) {
    warn(`${snapshot.ref.path} fails listEntrySchema: ${result.error.message}`);
  }
  return result.data ?? null;
}
