import {
  FIELD_BOUNDARY,
  type IndexFile,
  type PackedLists,
  selectIdArrayType,
  serializeIndexFile,
} from './indexFile';
import type { IndexFormat } from './IndexFormat';
import { buildKeyTable } from './keyTable';
import { tokenizeSearchText } from './tokenizeSearchText';

function packLists<Values extends Uint8Array | Uint16Array | Uint32Array>(
  lists: ArrayLike<number>[],
  ArrayType: new (length: number) => Values,
): PackedLists<Values> {
  const offsets = new Uint32Array(lists.length + 1);
  const values = new ArrayType(lists.reduce((sum, list) => sum + list.length, 0));
  let offset = 0;
  lists.forEach((list, index) => {
    values.set(list, offset);
    offset += list.length;
    offsets[index + 1] = offset;
  });
  return { offsets, values };
}

function packTexts(texts: string[]): PackedLists<Uint8Array> {
  const encoder = new TextEncoder();
  return packLists(
    texts.map((text) => encoder.encode(text)),
    Uint8Array,
  );
}

function packSharedRows(rows: unknown[]): Pick<IndexFile, 'sharedRows' | 'sharedRowIds'> {
  const texts = rows.map((row) => JSON.stringify(row));
  const idsByText = new Map([...new Set(texts)].map((text, id) => [text, id]));
  const sharedRowIds = new (selectIdArrayType(idsByText.size))(texts.length);
  sharedRowIds.set(texts.map((text) => idsByText.get(text) ?? 0));
  return { sharedRows: packTexts([...idsByText.keys()]), sharedRowIds };
}

/** Maps each term to the ascending indexes of the items that contain it. */
function collectPostings(fieldsByItem: string[][][]): Map<string, number[]> {
  const postingsByTerm = new Map<string, number[]>([['', []]]);
  fieldsByItem.forEach((fields, itemIndex) => {
    for (const term of new Set(fields.flat())) {
      const postings = postingsByTerm.get(term);
      if (postings) postings.push(itemIndex);
      else postingsByTerm.set(term, [itemIndex]);
    }
  });
  return postingsByTerm;
}

function listCodeUnits(term: string): number[] {
  return term.split('').map((character) => character.charCodeAt(0));
}

/**
 * Returns the bytes of an .inkdata file that holds `items` and their index, for `openSearchIndex`.
 * Equally relevant matches keep the order of `items`.
 */
export function buildSearchIndex<Item, Column extends string = never>(
  items: readonly Item[],
  format: IndexFormat<Item, Column>,
): Uint8Array {
  const fieldsByItem = items.map((item) => format.getSearchFields(item).map(tokenizeSearchText));
  const postingsByTerm = collectPostings(fieldsByItem);
  // The default order compares code units, as the reader's binary search does.
  const terms = [...postingsByTerm.keys()].sort();
  const termIds = new Map(terms.map((term, termId) => [term, termId]));
  const getTermId = (term: string): number => termIds.get(term) ?? FIELD_BOUNDARY;
  const columnGetters: Record<string, (item: Item) => number> = format.columns ?? {};

  return serializeIndexFile(format.name, {
    rows: packTexts(items.map((item) => JSON.stringify(format.toRow(item)))),
    ...packSharedRows(format.toSharedRow ? items.map(format.toSharedRow) : []),
    terms: packLists(terms.map(listCodeUnits), Uint16Array),
    postings: packLists(
      terms.map((term) => postingsByTerm.get(term) ?? []),
      selectIdArrayType(items.length),
    ),
    itemTerms: packLists(
      fieldsByItem.map((fields) =>
        [FIELD_BOUNDARY].concat(
          ...fields.map((field) => [...field.map(getTermId), FIELD_BOUNDARY]),
        ),
      ),
      selectIdArrayType(terms.length),
    ),
    keys: buildKeyTable(
      items.map((item, itemIndex) => [
        ...(format.getKeys?.(item) ?? []),
        ...(fieldsByItem[itemIndex] ?? []).map((field) => field.join(' ')),
      ]),
    ),
    columns: Object.fromEntries(
      Object.entries(columnGetters).map(([name, getValue]) => [
        name,
        Float32Array.from(items, getValue),
      ]),
    ),
  });
}
