import type { Schema } from '@inkgrove/domain';
import { documentId, limit, orderBy, type Query, query, startAfter } from 'firebase/firestore';
import { z } from 'zod';

import { reportError } from '../reportError';
import { type Observer, subscribeToQuery, type Unsubscribe } from './subscriptions';

export interface PageSource<Item> {
  /** Has filters only; the order, the cursor and the limit are added. */
  baseQuery: Query;
  schema: Schema<Item>;
  /** The Timestamp field that orders the items. */
  timeField: string;
  /** Another field that `baseQuery` filters by range. Firestore requires it in the order. */
  rangeField?: string;
  /** Defaults to newest first. */
  direction?: 'asc' | 'desc';
  pageSize: number;
}

/** A document's stored values of `timeField` and `rangeField`, then its id. */
export type OrderValues = unknown[];

export interface LivePage<Item> {
  items: Item[];
  /** The items with a local write that the server has not confirmed. */
  pendingIds: ReadonlySet<string>;
  /** Null unless the page is full. */
  nextCursor: OrderValues | null;
}

/** A null `cursor` selects the first page. A document that fails `schema` counts towards its size. */
export function subscribeToPage<Item>(
  { baseQuery, schema, timeField, rangeField, direction = 'desc', pageSize }: PageSource<Item>,
  cursor: OrderValues | null,
  { onData, onError }: Observer<LivePage<Item>>,
): Unsubscribe {
  const orderFields = rangeField === undefined ? [timeField] : [timeField, rangeField];
  const pageQuery = query(
    baseQuery,
    ...[...orderFields, documentId()].map((field) => orderBy(field, direction)),
    ...(cursor === null ? [] : [startAfter(...cursor)]),
    limit(pageSize),
  );
  const entrySchema = z.record(z.unknown()).transform((fields) => {
    const { data, error } = schema.safeParse(fields);
    if (error) {
      reportError('parsePageItem', error);
    }
    return { item: data, orderValues: [...orderFields, 'id'].map((field) => fields[field]) };
  });
  return subscribeToQuery(pageQuery, entrySchema, {
    onData: (entries, pendingIds) =>
      onData({
        items: entries.map(({ item }) => item).filter((item) => item !== undefined),
        pendingIds,
        nextCursor: entries[pageSize - 1]?.orderValues ?? null,
      }),
    onError,
  });
}
