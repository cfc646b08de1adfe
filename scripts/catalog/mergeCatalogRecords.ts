import { type CatalogRecord, createBookMatcher } from '@inkgrove/domain';

function fillEmptyFields(record: CatalogRecord, duplicate: CatalogRecord): CatalogRecord {
  const { book } = record;
  return {
    ...record,
    series: record.series ?? duplicate.series,
    book: {
      ...book,
      year: book.year ?? duplicate.book.year,
      genre: book.genre ?? duplicate.book.genre,
      totalPages: book.totalPages ?? duplicate.book.totalPages,
    },
  };
}

/**
 * Appends `additionalRecords` to `baseRecords`. The first record of a book keeps its id, position
 * and values; a duplicate only fills its empty fields.
 */
export async function mergeCatalogRecords(
  baseRecords: CatalogRecord[],
  additionalRecords: CatalogRecord[],
): Promise<CatalogRecord[]> {
  const findBaseBook = await createBookMatcher(baseRecords);
  const recordsById = new Map(baseRecords.map((record) => [record.book.id, record]));
  for (const record of additionalRecords) {
    const { id } = findBaseBook(record.book.title, record.book.author) ?? record.book;
    const existingRecord = recordsById.get(id);
    recordsById.set(id, existingRecord ? fillEmptyFields(existingRecord, record) : record);
  }
  return [...recordsById.values()];
}
