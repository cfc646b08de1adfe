import { v5 as createUuidV5 } from 'uuid';

import { normalizeSearchText } from '../search/normalizeSearchText';

/** Changing the namespace or the key changes the id of every imported book. */
const BOOK_ID_NAMESPACE = '5f0c1b7e-8a43-4d1e-9c56-2b7f3e9a6d10';
const AUTHOR_SEPARATOR = /[,;|&]| and | with /;

/** Returns the normalized text, or the text itself when it has only symbols, such as "?". */
function normalizeKeyPart(text: string): string {
  return normalizeSearchText(text) || text.trim();
}

/**
 * Returns the normalized title and first author. Subtitles and volume numbers stay in the key, so
 * distinct books do not collide.
 */
function createBookKey(title: string, author: string): string {
  const [firstAuthor = author] = author.split(AUTHOR_SEPARATOR);
  // "C", "C++" and "C#" name different books.
  const spelledTitle = title.replace(/\+/g, ' plus ').replace(/(\w)#/g, '$1 sharp ');
  // Sources disagree on the spaces in names: "Le Guin" and "LeGuin", "J K" and "JK".
  return `${normalizeKeyPart(spelledTitle)}|${normalizeKeyPart(firstAuthor).replace(/ /g, '')}`;
}

/**
 * Returns the UUID v5 of the normalized `title` and the first name in `author`. Another spelling can
 * give another id, so look for the book with `compareBooks` before creating it.
 */
export function createBookId(title: string, author: string): string {
  return createUuidV5(createBookKey(title, author), BOOK_ID_NAMESPACE);
}
