import { randomUUID } from 'node:crypto';

import {
  addLocalDays,
  formatLocalDate,
  getJournalDocumentId,
  type JournalContent,
  type ListEntry,
  listEntrySchema,
} from '@inkgrove/domain';
import { FieldValue } from 'firebase-admin/firestore';

import { firestore } from '../../functions/src/lib/admin';
import { getCollection, readDocuments } from '../../functions/src/lib/documents';
import { getCatalogBook } from './catalogBooks';
import { getReaderId } from './readers';

/** Pages a day, latest first. */
const PAGE_COUNTS = [12, 31, 0, 18, 0, 0, 54, 9, 22, 0, 15];

/** Spreads the pages of a book over the days up to `lastDate`. */
function createRecords(
  entry: ListEntry,
  lastDate: string,
  patternOffset: number,
): JournalContent[] {
  const records: JournalContent[] = [];
  let end = entry.currentPage ?? 0;
  for (let dayIndex = 0; end > 0; dayIndex++) {
    const pageCount = PAGE_COUNTS[(dayIndex + patternOffset) % PAGE_COUNTS.length] ?? 0;
    const start = Math.max(0, end - pageCount);
    if (start < end) {
      const date = addLocalDays(lastDate, -dayIndex);
      records.push({
        kind: 'progress',
        bookId: entry.bookId,
        date,
        readNumber: 0,
        unit: 'pages',
        start,
        end,
      });
    }
    end = start;
  }
  return records;
}

/** The journal of the first test login. */
export async function seedJournal(now: number): Promise<void> {
  const userId = getReaderId('ana');
  const today = formatLocalDate(now);
  const entries = await readDocuments(
    getCollection('listEntries').where('userId', '==', userId),
    listEntrySchema,
  );
  const bookId = getCatalogBook('Frankenstein').id;
  const contents: JournalContent[] = [
    ...entries.flatMap((entry, index) => createRecords(entry, entry.finishedAt ?? today, index)),
    {
      kind: 'note',
      bookId,
      date: today,
      page: 112,
      text: 'Victor keeps fainting whenever he might have to explain himself. Ask the room about it.',
    },
    {
      kind: 'quote',
      bookId,
      date: addLocalDays(today, -1),
      page: 96,
      text: 'I ought to be thy Adam, but I am rather the fallen angel.',
    },
  ];
  const batch = firestore.batch();
  for (const content of contents) {
    const entry = { ...content, id: randomUUID(), createdAt: now };
    batch.set(getCollection('journalEntries').doc(getJournalDocumentId(userId, entry.id)), {
      userId,
      entry,
      isDeleted: false,
      syncedAt: FieldValue.serverTimestamp(),
    });
  }
  await batch.commit();
}
