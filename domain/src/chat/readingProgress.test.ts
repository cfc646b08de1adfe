import { buildListEntry } from '../../../tests/support/factories';
import { getAuthorPercent, getReadPercent } from './readingProgress';

function buildProgress(overrides: Partial<Parameters<typeof buildListEntry>[0]> = {}) {
  const entry = buildListEntry({ userId: 'ana', status: 'reading', percent: 60, ...overrides });
  return { entry, statedPercent: null };
}

test('an entry takes precedence over an earlier answer', () => {
  expect(getReadPercent({ ...buildProgress(), statedPercent: 100 })).toBe(60);
});

test('a user who has not answered has no default position', () => {
  expect(getAuthorPercent({ entry: null, statedPercent: null }, 'public')).toBeNull();
});

test.each([
  ['public', 60],
  ['followers', 60],
  ['private', 75],
] as const)('an author at 60 percent with a %s list writes at %i', (visibility, expected) => {
  expect(getAuthorPercent(buildProgress(), visibility)).toBe(expected);
});

test('a private book is rounded up like a private list', () => {
  expect(getAuthorPercent(buildProgress({ isPrivate: true }), 'public')).toBe(75);
});

test('an author who rereads the book writes at its end', () => {
  const previousReads = [{ startedAt: null, finishedAt: '2024-05-20' }];

  expect(getAuthorPercent(buildProgress({ previousReads }), 'public')).toBe(100);
});
