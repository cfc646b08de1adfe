import {
  type AuthorName,
  type BookSimilarity,
  compareAuthors,
  parseAuthorNames,
} from './authorNames';
import type { Book, Series } from './book';
import type { Genre } from './genres';
import {
  normalizeTitleText,
  parseBookTitle,
  type ParsedTitle,
  removeLeadingArticle,
  SEPARATE_WORK,
  splitSeriesSuffix,
  type Volume,
} from './parseBookTitle';

export type BookDescription = Pick<Book, 'title' | 'author'> &
  Partial<Pick<Book, 'series' | 'isbns' | 'genre' | 'source'>>;

/** A description, parsed once for many comparisons. */
export interface BookIdentity extends ParsedTitle {
  /** The whole title, and its parts before and after the first colon, without spaces and articles. */
  fullKey: string;
  mainKey: string;
  subtitleKey: string;
  authors: AuthorName[];
  series: { key: string; number: number } | null;
  isbns: string[];
  isNonfiction: boolean;
  isCatalogBook: boolean;
}

const NONFICTION_GENRES: Genre[] = ['biography', 'history', 'science', 'self-help'];
const AUTHOR_KEY_LENGTH = 3;
/** A shorter subtitle is as likely to be the title of a sequel: "Bridget Jones: The Edge of Reason". */
const MIN_DESCRIPTIVE_WORD_COUNT = 7;
const DESCRIPTIVE_SUBTITLE =
  /^(how|why|what|notes on|lessons|essays|reflections|(an?|the) (\S+ ){0,2}(story|history|biography|autobiography|memoir|novel|science|art|power|guide|life|psychology) (of|in|to|for|about)|an? (\S+ ){0,2}(story|history|biography|autobiography|life))\b/;

function createTitleKey(segments: string[]): string {
  return segments.map(removeLeadingArticle).join('').replace(/ /g, '');
}

function parseSeries(series: Series | null): BookIdentity['series'] {
  return series === null || series.number === null
    ? null
    : { key: createTitleKey([normalizeTitleText(series.name)]), number: series.number };
}

export function parseBookIdentity(book: BookDescription): BookIdentity {
  const suffix = splitSeriesSuffix(book.title.trim());
  const { segments, volume } = parseBookTitle(suffix.title);
  return {
    segments,
    volume,
    fullKey: createTitleKey(segments),
    mainKey: createTitleKey(segments.slice(0, 1)),
    subtitleKey: createTitleKey(segments.slice(1)),
    authors: parseAuthorNames(book.author),
    series: parseSeries(suffix.series ?? book.series ?? null),
    isbns: book.isbns ?? [],
    isNonfiction: NONFICTION_GENRES.some((genre) => genre === book.genre),
    isCatalogBook: book.source === 'catalog',
  };
}

function selectWeakest(...results: BookSimilarity[]): BookSimilarity {
  return (['different', 'unsure'] as const).find((result) => results.includes(result)) ?? 'same';
}

/** A title that is only the name of its series, as in "Saga (Saga, #2)", has its position as volume. */
function getVolume({ volume, series, fullKey }: BookIdentity): Volume | null {
  return volume === null && series?.key === fullKey
    ? { number: String(series.number), unit: null, segmentIndex: 0 }
    : volume;
}

function compareVolumes(first: BookIdentity, second: BookIdentity): BookSimilarity {
  const [firstVolume, secondVolume] = [getVolume(first), getVolume(second)];
  if (firstVolume !== null && secondVolume !== null) {
    if (firstVolume.number !== secondVolume.number) return 'different';
    const hasOtherUnit =
      firstVolume.unit !== null &&
      secondVolume.unit !== null &&
      firstVolume.unit !== secondVolume.unit;
    return hasOtherUnit ? 'unsure' : 'same';
  }
  const writtenVolume = first.volume ?? second.volume;
  if (writtenVolume !== null) {
    // "Saga" may mean its first volume, or all of them.
    return writtenVolume.number === '1' ? 'unsure' : 'different';
  }
  // "Slough House" is the seventh book of its series, and the catalog has each book's real title.
  const numberedBook = firstVolume === null ? second : first;
  const isFirstVolume = (getVolume(numberedBook)?.number ?? '1') === '1';
  return isFirstVolume || numberedBook.isCatalogBook ? 'same' : 'unsure';
}

function isSeparateWork({ segments, volume }: BookIdentity): boolean {
  return segments
    .slice(1)
    .some((text) => SEPARATE_WORK.test(text) || (volume !== null && text.endsWith('edition')));
}

