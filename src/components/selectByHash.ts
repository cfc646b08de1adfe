export type NonEmptyArray<Item> = readonly [Item, ...Item[]];

/** 32-bit FNV-1a, with the high bits folded in because its low bits are poorly distributed. */
function hashText(text: string): number {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index += 1) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  }
  return (hash ^ (hash >>> 16)) >>> 0;
}

/** Returns the same item for the same `key` on every device. */
export function selectByHash<Item>(items: NonEmptyArray<Item>, key: string): Item {
  return items[hashText(key) % items.length] ?? items[0];
}
