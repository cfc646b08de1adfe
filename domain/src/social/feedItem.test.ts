import { buildListEntry } from '../../../tests/support/factories';
import type { ActivityAction } from './activity';
import { calculateFeedPercent, createFeedItem } from './feedItem';

function createItem(action: ActivityAction, review: string) {
  const entry = buildListEntry({ userId: 'ana', rating: 4.25, review, hasSpoilers: true });
  const activity = { id: 'activity', actorId: 'ana', bookId: entry.bookId, action, createdAt: 0 };
  return createFeedItem('theo', activity, { handle: 'ana_reads', level: 2 }, entry);
}

test('a finished item carries the rating and the review', () => {
  expect(createItem('finished', 'Superb.')).toMatchObject({
    rating: 4.25,
    review: 'Superb.',
    hasSpoilers: true,
  });
});

test('a started item carries no rating or review', () => {
  expect(createItem('started', 'Superb.')).toMatchObject({ rating: null, review: null });
});

test('a review is truncated after 2,000 code points', () => {
  expect(createItem('finished', '📚'.repeat(2001)).review).toBe(`${'📚'.repeat(2000)}…`);
});

test.each([
  [24, 0],
  [25, 25],
  [99, 75],
  [100, 100],
])('calculateFeedPercent rounds %i down to %i', (percent, expectedPercent) => {
  expect(calculateFeedPercent({ percent })).toBe(expectedPercent);
});
