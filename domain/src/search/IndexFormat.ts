/** What the file stores of an item outside its row. */
export interface RowContext<Column extends string> {
  /** The result of `toSharedRow`, or null for a format without it. */
  sharedRow: unknown;
  getColumnValue: (name: Column) => number;
}

/** Describes the items of one index file. The builder and the reader use the same format. */
export interface IndexFormat<Item, Column extends string = never> {
  /** Stored in the file and checked on opening, such as "towns 1". Change it with the row layout. */
  name: string;
  /** Returns the JSON value that stores `item`. */
  toRow(item: Item): unknown;
  /** Returns a JSON value that many items have in common. Each distinct one is stored once. */
  toSharedRow?(item: Item): unknown;
  /** Validates a stored row. It runs only for the items that a caller reads. */
  parseRow(row: unknown, context: RowContext<Column>): Item;
  /** Returns the texts that `search` matches. */
  getSearchFields(item: Item): string[];
  /** Returns the exact strings by which `findByKey` finds `item`, such as its id. */
  getKeys?(item: Item): string[];
  /** Numbers, stored in single precision, by which items are ranked without parsing their rows. */
  columns?: Record<Column, (item: Item) => number>;
}
