import { readLibraryFixture } from '../../../tests/support/libraryFiles';
import { parseLibraryExport } from './parseLibraryExport';

describe('Openreads', () => {
  const text = readLibraryFixture('openreads');

  test('a book keeps its dates, review, tags and note', () => {
    expect(parseLibraryExport(text).entries).toMatchObject([
      {
        title: 'Kindred',
        status: 'read',
        startedAt: '2024-02-01',
        finishedAt: '2024-02-19',
        rating: 4.5,
        review: 'Hard to put down.',
        tags: ['classics', 'book club'],
        format: 'print',
        notes: ['Borrowed'],
        year: 1979,
      },
      { title: 'Circe', status: 'want', format: 'ebook' },
    ]);
  });

  test('a space after each separator gives the same books', () => {
    expect(parseLibraryExport(text.replaceAll(',', ', '))).toEqual(parseLibraryExport(text));
  });

  test('a deleted book is left out', () => {
    expect(parseLibraryExport(text).rejectedRows).toEqual([
      { lineNumber: 4, title: 'Dracula', reason: 'the file marks it as deleted' },
    ]);
  });

  test('a reread in progress keeps its earlier read', () => {
    const readings =
      '2020-01-05T00:00:00.000|2020-02-01T00:00:00.000|3600000;2024-05-01T00:00:00.000||';

    const { entries } = parseLibraryExport(
      `title,author,status,olid,readings\nEmma,Jane Austen,in_progress,,${readings}`,
    );

    expect(entries).toMatchObject([
      {
        status: 'reading',
        startedAt: '2024-05-01',
        previousReads: [{ startedAt: '2020-01-05', finishedAt: '2020-02-01' }],
      },
    ]);
  });
});

describe('BookWyrm', () => {
  const header =
    'title,author_text,isbn_13,start_date,finish_date,rating,review_name,review_cw,review_content,shelf';

  test('a book keeps its dates, ISBN and review, whose content warning marks a spoiler', () => {
    const row =
      'Emma,Jane Austen,9780439023481,2020-10-21,2020-10-25,3.50,Sharp,the ending,<p>She marries.</p>,read';

    expect(parseLibraryExport(`${header}\n${row}`).entries).toMatchObject([
      {
        author: 'Jane Austen',
        isbns: ['9780439023481'],
        startedAt: '2020-10-21',
        finishedAt: '2020-10-25',
        rating: 3.5,
        review: 'Sharp\n\nShe marries.',
        hasSpoilers: true,
      },
    ]);
  });

  test('a shelf that the reader named is a tag, and the dates give the status', () => {
    const { entries } = parseLibraryExport(
      `${header}\nEmma,Jane Austen,,,2020-10-25,,,,,favourites`,
    );

    expect(entries).toMatchObject([{ status: 'read', tags: ['favourites'] }]);
  });

  test('an older export without shelves is read', () => {
    expect(
      parseLibraryExport('title,author_text,rating\nEmma,Jane Austen,4').entries,
    ).toMatchObject([{ status: 'read', rating: 4 }]);
  });
});

describe('LibraryThing', () => {
  function parseBook(cells: Record<string, string>) {
    const row = {
      Title: 'Emma',
      'Primary Author': 'Austen, Jane',
      Collections: 'Your library',
      ...cells,
    };
    return parseLibraryExport(
      [Object.keys(row), Object.values(row)].map((line) => line.join('\t')).join('\n'),
    ).entries[0];
  }

  test('names are turned, and brackets removed', () => {
    expect(
      parseBook({
        'Date Started': '[2007-04-16]',
        'Date Read': '[2007-05-08]',
        ISBN: '[0439023483]',
        'Page Count': 'xii; 590 ',
      }),
    ).toMatchObject({
      author: 'Jane Austen',
      status: 'read',
      startedAt: '2007-04-16',
      finishedAt: '2007-05-08',
      isbns: ['9780439023481'],
      totalPages: 590,
      isOwned: true,
    });
  });

  test('a review that starts with a quotation mark is plain text', () => {
    expect(parseBook({ Review: '"Badly done" indeed.[return]Twice.' })?.review).toBe(
      '"Badly done" indeed.\nTwice.',
    );
  });

  test('comments are private notes', () => {
    expect(parseBook({ Comment: 'Signed', 'Private Comment': 'Lent out' })).toMatchObject({
      notes: ['Lent out', 'Signed'],
      review: null,
    });
  });

  test.each([
    ['Your library, Currently reading', { status: 'reading', isOwned: true, tags: [] }],
    ['Wishlist', { status: 'want', isOwned: false }],
    ['Read but unowned, Favorites', { status: 'read', tags: ['favorites'] }],
  ])('the collections %j give %j', (collections, expectedFields) => {
    expect(parseBook({ Collections: collections })).toMatchObject(expectedFields);
  });
});

test('the columns that hold data and are left out are named', () => {
  expect(parseLibraryExport(readLibraryFixture('goodreads')).ignoredColumns).toEqual([
    'Book Id',
    'Author l-f',
    'Average Rating',
    'Year Published',
    'Bookshelves with positions',
  ]);
});
