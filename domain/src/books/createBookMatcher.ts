import { forEachInSlices } from '../search/forEachInSlices';
import type { Book } from './book';
import type { CatalogRecord } from './catalogFile';
import { createBookKey } from './createBookId';
import type { Genre } from './genres';

export type BookMatcher = (title: string, author: string) => Book | null;

const NONFICTION_GENRES: (Genre | null)[] = ['biography', 'history', 'science', 'self-help'];
const GENERIC_SUBTITLE = /^(a novel|a novella|a memoir|a thriller|stories|poems|essays)$/i;
const SEPARATE_WORK_SUBTITLE =
  /\b(vol|volume|part|book|edition|graphic|adapt\w*|workbook|journal|companion)\b|#\d/i;

export function removeLeadingArticle(title: string): string {
  return title.replace(/^(the|an?) /i, '');
}

/** A novel's subtitle often names another book of its series; a nonfiction one only describes. */
function canIgnoreSubtitle(subtitle: string, book: Book): boolean {
  return (
    GENERIC_SUBTITLE.test(subtitle) ||
    (NONFICTION_GENRES.includes(book.genre) && !SEPARATE_WORK_SUBTITLE.test(subtitle))
  );
}

/** Returns a function that finds the same book under another spelling; it never guesses. */
export async function createBookMatcher(records: CatalogRecord[]): Promise<BookMatcher> {
  const booksByKey = new Map<string, Book>();
  await forEachInSlices(records, ({ book, alternateTitles, alternateAuthors }) => {
    for (const title of [book.title, ...alternateTitles]) {
      for (const author of [book.author, ...alternateAuthors]) {
        const key = createBookKey(removeLeadingArticle(title), author);
        if (!booksByKey.has(key)) booksByKey.set(key, book);
      }
    }
  });

  function findBook(title: string, author: string): Book | null {
    return booksByKey.get(createBookKey(removeLeadingArticle(title.trim()), author)) ?? null;
  }

  return (title, author) => {
    const exactMatch = findBook(title, author);
    const colonIndex = title.indexOf(':');
    if (exactMatch !== null || colonIndex === -1) return exactMatch;
    const book = findBook(title.slice(0, colonIndex), author);
    return book && canIgnoreSubtitle(title.slice(colonIndex + 1).trim(), book) ? book : null;
  };
}
