import type { RowCells } from './columns';

/** How one app's export differs from the form that `parseLibraryRow` reads. */
export interface FileDialect {
  /** A normalized header that only this app writes. */
  signatureHeader: string;
  /** False when the status follows from other columns. */
  requiresShelf: boolean;
  /** False when a quotation mark in a tab-separated file is plain text. */
  quotesTabbedCells: boolean;
  /** True when Read Count includes the read in progress. */
  countsUnfinishedRead: boolean;
  convertCells: (cells: RowCells) => RowCells;
}

const DEFAULT_DIALECT: FileDialect = {
  signatureHeader: '',
  requiresShelf: true,
  quotesTabbedCells: true,
  countsUnfinishedRead: false,
  convertCells: (cells) => cells,
};

const OPENREADS_TAG_SEPARATOR = '|||||';
const STATUSES_BY_COLLECTION = new Map([
  ['currently reading', 'reading'],
  ['read but unowned', 'read'],
  ['to read', 'to read'],
  ['wishlist', 'to read'],
]);
const OWNED_COLLECTION = 'your library';

function joinCells(cells: (string | undefined)[], separator: string): string {
  return cells.filter((cell) => cell !== undefined && cell.trim() !== '').join(separator);
}

function inferShelf({ finishedAt, startedAt, rating, review }: RowCells): string | undefined {
  if (finishedAt || Number(rating) > 0 || review) return 'read';
  return startedAt ? 'reading' : undefined;
}

/** A read is "start|finish|duration", and reads are separated by semicolons. */
function convertOpenreadsCells(cells: RowCells): RowCells {
  const ranges = (cells.readRanges ?? '').split(';').map((read) => {
    const [start = '', finish = ''] = read.split('|').map((date) => date.replace(/T.*|^null$/, ''));
    return start === '' && finish === '' ? '' : `${start || 'unknown'} to ${finish || 'unknown'}`;
  });
  return {
    ...cells,
    readRanges: joinCells(ranges, ', '),
    tags: cells.tags?.split(OPENREADS_TAG_SEPARATOR).join(','),
  };
}

/** Older exports have no shelf. A shelf that the reader named says nothing about the status. */
function convertBookWyrmCells(cells: RowCells): RowCells {
  const shelf = cells.shelf ?? '';
  const isStatusShelf = /^(to-read|reading|read|stopped-reading)$/.test(shelf);
  return {
    ...cells,
    shelf: isStatusShelf ? shelf : (inferShelf(cells) ?? shelf),
    tags: isStatusShelf ? '' : shelf,
    review: joinCells([cells.reviewTitle, cells.review], '\n\n'),
  };
}

/** Writes "Surname, Name", dates and ISBNs in brackets, and collections in place of a status. */
function convertLibraryThingCells(cells: RowCells): RowCells {
  const removeBrackets = (cell = ''): string => cell.replace(/[[\]]/g, '').trim();
  const restoreLineBreaks = (cell = ''): string => cell.split('[return]').join('\n');
  const [surname = '', givenNames = '', ...suffixes] = (cells.author ?? '').split(', ');
  const collections = (cells.collections ?? '').split(',').map((name) => name.trim().toLowerCase());
  const dates = {
    startedAt: removeBrackets(cells.startedAt),
    finishedAt: removeBrackets(cells.finishedAt),
  };
  const [, collectionShelf] =
    [...STATUSES_BY_COLLECTION].find(([name]) => collections.includes(name)) ?? [];
  const ownCollections = collections.filter(
    (name) => name !== OWNED_COLLECTION && !STATUSES_BY_COLLECTION.has(name),
  );
  return {
    ...cells,
    ...dates,
    author: joinCells([givenNames, surname, ...suffixes], ' '),
    shelf: collectionShelf ?? inferShelf({ ...cells, ...dates }) ?? OWNED_COLLECTION,
    addedAt: removeBrackets(cells.addedAt),
    isbn10: removeBrackets(cells.isbn10),
    // Front matter comes first, as in "xii; 590".
    totalPages: /(\d+)\D*$/.exec((cells.totalPages ?? '').slice(-20))?.[1],
    review: restoreLineBreaks(cells.review),
    notes: restoreLineBreaks(cells.notes),
    comment: restoreLineBreaks(cells.comment),
    tags: joinCells([cells.tags, ...ownCollections], ','),
    isOwned: String(collections.includes(OWNED_COLLECTION)),
  };
}

const DIALECTS: FileDialect[] = [
  { ...DEFAULT_DIALECT, signatureHeader: 'exclusiveshelf', countsUnfinishedRead: true },
  { ...DEFAULT_DIALECT, signatureHeader: 'olid', convertCells: convertOpenreadsCells },
  {
    ...DEFAULT_DIALECT,
    signatureHeader: 'authortext',
    requiresShelf: false,
    convertCells: convertBookWyrmCells,
  },
  {
    ...DEFAULT_DIALECT,
    signatureHeader: 'primaryauthor',
    requiresShelf: false,
    quotesTabbedCells: false,
    convertCells: convertLibraryThingCells,
  },
];

export function findFileDialect(normalizedHeaders: string[]): FileDialect {
  return (
    DIALECTS.find(({ signatureHeader }) => normalizedHeaders.includes(signatureHeader)) ??
    DEFAULT_DIALECT
  );
}
