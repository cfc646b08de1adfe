import {
  buildBook,
  buildListEntry,
  buildPublicProfile,
  buildUser,
} from '../../../tests/support/factories';
import type { ListEntry } from '../reading-list/listEntry';
import { describeSuggestion, selectSuggestionBookIds } from './readerSuggestion';

const CIRCE = buildBook({ id: 'circe', title: 'Circe' });

function buildEntry(overrides: Partial<ListEntry>) {
  return buildListEntry({ userId: 'ana', book: CIRCE, ...overrides });
}

test.each<[Partial<ListEntry>, string | null, string]>([
  [{ status: 'reading' }, 'Dune', 'Also reading Circe · 1 book in common'],
  [{ status: 'read', rating: 5 }, null, 'You both loved Circe · 1 book in common'],
  [{ status: 'read', rating: 3 }, 'Dune', 'In your Dune room · 1 book in common'],
  [{ status: 'want' }, null, '1 book in common'],
])('describes two entries with %j and the room %s', (fields, roomName, expectedReason) => {
  const entry = buildEntry(fields);
  const suggestion = {
    profile: buildPublicProfile(buildUser()),
    entries: [{ ...entry, ratingBucket: null, hasReview: false }],
    commonBookCount: 1,
    roomId: null,
  };

  expect(describeSuggestion(suggestion, new Map([['circe', entry]]), roomName)).toBe(
    expectedReason,
  );
});

test('selects current books, then the best rated, and no private one', () => {
  const entries = [
    buildEntry({ book: buildBook({ id: 'planned' }) }),
    buildEntry({ book: buildBook({ id: 'private' }), status: 'reading', isPrivate: true }),
    buildEntry({ book: buildBook({ id: 'loved' }), status: 'read', rating: 5 }),
    buildEntry({ book: buildBook({ id: 'current' }), status: 'reading' }),
  ];

  expect(selectSuggestionBookIds(entries)).toEqual(['current', 'loved', 'planned']);
});
