import type { Book } from '../books/book';
import { compareBooks, parseBookIdentity } from '../books/compareBooks';
import type { Catalog } from '../books/createCatalog';
import { isHiddenBook } from '../books/embeddedBook';
import { type Genre, GENRE_LABELS } from '../books/genres';
import { getSeriesKey, normalizeTitleText } from '../books/parseBookTitle';
import type { ListEntry } from '../reading-list/listEntry';
import { hasFinishedBook } from '../reading-list/reads';
import { yieldToEventLoop } from '../search/forEachInSlices';
import type { FeedItem } from '../social/feedItem';

export const SUGGESTION_KINDS = ['series', 'followed', 'author', 'genre', 'popular'] as const;
export type SuggestionKind = (typeof SUGGESTION_KINDS)[number];

export interface BookSuggestion {
  book: Book;
  kind: SuggestionKind;
  /** In the reader's words. */
  reason: string;
}

interface SuggestionContext {
  catalog: Catalog;
  /** The reader's list, with its tombstones. */
  entries: readonly ListEntry[];
  feedItems: readonly FeedItem[];
  /** The genres whose rooms the reader has joined. */
  joinedGenres: readonly Genre[];
  dismissedBookIds: ReadonlySet<string>;
}

/** Books for one reason, best first, of which at most `limit` are suggested. */
interface Candidates {
  books: Book[];
  reason: string;
  limit: number;
}

const MIN_LOVED_RATING = 4;
const NEUTRAL_RATING = 3;
const JOINED_GENRE_SCORE = 3;
const MAX_SUGGESTIONS_PER_KIND = 6;
/** Bounds the catalog look-ups for a long list. */
const MAX_SOURCE_COUNT = 20;
const MAX_CANDIDATE_COUNT = 60;

function groupBy<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): [Item, ...Item[]][] {
  const groups = new Map<Key, [Item, ...Item[]]>();
  for (const item of items) {
    const group = groups.get(getKey(item));
    if (group) group.push(item);
    else groups.set(getKey(item), [item]);
  }
  return [...groups.values()];
}

function selectBest<Item>(items: Item[], getScore: (item: Item) => number): Item[] {
  return items
    .map((item) => ({ item, score: getScore(item) }))
    .sort((first, second) => second.score - first.score)
    .slice(0, MAX_SOURCE_COUNT)
    .map(({ item }) => item);
}

function sumRatings(ratedItems: Pick<ListEntry, 'rating'>[]): number {
  return ratedItems.reduce(
    (sum, { rating }) => sum + (rating ?? NEUTRAL_RATING) - NEUTRAL_RATING,
    0,
  );
}

/** Nobody starts a series in the middle. */
function isStartingPoint({ series }: Book): boolean {
  return (series?.number ?? 1) === 1;
}

function listSeriesCandidates(catalog: Catalog, entries: ListEntry[]): Candidates[] {
  const seriesEntries = entries.flatMap((entry) => {
    if (!hasFinishedBook(entry) && !entry.isAbandoned) {
      return [];
    }
    // An entry of format version 1 has no series, which the catalog supplies.
    const series =
      entry.book.series ??
      (entry.book.source === 'catalog' ? catalog.getBook(entry.bookId)?.series : null);
    return series?.number ? [{ entry, name: series.name, number: series.number }] : [];
  });
  const furthestBooks = groupBy(seriesEntries, ({ name }) => getSeriesKey(name))
    .map((group) =>
      group.reduce((furthest, next) => (next.number > furthest.number ? next : furthest)),
    )
    .filter(
      ({ entry }) => !entry.isAbandoned && (entry.rating ?? NEUTRAL_RATING) >= NEUTRAL_RATING,
    );

  return selectBest(furthestBooks, ({ entry }) => Date.parse(entry.finishedAt ?? '1970-01-01')).map(
    ({ entry, name, number }) => ({
      books: catalog
        .listSeriesBooks(name)
        .filter(({ series }) => series?.number === Math.floor(number) + 1),
      reason: `Next after ${entry.book.title}`,
      limit: 1,
    }),
  );
}

function listFollowedCandidates(catalog: Catalog, feedItems: readonly FeedItem[]): Candidates[] {
  const lovedItems = feedItems.flatMap((item) => {
    // Another reader's imported book has no page of its own, unless the catalog has it.
    const book =
      item.book.source === 'imported'
        ? catalog.findMatch(item.book.title, item.book.author)
        : item.book;
    const isLoved = (item.rating ?? 0) >= MIN_LOVED_RATING;
    return book && isLoved && !isHiddenBook(book) ? [{ ...item, book }] : [];
  });
  return selectBest(
    groupBy(lovedItems, ({ book }) => book.id),
    sumRatings,
  ).map(([first, ...others]) => ({
    books: [first.book],
    reason: `Loved by ${first.actorHandle}${others.length > 0 ? ` and ${others.length} more` : ''}`,
    limit: 1,
  }));
}

