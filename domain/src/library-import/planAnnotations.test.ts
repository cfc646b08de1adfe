import { buildBook } from '../../../tests/support/factories';
import { readLibraryFixture } from '../../../tests/support/libraryFiles';
import { createBookId } from '../books/createBookId';
import { createCatalog } from '../books/createCatalog';
import type { JournalContent, JournalEntry } from '../journal/journalEntry';
import { type BookMarks, NO_BOOK_MARKS } from '../reading-list/bookMarks';
import { createListEntry } from '../reading-list/createListEntry';
import { formatLibraryExport } from './formatLibraryExport';
import { parseLibraryExport } from './parseLibraryExport';
import { planAnnotations } from './planAnnotations';
import { planLibraryImport } from './planLibraryImport';

const HEADER = 'Title,Author,Exclusive Shelf,Bookshelves,Binding,Private Notes';
const EMMA_ID = createBookId('Emma', 'Jane Austen');

async function planFile(
  text: string,
  emmaMarks: Partial<BookMarks> = {},
  journalEntries: JournalEntry[] = [],
) {
  const { entries, journalContents } = parseLibraryExport(text);
  const now = Date.parse('2026-06-15T12:00:00Z');
  const plan = await planLibraryImport(entries, {
    userId: 'ana',
    now,
    catalog: createCatalog([]),
    entriesByBookId: new Map(),
  });
  const marksByBookId = new Map([[EMMA_ID, { ...NO_BOOK_MARKS, ...emmaMarks }]]);
  return {
    ...plan,
    ...(await planAnnotations(plan.bookRows, journalContents, {
      now,
      marksByBookId,
      journalEntries,
    })),
  };
}

test.each([
  [
    'Good Omens',
    { addedTags: ['book-club', 'funny'], defaults: { format: 'print', isOwned: true } },
  ],
  [
    'Babel',
    {
      defaults: { format: 'audio' },
      journalContents: [{ kind: 'note', text: 'Lend to my sister', date: '2025-09-03' }],
    },
  ],
  ['Mistborn', { defaults: { format: 'ebook' } }],
  ['Piranesi', { addedTags: [] }],
])('%s in a Goodreads file gains %j', async (title, expectedAnnotations) => {
  const { annotations } = await planFile(readLibraryFixture('overlap-goodreads'));

  expect(annotations.find(({ book }) => book.title.startsWith(title))).toMatchObject(
    expectedAnnotations,
  );
});

test('a book gains nothing that it has, and keeps its own format', async () => {
  const note = {
    id: 'n1',
    createdAt: 0,
    kind: 'note',
    bookId: EMMA_ID,
    date: '2020-01-01',
    text: 'Lent',
    page: null,
  } as const;

  const { annotations } = await planFile(
    `${HEADER}\nEmma,Jane Austen,read,funny,Paperback,Lent`,
    { tags: ['Funny'], format: 'audio' },
    [note],
  );

  expect(annotations).toEqual([]);
});

test('a note over the limit becomes several', async () => {
  const { annotations } = await planFile(
    `${HEADER}\nEmma,Jane Austen,read,,,a${'📚'.repeat(3000)}`,
  );

  expect(annotations[0]?.journalContents).toMatchObject([
    { text: `a${'📚'.repeat(2499)}` },
    { text: '📚'.repeat(501) },
  ]);
});

test('beyond 200 tags, the least used are named and left out', async () => {
  const rows = Array.from(
    { length: 201 },
    (_, index) => `Salt ${index},Ana Reyes,read,"tag${index},common",,`,
  );

  expect((await planFile([HEADER, ...rows].join('\n'))).omittedTags).toEqual(['tag199', 'tag200']);
});

describe('an export', () => {
  const book = buildBook();
  const previousReads = [{ startedAt: null, finishedAt: '2020-02-01', rating: 3.5 }];
  const entry = createListEntry('ana', book, 0, {
    status: 'reading',
    previousReads,
    rereadCount: 1,
  });
  const tags = ['=sum', 'slow, sad', '"quoted"', 'read'];
  const fields = {
    format: 'audio',
    totalMinutes: 600,
    listenedMinutes: 45,
    isOwned: true,
    isPaused: true,
    upNextRank: 0,
  } as const;
  const contents: JournalContent[] = [
    { kind: 'quote', bookId: book.id, date: '2026-01-02', text: '=“One”,\n"two" &amp;', page: 12 },
    {
      kind: 'progress',
      bookId: book.id,
      date: '2026-01-03',
      readNumber: 1,
      unit: 'minutes',
      start: 0,
      end: 45,
    },
    { kind: 'note', bookId: 'removed-book', date: '2025-01-01', text: 'Gave it away', page: null },
  ];

  async function importExport() {
    const journal = contents.map((content, index) => ({
      ...content,
      id: `j${index}`,
      createdAt: 0,
    }));
    const marksByBookId = new Map([[book.id, { ...NO_BOOK_MARKS, tags, ...fields }]]);
    const [text = ''] = await formatLibraryExport([entry], marksByBookId, journal);
    return planFile(text);
  }

  test('imports back to the same marks', async () => {
    expect((await importExport()).annotations).toMatchObject([
      { addedTags: tags, defaults: fields },
    ]);
  });

  test('imports back to the same journal, also for a removed book', async () => {
    const { annotations, otherJournalContents } = await importExport();

    expect([...(annotations[0]?.journalContents ?? []), ...otherJournalContents]).toEqual(contents);
  });

  test('imports back to the same reads and their ratings', async () => {
    expect((await importExport()).newEntries).toMatchObject([{ previousReads, rereadCount: 1 }]);
  });
});

test('a tag takes the spelling that the reader or an earlier row has', async () => {
  const text = `${HEADER}\nKindred,Octavia E. Butler,read,"CLASSICS, Funny",,\nCirce,Madeline Miller,read,funny,,`;

  const { annotations } = await planFile(text, { tags: ['Classics'] });

  expect(annotations.map(({ addedTags }) => addedTags)).toEqual([['Classics', 'Funny'], ['Funny']]);
});

test('a second row’s review that does not fit beside the first becomes notes', async () => {
  const [first, second] = ['a'.repeat(15_000), 'b'.repeat(6000)];
  const text = `Title,Author,Exclusive Shelf,My Review\nEmma,Jane Austen,read,${first}\nEmma,Jane Austen,read,${second}`;

  const { annotations } = await planFile(text);

  expect(annotations[0]?.journalContents).toMatchObject([
    { text: 'b'.repeat(5000) },
    { text: 'b'.repeat(1000) },
  ]);
});
