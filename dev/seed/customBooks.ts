import { bookSchema, createBookId } from '@inkgrove/domain';

import { insertBook } from '../../functions/src/books/publishBook';
import { getReaderId } from './readers';

const CUSTOM_BOOKS = [
  { title: 'The Heron Almanac', author: 'Ines Duarte', series: { name: 'Tide Tables', number: 1 } },
  // A duplicate with a typo, for a moderator to correct or merge.
  { title: 'The Heron Almanca', author: 'Ines Duarte', series: null },
];

/** Publishes invented books that no catalog has. */
export async function seedCustomBooks(): Promise<void> {
  for (const fields of CUSTOM_BOOKS) {
    const book = bookSchema.parse({
      ...fields,
      id: createBookId(fields.title, fields.author),
      source: 'custom',
      year: 2025,
      genre: null,
      totalPages: null,
      hasCover: false,
    });
    await insertBook(getReaderId('theo'), book, null);
  }
}
