import type { Book } from '../books/book';
import { normalizeSearchText } from '../search/normalizeSearchText';

interface BookTextKeys {
  /** The title without a leading English article. */
  titleKey: string;
  /** The first author's last name, then the full name and the title. */
  authorKey: string;
  /** Title and author, with a space before every word. */
  searchText: string;
}

// Normalizing thousands of books on each keystroke is too slow without a JIT.
const keysByBook = new WeakMap<Book, BookTextKeys>();

function createBookTextKeys(book: Book): BookTextKeys {
  const title = normalizeSearchText(book.title);
  const author = normalizeSearchText(book.author);
  const titleKey = title.replace(/^(the|an|a) /, '');
  const firstAuthor = normalizeSearchText(book.author.replace(/(,| and | & ).*/, ''));
  const lastName = firstAuthor.slice(firstAuthor.lastIndexOf(' ') + 1);
  return {
    titleKey,
    authorKey: `${lastName} ${author} ${titleKey}`,
    searchText: ` ${title} ${author}`,
  };
}

export function getBookTextKeys(book: Book): BookTextKeys {
  const keys = keysByBook.get(book) ?? createBookTextKeys(book);
  keysByBook.set(book, keys);
  return keys;
}
