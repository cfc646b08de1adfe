import { buildBook, buildListEntry } from '../../../tests/support/factories';
import { createListSections } from './listSections';

test('Reading starts with the last edited entry, followed by the others in the sort order', () => {
  const entries = ['Kindred', 'Beloved', 'Piranesi'].map((title, index) =>
    buildListEntry({
      userId: 'ana',
      status: 'reading',
      book: buildBook({ title }),
      updatedAt: index,
    }),
  );

  const { reading } = createListSections(entries, 'title');

  expect(reading.entries.map(({ book }) => book.title)).toEqual(['Piranesi', 'Beloved', 'Kindred']);
});

test.each([
  { status: 'reading', isAbandoned: false },
  { status: 'reading', isAbandoned: true },
  { status: 'want', isAbandoned: false },
] as const)('a once-finished book with %j stays under Read with its finish date', (fields) => {
  const previousReads = [{ startedAt: null, finishedAt: '2025-05-20' }];
  const entry = buildListEntry({ userId: 'ana', previousReads, ...fields });

  expect(createListSections([entry], 'recent').read.entries).toMatchObject([
    { status: 'read', finishedAt: '2025-05-20' },
  ]);
});
