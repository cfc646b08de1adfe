import type { ListEntry, ListStatus } from './listEntry';

/** The three statuses, with books the reader did not finish apart from Reading. */
export type ListGroup = ListStatus | 'abandoned';

export function groupListEntries(entries: readonly ListEntry[]): Record<ListGroup, ListEntry[]> {
  const groups: Record<ListGroup, ListEntry[]> = { want: [], reading: [], abandoned: [], read: [] };
  for (const entry of entries) {
    groups[entry.isAbandoned ? 'abandoned' : entry.status].push(entry);
  }
  return groups;
}
