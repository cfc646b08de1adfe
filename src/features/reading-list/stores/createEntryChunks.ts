// One unit is at most 10 kB of JSON, so a chunk stays far below Android's 2 MB for one key.
const MAX_CHUNK_UNITS = 64;
const REVIEW_CHARACTERS_PER_UNIT = 1000;

/** One user's document about one book: a list entry, or the book's marks. */
export interface CachedEntry {
  bookId: string;
  updatedAt: number;
  syncedAt: number | null;
  review?: string | null;
}

/** Entries partitioned into size-bounded chunks. An entry keeps its chunk until it outgrows it. */
interface EntryChunks<Entry> {
  entriesByBookId: ReadonlyMap<string, Entry>;
  getChunkCount: () => number;
  getChunk: (chunkIndex: number) => Entry[];
  /** Adds a chunk that was read from the device. */
  appendChunk: (entries: Entry[]) => void;
  /** Returns the indexes of the changed chunks; none when the same or a newer version is held. */
  putEntry: (entry: Entry) => number[];
}

function calculateUnits(entries: CachedEntry[]): number {
  const reviewLength = entries.reduce((length, { review }) => length + (review?.length ?? 0), 0);
  return entries.length + reviewLength / REVIEW_CHARACTERS_PER_UNIT;
}

/** The rules keep `updatedAt` monotonic; a moderator's change advances only `syncedAt`. */
function isNewerVersion(entry: CachedEntry, currentEntry: CachedEntry | undefined): boolean {
  if (currentEntry === undefined) {
    return true;
  }
  return entry.updatedAt === currentEntry.updatedAt
    ? (entry.syncedAt ?? 0) > (currentEntry.syncedAt ?? 0)
    : entry.updatedAt > currentEntry.updatedAt;
}

export function createEntryChunks<Entry extends CachedEntry>(): EntryChunks<Entry> {
  const entriesByBookId = new Map<string, Entry>();
  const chunkIndexesByBookId = new Map<string, number>();
  const chunks: Map<string, Entry>[] = [];

  function getChunk(chunkIndex: number): Entry[] {
    return [...(chunks[chunkIndex]?.values() ?? [])];
  }

  /** Returns the index of the chunk that held the entry. */
  function removeFromChunk(bookId: string): number | undefined {
    const chunkIndex = chunkIndexesByBookId.get(bookId);
    if (chunkIndex !== undefined) {
      chunks[chunkIndex]?.delete(bookId);
    }
    return chunkIndex;
  }

  function addToChunk(chunkIndex: number, entry: Entry): void {
    chunks[chunkIndex] ??= new Map();
    chunks[chunkIndex].set(entry.bookId, entry);
    chunkIndexesByBookId.set(entry.bookId, chunkIndex);
    entriesByBookId.set(entry.bookId, entry);
  }

  function putEntry(entry: Entry): number[] {
    if (!isNewerVersion(entry, entriesByBookId.get(entry.bookId))) {
      return [];
    }
    const previousIndex = removeFromChunk(entry.bookId);
    const previousIndexes = previousIndex === undefined ? [] : [previousIndex];
    const chunkIndex =
      [...previousIndexes, Math.max(0, chunks.length - 1)].find(
        (index) => calculateUnits([...getChunk(index), entry]) <= MAX_CHUNK_UNITS,
      ) ?? chunks.length;
    addToChunk(chunkIndex, entry);
    return [...previousIndexes, chunkIndex];
  }

  function appendChunk(entries: Entry[]): void {
    const chunkIndex = chunks.push(new Map()) - 1;
    // An interrupted move leaves an entry in two chunks.
    for (const entry of entries) {
      if (isNewerVersion(entry, entriesByBookId.get(entry.bookId))) {
        removeFromChunk(entry.bookId);
        addToChunk(chunkIndex, entry);
      }
    }
  }

  return { entriesByBookId, getChunkCount: () => chunks.length, getChunk, appendChunk, putEntry };
}
