import { buildBook, buildListEntry } from '../../../tests/support/factories';
import type { ListEntry } from '../reading-list/listEntry';
import { mergeAccountEntry } from './mergeAccountEntry';

const book = buildBook();

function mergeEntries(
  sourceFields: Partial<ListEntry>,
  storedFields: Partial<ListEntry> | null,
  shouldKeepPrivate = false,
) {
  return mergeAccountEntry({
    source: buildListEntry({ userId: 'source', book, ...sourceFields }),
    stored: storedFields && buildListEntry({ userId: 'target', book, ...storedFields }),
    targetId: 'target',
    shouldKeepPrivate,
  });
}

test('a book on both lists gains the rating and review that it lacks', () => {
  const entry = mergeEntries({ status: 'read', rating: 4, review: 'Loved it' }, { status: 'want' });

  expect(entry).toMatchObject({ userId: 'target', status: 'read', rating: 4, review: 'Loved it' });
});

test('two different reviews are both kept', () => {
  const entry = mergeEntries({ review: 'Second', hasSpoilers: true }, { review: 'First' });

  expect(entry).toMatchObject({ review: 'First\n\nSecond', hasSpoilers: true });
});

test('a repeated merge changes nothing', () => {
  expect(mergeEntries({ review: 'Second' }, { review: 'First\n\nSecond' })).toBeNull();
});

test('a removed book comes back with its review', () => {
  const entry = mergeEntries({ rating: 3 }, { review: 'Old', deletedAt: 1 });

  expect(entry).toMatchObject({ deletedAt: null, rating: 3, review: 'Old' });
});

test('a private book stays private', () => {
  expect(mergeEntries({ isPrivate: true }, null)).toMatchObject({ isPrivate: true });
});

test('shouldKeepPrivate hides a shared book that gains a review', () => {
  expect(mergeEntries({ review: 'For me' }, {}, true)).toMatchObject({ isPrivate: true });
});

test('shouldKeepPrivate leaves a shared book that gains nothing', () => {
  expect(mergeEntries({}, {}, true)).toBeNull();
});
