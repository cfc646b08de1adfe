import { buildBook, buildListEntry } from '../../../tests/support/factories';
import { type BookMarks, NO_BOOK_MARKS } from './bookMarks';
import { type ListFilter, listUpNextEntries, matchesListFilter } from './listFilter';
import {
  addMarksEditBase,
  applyMarksEdit,
  createMarksCopyEdit,
  createTagReplacementEdits,
  type MarksEdit,
  prepareMarksEdits,
} from './marksEdit';

function buildMarksByBookId(marksByBookId: Record<string, Partial<BookMarks>>) {
  return new Map(
    Object.entries(marksByBookId).map(([bookId, marks]) => [
      bookId,
      { ...NO_BOOK_MARKS, ...marks },
    ]),
  );
}

function createTags(count: number, prefix = 'tag') {
  return Array.from({ length: count }, (_, index) => `${prefix} ${index}`);
}

test('defaults fill only the fields that are empty', () => {
  const stored = applyMarksEdit(null, { bookId: 'dune', fields: { format: 'audio' } });

  expect(
    applyMarksEdit(stored, { bookId: 'dune', defaults: { format: 'print', isOwned: true } }),
  ).toMatchObject({ format: 'audio', isOwned: true });
});

test('a repeated edit returns the stored marks themselves', () => {
  const edit = { bookId: 'dune', addedTags: ['gift'] };
  const stored = applyMarksEdit(null, edit);

  expect(applyMarksEdit(stored, edit)).toBe(stored);
});

describe('two edits of one field', () => {
  function buildEdit(fields: MarksEdit['fields'], time: number, seenMarks = NO_BOOK_MARKS) {
    const measurement = { offsetMs: 0, measuredAt: 0 };
    return addMarksEditBase({ bookId: 'dune', fields }, seenMarks, { time, measurement });
  }
  const stored = applyMarksEdit(null, buildEdit({ format: 'audio' }, 2000));

  test('the later one wins when it arrives second', () => {
    expect(applyMarksEdit(stored, buildEdit({ format: 'print' }, 3000)).format).toBe('print');
  });

  test('the earlier one loses that field only when it arrives second', () => {
    expect(
      applyMarksEdit(stored, buildEdit({ format: 'print', isOwned: true }, 1000)),
    ).toMatchObject({ format: 'audio', isOwned: true });
  });

  test('one that saw the other wins whatever its time', () => {
    const edit = buildEdit({ format: 'print' }, 1000, stored);

    expect(applyMarksEdit(stored, edit).format).toBe('print');
  });

  test('one of format version 2, which has no time, applies', () => {
    const edit = { bookId: 'dune', fields: { format: 'print' } } as const;

    expect(applyMarksEdit(stored, edit).format).toBe('print');
  });
});

test('the tags of two devices are all kept beyond 50 on a book', () => {
  const stored = applyMarksEdit(null, { bookId: 'dune', addedTags: createTags(50) });

  expect(applyMarksEdit(stored, { bookId: 'dune', addedTags: ['gift'] }).tags).toHaveLength(51);
});

test('a copy for a merge keeps a displaced review and its spoiler flag', () => {
  const addedReviews = [{ review: 'He dies.', hasSpoilers: true }];
  const source = applyMarksEdit(null, { bookId: 'duplicate', addedReviews });

  expect(applyMarksEdit(null, createMarksCopyEdit(source, 'dune'))).toMatchObject({
    displacedReviews: ['He dies.'],
    hasDisplacedSpoilers: true,
  });
});

describe('prepareMarksEdits', () => {
  const marksByBookId = buildMarksByBookId({ dune: { tags: ['Book club'] } });

  test('spells a tag like the existing one', () => {
    expect(
      prepareMarksEdits(marksByBookId, [{ bookId: 'emma', addedTags: ['book CLUB'] }]),
    ).toEqual([{ bookId: 'emma', addedTags: ['Book club'] }]);
  });

  test('lets a rename change only the case', () => {
    const edits = createTagReplacementEdits(marksByBookId, 'Book club', 'Book Club');

    expect(prepareMarksEdits(marksByBookId, edits)).toMatchObject([{ addedTags: ['Book Club'] }]);
  });

  test('leaves out an edit that changes nothing', () => {
    expect(
      prepareMarksEdits(marksByBookId, [{ bookId: 'dune', addedTags: ['Book club'] }]),
    ).toEqual([]);
  });

  test('allows removing a tag from a book that two devices gave 52', () => {
    const edits = [{ bookId: 'dune', removedTags: ['tag 0'] }];

    expect(
      prepareMarksEdits(buildMarksByBookId({ dune: { tags: createTags(52) } }), edits),
    ).toHaveLength(1);
  });

  test('refuses a 51st tag on a book', () => {
    expect(() =>
      prepareMarksEdits(marksByBookId, [{ bookId: 'dune', addedTags: createTags(50) }]),
    ).toThrow('exceed 50 tags');
  });

  test('refuses a 201st tag', () => {
    const edits = ['a', 'b', 'c', 'd'].map((bookId) => ({
      bookId,
      addedTags: createTags(50, bookId),
    }));

    expect(() => prepareMarksEdits(marksByBookId, edits)).toThrow('201 tags, over 200');
  });
});

test.each<[ListFilter, boolean]>([
  [{ tag: 'gift', format: 'audio', genre: 'horror', minRating: 4, mark: 'isOwned' }, true],
  [{ tag: 'loan' }, false],
  [{ format: 'print' }, false],
  [{ genre: 'poetry' }, false],
  [{ minRating: 5 }, false],
  [{ mark: 'isPaused' }, false],
])('a finished, owned horror audiobook matches %j: %s', (filter, expectedResult) => {
  const entry = buildListEntry({
    userId: 'ana',
    book: buildBook({ genre: 'horror' }),
    status: 'read',
    rating: 4.5,
  });
  const marks: BookMarks = {
    ...NO_BOOK_MARKS,
    tags: ['gift'],
    format: 'audio',
    isOwned: true,
    isPaused: true,
  };

  expect(matchesListFilter(entry, marks, filter)).toBe(expectedResult);
});

test('Up next lists the ranked Want to read books in rank order', () => {
  const entries = (['dune', 'emma', 'started', 'unranked'] as const).map((id) =>
    buildListEntry({
      userId: 'ana',
      book: buildBook({ id }),
      status: id === 'started' ? 'reading' : 'want',
    }),
  );
  const marksByBookId = buildMarksByBookId({
    dune: { upNextRank: 2 },
    emma: { upNextRank: 0 },
    started: { upNextRank: 1 },
  });

  expect(listUpNextEntries(entries, marksByBookId).map(({ bookId }) => bookId)).toEqual([
    'emma',
    'dune',
  ]);
});
