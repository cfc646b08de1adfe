import { type IdArray, type KeyTable, selectIdArrayType } from './indexFile';

const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

/** 32-bit FNV-1a. The file stores hashes because they are far smaller than the keys. */
function hashKey(key: string): number {
  let hash = FNV_OFFSET_BASIS;
  for (let index = 0; index < key.length; index++) {
    hash = Math.imul(hash ^ key.charCodeAt(index), FNV_PRIME);
  }
  return hash >>> 0;
}

export function buildKeyTable(keysByItem: string[][]): KeyTable {
  const entries = keysByItem
    .flatMap((keys, itemIndex) =>
      [...new Set(keys.map(hashKey))].map((hash) => ({ hash, itemIndex })),
    )
    .sort((first, second) => first.hash - second.hash);
  const ItemIndexArray = selectIdArrayType(keysByItem.length);
  const itemIndexes = new ItemIndexArray(entries.length);
  itemIndexes.set(entries.map(({ itemIndex }) => itemIndex));
  return { hashes: Uint32Array.from(entries, ({ hash }) => hash), itemIndexes };
}

/** Returns the first index at which `hashes` holds `hash` or more. */
function findLowerBound(hashes: Uint32Array, hash: number): number {
  let low = 0;
  let high = hashes.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if ((hashes[middle] ?? 0) < hash) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Returns ascending item indexes. Two keys can share a hash, so the caller verifies each item. */
export function listKeyCandidates({ hashes, itemIndexes }: KeyTable, key: string): IdArray {
  const hash = hashKey(key);
  return itemIndexes.subarray(findLowerBound(hashes, hash), findLowerBound(hashes, hash + 1));
}