function listAuthorCandidates(catalog: Catalog, entries: ListEntry[]): Candidates[] {
  const lovedAuthors = groupBy(entries, ({ book }) => book.author).flatMap((group) => {
    const lovedEntry = group.find(({ rating }) => (rating ?? 0) >= MIN_LOVED_RATING);
    const score = sumRatings(group);
    return lovedEntry && score > 0 ? [{ book: lovedEntry.book, score }] : [];
  });
  return selectBest(lovedAuthors, ({ score }) => score).map(({ book }) => ({
    books: catalog.listAuthorBooks(book.author).filter(isStartingPoint),
    reason: `You rated ${book.title} highly`,
    limit: 2,
  }));
}

function listGenreCandidates(
  { catalog, joinedGenres }: SuggestionContext,
  entries: ListEntry[],
): Candidates[] {
  const scoresByGenre = new Map(joinedGenres.map((genre) => [genre, JOINED_GENRE_SCORE]));
  for (const entry of entries) {
    const { genre } = entry.book;
    if (genre !== null && !entry.isAbandoned) {
      scoresByGenre.set(genre, (scoresByGenre.get(genre) ?? 0) + 1 + sumRatings([entry]));
    }
  }
  const likedGenres = [...scoresByGenre].filter(([, score]) => score > 0);
  return selectBest(likedGenres, ([, score]) => score)
    .slice(0, 3)
    .map(([genre], _, genres) => ({
      books: catalog.listGenreBooks(genre, MAX_CANDIDATE_COUNT).filter(isStartingPoint),
      reason: `Popular in ${GENRE_LABELS[genre]}`,
      limit: MAX_SUGGESTIONS_PER_KIND / genres.length,
    }));
}

/**
 * Returns a test for another spelling of one of `books`. Parsing each title of a long list is slow,
 * so it compares only the titles that contain the tested book's main title or subtitle.
 */
function createSpellingTest(books: Book[]): (book: Book) => boolean {
  const titleKeys = books.map(({ title }) => normalizeTitleText(title).replace(/ /g, ''));
  return (book) => {
    const { mainKey, subtitleKey } = parseBookIdentity(book);
    return [mainKey, subtitleKey].some(
      (key) =>
        key !== '' &&
        books.some(
          (other, index) =>
            titleKeys[index]?.includes(key) && compareBooks(book, other) !== 'different',
        ),
    );
  };
}

/**
 * Returns each book once, in the order of `SUGGESTION_KINDS`. It leaves out books that are listed
 * under any spelling, were read and then removed, or were dismissed.
 */
export async function suggestBooks(context: SuggestionContext): Promise<BookSuggestion[]> {
  const { catalog, feedItems, dismissedBookIds } = context;
  const entries = context.entries.filter(({ deletedAt }) => deletedAt === null);
  const knownBooks = context.entries
    .filter((entry) => entry.deletedAt === null || hasFinishedBook(entry))
    .map(({ book }) => book);
  const excludedIds = new Set([...dismissedBookIds, ...knownBooks.map(({ id }) => id)]);
  const isKnownSpelling = createSpellingTest(knownBooks);

  const suggestions: BookSuggestion[] = [];
  const candidateListers: Record<SuggestionKind, () => Candidates[]> = {
    series: () => listSeriesCandidates(catalog, entries),
    followed: () => listFollowedCandidates(catalog, feedItems),
    author: () => listAuthorCandidates(catalog, entries),
    genre: () => listGenreCandidates(context, entries),
    popular: () => [
      {
        books: catalog.listPopularBooks(MAX_CANDIDATE_COUNT).filter(isStartingPoint),
        reason: 'Widely read',
        limit: suggestions.length === 0 ? MAX_SUGGESTIONS_PER_KIND : 0,
      },
    ],
  };
  for (const kind of SUGGESTION_KINDS) {
    await yieldToEventLoop();
    const maxCountWithKind = suggestions.length + MAX_SUGGESTIONS_PER_KIND;
    for (const { books, reason, limit } of candidateListers[kind]()) {
      const maxCount = Math.min(suggestions.length + limit, maxCountWithKind);
      for (const book of books) {
        if (suggestions.length < maxCount && !excludedIds.has(book.id) && !isKnownSpelling(book)) {
          suggestions.push({ book, kind, reason });
          excludedIds.add(book.id);
        }
      }
    }
  }
  return suggestions;
}
