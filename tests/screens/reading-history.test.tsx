import { formatLocalDate, type ListEntry } from '@inkgrove/domain';
import { fireEvent, screen } from '@testing-library/react-native';

import { getCatalogBook } from '../../dev/seed/catalogBooks';
import { createTestUser } from '../support/createTestUser';
import { buildBook } from '../support/factories';
import { createTestListEntry, readListEntry } from '../support/listEntries';
import { pickDate } from '../support/pickDate';
import { pressByLabel } from '../support/pressByLabel';
import { renderApp } from '../support/renderApp';
import { waitUntilPasses } from '../support/waitUntil';

const FIRST_READ = { startedAt: '2024-05-01', finishedAt: '2024-05-20' };
const ON_PAGE_210 = { status: 'reading', currentPage: 210, percent: 70 } as const;
const REREADING = { ...ON_PAGE_210, previousReads: [FIRST_READ] };

async function renderBookDetail(fields: Partial<ListEntry> | null) {
  const user = await createTestUser();
  const { id: bookId } =
    fields === null
      ? getCatalogBook('Dune')
      : (await createTestListEntry(user, { isImported: true, ...fields })).book;
  await renderApp({ user, initialUrl: `/book/${bookId}` });
  return (expectedFields: Partial<ListEntry>) =>
    waitUntilPasses(async () =>
      expect(await readListEntry(user, bookId)).toMatchObject(expectedFields),
    );
}

async function enterText(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

async function selectStatus(name: string) {
  fireEvent.press(await screen.findByRole('tab', { name }));
}

describe('Already read', () => {
  test('saves the chosen date', async () => {
    const expectStoredEntry = await renderBookDetail(null);

    await pressByLabel('Already read');
    await pressByLabel('Choose a date');
    pickDate(new Date(2019, 5, 30));

    await expectStoredEntry({ status: 'read', finishedAt: '2019-06-30' });
  });

  test('saves no date when the reader does not remember it', async () => {
    const expectStoredEntry = await renderBookDetail(null);

    await pressByLabel('Already read');
    await pressByLabel(/^I don’t remember/);

    await expectStoredEntry({ status: 'read', finishedAt: null });
  });
});

test('Reading and then Read on a finished book keeps its date', async () => {
  await renderBookDetail({ status: 'read', ...FIRST_READ });
  await selectStatus('Reading');
  await screen.findByText('Earlier reads');

  await selectStatus('Read');
  await pressByLabel('No, cancel the re-read');

  expect(await screen.findByText('You read this')).toBeOnTheScreen();
  expect(screen.getAllByText('1 May 2024 – 20 May 2024')).toHaveLength(1);
});

test('Undo after a tap on Read brings the page back', async () => {
  await renderBookDetail(ON_PAGE_210);
  await selectStatus('Read');
  await pressByLabel('Not now');

  await pressByLabel('Undo');

  expect(await screen.findByLabelText('Current page')).toHaveDisplayValue('210');
});

test('a second read is recorded when the reader confirms it', async () => {
  const expectStoredEntry = await renderBookDetail(REREADING);

  await selectStatus('Read');
  await pressByLabel('Yes, count another read');

  await expectStoredEntry({ finishedAt: formatLocalDate(Date.now()), previousReads: [FIRST_READ] });
});

test('a reread can be cancelled', async () => {
  const expectStoredEntry = await renderBookDetail(REREADING);

  await pressByLabel('Cancel this re-read');

  await expectStoredEntry({ status: 'read', ...FIRST_READ, previousReads: [] });
});

test('an earlier read can be corrected', async () => {
  const expectStoredEntry = await renderBookDetail(REREADING);

  await pressByLabel('1 May 2024 – 20 May 2024');
  await pressByLabel(/^Finished/);
  pickDate(new Date(2024, 5, 2));
  await pressByLabel('Save read');

  await expectStoredEntry({ previousReads: [{ ...FIRST_READ, finishedAt: '2024-06-02' }] });
});

test('an earlier read can be deleted', async () => {
  const expectStoredEntry = await renderBookDetail(REREADING);

  await pressByLabel('1 May 2024 – 20 May 2024');
  await pressByLabel('Delete this read');

  await expectStoredEntry({ currentPage: 210, previousReads: [] });
});

test('the history of a removed book can be erased', async () => {
  const expectStoredEntry = await renderBookDetail({
    status: 'read',
    ...FIRST_READ,
    review: 'A favourite.',
    deletedAt: 1000,
  });

  await pressByLabel('Erase them');
  await pressByLabel('Erase');

  await expectStoredEntry({ review: null, finishedAt: null, deletedAt: 1000 });
});

test('page 2100 of 300, with Read declined, leaves the saved page', async () => {
  await renderBookDetail(ON_PAGE_210);

  await enterText('Current page', '2100');
  await pressByLabel('Save progress');
  await pressByLabel('Not yet');
  await screen.findByText('Page 2,100 is past the end: this book has 300 pages.');
  await enterText('Current page', '210');

  // The Save button shows only while the field differs from the saved page.
  await waitUntilPasses(() => expect(screen.queryByLabelText('Save progress')).toBeNull());
});

test('a page count below the current page is refused', async () => {
  await renderBookDetail(ON_PAGE_210);

  await pressByLabel('Book options');
  await pressByLabel(/^Edit page count/);
  await enterText('Number of pages', '47');
  await pressByLabel('Save page count');

  expect(await screen.findByText(/^You’re on page 210\./)).toBeOnTheScreen();
});

test('the first page of a book without a page count is saved together with that count', async () => {
  const expectStoredEntry = await renderBookDetail({ book: buildBook({ totalPages: null }) });

  await enterText('Current page', '120');
  await enterText('Pages in your edition', '480');
  await pressByLabel('Save progress');

  await expectStoredEntry({ status: 'reading', currentPage: 120, totalPages: 480, percent: 25 });
});
