import { buildListEntry } from '../../../tests/support/factories';
import { createAddEdit, createChangeEdit } from './createListEdit';

const entry = buildListEntry({
  userId: 'ana',
  status: 'reading',
  currentPage: 150,
  percent: 50,
  review: 'Slow start.',
  updatedAt: 1000,
});

describe('createChangeEdit', () => {
  test('omits fields that keep their value', () => {
    expect(createChangeEdit(entry, { rating: 4, review: 'Slow start.' }, 5000)).toEqual({
      bookId: entry.bookId,
      newEntry: null,
      changes: { rating: 4 },
      updatedAt: 5000,
    });
  });

  test('writes the status together with a changed page', () => {
    expect(createChangeEdit(entry, { currentPage: 151 }, 5000)?.changes).toEqual({
      status: 'reading',
      isAbandoned: false,
      currentPage: 151,
      percent: 50,
      finishedAt: null,
    });
  });

  test('returns null when nothing changes', () => {
    expect(createChangeEdit(entry, { currentPage: 150, previousReads: [] }, 5000)).toBeNull();
  });

  test('follows the previous updatedAt when the clock is behind', () => {
    expect(createChangeEdit(entry, { rating: 4 }, 200)?.updatedAt).toBe(1001);
  });
});

describe('createAddEdit', () => {
  const options = { userId: 'ana', book: entry.book, status: 'want', now: 5000 } as const;

  test('creates a Want to read entry for an unknown book', () => {
    expect(createAddEdit({ ...options, knownEntry: null })?.newEntry).toMatchObject({
      status: 'want',
      totalPages: 300,
      addedAt: 5000,
    });
  });

  test('records another status as a change', () => {
    expect(createAddEdit({ ...options, status: 'read', knownEntry: null })?.changes).toMatchObject({
      status: 'read',
      percent: 100,
    });
  });

  test('returns null for a book on the list', () => {
    expect(createAddEdit({ ...options, knownEntry: entry })).toBeNull();
  });

  test('resets a removed entry', () => {
    expect(
      createAddEdit({ ...options, knownEntry: { ...entry, deletedAt: 1000 } })?.changes,
    ).toMatchObject({ status: 'want', percent: 0, review: null, deletedAt: null });
  });
});
