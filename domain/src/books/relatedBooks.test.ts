import { type Book, bookSchema } from './book';
import { findNextInSeries, listAuthorBooks, listSeriesBooks } from './relatedBooks';

function buildVolume(title: string, number: number | null, overrides: Partial<Book> = {}): Book {
  return bookSchema.parse({
    id: title.replace(/\W/g, '-'),
    source: 'catalog',
    title,
    author: 'Ana Reyes',
    year: null,
    genre: null,
    totalPages: null,
    hasCover: false,
    series: { name: 'The Tides', number },
    ...overrides,
  });
}

const TIDES = { name: 'Tides Trilogy', author: 'Ana M. Reyes' };
const ebb = buildVolume('Ebb', 1);
const slack = buildVolume('Slack', 1.5);
const flood = buildVolume('Flood', 2);
const surge = buildVolume('Surge', 10);

describe('listSeriesBooks', () => {
  test('orders by number, with unnumbered books last', () => {
    const atlas = buildVolume('Atlas', null);

    expect(listSeriesBooks(TIDES, [atlas, surge, flood, ebb])).toEqual([ebb, flood, surge, atlas]);
  });

  test("omits another author's series of the same name", () => {
    const otherBook = buildVolume('Wreck', 2, { author: 'Tom Weller' });

    expect(listSeriesBooks(TIDES, [ebb, otherBook])).toEqual([ebb]);
  });

  test('keeps the first of two spellings of a book', () => {
    const importedBook = buildVolume('Ebb: A Novel', 1, { source: 'imported' });

    expect(listSeriesBooks(TIDES, [importedBook, ebb])).toEqual([importedBook]);
  });
});

describe('findNextInSeries', () => {
  test('prefers a whole volume to a novella', () => {
    expect(findNextInSeries(ebb, [ebb, slack, flood], () => false)).toBe(flood);
  });

  test('skips a finished volume', () => {
    expect(findNextInSeries(ebb, [ebb, flood, surge], (book) => book === flood)).toBe(surge);
  });

  test('finds nothing after the last volume', () => {
    expect(findNextInSeries(surge, [ebb, surge], () => false)).toBeNull();
  });
});

test('listAuthorBooks includes co-written books, oldest first', () => {
  const recentBook = buildVolume('Salt', null, { year: 2020 });
  const sharedBook = buildVolume('Reeds', null, { year: 2001, author: 'Tom Weller and Ana Reyes' });
  const otherBook = buildVolume('Wreck', null, { author: 'Pilar Reyes' });

  expect(listAuthorBooks('Ana Reyes', [recentBook, otherBook, sharedBook])).toEqual([
    sharedBook,
    recentBook,
  ]);
});
