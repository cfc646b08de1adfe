import {
  type Book,
  calculateProgressPercent,
  createListEntry,
  DAY_MS,
  formatUtcDate,
  HOUR_MS,
  type ListEntry,
  type ListEntryChanges,
} from '@inkgrove/domain';

import { getCollection } from '../../functions/src/lib/documents';
import { requireUser } from '../../functions/src/lib/users';
import { updateListCounts } from '../../functions/src/social/profileCounts';
import { seedActivities } from './activities';
import { getCatalogBook, listCatalogBooks } from './catalogBooks';
import { LIST_CONTENTS, type ListContents } from './listContents';
import { getReaderId, READER_NAMES } from './readers';
import { type DatedStarAward, seedStars } from './stars';
import { writeDocuments } from './writeDocuments';

const READING_DURATION_MS = 12 * DAY_MS;
const HISTORY_RATINGS = [4, 5, 3, 4, null, 5, 4];

function createReadingEntry(userId: string, book: Book, percent: number, time: number): ListEntry {
  const startTime = time - (READING_DURATION_MS * percent) / 100;
  const fields: ListEntryChanges = {
    status: 'reading',
    percent,
    startedAt: formatUtcDate(startTime),
    addedAt: startTime,
  };
  if (book.totalPages !== null) {
    fields.currentPage = Math.round((book.totalPages * percent) / 100);
    fields.percent = calculateProgressPercent(fields.currentPage, book.totalPages);
  }
  return createListEntry(userId, book, time, fields);
}

function listFinishedBooks({
  reading,
  want,
  reviewed,
  history,
}: ListContents): (ListEntryChanges & { book: Book })[] {
  const listedTitles = [...Object.keys(reading), ...want, ...reviewed.map(({ title }) => title)];
  const historyBooks = listCatalogBooks()
    .filter(({ genre }) => genre !== null && history.genres.includes(genre))
    .filter(({ title }) => !listedTitles.includes(title))
    .slice(0, history.bookCount);
  return [
    ...reviewed.map(({ title, ...review }) => ({ book: getCatalogBook(title), ...review })),
    ...historyBooks.map((book, index) => ({
      book,
      rating: HISTORY_RATINGS[index % HISTORY_RATINGS.length] ?? null,
    })),
  ];
}

function createEntries(userId: string, contents: ListContents, time: number): ListEntry[] {
  return [
    ...Object.entries(contents.reading).map(([title, percent], index) =>
      createReadingEntry(userId, getCatalogBook(title), percent, time - index * DAY_MS),
    ),
    ...contents.want.map((title, index) =>
      createListEntry(userId, getCatalogBook(title), time - (index + 1) * DAY_MS),
    ),
    ...listFinishedBooks(contents).map(({ book, ...review }, index) => {
      const finishTime = time - HOUR_MS - index * READING_DURATION_MS;
      const startTime = finishTime - READING_DURATION_MS;
      return createListEntry(userId, book, finishTime, {
        ...review,
        status: 'read',
        startedAt: formatUtcDate(startTime),
        finishedAt: formatUtcDate(finishTime),
        addedAt: startTime,
      });
    }),
  ];
}

function listStarAwards(entry: ListEntry): DatedStarAward[] {
  const target = { userId: entry.userId, targetId: entry.bookId, targetTitle: entry.book.title };
  const awards: DatedStarAward[] = [{ ...target, action: 'add_book', occurredAt: entry.addedAt }];
  if (entry.status === 'read') {
    awards.push({ ...target, action: 'finish_book', occurredAt: entry.updatedAt });
  }
  return awards;
}

export async function seedLists(now: number): Promise<void> {
  for (const [index, name] of READER_NAMES.entries()) {
    const user = await requireUser(getReaderId(name));
    // Staggered, so that the Following feed mixes the readers.
    const lastEditTime = now - (index + 1) * 3 * HOUR_MS;
    const entries = createEntries(user.id, LIST_CONTENTS[name], lastEditTime);

    await writeDocuments(
      getCollection('listEntries'),
      entries.map((entry) => ({ ...entry, syncedAt: entry.updatedAt })),
    );
    await seedStars(entries.flatMap(listStarAwards));
    await seedActivities(entries);
    await updateListCounts(user.id);
  }
}
