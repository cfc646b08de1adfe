import { buildBook, buildListEntry } from '../../../tests/support/factories';
import {
  applyMarksEdit,
  type BookMarks,
  createTagReplacementEdits,
  NO_BOOK_MARKS,
  prepareMarksEdits,
} from './bookMarks';
import { type ListFilter, listUpNextEntries, matchesListFilter } from './listFilter';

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
