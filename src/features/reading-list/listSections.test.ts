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
