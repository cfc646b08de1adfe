import { buildListEntry } from '../../../tests/support/factories';
import { createAddEdit, createChangeEdit } from './createListEdit';

const clockReading = { time: 5000, measurement: { offsetMs: 0, measuredAt: 0 } };
const entry = buildListEntry({
  userId: 'ana',
  status: 'reading',
  currentPage: 150,
  percent: 50,
  review: 'Slow start.',
  updatedAt: 1000,
});

describe('createChangeEdit', () => {
  test('omits the groups that keep their values', () => {
    const edit = createChangeEdit(entry, { rating: 4, review: 'Slow start.' }, clockReading);

    expect(edit?.changes).toEqual({ rating: 4 });
  });

  test('records the values that the reader saw', () => {
    expect(createChangeEdit(entry, { review: 'It picks up.' }, clockReading)?.base).toEqual({
      review: 'Slow start.',
      hasSpoilers: false,
    });
  });

  test('writes the status together with a changed page', () => {
    expect(createChangeEdit(entry, { currentPage: 151 }, clockReading)?.changes).toEqual({
      status: 'reading',
      isAbandoned: false,
      currentPage: 151,
      percent: 50,
      rereadCount: 0,
    });
  });

  test('returns null when nothing changes', () => {
    expect(
      createChangeEdit(entry, { currentPage: 150, previousReads: [] }, clockReading),
    ).toBeNull();
  });
});

describe('createAddEdit', () => {
  const options = { userId: 'ana', book: entry.book, getChanges: () => ({}), clockReading };

  test('creates a Want to read entry for an unknown book', () => {
    expect(createAddEdit({ ...options, knownEntry: null })?.newEntry).toMatchObject({
      status: 'want',
      totalPages: 300,
      addedAt: 5000,
    });
  });

  test('returns null for a book on the list', () => {
    expect(createAddEdit({ ...options, knownEntry: entry })).toBeNull();
  });

  test('changes only the listing of a removed entry', () => {
    const edit = createAddEdit({ ...options, knownEntry: { ...entry, deletedAt: 1000 } });

    expect(edit?.changes).toEqual({ addedAt: 5000, deletedAt: null });
  });
});
