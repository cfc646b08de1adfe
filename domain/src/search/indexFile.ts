import { z } from 'zod';

/** Item indexes or term ids, which take 16 bits each where there are few enough. */
export type IdArray = Uint16Array | Uint32Array;
type NumberArray = IdArray | Uint8Array | Float32Array;

/** List `index` is `values` from `offsets[index]` up to `offsets[index + 1]`. */
export interface PackedLists<Values> {
  offsets: Uint32Array;
  values: Values;
}

/** Maps key hashes, in ascending order, to the items that have the key. */
export interface KeyTable {
  hashes: Uint32Array;
  itemIndexes: IdArray;
}

/** The content of an .inkdata file. Each array is a view of the file's bytes, not a copy. */
export interface IndexFile {
  /** By item index: the row, as UTF-8 JSON. */
  rows: PackedLists<Uint8Array>;
  /** The distinct shared rows, as UTF-8 JSON. */
  sharedRows: PackedLists<Uint8Array>;
  /** By item index: its index in `sharedRows`. Empty for a format without shared rows. */
  sharedRowIds: IdArray;
  /** By term id: the UTF-16 code units. Terms are sorted, so a prefix is a range of ids. */
  terms: PackedLists<Uint16Array>;
  /** By term id: the indexes of the items that contain the term, in ascending order. */
  postings: PackedLists<IdArray>;
  /** By item index: the term ids of its fields, with `FIELD_BOUNDARY` around each field. */
  itemTerms: PackedLists<IdArray>;
  /** The format's keys, and the normalized text of each whole field. */
  keys: KeyTable;
  columns: Record<string, Float32Array>;
}

/** The id of the empty term, which sorts first and which no text contains. */
export const FIELD_BOUNDARY = 0;

const WORD_SIZE = Uint32Array.BYTES_PER_ELEMENT;
const COLUMN_PREFIX = 'column.';

const headerSchema = z.object({
  formatName: z.string(),
  sections: z.array(
    z.object({
      name: z.string(),
      elementSize: z.number(),
      byteLength: z.number().int().nonnegative(),
    }),
  ),
});

/** Returns the smallest array type that holds every id below `idCount`. */
export function selectIdArrayType(idCount: number): new (length: number) => IdArray {
  return idCount <= 2 ** 16 ? Uint16Array : Uint32Array;
}

function alignToWord(byteLength: number): number {
  return Math.ceil(byteLength / WORD_SIZE) * WORD_SIZE;
}

function listSections(file: IndexFile): [name: string, array: NumberArray][] {
  const { sharedRowIds, keys, columns, ...lists } = file;
  return [
    ...Object.entries(lists).flatMap(([name, { offsets, values }]): [string, NumberArray][] => [
      [`${name}.offsets`, offsets],
      [`${name}.values`, values],
    ]),
    ['sharedRowIds', sharedRowIds],
    ['keys.hashes', keys.hashes],
    ['keys.itemIndexes', keys.itemIndexes],
    ...Object.entries(columns).map(([name, column]): [string, NumberArray] => [
      COLUMN_PREFIX + name,
      column,
    ]),
  ];
}

/** Writes the header's length, the JSON header and the sections, each padded to 4 bytes. */
export function serializeIndexFile(formatName: string, file: IndexFile): Uint8Array {
  const sections = listSections(file);
  const header: z.infer<typeof headerSchema> = {
    formatName,
    sections: sections.map(([name, array]) => ({
      name,
      elementSize: array.BYTES_PER_ELEMENT,
      byteLength: array.byteLength,
    })),
  };
  const headerBytes = new TextEncoder().encode(JSON.stringify(header));
  const arrays = [
    Uint32Array.of(headerBytes.length),
    headerBytes,
    ...sections.map(([, array]) => array),
  ];
  const bytes = new Uint8Array(
    arrays.reduce((sum, array) => sum + alignToWord(array.byteLength), 0),
  );
  let offset = 0;
  for (const { buffer, byteOffset, byteLength } of arrays) {
    bytes.set(new Uint8Array(buffer, byteOffset, byteLength), offset);
    offset += alignToWord(byteLength);
  }
  return bytes;
}

