import { buildListEntry } from '../../../tests/support/factories';
import { applyListEdit, findDisplacedReview } from './applyListEdit';
import { createChangeEdit } from './createListEdit';
import { listEditSchema } from './listEdit';
import type { ListEntry, ListEntryChanges } from './listEntry';

const EARLIER = 2000;
const LATER = 3000;
const readingEntry = buildListEntry({
  userId: 'ana',
  status: 'reading',
  review: 'Slow start.',
  updatedAt: 1000,
});

function createEdit(entry: ListEntry, changes: ListEntryChanges, time: number) {
  const measurement = { offsetMs: 0, measuredAt: 0 };
  return listEditSchema.parse(createChangeEdit(entry, changes, { time, measurement }));
}

describe('findDisplacedReview', () => {
  const storedEntry = applyListEdit(
    readingEntry,
    createEdit(readingEntry, { review: 'From the tablet.' }, 2500),
  );

  test('returns the stored text when the edit is later', () => {
    const edit = createEdit(readingEntry, { review: 'From the phone.' }, LATER);

    expect(findDisplacedReview(storedEntry, edit)?.review).toBe('From the tablet.');
  });

  test('returns the text of the edit when it is earlier', () => {
    const edit = createEdit(readingEntry, { review: 'From the phone.' }, EARLIER);

    expect(findDisplacedReview(storedEntry, edit)?.review).toBe('From the phone.');
  });

  test('returns a text that a later deletion did not know of', () => {
    const edit = createEdit(readingEntry, { review: null }, LATER);

    expect(findDisplacedReview(storedEntry, edit)?.review).toBe('From the tablet.');
  });

  test('returns null for a text that was knowingly replaced', () => {
    const edit = createEdit(readingEntry, { review: 'From the phone.' }, LATER);

    expect(findDisplacedReview(readingEntry, edit)).toBeNull();
  });

  test('returns null for an edit that was already delivered', () => {
    const edit = createEdit(readingEntry, { review: 'From the tablet.' }, 2500);

    expect(findDisplacedReview(storedEntry, edit)).toBeNull();
  });
});

describe('an edit of format version 1', () => {
  function parseEdit(changes: ListEntryChanges, updatedAt: number) {
    return listEditSchema.parse({
      bookId: readingEntry.bookId,
      newEntry: null,
      changes,
      updatedAt,
    });
  }

  test('applies when it is newer than the entry', () => {
    expect(applyListEdit(readingEntry, parseEdit({ review: 'New.' }, LATER))?.review).toBe('New.');
  });

  test('fills only empty groups when it is older', () => {
    expect(
      applyListEdit(readingEntry, parseEdit({ rating: 4, review: 'Old.' }, 500)),
    ).toMatchObject({
      rating: 4,
      review: 'Slow start.',
    });
  });

  test('has its text offered when it is older', () => {
    expect(findDisplacedReview(readingEntry, parseEdit({ review: 'Old.' }, 500))?.review).toBe(
      'Old.',
    );
  });
});
