import type { ListEntry } from '@inkgrove/domain';

import { buildBook, buildListEntry } from '../../../tests/support/factories';
import { formatListShareText } from './formatListShareText';

const USER = { id: 'ana1', handle: 'ana_reads', isAnonymous: false };
const WEB_URL = 'https://inkgrove.example';

function buildEntry(title: string, overrides: Partial<ListEntry> = {}) {
  return buildListEntry({
    userId: USER.id,
    book: buildBook({ title, author: 'Jane Austen' }),
    ...overrides,
  });
}

test('lists the books by status, without abandoned ones, and ends with the link', () => {
  const entries = [
    buildEntry('Persuasion'),
    buildEntry('Emma', { status: 'reading' }),
    buildEntry('Sanditon', { status: 'reading', isAbandoned: true }),
  ];

  expect(formatListShareText(USER, entries, WEB_URL).split('\n\n')).toEqual([
    'ana_reads’s reading list on Inkgrove',
    'Reading\n• Emma by Jane Austen',
    'Want to read\n• Persuasion by Jane Austen',
    'https://inkgrove.example/reader/ana1',
  ]);
});

test('names the latest five books of a status and counts the rest', () => {
  const entries = Array.from({ length: 8 }, (_, index) =>
    buildEntry(`Book ${index}`, { addedAt: index }),
  );

  expect(formatListShareText(USER, entries, WEB_URL)).toContain(
    '• Book 3 by Jane Austen\nand 3 more',
  );
});

test('omits the link for an anonymous user', () => {
  expect(
    formatListShareText({ ...USER, isAnonymous: true }, [buildEntry('Emma')], WEB_URL),
  ).not.toContain(WEB_URL);
});
