import { buildListEntry } from '../../../tests/support/factories';
import {
  calculateProgressPercent,
  changeProgress,
  deriveProgress,
  getProgressUnit,
  getProgressValue,
} from './progress';

const TODAY = '2026-03-14';
const readingEntry = buildListEntry({
  userId: 'ana',
  status: 'reading',
  totalPages: 300,
  currentPage: 150,
  percent: 50,
  startedAt: '2026-03-01',
});

describe('calculateProgressPercent', () => {
  test.each([
    [0, 300, 0],
    [150, 300, 50],
    [57, 200, 29],
    [350, 300, 100],
    [-5, 300, 0],
  ])('page %i of %i is %i%%', (currentPage, totalPages, expectedPercent) => {
    expect(calculateProgressPercent(currentPage, totalPages)).toBe(expectedPercent);
  });

  test('throws for a page count of 0', () => {
    expect(() => calculateProgressPercent(1, 0)).toThrow('totalPages must be positive, got 0');
  });
});

describe('changeProgress', () => {
  test('starts a Want to read entry today', () => {
    const entry = buildListEntry({ userId: 'ana', status: 'want', totalPages: 300 });

    expect(changeProgress(entry, { unit: 'pages', value: 30 }, TODAY)).toMatchObject({
      status: 'reading',
      percent: 10,
      startedAt: TODAY,
    });
  });

  test('clamps a page past the end and leaves the status at reading', () => {
    expect(changeProgress(readingEntry, { unit: 'pages', value: 350 }, TODAY)).toMatchObject({
      status: 'reading',
      currentPage: 300,
      percent: 100,
    });
  });

  test('clears the page when progress is a percent', () => {
    expect(changeProgress(readingEntry, { unit: 'percent', value: 64 }, TODAY)).toMatchObject({
      currentPage: null,
      percent: 64,
    });
  });

  test('resumes an abandoned entry', () => {
    const entry = { ...readingEntry, isAbandoned: true };

    expect(changeProgress(entry, { unit: 'pages', value: 151 }, TODAY).isAbandoned).toBe(false);
  });

  test('leaves a read entry at 100%', () => {
    const entry = buildListEntry({ userId: 'ana', status: 'read' });

    expect(changeProgress(entry, { unit: 'pages', value: 10 }, TODAY)).toEqual({});
  });

  test('throws for a page when the page count is unknown', () => {
    const entry = { ...readingEntry, totalPages: null };

    expect(() => changeProgress(entry, { unit: 'pages', value: 10 }, TODAY)).toThrow(
      'requires totalPages',
    );
  });
});

test.each([
  [{ totalPages: 600 }, { currentPage: 150, percent: 25 }],
  [{ totalPages: 47 }, { currentPage: 150, percent: 100 }],
  [{ totalPages: null }, { currentPage: 150, percent: 50 }],
  [
    { totalPages: 600, currentPage: null },
    { currentPage: null, percent: 50 },
  ],
  [
    { totalPages: 410, status: 'read' as const },
    { currentPage: 410, percent: 100 },
  ],
])('deriveProgress of page 150 at 50%% with %j is %j', (fields, expectedProgress) => {
  expect(deriveProgress({ ...readingEntry, ...fields })).toEqual(expectedProgress);
});

describe('getProgressUnit', () => {
  test.each([
    [{ totalPages: 300, currentPage: null, percent: 0 }, 'pages'],
    [{ totalPages: 300, currentPage: 150, percent: 50 }, 'pages'],
    [{ totalPages: 300, currentPage: null, percent: 50 }, 'percent'],
    [{ totalPages: null, currentPage: null, percent: 0 }, 'pages'],
    [{ totalPages: null, currentPage: null, percent: 20 }, 'percent'],
  ])('%j is tracked in %s', (fields, expectedUnit) => {
    expect(getProgressUnit({ ...readingEntry, ...fields })).toBe(expectedUnit);
  });
});

test('getProgressValue estimates the page from a percent', () => {
  expect(getProgressValue({ ...readingEntry, currentPage: null, percent: 25 }, 'pages')).toBe(75);
});
