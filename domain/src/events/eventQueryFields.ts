import { geohashForLocation } from 'geofire-common';

import type { Book } from '../books/book';
import { createSearchPrefixes, listQueryPrefixes, tokenizeSearchText } from '../search';
import type { Event } from './event';
import { MAX_VIEWPORT_CELL_PRECISION } from './geohashCells';

type SearchedEvent = Pick<Event, 'title'> & { book: Pick<Book, 'title' | 'author'> | null };

/** Fields of `events/{id}` that only queries use, so `eventSchema` does not parse them. */
export interface EventQueryFields {
  /** Every prefix of every term of the title, the book's title and its author. */
  searchKeys: string[];
  /** The venue's cell at each precision; empty for an online event. */
  geohashes: string[];
}

function getSearchText({ title, book }: SearchedEvent): string {
  return book === null ? title : `${title} ${book.title} ${book.author}`;
}

/** Call this for every write of an event's title, book or venue. */
export function createEventQueryFields(
  event: SearchedEvent & Pick<Event, 'venueLat' | 'venueLng'>,
): EventQueryFields {
  const { venueLat, venueLng } = event;
  const geohash =
    venueLat === null || venueLng === null
      ? ''
      : geohashForLocation([venueLat, venueLng], MAX_VIEWPORT_CELL_PRECISION);
  return {
    searchKeys: Object.keys(createSearchPrefixes(getSearchText(event))),
    geohashes: Array.from(geohash, (_, index) => geohash.slice(0, index + 1)),
  };
}

/**
 * Returns the longest term of `queryText`, or null if it has none. A query that is ordered by date
 * can test only one search key, so `matchesEventQuery` tests the other terms on the device.
 */
export function selectEventSearchKey(queryText: string): string | null {
  const keys = listQueryPrefixes(queryText).sort((first, second) => second.length - first.length);
  return keys[0] ?? null;
}

/** Tells whether every term of `queryText` starts a word of the title, the book or its author. */
export function matchesEventQuery(event: SearchedEvent, queryText: string): boolean {
  const eventTerms = tokenizeSearchText(getSearchText(event));
  return tokenizeSearchText(queryText).every((queryTerm) =>
    eventTerms.some((eventTerm) => eventTerm.startsWith(queryTerm)),
  );
}
