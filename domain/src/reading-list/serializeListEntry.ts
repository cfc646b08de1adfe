import { encodeRead, type ListEntry } from './listEntry';

const TIME_FIELDS = ['addedAt', 'updatedAt', 'deletedAt'] as const;

/**
 * Converts an entry, or some of its fields, to document data for either Firestore SDK.
 * `syncedAt` is that SDK's server timestamp sentinel.
 */
export function serializeListEntry(
  fields: Partial<ListEntry>,
  syncedAt: unknown,
): Record<string, unknown> {
  const data: Record<string, unknown> = { ...fields, syncedAt };
  delete data.id;
  if (fields.previousReads !== undefined) {
    data.previousReads = fields.previousReads.map(encodeRead);
  }
  for (const field of TIME_FIELDS) {
    const time = fields[field];
    if (typeof time === 'number') {
      data[field] = new Date(time);
    }
  }
  return data;
}
