import {
  type Book,
  BOOK_FORMATS,
  type BookMarksDocument,
  calculateProgressPercent,
  createListEntry,
  DAY_MS,
  formatUtcDate,
  HOUR_MS,
  LIST_STATUSES,
  type ListEntry,
  type ListEntryChanges,
  NO_BOOK_MARKS,
} from '@inkgrove/domain';

import { getCollection } from '../../functions/src/lib/documents';
import { requireUser } from '../../functions/src/lib/users';
import { syncPublicList } from '../../functions/src/reviews/publicEntries';
import { updateListCounts } from '../../functions/src/social/profileCounts';
import { seedActivities } from './activities';
import { getCatalogBook, listCatalogBooks } from './catalogBooks';
import { LIST_CONTENTS, type ListContents } from './listContents';
import { getReaderId, READER_NAMES } from './readers';
import { type DatedStarAward, seedStars } from './stars';
import { writeDocuments } from './writeDocuments';

const READING_DURATION_MS = 12 * DAY_MS;
const AUDIOBOOK_MINUTES = 652;
const SAMPLE_TAGS = ['book club', 'comfort read'];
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

/** Gives the first books of each status a format, some tags and a rank in Up next. */
function createMarks(entries: ListEntry[]): (BookMarksDocument & { id: string; userId: string })[] {
  return LIST_STATUSES.flatMap((status) =>
    entries
      .filter((entry) => entry.status === status)
      .slice(0, BOOK_FORMATS.length)
      .map(({ id, userId, bookId, updatedAt }, index) => ({
        ...NO_BOOK_MARKS,
        id,
        userId,
        bookId,
        format: BOOK_FORMATS[index] ?? null,
        totalMinutes: BOOK_FORMATS[index] === 'audio' ? AUDIOBOOK_MINUTES : null,
        tags: SAMPLE_TAGS.slice(index),
        isOwned: index === 0,
        upNextRank: status === 'want' ? index : null,
        updatedAt,
        editedAt: {},
        syncedAt: updatedAt,
      })),
  );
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
    await writeDocuments(getCollection('bookMarks'), createMarks(entries));
    await seedStars(entries.flatMap(listStarAwards));
    await seedActivities(entries);
    await updateListCounts(user.id);
    await syncPublicList(user.id);
  }
}
