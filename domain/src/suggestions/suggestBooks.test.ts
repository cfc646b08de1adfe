import { buildBook } from '../../../tests/support/factories';
import type { Book } from '../books/book';
import { createCatalog } from '../books/createCatalog';
import { createListEntry } from '../reading-list/createListEntry';
import type { ListEntry } from '../reading-list/listEntry';
import { createFeedItem } from '../social/feedItem';
import { suggestBooks, type SuggestionKind } from './suggestBooks';

function buildCatalogBook(title: string, author: string, fields: Partial<Book> = {}) {
  return buildBook({ title, author, source: 'catalog', genre: 'fantasy', ...fields });
}

const ebb = buildCatalogBook('Ebb', 'Ana Reyes', { series: { name: 'Tides', number: 1 } });
const flood = buildCatalogBook('Flood', 'Ana Reyes', { series: { name: 'Tides', number: 2 } });
const neap = buildCatalogBook('Neap', 'Ana Reyes', { series: { name: 'Tides', number: 3 } });
const salt = buildCatalogBook('Salt', 'Ana Reyes');
const cellar = buildCatalogBook('Cellar', 'Edith Marrow', { genre: 'horror' });
const catalog = createCatalog(
  [ebb, flood, neap, salt, cellar].map((book) => ({
    book,
    alternateTitles: [],
    alternateAuthors: [],
  })),
);

function buildRead(book: Book, fields: Partial<ListEntry> = {}) {
  return createListEntry('ana', book, 0, { status: 'read', ...fields });
}

function buildFeedItem(handle: string, book: Book, rating: number) {
  const activity = {
    id: handle,
    actorId: handle,
    bookId: book.id,
    action: 'finished',
    createdAt: 0,
  } as const;
  return createFeedItem('ana', activity, { handle, level: 1 }, buildRead(book, { rating }));
}

async function listReasons(
  kind: SuggestionKind | null,
  context: Partial<Parameters<typeof suggestBooks>[0]>,
) {
  const emptyContext = {
    entries: [],
    feedItems: [],
    joinedGenres: [],
    dismissedBookIds: new Set<string>(),
  };
  const suggestions = await suggestBooks({ catalog, ...emptyContext, ...context });
  return suggestions
    .filter((suggestion) => kind === null || suggestion.kind === kind)
    .map(({ book, reason }) => `${book.title}: ${reason}`);
}

test('a new reader gets widely read books, none from the middle of a series', async () => {
  expect(await listReasons(null, {})).toEqual([
    'Ebb: Widely read',
    'Salt: Widely read',
    'Cellar: Widely read',
  ]);
});

test('the book after the furthest one read is next in a series', async () => {
  expect(await listReasons('series', { entries: [buildRead(flood), buildRead(ebb)] })).toEqual([
    'Neap: Next after Flood',
  ]);
});

test('an entry without a series takes the catalog’s', async () => {
  expect(await listReasons('series', { entries: [buildRead({ ...ebb, series: null })] })).toEqual([
    'Flood: Next after Ebb',
  ]);
});

test.each<[string, Partial<ListEntry>]>([
  ['rated low', { rating: 2 }],
  ['abandoned', { status: 'reading', isAbandoned: true }],
])('a series whose latest book was %s is not continued', async (_, fields) => {
  expect(
    await listReasons('series', { entries: [buildRead(ebb), buildRead(flood, fields)] }),
  ).toEqual([]);
});

test('a high rating suggests the author’s other books', async () => {
  expect(await listReasons('author', { entries: [buildRead(ebb, { rating: 5 })] })).toEqual([
    'Salt: You rated Ebb highly',
  ]);
});

test('a book that followed readers rated highly names them', async () => {
  const feedItems = [
    buildFeedItem('mira', cellar, 5),
    buildFeedItem('theo', cellar, 4),
    buildFeedItem('theo', salt, 3),
  ];

  expect(await listReasons('followed', { feedItems })).toEqual([
    'Cellar: Loved by mira and 1 more',
  ]);
});

test('a joined genre suggests its popular books', async () => {
  expect(await listReasons('genre', { joinedGenres: ['horror'] })).toEqual([
    'Cellar: Popular in Horror',
  ]);
});

test.each([
  ['dismissed', { dismissedBookIds: new Set([cellar.id]) }],
  ['read and then removed', { entries: [buildRead(cellar, { deletedAt: 5 })] }],
  [
    'read under another spelling',
    { entries: [buildRead(buildBook({ title: 'The Cellar: A Novel', author: 'E. Marrow' }))] },
  ],
])('a book that was %s is never suggested', async (_, context) => {
  const reasons = await listReasons(null, {
    joinedGenres: ['horror'],
    feedItems: [buildFeedItem('mira', cellar, 5)],
    ...context,
  });

  expect(reasons.filter((reason) => reason.startsWith('Cellar'))).toEqual([]);
});
