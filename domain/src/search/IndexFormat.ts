/** Describes the items of one index file. The builder and the reader use the same format. */
export interface IndexFormat<Item, Column extends string = never> {
  /** Stored in the file and checked on opening, such as "towns 1". Change it with the row layout. */
  name: string;
  /** Returns the JSON value that stores `item`. */
  toRow(item: Item): unknown;
  /** Validates a stored row. It runs only for the items that a caller reads. */
  parseRow(row: unknown): Item;
  /** Returns the texts that `search` matches. */
  getSearchFields(item: Item): string[];
  /** Returns the exact strings by which `findByKey` finds `item`, such as its id. */
  getKeys?(item: Item): string[];
  /** Numbers, stored in single precision, by which items are ranked without parsing their rows. */
  columns?: Record<Column, (item: Item) => number>;
}