function hasDescriptiveSubtitle({ segments, volume }: BookIdentity): boolean {
  const subtitle = segments.slice(1).join(' ');
  return (
    volume !== null ||
    DESCRIPTIVE_SUBTITLE.test(subtitle) ||
    subtitle.split(' ').length >= MIN_DESCRIPTIVE_WORD_COUNT
  );
}

/** Compares two titles that differ after the colon. */
function compareSubtitles(first: BookIdentity, second: BookIdentity): BookSimilarity {
  if (isSeparateWork(first) || isSeparateWork(second)) {
    return 'different';
  }
  const [shorter, longer] =
    first.subtitleKey.length <= second.subtitleKey.length ? [first, second] : [second, first];
  const isDescriptive = first.isNonfiction || second.isNonfiction || hasDescriptiveSubtitle(longer);
  if (!longer.subtitleKey.startsWith(shorter.subtitleKey)) {
    // British and American editions often have different subtitles.
    return isDescriptive ? 'unsure' : 'different';
  }
  // After the name of a series comes the title of one of its books.
  const followsSeriesName =
    longer.volume === null && [first, second].some(({ series }) => series?.key === first.mainKey);
  return isDescriptive && !followsSeriesName ? 'same' : 'unsure';
}

/** "Mistborn: The Well of Ascension" and "The Sandman, Vol. 2: The Doll's House" have a prefix. */
function hasSeriesPrefix(prefixed: BookIdentity, plain: BookIdentity): boolean {
  const volume = prefixed.volume?.segmentIndex === 0 ? null : prefixed.volume;
  return prefixed.subtitleKey === plain.fullKey && volume?.number === plain.volume?.number;
}

function compareTitles(first: BookIdentity, second: BookIdentity): BookSimilarity {
  if (first.fullKey === second.fullKey) {
    return compareVolumes(first, second);
  }
  if (hasSeriesPrefix(first, second) || hasSeriesPrefix(second, first)) {
    return 'same';
  }
  if (first.mainKey !== second.mainKey) {
    return 'different';
  }
  const result = selectWeakest(compareSubtitles(first, second), compareVolumes(first, second));
  if (result !== 'different' && first.series !== null && first.series.key === second.series?.key) {
    return first.series.number === second.series.number ? 'same' : 'different';
  }
  return result;
}

export function compareBookIdentities(first: BookIdentity, second: BookIdentity): BookSimilarity {
  const authorResult = compareAuthors(first.authors, second.authors);
  if (authorResult !== 'different' && first.isbns.some((isbn) => second.isbns.includes(isbn))) {
    return 'same';
  }
  return selectWeakest(authorResult, compareTitles(first, second));
}

/** Returns whether two descriptions name one work. Only a reader can settle an `unsure` result. */
export function compareBooks(first: BookDescription, second: BookDescription): BookSimilarity {
  return compareBookIdentities(parseBookIdentity(first), parseBookIdentity(second));
}

/** Volume 1 has the keys of the unnumbered title, because the two can be one book. */
function listTitleKeys(identity: BookIdentity): string[] {
  const { fullKey, mainKey, subtitleKey } = identity;
  const numbers = [identity.volume, getVolume(identity)].map((volume) => volume?.number ?? '1');
  const numberedKeys = numbers.flatMap((number) => [
    `${fullKey}#${number}`,
    `${mainKey}#${number}`,
  ]);
  const subtitleNumber = identity.volume?.segmentIndex === 0 ? '1' : numbers[0];
  return subtitleKey === '' ? numberedKeys : [...numberedKeys, `${subtitleKey}#${subtitleNumber}`];
}

export function listIdentityKeys(identity: BookIdentity): string[] {
  // The start of the name is included, because some names are written surname first.
  const authorKeys = identity.authors
    .flatMap((name) => [name.at(-1) ?? '', name.join('')])
    .map((word) => Array.from(word).slice(0, AUTHOR_KEY_LENGTH).join(''));
  const titleKeys = listTitleKeys(identity).flatMap((titleKey) =>
    authorKeys.map((authorKey) => `${titleKey}|${authorKey}`),
  );
  return [...new Set(titleKeys), ...identity.isbns];
}

/** The limit of Firestore's `array-contains-any`. */
const MAX_MATCH_KEY_COUNT = 30;

/** Returns the keys by which to store and look up candidates for `compareBooks`. */
export function listBookMatchKeys(book: BookDescription): string[] {
  return listIdentityKeys(parseBookIdentity(book)).slice(0, MAX_MATCH_KEY_COUNT);
}
