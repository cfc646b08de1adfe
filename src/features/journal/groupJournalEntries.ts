import {
  combineProgressRecords,
  type DayRecord,
  isJournalNote,
  isProgressRecord,
  type JournalEntry,
  type JournalNote,
} from '@inkgrove/domain';

/** One book's entries of one day. */
export interface JournalGroup {
  key: string;
  date: string;
  bookId: string;
  isFirstOfDay: boolean;
  dayRecords: DayRecord[];
  notes: JournalNote[];
}

export function sortNewestFirst<Entry extends JournalEntry>(entries: readonly Entry[]): Entry[] {
  return [...entries].sort(
    (first, second) => second.date.localeCompare(first.date) || second.createdAt - first.createdAt,
  );
}

/** Returns the newest day first, and in a day the book with the newest entry first. */
export function groupJournalEntries(entries: readonly JournalEntry[]): JournalGroup[] {
  const groupsByKey = new Map<string, { date: string; bookId: string; members: JournalEntry[] }>();
  for (const entry of sortNewestFirst(entries)) {
    const { date, bookId } = entry;
    const key = `${date}/${bookId}`;
    const group = groupsByKey.get(key) ?? { date, bookId, members: [] };
    group.members.push(entry);
    groupsByKey.set(key, group);
  }
  return [...groupsByKey].map(([key, { date, bookId, members }], index, groups) => ({
    key,
    date,
    bookId,
    isFirstOfDay: groups[index - 1]?.[1].date !== date,
    dayRecords: combineProgressRecords(members.filter(isProgressRecord)),
    notes: members.filter(isJournalNote),
  }));
}
