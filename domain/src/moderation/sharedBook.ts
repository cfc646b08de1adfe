import type { Book } from '../books/book';
import { isHiddenBook } from '../books/embeddedBook';
import { cleanLine } from './cleanText';
import { containsSlur, maskSlurs } from './slurs';

/** Returns a book from another user's list as it is shown. An imported name passed no filter. */
export function maskBook(book: Book): Book {
  const { title, author, series } = book;
  return {
    ...book,
    title: maskSlurs(cleanLine(title)),
    author: maskSlurs(cleanLine(author)),
    series: series && { ...series, name: maskSlurs(cleanLine(series.name)) },
  };
}

/** False for a book that must not spread from another user's list to the viewer's, or to a room. */
export function canCopyBook(book: Book): boolean {
  const texts = [book.title, book.author, book.series?.name ?? ''];
  return cleanLine(book.title) !== '' && !isHiddenBook(book) && !texts.some(containsSlur);
}