interface Section {
  bytes: Uint8Array;
  elementSize: number;
}

function readSections(formatName: string, bytes: Uint8Array): Map<string, Section> {
  const headerEnd = WORD_SIZE + new DataView(bytes.buffer, bytes.byteOffset).getUint32(0, true);
  if (headerEnd > bytes.length) {
    throw new RangeError(`bytes is not an index file of format "${formatName}"`);
  }
  const headerText = new TextDecoder().decode(bytes.subarray(WORD_SIZE, headerEnd));
  const header = headerSchema.parse(JSON.parse(headerText));
  if (header.formatName !== formatName) {
    throw new RangeError(`expected format "${formatName}", got "${header.formatName}"`);
  }
  const sections = new Map<string, Section>();
  let offset = alignToWord(headerEnd);
  for (const { name, elementSize, byteLength } of header.sections) {
    sections.set(name, { bytes: bytes.subarray(offset, offset + byteLength), elementSize });
    offset += alignToWord(byteLength);
  }
  if (offset !== bytes.length) {
    throw new RangeError(`expected an index file of ${offset} bytes, got ${bytes.length}`);
  }
  return sections;
}

interface TypedArrayConstructor<View> {
  BYTES_PER_ELEMENT: number;
  new (buffer: ArrayBufferLike, byteOffset: number, length: number): View;
}

/** Reads only the header, so its cost does not depend on the size of the file. */
export function parseIndexFile(formatName: string, bytes: Uint8Array): IndexFile {
  // A typed array must start at a multiple of its element size.
  const alignedBytes = bytes.byteOffset % WORD_SIZE === 0 ? bytes : new Uint8Array(bytes);
  const sections = readSections(formatName, alignedBytes);

  function viewSection<View>(name: string, ArrayType: TypedArrayConstructor<View>): View {
    const section = sections.get(name)?.bytes;
    if (section === undefined) throw new RangeError(`the index file has no section "${name}"`);
    const length = section.length / ArrayType.BYTES_PER_ELEMENT;
    return new ArrayType(section.buffer, section.byteOffset, length);
  }

  function viewIds(name: string): IdArray {
    return sections.get(name)?.elementSize === Uint16Array.BYTES_PER_ELEMENT
      ? viewSection<Uint16Array>(name, Uint16Array)
      : viewSection<Uint32Array>(name, Uint32Array);
  }

  const viewOffsets = (name: string): Uint32Array =>
    viewSection<Uint32Array>(`${name}.offsets`, Uint32Array);
  return {
    rows: {
      offsets: viewOffsets('rows'),
      values: viewSection<Uint8Array>('rows.values', Uint8Array),
    },
    sharedRows: {
      offsets: viewOffsets('sharedRows'),
      values: viewSection<Uint8Array>('sharedRows.values', Uint8Array),
    },
    sharedRowIds: viewIds('sharedRowIds'),
    terms: {
      offsets: viewOffsets('terms'),
      values: viewSection<Uint16Array>('terms.values', Uint16Array),
    },
    postings: { offsets: viewOffsets('postings'), values: viewIds('postings.values') },
    itemTerms: { offsets: viewOffsets('itemTerms'), values: viewIds('itemTerms.values') },
    keys: {
      hashes: viewSection<Uint32Array>('keys.hashes', Uint32Array),
      itemIndexes: viewIds('keys.itemIndexes'),
    },
    columns: Object.fromEntries(
      [...sections.keys()]
        .filter((name) => name.startsWith(COLUMN_PREFIX))
        .map((name) => [
          name.slice(COLUMN_PREFIX.length),
          viewSection<Float32Array>(name, Float32Array),
        ]),
    ),
  };
}
