import { getSpoilerThreshold, isProgressSharedByDefault, isSpoiler } from './spoilers';

const message = { authorId: 'author', progressPercent: 50, hidden: false, isDeleted: false };

describe('getSpoilerThreshold', () => {
  test.each([
    [{ status: 'want', percent: 0 }, 0],
    [{ status: 'reading', percent: 42 }, 42],
    [{ status: 'read', percent: 100 }, null],
    [null, null],
  ] as const)('maps the entry %j to %j', (entry, expectedThreshold) => {
    expect(getSpoilerThreshold(entry)).toBe(expectedThreshold);
  });
});

describe('isSpoiler', () => {
  test.each([
    [49, true],
    [50, false],
    [null, false],
  ])('for a message at 50 percent and the threshold %j returns %j', (threshold, expected) => {
    expect(isSpoiler(message, 'viewer', threshold)).toBe(expected);
  });

  test('is false for a message without progress', () => {
    expect(isSpoiler({ ...message, progressPercent: null }, 'viewer', 0)).toBe(false);
  });

  test("is false for the viewer's own message", () => {
    expect(isSpoiler(message, 'author', 0)).toBe(false);
  });

  test('is false for a tombstone', () => {
    expect(isSpoiler({ ...message, isDeleted: true }, 'viewer', 0)).toBe(false);
  });
});

describe('isProgressSharedByDefault', () => {
  const entry = { status: 'reading', percent: 42 } as const;

  test.each([
    ['public', true],
    ['followers', true],
    ['private', false],
  ] as const)('for a %s list returns %j', (listVisibility, expected) => {
    expect(isProgressSharedByDefault(entry, listVisibility)).toBe(expected);
  });

  test('is false without an entry', () => {
    expect(isProgressSharedByDefault(null, 'public')).toBe(false);
  });
});
