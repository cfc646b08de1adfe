import { type ListEntry, listEntrySchema } from '@inkgrove/domain';
import type { DocumentData, DocumentSnapshot } from 'firebase-admin/firestore';
import { warn } from 'firebase-functions/logger';

/** Treats an invalid entry as missing: a client wrote it, and throwing would retry for days. */
export function parseListEntryData(id: string, data: DocumentData | null): ListEntry | null {
  if (data === null) {
    return null;
  }
  const result = listEntrySchema.safeParse({ ...data, id });
  if (!result.success) {
    warn(`listEntries/${id} fails listEntrySchema: ${result.error.message}`);
  }
  return result.data ?? null;
}

export function parseListEntry(snapshot: DocumentSnapshot | undefined): ListEntry | null {
  return snapshot ? parseListEntryData(snapshot.id, snapshot.data() ?? null) : null;
}
