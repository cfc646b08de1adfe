import { inheritPosition, isSpoilerFor, listPositionChoices } from './position';

const message = {
  roomId: 'book-dune',
  authorId: 'author',
  bookId: null,
  progressPercent: 50,
  isSpoiler: false,
  hidden: false,
  isDeleted: false,
};
const genreMessage = { ...message, roomId: 'genre-poetry', progressPercent: null };

describe('isSpoilerFor', () => {
  test.each([
    [49, true],
    [50, false],
  ])('a message at 50 percent, for a viewer at %i, is %j', (readPercent, expected) => {
    expect(isSpoilerFor(message, 'viewer', () => readPercent)).toBe(expected);
  });

  test.each([
    [99, true],
    [100, false],
  ])(
    "a book room's message without a position, for a viewer at %i, is %j",
    (readPercent, expected) => {
      expect(isSpoilerFor({ ...message, progressPercent: null }, 'viewer', () => readPercent)).toBe(
        expected,
      );
    },
  );

  test.each([true, false])("in a genre room, the author's mark %j decides", (isSpoiler) => {
    expect(isSpoilerFor({ ...genreMessage, isSpoiler }, 'viewer', () => 0)).toBe(isSpoiler);
  });

  test("a club's message is compared with the progress in its own book", () => {
    const clubMessage = { ...message, roomId: 'club-1', bookId: 'emma' };

    expect(isSpoilerFor(clubMessage, 'viewer', (bookId) => (bookId === 'emma' ? 10 : 100))).toBe(
      true,
    );
  });

  test("the viewer's own message is none", () => {
    expect(isSpoilerFor(message, 'author', () => 0)).toBe(false);
  });

  test('a tombstone is none', () => {
    expect(isSpoilerFor({ ...message, isDeleted: true }, 'viewer', () => 0)).toBe(false);
  });
});

describe('inheritPosition', () => {
  test.each([
    [30, 60, 60],
    [80, 60, 80],
    [30, null, 100],
  ])('a reply at %i to a message at %j is at %i', (ownPercent, quotedPercent, expectedPercent) => {
    expect(
      inheritPosition(
        { ...message, progressPercent: ownPercent },
        { ...message, progressPercent: quotedPercent },
      ),
    ).toMatchObject({ progressPercent: expectedPercent });
  });

  test('a reply to a marked message is marked', () => {
    expect(inheritPosition(genreMessage, { ...genreMessage, isSpoiler: true }).isSpoiler).toBe(
      true,
    );
  });

  test("a reply to a message about a club's earlier book is safe only at that book's end", () => {
    const reply = { ...message, roomId: 'club-1', bookId: 'dune' };

    expect(inheritPosition(reply, { ...reply, bookId: 'emma' })).toMatchObject({
      bookId: 'emma',
      progressPercent: 100,
    });
  });
});

test.each([
  [0, 0, [0]],
  [46, 0, [0, 25, 46]],
  [100, 0, [0, 25, 50, 75, 100]],
  [80, 60, [60, 75, 80]],
  [30, 60, [60]],
])(
  'an author at %i with a minimum of %i chooses from %j',
  (authorPercent, minPercent, expected) => {
    expect(listPositionChoices(authorPercent, minPercent)).toEqual(expected);
  },
);
