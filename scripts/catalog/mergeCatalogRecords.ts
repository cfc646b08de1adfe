import {
  type CatalogRecord,
  createBookMatcher,
  fillBookDetails,
  listRecordDescriptions,
} from '@inkgrove/domain';

/**
 * Appends `additionalRecords` to `baseRecords`. The first record of a book keeps its id, position
 * and values; a duplicate only fills its empty fields.
 */
export function mergeCatalogRecords(
  baseRecords: CatalogRecord[],
  additionalRecords: CatalogRecord[],
): CatalogRecord[] {
  const recordsById = new Map<string, CatalogRecord>();
  const matcher = createBookMatcher<string>();

  function addRecord(record: CatalogRecord): void {
    recordsById.set(record.book.id, record);
    for (const description of listRecordDescriptions(record)) {
      matcher.addBook(description, record.book.id);
    }
  }

  baseRecords.forEach(addRecord);
  for (const record of additionalRecords) {
    const match = matcher.findMatch(record.book);
    const firstRecord = recordsById.get(match?.similarity === 'same' ? match.item : record.book.id);
    if (firstRecord === undefined) {
      addRecord(record);
    } else {
      const book = fillBookDetails(firstRecord.book, record.book);
      recordsById.set(book.id, { ...firstRecord, book });
    }
  }
  return [...recordsById.values()];
}
