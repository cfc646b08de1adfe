import { normalizeSearchText } from '../search/normalizeSearchText';
import {
  MAX_SEARCH_QUERY_LENGTH,
  MIN_DIRECT_MATCH_COUNT,
  type SearchIndex,
} from '../search/openSearchIndex';
import type { Book } from './book';
import type { CatalogRecord, RankedRecord } from './catalogFile';
import { convertNumberWords } from './convertNumberWords';
import { parseIsbn } from './isbn';
import { removeLeadingArticle } from './parseBookTitle';

type BookIndex = SearchIndex<RankedRecord, 'genre'>;

/** The book that the query names can rank below the rest of its series, until it is promoted. */
const MIN_CANDIDATE_COUNT = 20;
const MIN_ACRONYM_LENGTH = 3;
const MAX_ACRONYM_LENGTH = 9;
/** Words that readers add to a title, or misremember in it. */
const FILLER_WORDS = new Set(
  'a an and audiobook book books by in no novel number of part series the vol volume'.split(' '),
);

/** Returns the normalized `query` without filler words, unless it has no others. */
export function removeFillerWords(query: string): string {
  const words = normalizeSearchText(query).split(' ');
  const significantWords = words.filter((word) => !FILLER_WORDS.has(word));
  return (significantWords.length > 0 ? significantWords : words).join(' ');
}

function simplifyText(text: string): string {
  return removeFillerWords(convertNumberWords(normalizeSearchText(text)));
}

/** A title with a number in words is also indexed with digits, which a simplified query has. */
export function listBookSearchFields(record: CatalogRecord): string[] {
  const { book, alternateTitles, alternateAuthors } = record;
  const titles = [book.title, ...alternateTitles, removeLeadingArticle(book.title)];
  const series = book.series ? [`${book.series.name} ${book.series.number ?? ''}`] : [];
  const fields = [...titles, ...series].map(normalizeSearchText);
  return [
    ...new Set([...fields, ...fields.map(convertNumberWords), book.author, ...alternateAuthors]),
  ];
}

/** "A Court of Thorns and Roses" gives "acotar" and "cotar"; "The Lord of the Rings" gives "lotr". */
function listAcronyms(name: string): string[] {
  const text = normalizeSearchText(name);
  return [text, removeLeadingArticle(text)]
    .map((words) => words.replace(/(\S)\S* ?/gu, '$1'))
    .filter(({ length }) => length >= MIN_ACRONYM_LENGTH && length <= MAX_ACRONYM_LENGTH);
}

function listBookNames({ title, series }: Book): string[] {
  return series === null ? [title] : [series.name, title];
}

/** Returns the keys that `searchBookIndex` looks up. */
export function listBookSearchKeys({ book }: CatalogRecord): string[] {
  const acronyms = listBookNames(book).flatMap(listAcronyms);
  return [...book.isbns, ...acronyms.map((acronym) => `acronym ${acronym}`)];
}

/** Replaces a first word such as "acotar" with the best-known series or title that it abbreviates. */
function expandAcronym(index: BookIndex, query: string): string | null {
  const [acronym = '', ...otherWords] = query.split(' ');
  const [record] = index.findByKey(`acronym ${acronym}`);
  const name =
    record && listBookNames(record.book).find((text) => listAcronyms(text).includes(acronym));
  return name === undefined ? null : [name, ...otherWords].join(' ');
}

/** True when the query starts a field, or occurs in one as whole words. */
function hasPhrase(record: CatalogRecord, normalizedQuery: string): boolean {
  return listBookSearchFields(record)
    .map(normalizeSearchText)
    .some(
      (text) => text.startsWith(normalizedQuery) || ` ${text} `.includes(` ${normalizedQuery} `),
    );
}

/** Moves to the front the books whose whole title starts the query, as in "dune frank herbert". */
function promoteNamedTitles(records: CatalogRecord[], simplifiedQuery: string): CatalogRecord[] {
  return records
    .map((record) => {
      const title = simplifyText(record.book.title);
      return { record, score: `${simplifiedQuery} `.startsWith(`${title} `) ? title.length : 0 };
    })
    .sort((first, second) => second.score - first.score)
    .map(({ record }) => record);
}

function searchRecords(index: BookIndex, query: string, limit: number): CatalogRecord[] {
  const normalizedQuery = normalizeSearchText(query);
  const simplifiedQuery = simplifyText(query);
  const isSimplified = simplifiedQuery !== normalizedQuery;
  const directMatches = index.search(query, { limit, correctsTypos: false });
  const [bestMatch] = directMatches;
  if (bestMatch !== undefined && hasPhrase(bestMatch, normalizedQuery)) {
    // "the dune" means Dune, which is better known than The Dune Encyclopedia.
    const [namedBook] = isSimplified ? index.findByField(simplifiedQuery) : [];
    const isWholeTitle = normalizeSearchText(bestMatch.book.title) === normalizedQuery;
    return namedBook && namedBook.rank < bestMatch.rank && !isWholeTitle
      ? [namedBook, ...directMatches]
      : directMatches;
  }
  const simplifiedMatches = isSimplified
    ? index.search(simplifiedQuery, { limit, correctsTypos: false })
    : [];
  const matches = promoteNamedTitles([...directMatches, ...simplifiedMatches], simplifiedQuery);
  if (matches.length >= MIN_DIRECT_MATCH_COUNT) {
    return matches;
  }
  const expandedQuery = expandAcronym(index, simplifiedQuery);
  const candidates = [
    ...matches,
    ...(expandedQuery === null ? [] : index.search(expandedQuery, { limit, correctsTypos: false })),
    ...index.search(query, { limit }),
  ];
  return candidates.length === 0 && isSimplified
    ? index.search(simplifiedQuery, { limit })
    : candidates;
}

/**
 * Finds books by what readers type: an ISBN, "dune by frank herbert", "harry potter book 3",
 * "100 years of solitude", "acotar". The words as typed come first, and corrected typos last.
 */
export function searchBookIndex(index: BookIndex, query: string, limit: number): Book[] {
  const text = query.slice(0, MAX_SEARCH_QUERY_LENGTH);
  const isbn = parseIsbn(text);
  const records =
    isbn === null
      ? searchRecords(index, text, Math.max(limit, MIN_CANDIDATE_COUNT))
      : index.findByKey(isbn);
  return [...new Map(records.map(({ book }) => [book.id, book])).values()].slice(0, limit);
}
