import { buildListEntry } from '../../../tests/support/factories';
import { createListEntry } from './createListEntry';
import { applyListEdit, type ListEdit, mergeListEdits } from './listEdit';

const entry = buildListEntry({
  userId: 'ana',
  status: 'reading',
  currentPage: 150,
  percent: 50,
  review: 'Slow start.',
  updatedAt: 1000,
});

function buildEdit(overrides: Partial<ListEdit>): ListEdit {
  return { bookId: entry.bookId, newEntry: null, changes: {}, updatedAt: 2000, ...overrides };
}

test('mergeListEdits keeps the new entry and the latest value of each field', () => {
  const earlierEdit = buildEdit({ newEntry: entry, changes: { percent: 30, totalPages: 320 } });
  const laterEdit = buildEdit({ changes: { percent: 50 }, updatedAt: 3000 });

  expect(mergeListEdits(earlierEdit, laterEdit)).toEqual({
    bookId: entry.bookId,
    newEntry: entry,
    changes: { percent: 50, totalPages: 320 },
    updatedAt: 3000,
  });
});

test.each([
  [{ percent: 30 }, { rating: 5 }],
  [{ review: 'Slow start.' }, { percent: 30 }],
])('mergeListEdits does not merge %j with %j', (earlierChanges, laterChanges) => {
  expect(
    mergeListEdits(buildEdit({ changes: earlierChanges }), buildEdit({ changes: laterChanges })),
  ).toBeNull();
});

test('mergeListEdits merges two review edits', () => {
  const earlierEdit = buildEdit({ changes: { review: 'She did it.' } });
  const laterEdit = buildEdit({ changes: { hasSpoilers: true } });

  expect(mergeListEdits(earlierEdit, laterEdit)?.changes).toEqual({
    review: 'She did it.',
    hasSpoilers: true,
  });
});

describe('applyListEdit', () => {
  const newEntry = createListEntry('ana', entry.book, 2000);

  test('applies a newer edit', () => {
    expect(applyListEdit(entry, buildEdit({ changes: { rating: 4 } }))).toMatchObject({
      rating: 4,
      currentPage: 150,
      updatedAt: 2000,
    });
  });

  test('ignores an older edit', () => {
    expect(applyListEdit(entry, buildEdit({ changes: { rating: 4 }, updatedAt: 999 }))).toBe(entry);
  });

  test('does not restore a removed entry', () => {
    expect(
      applyListEdit({ ...entry, deletedAt: 1000 }, buildEdit({ changes: { rating: 4 } }))
        ?.deletedAt,
    ).toBe(1000);
  });

  test('creates the new entry with its changes', () => {
    expect(
      applyListEdit(null, buildEdit({ newEntry, changes: { totalPages: 320 } })),
    ).toMatchObject({ status: 'want', totalPages: 320 });
  });

  test('keeps an entry that another device added first', () => {
    expect(applyListEdit(entry, buildEdit({ newEntry }))).toMatchObject({
      currentPage: 150,
      review: 'Slow start.',
    });
  });

  test('replaces a tombstone with the new entry but keeps its import flags', () => {
    const tombstone = { ...entry, deletedAt: 1000, isImported: true, isImportedAsRead: true };

    expect(applyListEdit(tombstone, buildEdit({ newEntry }))).toMatchObject({
      status: 'want',
      deletedAt: null,
      isImported: true,
      isImportedAsRead: true,
    });
  });
});
