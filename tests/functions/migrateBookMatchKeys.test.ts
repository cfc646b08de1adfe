import '../support/separateProject';

import { insertBook } from '../../functions/src/books/publishBook';
import { migration } from '../../scripts/migrate/migrations/040-add-book-match-keys';
import { runMigrations } from '../../scripts/migrate/runMigrations';
import { writeDocument } from '../support/admin';
import { buildBook, buildImportedBook } from '../support/factories';
import { createStoredUser } from '../support/users';

test('an import finds a book that was typed in format version 1, once it is migrated', async () => {
  const importedBook = buildImportedBook();
  const { id, source, year, genre, totalPages, hasCover } = buildBook({ source: 'custom' });
  await writeDocument(`books/${id}`, {
    source,
    year,
    genre,
    totalPages,
    hasCover,
    title: importedBook.title,
    author: importedBook.author,
    createdBy: null,
    createdAt: Date.now(),
    hidden: false,
  });

  await runMigrations([migration], () => undefined);

  expect(await insertBook((await createStoredUser()).id, importedBook, null)).toMatchObject({ id });
});
