import { type Book, MAX_TITLE_LENGTH } from '../books/book';
import { createBookId } from '../books/createBookId';
import { type BookMatch, createBookMatcher } from '../books/createBookMatcher';
import type { Catalog } from '../books/createCatalog';
import type { ListEntry } from '../reading-list/listEntry';
import { forEachInSlices } from '../search/forEachInSlices';
import type { ImportedEntry } from './importedEntry';

export interface RowResolution {
  book: Book;
  /** A book that the row may be, when no book is certain. */
  similarBook: Book | null;
}

export interface RowResolver {
  resolveRow: (row: ImportedEntry) => RowResolution;
  /** Lets later rows of the file match `book`. */
  addFileBook: (book: Book) => void;
  /** The listed books that are another listed book, by the id of that one. */
  duplicatesByBookId: ReadonlyMap<string, Book[]>;
}

/** Returns the book as the row alone describes it. */
function createRowBook(row: ImportedEntry): Book {
  const { author, year, totalPages, series, isbns, volumeNumber } = row;
  const suffix = volumeNumber === null ? '' : `, Volume ${volumeNumber}`;
  const title = (row.title + suffix).slice(-MAX_TITLE_LENGTH);
  return (
    row.exportedBook ?? {
      id: createBookId(title, author),
      source: 'imported',
      title,
      author,
      year,
      genre: null,
      totalPages,
      hasCover: false,
      coverVersion: 0,
      series,
      isbns,
    }
  );
}

function getCertainBook(match: BookMatch<Book> | null): Book | null {
  return match?.similarity === 'same' ? match.item : null;
}

/**
 * Matches rows with the reader's list first, so that no book is listed twice, and then with the
 * reader's removed books, the catalog and the file's earlier rows.
 */
export async function createRowResolver(
  catalog: Catalog,
  entriesByBookId: ReadonlyMap<string, ListEntry>,
): Promise<RowResolver> {
  const listedBooks = createBookMatcher<Book>();
  const removedBooks = createBookMatcher<Book>();
  const fileBooks = createBookMatcher<Book>();
  const originalsByDuplicateId = new Map<string, Book>();
  const duplicatesByBookId = new Map<string, Book[]>();

  // Only a reader's own copy of a book counts as a duplicate, so the shared books are added first.
  const isOwnCopy = ({ book }: ListEntry): boolean => book.source === 'imported';
  const storedEntries = [...entriesByBookId.values()].sort(
    (first, second) => Number(isOwnCopy(first)) - Number(isOwnCopy(second)),
  );
  await forEachInSlices(storedEntries, (entry) => {
    const { book, deletedAt } = entry;
    const original =
      deletedAt === null && isOwnCopy(entry) ? getCertainBook(listedBooks.findMatch(book)) : null;
    if (original === null) {
      (deletedAt === null ? listedBooks : removedBooks).addBook(book, book);
    } else {
      originalsByDuplicateId.set(book.id, original);
      duplicatesByBookId.set(original.id, [...(duplicatesByBookId.get(original.id) ?? []), book]);
    }
  });

  /** `spellings` describe one book. */
  function findStoredBook(spellings: Book[]): Book | null {
    const entries = spellings.flatMap(({ id }) => entriesByBookId.get(id) ?? []);
    const [listedMatch] = spellings.flatMap(
      (book) => getCertainBook(listedBooks.findMatch(book)) ?? [],
    );
    const [removedMatch] = spellings.flatMap(
      (book) => getCertainBook(removedBooks.findMatch(book)) ?? [],
    );
    const listedEntry = entries.find(({ deletedAt }) => deletedAt === null);
    const listedBook =
      listedEntry && (originalsByDuplicateId.get(listedEntry.bookId) ?? listedEntry.book);
    return listedBook ?? listedMatch ?? entries[0]?.book ?? removedMatch ?? null;
  }

  function resolveRow(row: ImportedEntry): RowResolution {
    const rowBook = createRowBook(row);
    if (row.exportedBook !== null) {
      return { book: findStoredBook([rowBook]) ?? rowBook, similarBook: null };
    }
    const catalogMatch = catalog.matchBook(rowBook);
    const catalogBook = getCertainBook(catalogMatch);
    const knownBook =
      findStoredBook(catalogBook ? [catalogBook, rowBook] : [rowBook]) ?? catalogBook;
    if (knownBook !== null) {
      return { book: knownBook, similarBook: null };
    }
    const fileMatch = fileBooks.findMatch(rowBook);
    if (fileMatch?.similarity === 'same') {
      return { book: fileMatch.item, similarBook: null };
    }
    const similarBook = (listedBooks.findMatch(rowBook) ?? catalogMatch ?? fileMatch)?.item;
    return {
      book: rowBook,
      similarBook: similarBook ? (findStoredBook([similarBook]) ?? similarBook) : null,
    };
  }

  return { resolveRow, addFileBook: (book) => fileBooks.addBook(book, book), duplicatesByBookId };
}
