import { tokenizeSearchText } from '../search/tokenizeSearchText';
import type { Book } from './book';
import { compareBooks } from './compareBooks';
import { searchBooks } from './searchBooks';

const NUMBER_TERM = /^(\d+|[ivx]+)$/;

function listNumbers(title: string): string[] {
  return tokenizeSearchText(title).filter((term) => NUMBER_TERM.test(term));
}

function findsBook({ title, author }: Book, book: Book): boolean {
  return searchBooks([{ ...book, series: null }], `${title} ${author}`).length > 0;
}

/**
 * True when `edited` is still the book that `original` names: the same work written another way,
 * or a spelling so close that a search for either one finds the other.
 */
export function isBookCorrection(original: Book, edited: Book): boolean {
  const getName = ({ title, author }: Book): Pick<Book, 'title' | 'author'> => ({ title, author });
  if (compareBooks(getName(original), getName(edited)) === 'same') {
    return true;
  }
  return (
    listNumbers(original.title).join() === listNumbers(edited.title).join() &&
    findsBook(original, edited) &&
    findsBook(edited, original)
  );
}
