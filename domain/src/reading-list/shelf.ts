import { LIST_STATUS_LABELS, LIST_STATUSES, type ListEntry } from './listEntry';

export const SHELVES = [...LIST_STATUSES, 'abandoned'] as const;
/** A status, or Reading with `isAbandoned`. */
export type Shelf = (typeof SHELVES)[number];

export const SHELF_LABELS: Record<Shelf, string> = {
  ...LIST_STATUS_LABELS,
  abandoned: 'Did not finish',
};

type ShelfFields = Pick<ListEntry, 'status' | 'isAbandoned'>;

export function getShelf({ status, isAbandoned }: ShelfFields): Shelf {
  return isAbandoned ? 'abandoned' : status;
}

export function getShelfFields(shelf: Shelf): ShelfFields {
  return shelf === 'abandoned'
    ? { status: 'reading', isAbandoned: true }
    : { status: shelf, isAbandoned: false };
}

export function groupListEntries(entries: readonly ListEntry[]): Record<Shelf, ListEntry[]> {
  const groups: Record<Shelf, ListEntry[]> = { want: [], reading: [], abandoned: [], read: [] };
  for (const entry of entries) {
    groups[getShelf(entry)].push(entry);
  }
  return groups;
}
