import { createListEntry, type ListEntry } from '@inkgrove/domain';

import { buildBook } from './factories';

/** Returns a valid entry as the server would send it, for a unique book of 300 pages by default. */
export function buildListEntry(overrides: Partial<ListEntry> & { userId: string }): ListEntry {
  const now = Date.now();
  const entry = createListEntry(overrides.userId, overrides.book ?? buildBook(), now, overrides);
  return { ...entry, syncedAt: now, ...overrides };
}
