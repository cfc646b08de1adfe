import {
  cancelReread,
  countSchema,
  groupListEntries,
  isReread,
  type ListEntry,
  listEntrySchema,
  type ListSortOrder,
  type ListStatus,
  searchListEntries,
  type Shelf,
  sortListEntries,
} from '@inkgrove/domain';
import { z } from 'zod';

const sectionSchema = z.object({
  count: countSchema,
  entries: z.array(listEntrySchema).readonly(),
});
type ListSection = z.infer<typeof sectionSchema>;

export const listSectionsSchema = z.object({
  want: sectionSchema,
  reading: sectionSchema,
  abandoned: sectionSchema,
  read: sectionSchema,
});
export type ListSections = z.infer<typeof listSectionsSchema>;

export function mapGroups<Value>(
  groups: Record<Shelf, Value>,
  mapGroup: (value: Value) => ListSection,
): ListSections {
  return {
    want: mapGroup(groups.want),
    reading: mapGroup(groups.reading),
    abandoned: mapGroup(groups.abandoned),
    read: mapGroup(groups.read),
  };
}

function createSection(entries: readonly ListEntry[]): ListSection {
  return { count: entries.length, entries };
}

/**
 * Reading starts with the last edited entry in every order, for the "Reading now" card. A book that
 * is being read again also stays under Read, as its last finished read.
 */
export function createListSections(entries: ListEntry[], sortOrder: ListSortOrder): ListSections {
  const groups = groupListEntries(entries);
  const [latestEntry, ...otherEntries] = sortListEntries(groups.reading, 'recent');
  const earlierReads = entries
    .filter(isReread)
    .map((entry) => ({ ...entry, ...cancelReread(entry) }));
  const read = [...groups.read, ...earlierReads];
  const sections = mapGroups({ ...groups, reading: otherEntries, read }, (group) =>
    createSection(sortListEntries(group, sortOrder)),
  );
  return latestEntry === undefined
    ? sections
    : { ...sections, reading: createSection([latestEntry, ...sections.reading.entries]) };
}

export function searchListSections(sections: ListSections, query: string): ListSections {
  return query === ''
    ? sections
    : mapGroups(sections, ({ entries }) => createSection(searchListEntries(entries, query)));
}

export function filterListSections(
  sections: ListSections,
  isMatch: (entry: ListEntry) => boolean,
): ListSections {
  return mapGroups(sections, ({ entries }) => createSection(entries.filter(isMatch)));
}

/** Returns the first segment that has an entry, Reading before the others, or null. */
export function findNonEmptyStatus({
  want,
  reading,
  abandoned,
  read,
}: ListSections): ListStatus | null {
  return (
    [reading, want, read, abandoned].find(({ count }) => count > 0)?.entries[0]?.status ?? null
  );
}
