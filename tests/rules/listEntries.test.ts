import {
  bookSchema,
  FIELD_GROUPS,
  type ListEntry,
  MINUTE_MS,
  serializeListEntry,
} from '@inkgrove/domain';
import { serverTimestamp } from 'firebase/firestore';

import { commitListChange } from '../support/commitListChange';
import { buildBook, buildListEntry, createUniqueId } from '../support/factories';
import {
  assertFails,
  assertSucceeds,
  createRulesClient,
  createRulesUser,
  type RulesClient,
  type RulesUser,
} from '../support/rules';

function createEntry(client: RulesClient, entry: ListEntry, storedFields: object = {}) {
  return commitListChange(client, entry.id, null, {
    ...serializeListEntry(entry, serverTimestamp()),
    ...storedFields,
  });
}

describe('create', () => {
  let owner: RulesUser;

  beforeAll(async () => {
    owner = await createRulesUser();
  });

  test.each([
    ['default values', {}],
    ['a review of 20,000 characters', { review: 'a'.repeat(20_000) }],
    ['a rating of 4.25', { rating: 4.25 }],
    ['a rating of 5', { rating: 5 }],
    ['20,000 pages', { totalPages: 20_000, currentPage: 20_000 }],
    ['page 0', { currentPage: 0 }],
    ['100 previous reads', { previousReads: Array(100).fill('2024-05-01/2024-05-20/4.25') }],
    ['previous reads without dates', { previousReads: ['/', '/2024-05-20', '2025-01-01/'] }],
    [
      'an edit time for each group',
      { editedAt: Object.fromEntries(FIELD_GROUPS.map((group) => [group, Date.now()])) },
    ],
    ['a private flag and an own cover', { isPrivate: true, ownCoverId: 'photo-1' }],
    ['updatedAt one minute ahead', { updatedAt: new Date(Date.now() + MINUTE_MS) }],
  ])('allows the owner an entry with %s', async (_description, fields) => {
    await assertSucceeds(createEntry(owner, buildListEntry({ userId: owner.uid }), fields));
  });

  test.each([
    ['an unlisted field', { stars: 100 }],
    ['an unknown status', { status: 'paused' }],
    ['percent 101', { percent: 101 }],
    ['status read at 99%', { status: 'read', percent: 99 }],
    ['a negative page', { currentPage: -1 }],
    ['page 20,001', { currentPage: 20_001 }],
    ['20,001 pages', { totalPages: 20_001 }],
    ['a date that is not YYYY-MM-DD', { startedAt: '14/03/2026' }],
    ['a rating of 0', { rating: 0 }],
    ['a rating of 5.5', { rating: 5.5 }],
    ['a review of 20,001 characters', { review: 'a'.repeat(20_001) }],
    ['a book with another id', { book: buildBook() }],
    ['updatedAt ten minutes ahead', { updatedAt: new Date(Date.now() + 10 * MINUTE_MS) }],
    ['a syncedAt chosen by the client', { syncedAt: new Date(0) }],
    ['a finishedAt in month 13', { finishedAt: '2026-13-01' }],
    ['a finishedAt on day 32', { finishedAt: '2026-01-32' }],
    ['previousReads as a string', { previousReads: 'twice' }],
    ['101 previous reads', { previousReads: Array(101).fill('/') }],
    ['text as a previous read', { previousReads: ['a'.repeat(900_000)] }],
    ['a map as a previous read', { previousReads: [{ note: 'Any text.' }] }],
    ['many reads in one string', { previousReads: [Array(1000).fill('/').join(',')] }],
    ['an edit time of an unknown group', { editedAt: { notes: 1 } }],
    ['text as an edit time', { editedAt: { review: 'Any text.' } }],
    ['1,000 digits as an edit time', { editedAt: { review: '1'.repeat(1000) } }],
    ['a negative rereadCount', { rereadCount: -1 }],
    ['isPrivate as a string', { isPrivate: 'yes' }],
    ['an ownCoverId of 65 characters', { ownCoverId: 'a'.repeat(65) }],
    ['addedAt as a number', { addedAt: 0 }],
    ['deletedAt as a boolean', { deletedAt: true }],
    ['isAbandoned as a string', { isAbandoned: 'yes' }],
    ['hasSpoilers as a string', { hasSpoilers: 'yes' }],
    ['isImported as a string', { isImported: 'yes' }],
    ['isImportedAsRead as a string', { isImportedAsRead: 'yes' }],
  ])('denies an entry with %s', async (_description, fields) => {
    await assertFails(createEntry(owner, buildListEntry({ userId: owner.uid }), fields));
  });

  test.each([
    ['an unlisted field', { hidden: false }],
    ['an underscore in its id', { id: 'a_b' }],
    ['an id of 65 characters', { id: 'a'.repeat(65) }],
    ['an unknown source', { source: 'scanned' }],
    ['an empty title', { title: '' }],
    ['a title that is a list', { title: ['Dune'] }],
    ['a title of 301 characters', { title: 'a'.repeat(301) }],
    ['an author of 201 characters', { author: 'a'.repeat(201) }],
    ['year as a string', { year: '1965' }],
    ['a genre of 41 characters', { genre: 'a'.repeat(41) }],
    ['0 pages', { totalPages: 0 }],
    ['1.5 pages', { totalPages: 1.5 }],
    ['hasCover as a string', { hasCover: 'yes' }],
  ])('denies a book with %s', async (_description, bookFields: object) => {
    const book = { ...buildBook(), ...bookFields };

    await assertFails(
      createEntry(owner, buildListEntry({ userId: owner.uid, book: buildBook({ id: book.id }) }), {
        book,
      }),
    );
  });

  test.each(bookSchema.shape.source.options)('allows a book with the source %s', async (source) => {
    await assertSucceeds(
      createEntry(owner, buildListEntry({ userId: owner.uid, book: buildBook({ source }) })),
    );
  });

  test('denies an entry that lacks any one field without a default', async () => {
    const entry = buildListEntry({ userId: owner.uid });
    const fields = serializeListEntry(entry, serverTimestamp());

    const optionalFieldNames = ['rereadCount', 'isPrivate', 'ownCoverId', 'editedAt'];

    for (const fieldName of Object.keys(fields).filter(
      (name) => !optionalFieldNames.includes(name),
    )) {
      const { [fieldName]: _omittedValue, ...otherFields } = fields;
      await assertFails(commitListChange(owner, entry.id, null, otherFields));
    }
  });

  test('denies a document id other than {uid}_{bookId}', async () => {
    await assertFails(
      createEntry(owner, buildListEntry({ userId: owner.uid, id: `${owner.uid}_other` })),
    );
  });

  test("denies an entry on another user's list", async () => {
    const otherUser = await createRulesUser();

    await assertFails(createEntry(otherUser, buildListEntry({ userId: owner.uid })));
  });

  test('denies a user under deletion', async () => {
    const userId = createUniqueId('user');

    await assertFails(createEntry(createRulesClient(userId), buildListEntry({ userId })));
  });
});
